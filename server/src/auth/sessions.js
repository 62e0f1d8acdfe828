import { createHmac, randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@rafiq/rules/common/calendar';
import { SignJWT } from 'jose';
import { sameSecret } from '../core/crypto.js';
import { batched } from '../core/db/batch.js';
import { signInRequired } from '../core/errors.js';

const ACCESS_LIFETIME = 15 * MINUTE;
export const SESSION_IDLE_LIMIT = 90 * DAY;
const RACE_GRACE = MINUTE;

const signingKey = crypto => crypto.keyFor('access token');

/**
 * The claims of one of our own tokens. jose would check it on the thread pool, at several times the
 * cost and behind any photo that is being decoded. Nothing is read before the signature matches.
 */
function readAccessToken(crypto, token, at) {
  const cut = token.lastIndexOf('.');
  const signed = token.slice(0, cut);
  const signature = createHmac('sha256', signingKey(crypto)).update(signed).digest('base64url');
  if (!sameSecret(token.slice(cut + 1), signature)) throw signInRequired();
  const claims = JSON.parse(Buffer.from(signed.split('.')[1], 'base64url'));
  if (claims.exp * 1000 <= at) throw signInRequired();
  return claims;
}

const refreshTokenOf = (crypto, id, generation) =>
  `${id}.${generation}.${crypto.hash('refresh token', `${id}.${generation}`)}`;

export function readRefreshToken(crypto, token) {
  const [id, generation] = token.split('.');
  if (!sameSecret(token, refreshTokenOf(crypto, id, generation))) throw signInRequired();
  return { id, generation: Number(generation) };
}

async function tokensFor({ crypto, now }, { id, userId, generation }) {
  const accessToken = await new SignJWT({ sid: id, gen: generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(+now + ACCESS_LIFETIME))
    .sign(signingKey(crypto));
  return { accessToken, refreshToken: refreshTokenOf(crypto, id, generation), userId };
}

export async function startSession(ctx, userId) {
  const session = { id: randomUUID(), userId, generation: 0, rotatedAt: ctx.now };
  await ctx.db.insertInto('sessions').values(session).execute();
  return tokensFor(ctx, session);
}

/** Ends the sign-ins that meet every `[column, operator, value]`, and closes their sockets. */
export async function endSessions(ctx, ...conditions) {
  const ended = await ctx.db
    .updateTable('sessions')
    .set({ endedAt: ctx.now })
    .where(eb => eb.and(conditions.map(condition => eb(...condition))))
    .where('endedAt', 'is', null)
    .returning('id')
    .execute();
  for (const { id } of ended) ctx.afterCommit(() => ctx.realtime.endSession(id));
  return ended.length;
}

/**
 * Rotates a refresh token. The token before the current one is still answered while the current
 * pair has never been used, since that answer may have been lost. Any other old token has been
 * copied, and ends the sign-in.
 */
export async function refreshSession(ctx, token) {
  const { id, generation } = readRefreshToken(ctx.crypto, token);
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!session || session.endedAt || ctx.now - session.rotatedAt > SESSION_IDLE_LIMIT)
    throw signInRequired();

  if (generation === session.generation) {
    const rotated = { generation: generation + 1, usedGeneration: generation, rotatedAt: ctx.now };
    await ctx.db.updateTable('sessions').set(rotated).where('id', '=', id).execute();
    return tokensFor(ctx, { ...session, ...rotated });
  }
  const answerWasLost =
    session.usedGeneration < session.generation || ctx.now - session.rotatedAt < RACE_GRACE;
  if (generation === session.generation - 1 && answerWasLost) return tokensFor(ctx, session);
  await endSessions(ctx, ['id', '=', id]);
  ctx.audit('session.tokenReused', { subjectId: session.userId });
  return signInRequired();
}

const familiesOf = batched(
  'sessionId',
  `select s.id as session_id, s.used_generation,
    m.id, m.user_id, m.relation, m.date_of_birth, m.consent_at
  from sessions s join members m using (user_id)
  where s.id = any($1) and s.ended_at is null
  order by m.relation <> 'self', m.date_of_birth`,
);

/** The actor behind an access token, with their family, principal first, in one query. */
export async function identifyMember({ db, crypto, clock }, token, { at = clock.now() } = {}) {
  if (typeof token !== 'string') throw signInRequired();
  const payload = readAccessToken(crypto, token, at);
  const rows = await familiesOf(db, payload.sid);
  if (!rows.length) throw signInRequired();
  if (payload.gen > rows[0].usedGeneration) {
    await db
      .updateTable('sessions')
      .set({ usedGeneration: payload.gen })
      .where('id', '=', payload.sid)
      .where('usedGeneration', '<', payload.gen)
      .execute();
  }
  return { kind: 'member', id: payload.sub, sessionId: payload.sid, family: rows };
}
