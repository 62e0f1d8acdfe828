import { endOfDate, instantAt } from '@rafiq/rules/common/calendar';
import { isSummarised } from '@rafiq/rules/twin/days';
import { goalProgress, goalStatus, reaches, reachingValues } from '@rafiq/rules/vitals/goals';
import { baseUnit, toBase } from '@rafiq/rules/vitals/kinds';
import { goalDateProblem } from '@rafiq/rules/vitals/schemas';
import { anyOf } from '../core/db/sql.js';
import { badFields } from '../core/errors.js';
import { lockHealth, selectCounted } from '../vitals/readings.js';

export const selectGoals = (db, memberIds) =>
  db.selectFrom('goals').selectAll().where(anyOf('memberId', memberIds));

const periodOf = ({ startDate, endDate }, timeZone) => [
  instantAt(startDate, '00:00', timeZone),
  endOfDate(endDate, timeZone),
];

/** The newest value up to a goal's end. Steps begin again each day, so older ones are no progress. */
async function latestValue({ db, config, today }, goal) {
  const lastDate = goal.endDate < today ? goal.endDate : today;
  const [dayStart, end] = periodOf({ startDate: lastDate, endDate: lastDate }, config.timeZone);
  const latest = await selectCounted(db, goal.memberId, goal.metric)
    .where('takenAt', '<', end)
    .orderBy('takenAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const ofLastDay = latest?.takenAt >= dayStart;
  return {
    value: goal.metric === 'steps' && !ofLastDay ? null : (latest?.value ?? null),
    ofLastDay,
  };
}

export async function presentGoal(ctx, goal) {
  const status = goalStatus(goal, ctx.today);
  const { value: latest } = await latestValue(ctx, goal);
  const progress = goalProgress(goal, latest);
  return { ...goal, unit: baseUnit(goal.metric), status, latest, progress };
}

export const presentGoals = (ctx, goals) => Promise.all(goals.map(goal => presentGoal(ctx, goal)));

export async function createGoal(ctx) {
  const { db, member, today, now } = ctx;
  const { metric, target, unit = baseUnit(metric), direction, endDate } = ctx.body;
  const problem = goalDateProblem(endDate, today);
  if (problem) throw badFields({ endDate: problem });
  lockHealth(ctx, member.id);
  const goal = {
    id: ctx.id,
    memberId: member.id,
    metric,
    target: toBase(target, unit),
    enteredUnit: unit,
    direction,
    startDate: today,
    endDate,
    createdAt: now,
  };
  const { value, ofLastDay } = await latestValue(ctx, goal);
  const metAt = ofLastDay && reaches(goal, value) ? now : null;
  const stored = { ...goal, startValue: value, metAt };
  await db.insertInto('goals').values(stored).execute();
  return stored;
}

async function isReached({ db, config }, goal) {
  const [start, end] = periodOf(goal, config.timeZone);
  const [low, high] = reachingValues(goal);
  const reading = await selectCounted(db, goal.memberId, goal.metric)
    .where('takenAt', '>=', start)
    .where('takenAt', '<', end)
    .where('value', '>=', low)
    .where('value', '<=', high)
    .limit(1)
    .executeTakeFirst();
  return Boolean(reading);
}

function reachedBy(goal, readings, timeZone) {
  const reaching = readings.filter(
    reading =>
      reading.kind === goal.metric && isSummarised(reading) && reaches(goal, reading.value),
  );
  if (!reaching.length) return false;
  const [start, end] = periodOf(goal, timeZone).map(Number);
  return reaching.some(({ at }) => at >= start && at < end);
}

/**
 * Settles goals after readings were added or removed. One taken in time counts even if it syncs
 * after the end, and a goal that only a removed reading had met is open again.
 */
export async function settleGoals(ctx, member, goals, { added, removed }) {
  const { timeZone } = ctx.config;
  for (const goal of goals) {
    const wasMet = goal.metAt != null;
    const inDoubt = wasMet && reachedBy(goal, removed, timeZone);
    const met = inDoubt ? await isReached(ctx, goal) : wasMet || reachedBy(goal, added, timeZone);
    if (met === wasMet) continue;
    const { id } = goal;
    const metAt = met ? ctx.now : null;
    await ctx.db.updateTable('goals').set({ metAt }).where('id', '=', id).execute();
    const { id: memberId, userId } = member;
    const status = goalStatus({ ...goal, metAt }, ctx.today);
    ctx.emit(userId, 'goal.updated', { id, memberId, status });
    const link = `rafiq://goals?memberId=${memberId}`;
    if (met) ctx.notify({ userId, memberId, topic: 'care', kind: 'goal.met', link });
  }
}
