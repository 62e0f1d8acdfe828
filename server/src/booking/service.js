import { cancelUntil, joinFrom, whyNotCancel, whyNotJoin } from '@rafiq/rules/booking/appointment';
import { dateIn, HOUR } from '@rafiq/rules/common/calendar';
import { coverOn } from '@rafiq/rules/members/cover';
import { callUrl, closeRoom, openRoom } from '../calls/rooms.js';
import { lock } from '../core/db/sql.js';
import { badField, conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';
import { coversOf } from '../members/queries.js';
import { providerSummary } from '../providers/queries.js';
import { emitTo, notifyOf } from './patient.js';

export const selectAppointments = db =>
  db
    .selectFrom('appointments')
    .selectAll('appointments')
    .select(providerSummary('appointments.providerId').as('provider'));

export function presentAppointment({ remindAt: _remindAt, ...appointment }) {
  return {
    ...appointment,
    cancelUntil: cancelUntil(appointment),
    joinFrom: appointment.mode === 'virtual' ? joinFrom(appointment) : null,
  };
}

export const appointmentById = async ({ db }, { id }) =>
  presentAppointment(await selectAppointments(db).where('id', '=', id).executeTakeFirst());

export const setSlotState = (db, id, state) =>
  db.updateTable('slots').set({ state }).where('id', '=', id).execute();

const notify = (ctx, appointment, kind) =>
  notifyOf(ctx, appointment, { kind: `appointment.${kind}`, path: 'appointments' });

/** Members are reminded an hour before, and again when a video call opens. */
const nextReminder = (appointment, now) =>
  [
    new Date(appointment.slotStart - HOUR),
    appointment.mode === 'virtual' && joinFrom(appointment),
  ].find(at => at > now) ?? null;

/** The slot, locked, so that of those racing for it all but the first find it booked. */
async function freeSlot({ db, now }, { slotId, mode, service }) {
  const slot = await db
    .selectFrom('slots')
    .innerJoin('providers', 'providers.id', 'slots.providerId')
    .selectAll('slots')
    .select('active')
    .where('slots.id', '=', slotId)
    .forNoKeyUpdate('slots')
    .executeTakeFirst();
  if (!slot) throw badField('slotId', 'notFound', {}, 404);
  if (slot.state !== 'open' || !slot.active || slot.start <= now) {
    throw badField('slotId', 'slotTaken', {}, 409);
  }
  if (slot.mode !== mode || slot.service !== service)
    throw badField('slotId', 'slotMismatch', {}, 409);
  return slot;
}

async function checkMemberCanGo({ db, member, config }, start) {
  const cover = coverOn(await coversOf(db, [member.id]), dateIn(start, config.timeZone));
  if (!cover || cover.suspended) throw conflict('bookingNotCovered');
  await lock(db, `bookings of ${member.id}`);
  const clash = await db
    .selectFrom('appointments')
    .select('id')
    .where(eb => eb.and({ memberId: member.id, slotStart: start, status: 'booked' }))
    .executeTakeFirst();
  if (clash) throw badField('slotId', 'bookingClash', {}, 409);
}

export async function book(ctx) {
  const { db, now, body, id, actor } = ctx;
  const slot = await freeSlot(ctx, body);
  await checkMemberCanGo(ctx, slot.start);
  await setSlotState(db, slot.id, 'booked');
  await db
    .insertInto('appointments')
    .values({
      ...body,
      id,
      reference: nextReference('A'),
      providerId: slot.providerId,
      slotStart: slot.start,
      status: 'booked',
      roomId: slot.mode === 'virtual' ? await openRoom(db, slot.start) : null,
      remindAt: nextReminder({ mode: slot.mode, slotStart: slot.start }, now),
      createdAt: now,
    })
    .execute();
  ctx.emit(actor.id, 'appointment.updated', { id, status: 'booked' });
  return appointmentById(ctx, { id });
}

async function close(ctx, appointment, status) {
  const { id, roomId } = appointment;
  await ctx.db
    .updateTable('appointments')
    .set({ status, remindAt: null })
    .where('id', '=', id)
    .execute();
  await closeRoom(ctx, roomId);
  await emitTo(ctx, appointment, 'appointment.updated', { id, status });
}

/** A member's cancellation frees the slot for someone else. */
export async function cancelByMember(ctx, appointment) {
  if (appointment.status === 'cancelled') return;
  const refusal = whyNotCancel(appointment, ctx.now);
  if (refusal) throw conflict(refusal);
  await close(ctx, appointment, 'cancelled');
  await setSlotState(ctx.db, appointment.slotId, 'open');
}

/** Staff cancel when the provider cannot see the patient, so the slot is not offered again. */
export async function closeByStaff(ctx, appointment, status) {
  if (appointment.status === status) return;
  if (appointment.status !== 'booked') throw conflict('appointmentClosed');
  if (status !== 'cancelled' && ctx.now < joinFrom(appointment))
    throw conflict('appointmentNotStarted');
  await close(ctx, appointment, status);
  if (status !== 'cancelled') return;
  await setSlotState(ctx.db, appointment.slotId, 'withdrawn');
  await notify(ctx, appointment, 'cancelled');
}

export function join(ctx) {
  const refusal = whyNotJoin(ctx.record, ctx.now);
  if (refusal) throw conflict(refusal);
  return callUrl(ctx, ctx.record.roomId);
}

export const reminderSweep = {
  name: 'appointment reminders',
  due: ({ db, now }) => db.selectFrom('appointments').selectAll().where('remindAt', '<=', now),
  async run(ctx, appointment) {
    await ctx.db
      .updateTable('appointments')
      .set({ remindAt: nextReminder(appointment, ctx.now) })
      .where('id', '=', appointment.id)
      .execute();
    if (!whyNotJoin(appointment, ctx.now)) await notify(ctx, appointment, 'open');
    else if (appointment.slotStart > ctx.now) await notify(ctx, appointment, 'soon');
  },
};
