import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { signInRequired } from '../core/errors.js';

/** Only the token's hash is stored, so this is the one time that it can be read. */
export async function issueToken(
  { db, crypto, now },
  { name, roles, token = `rafiq_${randomBytes(32).toString('base64url')}` },
) {
  const id = randomUUID();
  await db
    .insertInto('staffTokens')
    .values({ id, name, roles, tokenHash: crypto.hash('staff token', token), createdAt: now })
    .execute();
  return { id, name, roles, token };
}

export async function identifyStaff({ db, crypto }, token = '') {
  const { rows } = await sql`
    select id, name, roles from staff_tokens
    where token_hash = ${crypto.hash('staff token', token)} and revoked_at is null
  `.execute(db);
  if (!rows.length) throw signInRequired();
  return { kind: 'staff', ...rows[0] };
}
