import { toMajor } from '@rafiq/rules/common/money';
import { coverOn } from '@rafiq/rules/members/cover';
import { awaitsPayment, memberMayCancel, staffMoves } from '@rafiq/rules/medications/orders';
import { sql } from 'kysely';
import { emitTo, notifyOf } from '../booking/patient.js';
import { takesPayments } from '../checkout/gateway.js';
import { badField, conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';
import { timelineOf } from '../core/timeline.js';
import { changeMedication } from '../medications/service.js';
import { coversOf } from '../members/queries.js';
import { providerNamed, providerSummary } from '../providers/queries.js';

export const selectOrders = db =>
  db
    .selectFrom('medOrders')
    .innerJoin('medications', 'medications.id', 'medOrders.medicationId')
    .selectAll('medOrders')
    .select([
      'name',
      'nameAr',
      'dose',
      'doseAr',
      providerSummary('medOrders.pharmacyId').as('pharmacy'),
    ])
    .select(
      sql`(
        select min(status) from copay_payments where order_id = med_orders.id and status <> 'received'
      )`.as('refund'),
    );

export const presentOrder = order => ({ ...order, copay: toMajor(order.copay, order.currency) });

export const orderById = async ({ db }, { id }) =>
  presentOrder(await selectOrders(db).where('medOrders.id', '=', id).executeTakeFirst());

export const orderDetail = async (ctx, order) => ({
  ...(await orderById(ctx, order)),
  timeline: await timelineOf(ctx.db, order.id),
});

async function pharmacyNamed(db, pharmacyId) {
  const provider = await providerNamed(db, pharmacyId, 'pharmacyId');
  if (!['pharmacy', 'hospital'].includes(provider.type))
    throw badField('pharmacyId', 'notAPharmacy');
  return provider.id;
}

async function announce(ctx, order, status) {
  const { id } = order;
  ctx.timeline(id, status);
  await emitTo(ctx, order, 'order.updated', { id, status });
  if (ctx.actor.kind === 'staff')
    await notifyOf(ctx, order, { kind: `order.${status}`, path: `orders/${id}` });
}

/** The access check has locked the medication, so orders for it take its refills one at a time. */
export async function placeOrder(ctx) {
  const { db, body, id, record: medication } = ctx;
  if (!medication.active) throw conflict('medicationStopped');
  if (medication.refillsLeft === 0) throw conflict('noRefills');
  if (body.qty > medication.maxQty) throw badField('qty', 'tooLarge', { limit: medication.maxQty });
  const cover = coverOn(await coversOf(db, [medication.memberId]), ctx.today);
  if (!cover || cover.suspended) throw conflict('bookingNotCovered');

  const copay = medication.unitCopay * body.qty;
  const collected = takesPayments(ctx.config) ? 'online' : 'on_handover';
  const order = {
    ...body,
    id,
    reference: nextReference('O'),
    medicationId: medication.id,
    memberId: medication.memberId,
    pharmacyId: body.pharmacyId && (await pharmacyNamed(db, body.pharmacyId)),
    copay,
    currency: medication.currency,
    payment: copay ? collected : 'none',
    status: 'placed',
    createdAt: ctx.now,
  };
  await db.insertInto('medOrders').values(order).execute();
  await changeMedication(ctx, medication, { refillsLeft: medication.refillsLeft - 1 });
  await announce(ctx, order, 'placed');
  return orderById(ctx, order);
}

/** Cancelling gives the refill back, and marks anything paid as due for a refund. */
export async function moveOrder(ctx, order, change) {
  const { db } = ctx;
  await db.updateTable('medOrders').set(change).where('id', '=', order.id).execute();
  await announce(ctx, order, change.status);
  if (change.status !== 'cancelled') return;
  await changeMedication(ctx, { id: order.medicationId }, { refillsLeft: sql`refills_left + 1` });
  await db
    .updateTable('copayPayments')
    .set({ status: 'refund_due' })
    .where('orderId', '=', order.id)
    .where('status', '=', 'received')
    .execute();
}

export async function cancelByMember(ctx, order) {
  if (order.status === 'cancelled') return;
  if (!memberMayCancel(order)) throw conflict('orderUnderway');
  await moveOrder(ctx, order, { status: 'cancelled' });
}

export async function moveByStaff(ctx, order, { status, pharmacyId: named }) {
  if (order.status === status) return;
  if (!staffMoves(order).includes(status)) {
    throw conflict(awaitsPayment(order) ? 'orderUnpaid' : 'orderMoveRefused', {
      from: order.status,
      to: status,
    });
  }
  const pharmacyId = named ? await pharmacyNamed(ctx.db, named) : order.pharmacyId;
  if (status === 'ready' && !pharmacyId) throw badField('pharmacyId', 'required');
  await moveOrder(ctx, order, { status, pharmacyId });
}
