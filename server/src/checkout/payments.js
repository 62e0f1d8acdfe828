import { randomUUID } from 'node:crypto';
import { toMajor } from '@rafiq/rules/common/money';
import { awaitsPayment } from '@rafiq/rules/medications/orders';
import { emitTo } from '../booking/patient.js';
import { sameSecret } from '../core/crypto.js';
import { conflict, notFound, Refusal } from '../core/errors.js';
import { moveOrder } from '../orders/service.js';
import { signatureOf } from './gateway.js';

export const presentPayment = payment => ({
  ...payment,
  amount: toMajor(payment.amount, payment.currency),
});

/**
 * Records what the gateway took, once however often it says so. Money that pays for nothing (a
 * second payment, a wrong amount, a cancelled order) is kept on the books as due for a refund.
 */
export async function receivePayment(ctx, callback) {
  const { orderId, paymentRef, amountMinor: amount, currency } = callback;
  if (!sameSecret(callback.signature, signatureOf(ctx, callback)))
    throw new Refusal(401, 'signatureInvalid');
  const order = await ctx.db
    .selectFrom('medOrders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!order) throw notFound();
  if (callback.status !== 'paid') return;

  const settles = awaitsPayment(order) && amount === order.copay && currency === order.currency;
  const status = settles ? 'received' : 'refund_due';
  const isNew = await ctx.db
    .insertInto('copayPayments')
    .values({ id: randomUUID(), paymentRef, orderId, amount, currency, status, createdAt: ctx.now })
    .onConflict(same => same.column('paymentRef').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return;
  ctx.audit(`copay.${status}`, {
    subjectId: orderId,
    memberId: order.memberId,
    data: { amount, currency },
  });
  if (settles) await moveOrder(ctx, order, { status: 'paid' });
  else await emitTo(ctx, order, 'order.updated', { id: orderId, status: order.status });
}

export async function recordRefund(ctx, payment, refundRef) {
  if (payment.status !== 'refund_due') throw conflict('refundNotDue');
  const change = { status: 'refunded', refundRef };
  await ctx.db.updateTable('copayPayments').set(change).where('id', '=', payment.id).execute();
  ctx.timeline(payment.orderId, 'refunded');
  return presentPayment({ ...payment, ...change });
}
