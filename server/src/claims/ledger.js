import { randomUUID } from 'node:crypto';
import { maskIban } from '@rafiq/rules/bank/iban';
import { outstandingOf } from '@rafiq/rules/claims/progress';
import { toMajor } from '@rafiq/rules/common/money';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { lockBankAccount, reviewBankAccount } from '../bank/service.js';
import { anyOf } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';
import { memberNamed } from '../members/queries.js';
import { changeClaim } from './change.js';

// A payment is `batched` (in a file for the bank), then `paid`, `returned` or `cancelled`. Its claim
// holds the totals, under a constraint that keeps them within what was approved.

export const ibanOf = ({ crypto }, { ibanSealed }) =>
  ibanSealed && crypto.open(ibanSealed).toString();

export function presentPayment(ctx, payment) {
  const { id, reference, status, currency, paymentRef, paidAt, returnedAt } = payment;
  const iban = ibanOf(ctx, payment);
  return {
    id,
    reference,
    status,
    amount: toMajor(payment.amount, currency),
    currency,
    paymentRef,
    maskedIban: iban && maskIban(iban),
    paidAt,
    returnedAt,
    reason: explainReason(payment.reason),
  };
}

export const paymentsOf = (db, claimIds) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where(anyOf('claimId', claimIds))
    .where('status', '<>', 'cancelled')
    .orderBy('seq')
    .execute();

function auditPayment(ctx, { id, reference, status, amount, currency }, claim) {
  ctx.audit(`payment.${status}`, {
    subjectId: id,
    memberId: claim.memberId,
    data: { reference, claimId: claim.id, amount: toMajor(amount, currency), currency },
  });
  return { amount: toMajor(amount, currency), currency };
}

const updatePayment = (db, { id }, changes) =>
  db.updateTable('payments').set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/** Enters what is outstanding on a claim, with the account as it is now. */
const addPayment = (ctx, claim, { holderName, bankName, ibanSealed } = {}, fields) =>
  ctx.db
    .insertInto('payments')
    .values({
      id: randomUUID(),
      reference: nextReference('T'),
      claimId: claim.id,
      amount: outstandingOf(claim),
      currency: claim.payoutCurrency,
      holderName,
      bankName,
      ibanSealed,
      createdAt: ctx.now,
      ...fields,
    })
    .returningAll()
    .executeTakeFirst();

async function accountOf({ db }, claim) {
  const { userId } = await memberNamed(db, claim.memberId);
  return lockBankAccount(db, userId);
}

/** A claim is `paid` when all that was approved has arrived. */
function count(ctx, claim, payment, { paid = 0, batched = 0 }, step) {
  const paidAmount = claim.paidAmount + paid;
  return changeClaim(
    ctx,
    claim,
    {
      paidAmount,
      batchedAmount: claim.batchedAmount + batched,
      status: paidAmount === claim.approvedAmount ? 'paid' : claim.decision,
    },
    { ...auditPayment(ctx, payment, claim), ...step },
  );
}

/** Records a transfer made outside a batch. */
export async function pay(ctx, claim, { paymentRef }) {
  if (claim.batchedAmount) throw conflict('paymentInBatch');
  if (!outstandingOf(claim)) throw conflict('nothingOwed');
  const account = claim.type === 'cash' ? await accountOf(ctx, claim) : undefined;
  if (claim.type === 'cash' && account?.status !== 'verified') throw conflict('accountUnverified');
  const payment = await addPayment(ctx, claim, account, {
    status: 'paid',
    paidAt: ctx.now,
    paymentRef,
  });
  return count(ctx, claim, payment, { paid: payment.amount }, { event: 'paid' });
}

export async function addToBatch(ctx, claim, account, batchId) {
  const payment = await addPayment(ctx, claim, account, { status: 'batched', batchId });
  return count(ctx, claim, payment, { batched: payment.amount }, { event: 'payment_sent' });
}

export async function confirmPayment(ctx, claim, batched, paymentRef) {
  const payment = await updatePayment(ctx.db, batched, {
    status: 'paid',
    paidAt: ctx.now,
    paymentRef,
  });
  const { amount } = payment;
  return count(ctx, claim, payment, { paid: amount, batched: -amount }, { event: 'paid' });
}

export async function cancelPayment(ctx, claim, batched) {
  const payment = await updatePayment(ctx.db, batched, { status: 'cancelled' });
  return count(ctx, claim, payment, { batched: -payment.amount }, { event: 'payment_delayed' });
}

/** Makes the amount owed again. An account that refused it must be replaced before the next try. */
export async function returnPayment(ctx, claim, sent, reason) {
  if (!['batched', 'paid'].includes(sent.status)) throw conflict('paymentClosed');
  const payment = await updatePayment(ctx.db, sent, {
    status: 'returned',
    returnedAt: ctx.now,
    reason,
  });
  const iban = ibanOf(ctx, sent);
  const account = reason === 'account_refused' && iban && (await accountOf(ctx, claim));
  if (account && ibanOf(ctx, account) === iban) {
    await reviewBankAccount(ctx, account.userId, { status: 'rejected', iban });
  }
  const totals = { [sent.status]: -sent.amount };
  return count(ctx, claim, payment, totals, { event: 'payment_returned', reason });
}

/** The move from `paid` back to its decision. */
export async function returnLatestPayment(ctx, claim, { reason }) {
  const payments = await paymentsOf(ctx.db, [claim.id]);
  const latest = payments.findLast(({ status }) => status === 'paid');
  return returnPayment(ctx, claim, latest, reason);
}
