import { between, diastolicOf, meanOf } from './days.js';
import { mean, median, robustSpread, sum } from './statistics.js';
import { LEARNING_DAYS } from './usual.js';

// Each rule takes the twin and today's day number, and gives an alert's facts or null.

const HOME_LIMIT = { value: 135, value2: 85 };
const BP_RISE = { value: 10, value2: 6 };
const SPO2_FALL = 2;
const WEIGHT_GAIN = 2;

const pressureOf = (days, average) => ({
  value: average(days.map(meanOf)),
  value2: average(days.map(diastolicOf)),
});

/** The mean of the last seven days' blood pressure, each day weighing the same, or null. */
export function homePressure(twin, today) {
  const week = between(twin.days.bp, today - 6, today);
  if (!week.length) return null;
  return { ...pressureOf(week, mean), days: week.length, count: sum(week.map(day => day.n)) };
}

export function highHomePressure(twin, today) {
  const week = homePressure(twin, today);
  if (!week || week.days < 4) return null;
  const { value, value2 } = week;
  const high = value >= HOME_LIMIT.value || value2 >= HOME_LIMIT.value2;
  return high ? { value, value2, other: HOME_LIMIT } : null;
}

export function pressureDrift(twin, today) {
  const week = homePressure(twin, today);
  const earlier = between(twin.days.bp, -Infinity, today - 14);
  if (!week || week.days < 3 || earlier.length < LEARNING_DAYS) return null;
  const { value, value2 } = week;
  const other = pressureOf(earlier, median);
  const risen = value - other.value >= BP_RISE.value || value2 - other.value2 >= BP_RISE.value2;
  return risen ? { value, value2, other } : null;
}

export function oxygenDrift(twin, today) {
  const recent = between(twin.days.spo2, today - 6, today)
    .slice(-3)
    .map(meanOf);
  const earlier = between(twin.days.spo2, -Infinity, today - 7).map(meanOf);
  if (recent.length < 3 || earlier.length < LEARNING_DAYS) return null;
  const { centre, spread } = robustSpread(earlier);
  const fallen = centre - median(recent) >= Math.max(SPO2_FALL, 2 * spread);
  return fallen && Math.max(...recent) < centre
    ? { value: mean(recent), other: { value: centre } }
    : null;
}

/** Compares each day's lowest weight, which meals and clothes move least. */
export function weightGain(twin, today) {
  const last = between(twin.days.weight, today - 2, today).pop();
  const before = last ? between(twin.days.weight, last.day - 3, last.day - 1) : [];
  const lowest = Math.min(...before.map(day => day.min));
  // 64.4 − 62.4 is a hair over 2 in floating point.
  return last && last.min - lowest > WEIGHT_GAIN + 1e-9
    ? { value: last.min, other: { value: lowest } }
    : null;
}
