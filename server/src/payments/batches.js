import { exponentOf, toMajor } from '@rafiq/rules/common/money';
import { sql } from 'kysely';
import { OWNER } from '../claims/change.js';
import { addToBatch, cancelPayment, confirmPayment, ibanOf } from '../claims/ledger.js';
import { anyOf } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';
import { csvDownload } from '../exports/csv.js';

const FILE_COLUMNS = ['reference', 'claim', 'holderName', 'bankName', 'iban', 'amount', 'currency'];

const linesOf = (db, batchId) =>
  db
    .selectFrom('payments as p')
    .innerJoin('claims as c', 'c.id', 'p.claimId')
    .selectAll('p')
    .select('c.reference as claim')
    .where('p.batchId', '=', batchId)
    .orderBy('p.seq')
    .execute();

export async function presentBatch({ db }, batch) {
  const lines = await linesOf(db, batch.id);
  const totals = {};
  for (const { amount, currency } of lines) totals[currency] = (totals[currency] ?? 0) + amount;
  return {
    ...batch,
    totals: Object.entries(totals).map(([currency, sum]) => ({
      currency,
      amount: toMajor(sum, currency),
    })),
    payments: lines.map(({ reference, claim, status, amount, currency }) => ({
      reference,
      claim,
      status,
      amount: toMajor(amount, currency),
      currency,
    })),
  };
}

/**
 * Takes the cash claims that are owed money and have a verified account, oldest first. A transfer
 * returned without a reason may have been an approval sent late, so it is only paid again by hand.
 */
export async function createBatch(ctx, { id, size }) {
  const { db, now } = ctx;
  const claims = await db
    .selectFrom('claims')
    .selectAll()
    .select(OWNER)
    .where(
      sql`is_open and type = 'cash' and approved_amount > paid_amount + batched_amount and exists (
        select from members m join bank_accounts k using (user_id)
        where m.id = claims.member_id and k.status = 'verified'
      ) and not exists (
        select from payments where claim_id = claims.id and status = 'returned' and reason is null
      )`,
    )
    .orderBy('createdAt')
    .limit(size)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const userIds = claims.map(({ userId }) => userId);
  const verified = await db
    .selectFrom('bankAccounts')
    .selectAll()
    .where(anyOf('userId', userIds))
    .where('status', '=', 'verified')
    .forShare()
    .execute();
  const accounts = new Map(verified.map(account => [account.userId, account]));
  if (!accounts.size) throw conflict('nothingOwed');

  const batch = await db
    .insertInto('paymentBatches')
    .values({ id, reference: nextReference('B'), status: 'open', createdAt: now })
    .returningAll()
    .executeTakeFirst();
  for (const claim of claims) {
    if (accounts.has(claim.userId)) await addToBatch(ctx, claim, accounts.get(claim.userId), id);
  }
  ctx.audit('payment.batch_open', { subjectId: id, data: { reference: batch.reference } });
  return batch;
}

/**
 * The transfers still to be made. A settled batch has no file, so that it cannot go to the bank
 * again, and neither has one whose accounts are no longer all verified.
 */
export async function batchFile(ctx, batch) {
  if (batch.status !== 'open') throw conflict('batchClosed');
  const [lines, accounts] = await Promise.all([
    linesOf(ctx.db, batch.id),
    ctx.db
      .selectFrom('payments as p')
      .innerJoin('claims as c', 'c.id', 'p.claimId')
      .innerJoin('members as m', 'm.id', 'c.memberId')
      .innerJoin('bankAccounts as k', 'k.userId', 'm.userId')
      .select(['p.id', 'k.ibanSealed'])
      .where('p.batchId', '=', batch.id)
      .where('k.status', '=', 'verified')
      .execute(),
  ]);
  const verifiedIbans = new Map(accounts.map(account => [account.id, ibanOf(ctx, account)]));
  const rows = lines
    .filter(({ status }) => status === 'batched')
    .map(line => ({
      ...line,
      iban: ibanOf(ctx, line),
      amount: toMajor(line.amount, line.currency).toFixed(exponentOf(line.currency)),
    }));
  const stale = rows.filter(({ id, iban }) => verifiedIbans.get(id) !== iban);
  if (stale.length) {
    throw conflict('batchAccountChanged', { list: stale.map(row => row.reference).join(', ') });
  }
  return csvDownload(`${batch.reference}.csv`, rows, FILE_COLUMNS);
}

export async function settleBatch(ctx, batch, { status, paymentRef }) {
  const { db } = ctx;
  if (batch.status !== 'open') throw conflict('batchClosed');
  // A payment changes only under its claim's lock, so the claims are taken first.
  const locked = await db
    .selectFrom('claims')
    .selectAll()
    .where('id', 'in', db.selectFrom('payments').select('claimId').where('batchId', '=', batch.id))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const claims = new Map(locked.map(claim => [claim.id, claim]));
  const settle = status === 'paid' ? confirmPayment : cancelPayment;
  for (const payment of await linesOf(db, batch.id)) {
    if (payment.status !== 'batched') continue;
    await settle(ctx, claims.get(payment.claimId), payment, paymentRef);
  }
  await db.updateTable('paymentBatches').set({ status }).where('id', '=', batch.id).execute();
  ctx.audit(`payment.batch_${status}`, {
    subjectId: batch.id,
    data: { reference: batch.reference },
  });
  return { ...batch, status };
}
