import { randomBytes, randomUUID } from 'node:crypto';
import { batched } from '../core/db/batch.js';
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

const holdersOf = batched(
  'tokenHash',
  `select id, name, roles, token_hash from staff_tokens
  where token_hash = any($1) and revoked_at is null`,
);

export async function identifyStaff({ db, crypto }, token = '') {
  const [holder] = await holdersOf(db, crypto.hash('staff token', token));
  if (!holder) throw signInRequired();
  return { kind: 'staff', id: holder.id, name: holder.name, roles: holder.roles };
}
