import { randomUUID } from 'node:crypto';
import { planProgram, templateFor } from '@rafiq/rules/journey/templates';
import { anyOf } from '../core/db/sql.js';
import { badField, conflict } from '../core/errors.js';
import { memberNamed } from '../members/queries.js';

export const MAX_STEPS = 100;

export const presentStep = ({ seq, doneOn, ...step }) => ({ ...step, done: doneOn !== null });

async function withSteps(db, programs) {
  const ids = programs.map(({ id }) => id);
  const steps = await db
    .selectFrom('steps')
    .selectAll()
    .where(anyOf('programId', ids))
    .orderBy('dueDate')
    .orderBy('seq')
    .execute();
  return programs.map(program => ({
    ...program,
    steps: steps.filter(step => step.programId === program.id).map(presentStep),
  }));
}

export const presentProgram = async ({ db }, program) => (await withSteps(db, [program]))[0];

export async function programsOf(db, memberIds) {
  const programs = await db
    .selectFrom('programs')
    .selectAll()
    .where(anyOf('memberId', memberIds))
    .where('endedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  return withSteps(db, programs);
}

/** Steps due by today that are still open, and those ticked today, so that a slip can be undone. */
export async function tasksOf({ db, today }, memberId) {
  const steps = await db
    .selectFrom('programs')
    .innerJoin('steps', 'steps.programId', 'programs.id')
    .selectAll('steps')
    .where('programs.memberId', '=', memberId)
    .where('endedAt', 'is', null)
    .where('dueDate', '<=', today)
    .where(eb => eb.or([eb('doneOn', 'is', null), eb('doneOn', '=', today)]))
    .orderBy('dueDate')
    .orderBy('seq')
    .execute();
  return steps.map(presentStep);
}

/** Refreshes the family's phones, and with `kind` notifies them too. */
async function announce(ctx, memberId, kind) {
  const { userId } = await memberNamed(ctx.db, memberId);
  ctx.emit(userId, 'journey.updated', { id: memberId, memberId, status: kind ?? 'changed' });
  if (!kind) return;
  const link = `rafiq://journey?memberId=${memberId}`;
  ctx.notify({ userId, memberId, topic: 'care', kind: `journey.${kind}`, link });
}

const insertSteps = (db, { id, memberId }, steps) =>
  db
    .insertInto('steps')
    .values(steps.map(step => ({ id: randomUUID(), ...step, programId: id, memberId })))
    .returningAll()
    .execute();

async function conditionOf(db, memberId, id) {
  const condition = await db
    .selectFrom('conditions')
    .select(['name', 'code'])
    .where('id', '=', id)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  if (!condition) throw badField('conditionId', 'conditionNotTheirs');
  return condition;
}

/** Steps come from the request, else the named template, else the one that fits the condition. */
export async function assignProgram(ctx, { memberId: named, conditionId, startDate, ...given }) {
  const { db } = ctx;
  const { id: memberId } = await memberNamed(db, named);
  const condition = conditionId && (await conditionOf(db, memberId, conditionId));
  const template = given.template ?? (!given.steps && condition ? templateFor(condition) : null);
  if (!template && !(given.name && given.steps)) throw badField('template', 'programIncomplete');
  const plan = template ? planProgram(template, startDate ?? ctx.today) : {};
  const { name, nameAr } = given.name ? given : { ...plan, ...given };

  const program = await db
    .insertInto('programs')
    .values({ id: ctx.id, memberId, conditionId, template, name, nameAr, createdAt: ctx.now })
    .onConflict(existing => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!program) throw conflict('alreadyEnrolled');
  await insertSteps(db, program, given.steps ?? plan.steps);
  await announce(ctx, memberId, 'program');
  return presentProgram(ctx, program);
}

export async function addStep(ctx, program, step) {
  if (program.endedAt) throw conflict('programEnded');
  const { steps } = await presentProgram(ctx, program);
  if (steps.length >= MAX_STEPS) throw conflict('tooMany', { limit: MAX_STEPS });
  const [added] = await insertSteps(ctx.db, program, [{ ...step, id: ctx.id }]);
  await announce(ctx, program.memberId, 'step');
  return presentStep(added);
}

async function change(ctx, table, record, values) {
  await ctx.db.updateTable(table).set(values).where('id', '=', record.id).execute();
  await announce(ctx, record.memberId);
  return { ...record, ...values };
}

export const endProgram = (ctx, program) =>
  change(ctx, 'programs', program, { endedAt: program.endedAt ?? ctx.now });

export const tickStep = (ctx, step, done) =>
  change(ctx, 'steps', step, { doneOn: done ? (step.doneOn ?? ctx.today) : null });

export const acknowledge = (ctx, intervention) =>
  change(ctx, 'interventions', intervention, {
    acknowledgedAt: intervention.acknowledgedAt ?? ctx.now,
  });

export async function sendIntervention(ctx, { memberId: named, text, textAr, sentBy }) {
  const { id: memberId } = await memberNamed(ctx.db, named);
  const intervention = await ctx.db
    .insertInto('interventions')
    .values({
      id: ctx.id,
      memberId,
      text,
      textAr,
      sentBy: sentBy ?? ctx.actor.name,
      sentAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirst();
  await announce(ctx, memberId, 'intervention');
  return intervention;
}

export const openInterventions = db =>
  db.selectFrom('interventions').where('acknowledgedAt', 'is', null);
