import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@rafiq/rules/auth/schemas';
import { MINUTE } from '@rafiq/rules/common/calendar';
import { sameSecret } from '../core/crypto.js';
import { lock } from '../core/db/sql.js';
import { Refusal } from '../core/errors.js';

const LIFETIME = 5 * MINUTE;
const TRIES = 5;
const REQUEST_WINDOW = 15 * MINUTE;
const REQUESTS_PER_WINDOW = 5;

// A code's `subject` says what it is for, such as `sign-in 1000000001`. Only hashes are stored.

export async function issueCode({ db, crypto, now }, subject) {
  const subjectHash = crypto.hash('code subject', subject);
  await lock(db, subjectHash);
  const recent = await db
    .selectFrom('smsCodes')
    .select('seq')
    .where('subjectHash', '=', subjectHash)
    .where('createdAt', '>', new Date(now - REQUEST_WINDOW))
    .execute();
  if (recent.length >= REQUESTS_PER_WINDOW) throw new Refusal(429, 'tooManyCodes');
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db
    .insertInto('smsCodes')
    .values({
      subjectHash,
      codeHash: crypto.hash(subjectHash, code),
      triesLeft: TRIES,
      createdAt: now,
    })
    .execute();
  return code;
}

/** Spends a try on the subject's latest code. The caller must commit even when this gives false. */
export async function redeemCode({ db, crypto, now }, subject, code) {
  const subjectHash = crypto.hash('code subject', subject);
  const latest = await db
    .selectFrom('smsCodes')
    .selectAll()
    .where('subjectHash', '=', subjectHash)
    .orderBy('seq', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  if (!latest?.triesLeft || now - latest.createdAt >= LIFETIME) return false;
  const right = sameSecret(crypto.hash(subjectHash, code), latest.codeHash);
  await db
    .updateTable('smsCodes')
    .set({ triesLeft: right ? 0 : latest.triesLeft - 1 })
    .where('seq', '=', latest.seq)
    .execute();
  return right;
}
