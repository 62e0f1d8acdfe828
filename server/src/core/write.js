import { randomUUID } from 'node:crypto';
import { json } from './db/sql.js';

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
      emit(notification.userId, 'notification', notification);
    },
    /** Stores the answer that a repeat of this request will get. */
    rememberAnswer: (key, answer) => Object.assign(pending, { key, answer }),
    hasAudit: () => pending.audit.length > 0,
  };
}

const STORE_EFFECTS = `
  with audited as (
    insert into audit (at, actor_kind, actor_id, action, subject_id, member_id, data)
    select $1, $2, $3, * from json_to_recordset($4)
      as r (action text, "subjectId" uuid, "memberId" uuid, data jsonb)
  ), recorded as (
    insert into timeline (at, by, subject_id, event, data)
    select $1, $2, * from json_to_recordset($5) as r ("subjectId" uuid, event text, data jsonb)
  ), notified as (
    insert into notifications (created_at, id, user_id, member_id, topic, kind, params, link)
    select $1, * from json_to_recordset($6)
      as r (id uuid, "userId" uuid, "memberId" uuid, topic text, kind text, params jsonb, link text)
  )
  update idempotency set answer = $8 where actor_id = $3 and key = $7
`;

/** Stores all of a write's side effects in one statement. */
function store(send, { now, actor }, { audit, timeline, notifications, key, answer }) {
  const lists = [audit, timeline, notifications];
  if (!key && !lists.some(list => list.length)) return;
  const parameters = [now, actor.kind, actor.id, ...lists.map(json), key, answer];
  send({ sql: STORE_EFFECTS, parameters });
}

/**
 * The one write path. `work` gets a context whose `db` is a transaction, with `send`, `audit`,
 * `timeline`, `notify`, `emit` and `afterCommit`. Everything is stored together or not at all, and
 * socket events leave only after the commit.
 */
export async function write(ctx, work) {
  const pending = { audit: [], timeline: [], notifications: [], afterCommit: [] };
  const result = await ctx.db.pipelined(async (db, send) => {
    // As in `createContext`, a field comes before the spreads.
    const outcome = await work({ now: ctx.now, ...ctx, ...effectsFor(ctx, pending), db, send });
    store(send, ctx, pending);
    return outcome;
  });
  for (const action of pending.afterCommit) {
    Promise.resolve()
      .then(action)
      .catch(error => ctx.onError(error, 'An action after a commit failed'));
  }
  return result;
}
