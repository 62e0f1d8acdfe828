import { createHash, randomUUID } from 'node:crypto';
import { check } from '@rafiq/rules/common/schema';
import { authorize, owns } from './access.js';
import { lock } from './db/sql.js';
import { badFields, conflict, Refusal } from './errors.js';
import { subjectOf, subjectsRead } from './subjects.js';
import { write } from './write.js';

const MOST_DEPTH = 16;

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

function validated(operation, ctx, input) {
  if (!operation.file && isDeeperThan(MOST_DEPTH, input.body)) throw new Refusal(400, 'unreadable');
  const parts = {};
  for (const part of ['query', 'body']) {
    if (!operation[part]) continue;
    const { value, problems } = check(operation[part], input[part] ?? {}, ctx.config);
    if (problems) throw badFields(problems);
    parts[part] = value;
  }
  return parts;
}

function fingerprintOf({ crypto, params, uploads = [] }, action, body) {
  const digests = uploads.map(({ bytes }) => createHash('sha256').update(bytes).digest('hex'));
  return crypto.hash('request', JSON.stringify([action, params, body, digests]));
}

/** Takes the key for this write, or waits for the write that has it and gives that one's answer. */
async function earlierAnswer({ db, actor, now, crypto }, key, fingerprint) {
  const taken = await db
    .insertInto('idempotency')
    .values({ actorId: actor.id, key, fingerprint, createdAt: now })
    .onConflict(existing => existing.doNothing())
    .returning('key')
    .executeTakeFirst();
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

async function performWrite(operation, ctx, action, { key, body }) {
  if (operation.prepare) {
    const found = await authorize(ctx, operation.access, true);
    ctx.prepared = await operation.prepare({ ...ctx, ...found });
  }
  const keyed = key && ctx.actor.id;
  const fingerprint = keyed && fingerprintOf(ctx, action, body);
  const outcome = await write(ctx, async trx => {
    const earlier = keyed && (await earlierAnswer(trx, key, fingerprint));
    if (earlier) return earlier.answer;
    Object.assign(trx, await authorize(trx, operation.access, true));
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
