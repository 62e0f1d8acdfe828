import { callbackStage, MAX_ATTEMPTS } from '@rafiq/rules/callbacks/state';
import { timelinesOf } from '../core/timeline.js';

export const NOT_HELD = { heldBy: null, heldAt: null, heldUntil: null };

/** Puts a change in the request's history and the audit trail, and on the member's phone. */
export function announce(ctx, { id, userId, aboutId, status, outcome }, event, data) {
  ctx.timeline(id, event, data);
  ctx.audit(`callback.${event}`, { subjectId: id, memberId: aboutId, data: { status, outcome } });
  ctx.emit(userId, 'callback.updated', { id, status, outcome });
}

export const notifyAbout = (ctx, { id, userId, reference }, kind) =>
  ctx.notify({
    userId,
    topic: 'callbacks',
    kind: `callback.${kind}`,
    params: { reference },
    link: `rafiq://callbacks/${id}`,
  });

export const update = (ctx, { id }, changes) =>
  ctx.db
    .updateTable('callbacks')
    .set({ ...changes, updatedAt: ctx.now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function change(ctx, callback, changes, event, data) {
  const changed = await update(ctx, callback, changes);
  announce(ctx, changed, event, data);
  return changed;
}

export function presentCallback({ now, actor }, callback) {
  const {
    aboutId,
    heldBy,
    heldAt: _heldAt,
    remindAt: _remindAt,
    firstCall,
    urgent,
    ...shown
  } = callback;
  const stage = callbackStage(callback, now);
  return {
    ...shown,
    memberId: aboutId,
    stage,
    missed: callback.missed || stage === 'missed',
    attemptsLeft: MAX_ATTEMPTS - callback.attempts,
    ...(actor.kind === 'staff' && { heldBy, firstCall, urgent }),
  };
}

export async function withTimelines(ctx, callbacks) {
  const timelines = await timelinesOf(
    ctx.db,
    callbacks.map(({ id }) => id),
  );
  return callbacks.map(row => ({ ...presentCallback(ctx, row), timeline: timelines.get(row.id) }));
}
