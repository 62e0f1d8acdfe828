import { randomUUID } from 'node:crypto';
import { THREAD_KINDS } from '@rafiq/rules/chat/schemas';
import { sql } from 'kysely';
import { replyTo } from '../assistant/reply.js';
import { authorize, ofRecord } from '../core/access.js';
import { json } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { page } from '../core/page.js';

/** The companion only reads, so asking it about an adult dependent needs no consent. */
export const ofThread = ofRecord('threads', { consentFree: true });

export const presentThread = ({ id, memberId, kind, unread }) => ({ id, memberId, kind, unread });

/** A member's two threads, which are made when first asked for. */
export async function threadsOf(db, memberId) {
  const select = db
    .selectFrom('threads')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('kind');
  const threads = await select.execute();
  if (threads.length) return threads;
  await db
    .insertInto('threads')
    .values(THREAD_KINDS.map(kind => ({ id: randomUUID(), memberId, kind })))
    .onConflict(existing => existing.doNothing())
    .execute();
  return select.execute();
}

export const careThreadOf = async (db, memberId) =>
  (await threadsOf(db, memberId)).find(({ kind }) => kind === 'care');

/** The companion speaks of the whole family, so its talk stays behind when a member joins another. */
export const messagesOf = ({ db, actor, query }, thread) =>
  page(
    db
      .selectFrom('chatMessages')
      .selectAll()
      .where('threadId', '=', thread.id)
      .$if(thread.kind === 'ai', select => select.where('userId', '=', actor.id)),
    query,
    { by: ['seq'] },
  );

export const updateThread = (db, thread, values) =>
  db
    .updateTable('threads')
    .set(values)
    .where('id', '=', thread.id)
    .returningAll()
    .executeTakeFirst();

async function post(ctx, userId, thread, { id = randomUUID(), links = [], ...content }) {
  const message = await ctx.db
    .insertInto('chatMessages')
    .values({
      ...content,
      id,
      userId,
      links: json(links),
      threadId: thread.id,
      memberId: thread.memberId,
      sentAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirst();
  ctx.emit(userId, 'chat.message', message);
  return message;
}

const threadNamed = (ctx, access, writing) =>
  authorize({ ...ctx, params: { id: ctx.params?.id ?? ctx.body.threadId } }, access, writing);

/** Works out the companion's reply before the write, which then stores both messages or neither. */
export async function prepareReply(ctx) {
  const { record: thread } = await threadNamed(ctx, ofThread, false);
  return {
    thread,
    reply: thread.kind === 'ai' ? await replyTo(ctx, thread, ctx.body.body) : undefined,
  };
}

export async function sendAsMember(ctx) {
  const { thread, reply } = ctx.prepared;
  const toCareTeam = thread.kind === 'care';
  await threadNamed(ctx, toCareTeam ? ofRecord('threads') : ofThread, true);
  const { actor, body, db } = ctx;
  const { id = randomUUID() } = body;
  // Checked under the thread's lock, which the socket and HTTP must both take first or deadlock.
  const earlier = await db
    .selectFrom('chatMessages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && earlier.threadId !== thread.id) throw conflict('idTaken');
  if (earlier) return earlier;

  const message = await post(ctx, actor.id, thread, { id, senderRole: 'member', body: body.body });
  const { subject, ...content } = reply ?? {};
  if (reply) await post(ctx, actor.id, thread, { ...content, senderRole: 'ai' });
  await updateThread(
    db,
    thread,
    toCareTeam
      ? { waitingSince: sql`coalesce(waiting_since, ${ctx.now})` }
      : { subject: json(subject ?? null) },
  );
  return message;
}

/** One notification stands for all the messages that the member has not read yet. */
export async function sendAsCareTeam(ctx, member, { body, senderName = ctx.actor.name }) {
  const thread = await updateThread(ctx.db, await careThreadOf(ctx.db, member.id), {
    waitingSince: null,
    unread: sql`unread + 1`,
  });
  const { id: memberId, userId } = member;
  if (thread.unread === 1) {
    const link = `rafiq://care-chat?memberId=${memberId}`;
    ctx.notify({ userId, memberId, topic: 'care', kind: 'careMessage', link });
  }
  return post(ctx, userId, thread, { id: ctx.id, senderRole: 'care', senderName, body });
}
