import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { json } from './db/sql.js';
import { presentNotification } from './notification.js';

function effectsFor(ctx, pending) {
  const emit = (userId, event, payload) =>
    pending.afterCommit.push(() => ctx.realtime.emit(userId, event, payload));
  return {
    emit,
    afterCommit: action => pending.afterCommit.push(action),
    /** `data` holds ids, states and amounts; never a health value, an IBAN or a national ID. */
    audit: (action, { subjectId, memberId, data } = {}) =>
      pending.audit.push({ action, subjectId, memberId, data }),
    /** A step in a record's history, which its member sees. */
    timeline: (subjectId, event, data = {}) => pending.timeline.push({ subjectId, event, data }),
    /** Its text can reach a lock screen, so it names a reference and nothing about health. */
    notify({ params = {}, ...rest }) {
      const notification = { id: randomUUID(), createdAt: ctx.now, params, ...rest };
      pending.notifications.push(notification);
      emit(notification.userId, 'notification', presentNotification(ctx.translate, notification));
    },
    /** Stores the answer that a repeat of this request will get. */
    rememberAnswer: (key, answer) => Object.assign(pending, { key, answer }),
    hasAudit: () => pending.audit.length > 0,
  };
}

/** Stores all of a write's side effects in one round trip. */
async function store(
  db,
  { now, actor },
  { audit, timeline, notifications, key = null, answer = null },
) {
  if (!audit.length && !timeline.length && !notifications.length && !key) return;
  await sql`
    with audited as (
      insert into audit (at, actor_kind, actor_id, action, subject_id, member_id, data)
      select ${now}, ${actor.kind}, ${actor.id}, * from json_to_recordset(${json(audit)})
        as r (action text, "subjectId" uuid, "memberId" uuid, data jsonb)
    ), recorded as (
      insert into timeline (at, by, subject_id, event, data)
      select ${now}, ${actor.kind}, * from json_to_recordset(${json(timeline)})
        as r ("subjectId" uuid, event text, data jsonb)
    ), notified as (
      insert into notifications (created_at, id, user_id, member_id, topic, kind, params, link)
      select ${now}, * from json_to_recordset(${json(notifications)})
        as r (id uuid, "userId" uuid, "memberId" uuid, topic text, kind text, params jsonb, link text)
    )
    update idempotency set answer = ${answer} where actor_id = ${actor.id} and key = ${key}
  `.execute(db);
}

/**
 * The one write path. `work` gets a context whose `db` is a transaction, with `audit`, `timeline`,
 * `notify`, `emit` and `afterCommit`. Everything is stored together or not at all, and socket
 * events leave only after the commit.
 */
export async function write(ctx, work) {
  const pending = { audit: [], timeline: [], notifications: [], afterCommit: [] };
  const result = await ctx.db.transaction().execute(async db => {
    const outcome = await work({ ...ctx, ...effectsFor(ctx, pending), db });
    await store(db, ctx, pending);
    return outcome;
  });
  for (const action of pending.afterCommit) {
    Promise.resolve()
      .then(action)
      .catch(error => ctx.onError(error, 'An action after a commit failed'));
  }
  return result;
}
