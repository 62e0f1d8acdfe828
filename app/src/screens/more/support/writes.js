import { teamOf } from '@rafiq/rules/callbacks/topics';
import { v4 as uuid } from 'uuid';
import { now } from '../../../api/clock';
import { submit, useUnsent } from '../../../api/writes';

const COMMON = { lane: 'callback', refresh: ['/callbacks'] };

/** Lets the server tell a request that waited offline from one for a time that is past. */
const stamped = body => ({ ...body, requestedAt: now().toISOString() });

export function requestCallback(wish, replaces) {
  const isCare = teamOf(wish.topic) === 'care';
  return submit({
    ...COMMON,
    kind: 'callback',
    // A call from the care team never waits behind another write.
    lane: isCare ? 'careCallback' : COMMON.lane,
    path: '/callbacks',
    body: stamped({ ...wish, id: uuid() }),
    editLink: 'rafiq://callbacks/new',
    replaces,
  });
}

const changeCallback = (id, action, body) =>
  submit({ ...COMMON, kind: 'callbackChange', path: `/callbacks/${id}/${action}`, body });

export const moveCallback = (id, preferredAt) =>
  changeCallback(id, 'move', stamped({ preferredAt }));
export const cancelCallback = id => changeCallback(id, 'cancel', {});

/** The moves and cancellations of a request that the server has not had yet. */
export const useUnsentChanges = id =>
  useUnsent('callbackChange').filter(({ path }) => path.startsWith(`/callbacks/${id}/`));
