import { isLive, QUEUE_MINUTES } from '@rafiq/rules/booking/urgent';
import { MINUTE } from '@rafiq/rules/common/calendar';
import { sql } from 'kysely';
import { emitTo, notifyOf } from '../booking/patient.js';
import { closeRoom, openRoom, ROOM_LIFE } from '../calls/rooms.js';
import { lock } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';

// A session has an `expiresAt` exactly while it is queued or connected.

const SHOWN = [
  'id',
  'seq',
  'reference',
  'memberId',
  'reason',
  'alertId',
  'status',
  'roomId',
  'createdAt',
  'expiresAt',
];

export const selectSessions = db =>
  db
    .selectFrom('urgentSessions')
    .select(SHOWN)
    .select(
      sql`case when status = 'queued' then (
        select count(*) from urgent_sessions ahead
        where ahead.status = 'queued' and ahead.seq <= urgent_sessions.seq
      ) else 0 end`.as('queuePos'),
    );

export const sessionById = ({ db }, { id }) =>
  selectSessions(db).where('id', '=', id).executeTakeFirst();

/** Changes to the queue take turns, so that the positions announced are true. */
const lockQueue = db => lock(db, 'urgent queue');

const announce = (ctx, { id, memberId, status, roomId }, queuePos) =>
  emitTo(ctx, { memberId }, 'queue.update', { id, memberId, queuePos, status, roomId });

const waiting = db =>
  db.selectFrom('urgentSessions').selectAll().where('status', '=', 'queued').orderBy('seq');

async function move(ctx, session, change) {
  await lockQueue(ctx.db);
  await ctx.db.updateTable('urgentSessions').set(change).where('id', '=', session.id).execute();
  await announce(ctx, { ...session, ...change }, 0);
  if (session.status !== 'queued') return;
  for (const [index, behind] of (await waiting(ctx.db).execute()).entries()) {
    if (behind.seq > session.seq) await announce(ctx, behind, index + 1);
  }
}

const notify = (ctx, session, kind) =>
  notifyOf(ctx, session, { topic: 'alerts', kind: `urgent.${kind}`, path: 'urgent' });

/** A member who is already waiting or talking keeps that session, and their place. */
export async function enqueue(ctx) {
  const { db, now, body, id } = ctx;
  await lockQueue(db);
  const live = await selectSessions(db)
    .where('memberId', '=', body.memberId)
    .where('expiresAt', 'is not', null)
    .executeTakeFirst();
  if (live) return live;
  await db
    .insertInto('urgentSessions')
    .values({
      ...body,
      id,
      reference: nextReference('U'),
      status: 'queued',
      createdAt: now,
      expiresAt: new Date(now.getTime() + QUEUE_MINUTES * MINUTE),
    })
    .execute();
  const session = await sessionById(ctx, { id });
  await announce(ctx, session, session.queuePos);
  return session;
}

/** Connects whoever has waited longest. Two clinicians never get the same member. */
export async function takeNext(ctx) {
  const session = await waiting(ctx.db).limit(1).forNoKeyUpdate().skipLocked().executeTakeFirst();
  if (!session) throw conflict('queueEmpty');
  await move(ctx, session, {
    status: 'connected',
    roomId: await openRoom(ctx.db, ctx.now),
    expiresAt: new Date(ctx.now.getTime() + ROOM_LIFE),
  });
  await notify(ctx, session, 'connected');
  return session;
}

export async function endSession(ctx, session) {
  if (!isLive(session)) return;
  await move(ctx, session, { status: 'ended', expiresAt: null });
  await closeRoom(ctx, session.roomId);
}

export const expirySweep = {
  name: 'urgent sessions',
  due: ({ db, now }) => db.selectFrom('urgentSessions').selectAll().where('expiresAt', '<=', now),
  async run(ctx, session) {
    if (session.status === 'connected') return endSession(ctx, session);
    await notify(ctx, session, 'failed');
    return move(ctx, session, { status: 'failed', expiresAt: null });
  },
};
