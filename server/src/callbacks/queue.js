import { MAX_ATTEMPTS } from '@rafiq/rules/callbacks/state';
import { sql } from 'kysely';
import { anyOf } from '../core/db/sql.js';
import { badField, conflict, notFound } from '../core/errors.js';
import { announce, change, NOT_HELD, notifyAbout, update } from './records.js';
import { bookRetry, minutesAfter } from './schedule.js';
import { closeCallback } from './service.js';

/** A team's requests are seen only by the role of the same name. */
export const TEAMS = ['support', 'care'];

export const selectForAgent = ({ db, actor }) =>
  db.selectFrom('callbacks').selectAll().where(anyOf('team', actor.roles));

/** The care team's first, then missed windows, then urgent requests, then the rest. */
export const rankAt = now => sql`case
  when team = 'care' then 0 when window_end <= ${now} then 1 when urgent then 2 else 3 end`;

const isHeld = ({ heldUntil }, now) => heldUntil > now;

/** The request named in the route, if this agent may act on it now. */
export function agentsCallback({ record, actor, now }, { acting = true } = {}) {
  if (!actor.roles.includes(record.team)) throw notFound();
  if (acting && isHeld(record, now) && record.heldBy !== actor.id) throw conflict('callbackHeld');
  return record;
}

function requireOpen({ status }) {
  if (status !== 'open') throw conflict('callbackNotOpen');
}

/** Reserves a request for this agent. Taking it again keeps it for longer. */
export async function take(ctx, callback) {
  requireOpen(callback);
  const { actor, now, config } = ctx;
  const heldUntil = minutesAfter(now, config.callbackHoldMinutes);
  if (isHeld(callback, now)) return update(ctx, callback, { heldUntil });
  return change(ctx, callback, { heldBy: actor.id, heldAt: now, heldUntil }, 'taken');
}

/** Takes the first request that is due and free. Agents who ask together each get another one. */
export async function takeNext(ctx, { language }) {
  const next = await selectForAgent(ctx)
    .where('status', '=', 'open')
    .where('windowStart', '<=', ctx.now)
    .where(eb => eb.or([eb('heldUntil', 'is', null), eb('heldUntil', '<=', ctx.now)]))
    .$if(Boolean(language), select => select.where('language', '=', language))
    .orderBy(rankAt(ctx.now))
    .orderBy('windowEnd')
    .orderBy('createdAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!next) throw conflict('callbackQueueEmpty');
  return take(ctx, next);
}

export const release = (ctx, callback) => change(ctx, callback, NOT_HELD, 'released');

/** What a call changes. It began when its agent took the request, however late it is logged. */
function callMade({ now }, callback) {
  const at = isHeld(callback, now) ? callback.heldAt : now;
  const timing = at < callback.windowEnd ? 'in_window' : 'late';
  return {
    ...NOT_HELD,
    remindAt: null,
    attempts: callback.attempts + 1,
    firstCall: callback.firstCall ?? (now < callback.windowStart ? 'early' : timing),
  };
}

const markReached = (ctx, callback) =>
  change(ctx, callback, { ...callMade(ctx, callback), status: 'called' }, 'called');

async function closeAs(ctx, callback, outcome, changes) {
  const closed = await closeCallback(ctx, callback, outcome, changes);
  if (outcome !== 'resolved') notifyAbout(ctx, closed, outcome);
  return closed;
}

export async function logAttempt(ctx, callback, { result }) {
  requireOpen(callback);
  if (result === 'reached') return markReached(ctx, callback);
  const call = callMade(ctx, callback);
  if (call.attempts >= MAX_ATTEMPTS) {
    announce(ctx, callback, 'noAnswer');
    return closeAs(ctx, callback, 'unreachable', call);
  }
  const retry = await bookRetry(ctx, callback);
  notifyAbout(ctx, callback, 'noAnswer');
  const { windowStart, windowEnd } = retry;
  return change(ctx, callback, { ...call, ...retry }, 'noAnswer', { windowStart, windowEnd });
}

/** The only outcome that can go with a status other than `closed`. */
const FITTING_OUTCOME = { open: 'unreachable', called: 'resolved' };

/**
 * `open` gives a request back to the queue, and with `unreachable` logs an unanswered call.
 * `called` says that the member was reached.
 */
export async function setStatus(ctx, callback, { status, outcome: given }) {
  const fitting = FITTING_OUTCOME[status];
  if (given && fitting && given !== fitting) {
    throw badField('outcome', 'notAChoice', { choices: fitting });
  }
  const outcome = given ?? 'resolved';
  if (status === 'open') {
    if (given) return logAttempt(ctx, callback, { result: 'no_answer' });
    requireOpen(callback);
    return callback.heldBy ? release(ctx, callback) : callback;
  }
  if (status === callback.status && (callback.outcome ?? outcome) === outcome) return callback;
  if (callback.status === 'closed') throw conflict('callbackNotOpen');
  if (status === 'called') return markReached(ctx, callback);
  if (callback.status === 'called' && outcome === 'unreachable') throw conflict('callbackReached');
  return closeAs(ctx, callback, outcome);
}
