import { randomUUID } from 'node:crypto';
import { check } from '@rafiq/rules/common/schema';
import { authorize, owns } from './access.js';
import { lock, query } from './db/sql.js';
import { badFields, conflict, Refusal } from './errors.js';
import { subjectOf, subjectsRead } from './subjects.js';
import { write } from './write.js';

const LARGE_BODY = 8 * 1024;
const MOST_DEPTH = 64;

// A file, as a Buffer or a stream, is not looked into.
const isNested = value =>
  typeof value === 'object' &&
  value !== null &&
  (Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype);

function isDeeperThan(depth, value) {
  if (!isNested(value)) return false;
  if (depth === 0) return true;
  if (Array.isArray(value)) return value.some(inner => isDeeperThan(depth - 1, inner));
  for (const key in value) if (isDeeperThan(depth - 1, value[key])) return true;
  return false;
}

function validated(operation, ctx, input) {
  if (isDeeperThan(MOST_DEPTH, input.body)) throw new Refusal(400, 'unreadable');
  const parts = {};
  for (const part of ['query', 'body']) {
    if (!operation[part]) continue;
    const { value, problems } = check(operation[part], input[part] ?? {}, ctx.config);
    if (problems) throw badFields(problems);
    parts[part] = value;
  }
  return parts;
}

const withSortedKeys = (name, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The order of fields does not count, except in a large JSON body, whose `text` is taken as it came. */
function fingerprintOf({ crypto, params, uploads = [] }, action, { body, text }) {
  const digests = uploads.map(({ sha256 }) => sha256);
  const request = JSON.stringify([action, params, digests]);
  const content = text?.length > LARGE_BODY ? text : JSON.stringify(body ?? null, withSortedKeys);
  return crypto.hash(`request ${request}`, content);
}

/** Takes the key for this write, or waits for the write that has it and gives that one's answer. */
async function earlierAnswer({ db, actor, now, crypto }, key, fingerprint) {
  const { numAffectedRows: taken } = await query(
    db,
    `insert into idempotency (actor_id, key, fingerprint, created_at) values ($1, $2, $3, $4)
    on conflict do nothing`,
    [actor.id, key, fingerprint, now],
  );
  if (taken) return undefined;
  const earlier = await db
    .selectFrom('idempotency')
    .selectAll()
    .where('actorId', '=', actor.id)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (earlier.fingerprint !== fingerprint) throw conflict('keyReused');
  return earlier.answer ? JSON.parse(crypto.open(earlier.answer)) : undefined;
}

/** A creation whose id is already stored answers with that record, however late it is repeated. */
async function createOnce(ctx, { creates, handler }) {
  const id = ctx.body?.id;
  if (id) {
    await lock(ctx.db, id);
    const existing = await ctx.db
      .selectFrom(creates.table)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (existing && ctx.actor.kind === 'member' && !owns(ctx, existing)) throw conflict('idTaken');
    if (existing) return creates.answer(ctx, existing);
  }
  return handler({ ...ctx, id: id ?? randomUUID() });
}

async function performRead(operation, ctx, action) {
  Object.assign(ctx, await authorize(ctx, operation.access, false));
  const answer = await operation.handler(ctx);
  if (ctx.actor.kind === 'staff' && operation.audited !== false) {
    const subjects = await subjectsRead(ctx, answer);
    await write(ctx, ({ audit }) => subjects.forEach(subject => audit(action, subject)));
  }
  return answer;
}

async function performWrite(operation, ctx, action, { key, ...sent }) {
  if (operation.prepare) {
    const found = await authorize(ctx, operation.access, true);
    ctx.prepared = await operation.prepare({ ...ctx, ...found });
  }
  const keyed = key && ctx.actor.id;
  const fingerprint = keyed && fingerprintOf(ctx, action, sent);
  const outcome = await write(ctx, async trx => {
    const [earlier, found] = await Promise.all([
      keyed && earlierAnswer(trx, key, fingerprint),
      // A repeat gets its first answer even if that write removed the record.
      authorize(trx, operation.access, true).catch(error => error),
    ]);
    if (earlier) return earlier.answer;
    if (found instanceof Error) throw found;
    Object.assign(trx, found);
    const answer = await (operation.creates ? createOnce(trx, operation) : operation.handler(trx));
    if (answer instanceof Refusal) return answer;
    if (ctx.actor.id && !trx.hasAudit() && operation.audited !== false) {
      trx.audit(action, subjectOf(trx, answer));
    }
    if (keyed) trx.rememberAnswer(key, ctx.crypto.seal(JSON.stringify({ answer })));
    return answer;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/**
 * Runs a route or a socket event: validation, the access check, then its handler. Anything but a
 * GET runs in the write path. A handler throws a `Refusal` to undo its work, or returns one to keep
 * it, as a wrong SMS code must keep its spent try.
 */
export function perform(operation, ctx, input) {
  Object.assign(ctx, validated(operation, ctx, input));
  const action = operation.event ?? `${operation.method} ${operation.url}`;
  return operation.method === 'GET' || operation.readOnly
    ? performRead(operation, ctx, action)
    : performWrite(operation, ctx, action, input);
}
