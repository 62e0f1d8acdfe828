import { addDays } from '@rafiq/rules/common/calendar';
import { toMajor } from '@rafiq/rules/common/money';
import { sql } from 'kysely';
import { emitTo } from '../booking/patient.js';
import { anyOf } from '../core/db/sql.js';
import { badField, conflict } from '../core/errors.js';

/** Doses come from yesterday on, since the phone's day may lag the insurer's. */
const select = ({ db, today }) =>
  db
    .selectFrom('medications')
    .selectAll()
    .select(
      sql`(
        select coalesce(json_agg(json_build_object('date', date, 'time', time) order by date, time), '[]')
        from doses_taken where medication_id = medications.id and date >= ${addDays(today, -1)}
      )`.as('taken'),
    );

const present = medication => ({
  ...medication,
  unitCopay: toMajor(medication.unitCopay, medication.currency),
});

export const medicationById = async (ctx, { id }) =>
  present(await select(ctx).where('id', '=', id).executeTakeFirst());

/** What these members take now, oldest first. */
export async function medicationsOf(ctx, memberIds) {
  const rows = await select(ctx)
    .where(anyOf('memberId', memberIds))
    .where(sql.ref('active'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(present);
}

async function announce(ctx, { id }) {
  const medication = await medicationById(ctx, { id });
  await emitTo(ctx, medication, 'medication.updated', {
    id,
    status: medication.active ? 'active' : 'stopped',
  });
  return medication;
}

export async function addMedication(ctx, fields) {
  const medication = { ...fields, id: ctx.id, currency: ctx.config.currency, createdAt: ctx.now };
  await ctx.db.insertInto('medications').values(medication).execute();
  return announce(ctx, medication);
}

export async function changeMedication(ctx, medication, change) {
  await ctx.db.updateTable('medications').set(change).where('id', '=', medication.id).execute();
  return announce(ctx, medication);
}

/** Members decide when they take a prescribed medicine, but not what or how much. */
export function changeByMember(ctx, medication, change) {
  const differs = name => name in change && change[name] !== medication[name];
  if (medication.origin === 'prescribed' && ['name', 'dose', 'active'].some(differs)) {
    throw conflict('prescribedFixed');
  }
  return changeMedication(ctx, medication, change);
}

export async function markDose(ctx, medication, { date, time, taken }) {
  if (date > addDays(ctx.today, 1)) throw badField('date', 'doseInFuture');
  const dose = { medicationId: medication.id, date, time };
  await (
    taken
      ? ctx.db
          .insertInto('dosesTaken')
          .values(dose)
          .onConflict(same => same.doNothing())
      : ctx.db.deleteFrom('dosesTaken').where(eb => eb.and(dose))
  ).execute();
  return announce(ctx, medication);
}
