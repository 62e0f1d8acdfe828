import { createHmac, randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@rafiq/rules/common/calendar';
import { jwtVerify, SignJWT } from 'jose';
import { publicUrl } from '../pages/html.js';

export const NAMESPACE = '/call';
/** How long a room stays open after its call was due to start. */
export const ROOM_LIFE = 3 * HOUR;
const URL_LIFE = 5 * MINUTE;

export async function openRoom(db, start) {
  const room = { id: randomUUID(), closesAt: new Date(start.getTime() + ROOM_LIFE) };
  await db.insertInto('callRooms').values(room).execute();
  return room.id;
}

/** Ends the call in a room, and makes its URLs useless. */
export async function closeRoom(ctx, roomId) {
  if (!roomId) return;
  await ctx.db
    .updateTable('callRooms')
    .set({ closesAt: ctx.now })
    .where('id', '=', roomId)
    .execute();
  ctx.afterCommit(() => ctx.realtime.io.of(NAMESPACE).in(roomId).disconnectSockets());
}

/** A ticket admits one side, `member` or `clinician`, to one room. */
export const ticketFor = ({ crypto }, { roomId, side }, expiresAt) =>
  new SignJWT({ roomId, side })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiresAt)
    .sign(crypto.keyFor('call'));

/** The ticket is in the URL's fragment, which no proxy logs. */
export async function callUrl(ctx, roomId) {
  const side = ctx.actor.kind === 'staff' ? 'clinician' : 'member';
  const expiresAt = new Date(ctx.now.getTime() + URL_LIFE);
  const ticket = await ticketFor(ctx, { roomId, side }, expiresAt);
  return { url: publicUrl(ctx, `/call?lang=${ctx.language}#${ticket}`), expiresAt };
}

/** The `{ roomId, side, closesAt }` that a ticket admits to now, or undefined. */
export async function seatFor({ db, crypto, clock }, ticket) {
  const now = clock.now();
  const verified = await jwtVerify(String(ticket), crypto.keyFor('call'), {
    algorithms: ['HS256'],
    currentDate: now,
  }).catch(() => undefined);
  if (!verified) return undefined;
  const { roomId, side } = verified.payload;
  const room = await db
    .selectFrom('callRooms')
    .select('closesAt')
    .where('id', '=', roomId)
    .where('closesAt', '>', now)
    .executeTakeFirst();
  return room && { roomId, side, ...room };
}

/** TURN credentials last as long as the room, by the shared-secret scheme that coturn checks. */
export function iceServers({ stunUrls, turnUrls, turnSecret }, { roomId, closesAt }) {
  const username = `${Math.ceil(closesAt / 1000)}:${roomId}`;
  return [
    stunUrls && { urls: stunUrls },
    turnUrls && {
      urls: turnUrls,
      username,
      credential: createHmac('sha1', turnSecret).update(username).digest('base64'),
    },
  ].filter(Boolean);
}
