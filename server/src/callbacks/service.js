import { randomUUID } from 'node:crypto';
import { teamOf } from '@rafiq/rules/callbacks/topics';
import { lock } from '../core/db/sql.js';
import { badField, conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';
import { userById } from '../members/queries.js';
import { announce, change, NOT_HELD, notifyAbout, update } from './records.js';
import { bookWindow } from './schedule.js';

const RECORD_TABLES = {
  claim: 'claims',
  pre_approval: 'preApprovals',
  appointment: 'appointments',
  alert: 'alerts',
  urgent_call: 'urgentSessions',
};

/** The record that a request is about, if it is this family's. */
async function recordOf({ db }, { userId, topic, recordId }) {
  if (!recordId) return undefined;
  const record =
    RECORD_TABLES[topic] &&
    (await db
      .selectFrom(`${RECORD_TABLES[topic]} as record`)
      .innerJoin('members', 'members.id', 'record.memberId')
      .selectAll('record')
      .where('record.id', '=', recordId)
      .where('members.userId', '=', userId)
      .executeTakeFirst());
  // An alert raised offline may not have arrived yet, and that must not hold up the call.
  if (!record && teamOf(topic) !== 'care') throw badField('recordId', 'notFound', {}, 404);
  return record;
}

const openRequest = ({ db }, { userId, topic, recordId, aboutId }) =>
  db
    .selectFrom('callbacks')
    .selectAll()
    .where('userId', '=', userId)
    .where('topic', '=', topic)
    .where('status', '=', 'open')
    .where('recordId', 'is not distinct from', recordId)
    .$if(!recordId && teamOf(topic) === 'care', select =>
      select.where('aboutId', 'is not distinct from', aboutId),
    )
    .forNoKeyUpdate()
    .executeTakeFirst();

/** Asking again keeps the request's place, but a new number is the one to dial. */
function addDetails(ctx, open, { phone = open.phone, note }, user) {
  const added = {
    phone: phone === open.phone ? undefined : phone,
    note: note === open.note ? undefined : note,
  };
  if (!added.phone && !added.note) return open;
  return change(ctx, open, { phone, identityCheck: phone !== user.phone }, 'askedAgain', added);
}

/**
 * Books a call, or gives the open one about the same topic and record, marked `alreadyOpen`. The
 * phone and language default to the user's, and the time to as soon as possible.
 */
export async function requestCallback(ctx, { id = randomUUID(), userId, topic, ...wish }) {
  const record = await recordOf(ctx, { userId, topic, recordId: wish.recordId });
  const about = {
    userId,
    topic,
    recordId: record?.id ?? null,
    aboutId: record?.memberId ?? wish.memberId ?? null,
  };
  await lock(ctx.db, `callbacks of ${userId}`);
  const user = await userById(ctx.db, userId);
  const open = await openRequest(ctx, about);
  if (open) return { ...(await addDetails(ctx, open, wish, user)), alreadyOpen: true };

  const { phone = user.phone, language = user.language, note } = wish;
  const team = teamOf(topic);
  const callback = await ctx.db
    .insertInto('callbacks')
    .values({
      id,
      ...about,
      team,
      phone,
      language,
      note,
      reference: nextReference('CB'),
      recordReference: record?.reference,
      identityCheck: phone !== user.phone,
      // Someone whose pre-approval is still pending may be sitting in the clinic.
      urgent: team === 'care' || (topic === 'pre_approval' && record?.status === 'pending'),
      status: 'open',
      ...(await bookWindow(ctx, { team }, wish)),
      createdAt: ctx.now,
      updatedAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceWindow(ctx, callback, 'booked');
  return callback;
}

function announceWindow(ctx, callback, event) {
  const { windowStart, windowEnd, movedFrom } = callback;
  announce(ctx, callback, event, { windowStart, windowEnd, movedFrom });
  if (movedFrom) notifyAbout(ctx, callback, 'rescheduled');
}

export async function moveCallback(ctx, callback, wish) {
  if (callback.status !== 'open') throw conflict('callbackNotOpen');
  const moved = await update(ctx, callback, {
    ...(await bookWindow(ctx, callback, wish)),
    ...NOT_HELD,
  });
  announceWindow(ctx, moved, 'moved');
  return moved;
}

export function closeCallback(ctx, callback, outcome, changes) {
  const closed = { ...changes, status: 'closed', outcome, remindAt: null, ...NOT_HELD };
  return change(ctx, callback, closed, outcome);
}

/** A request that ended meanwhile is left as it is: no call is coming either way. */
export const cancelCallback = (ctx, callback) =>
  callback.status === 'open' ? closeCallback(ctx, callback, 'cancelled') : callback;
