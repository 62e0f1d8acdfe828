import { VITAL_KINDS } from '../vitals/kinds.js';
import { dayNumber, diastolicOf, meanOf } from './days.js';
import { median, quantile } from './statistics.js';

/** The days with readings that a usual range needs. */
export const LEARNING_DAYS = 7;

/** The least that a range reaches to each side of its middle: the instrument's own scatter. */
const LEAST_REACH = { hr: 2, bp: 4, glucose: 0.3, spo2: 1, steps: 0, weight: 0.3 };

function rangeOf(means, reach) {
  const middle = median(means);
  return {
    low: Math.min(quantile(means, 0.1), middle - reach),
    high: Math.max(quantile(means, 0.9), middle + reach),
  };
}

function usualRange(kind, days) {
  if (days.length < LEARNING_DAYS) return null;
  const range = rangeOf(days.map(meanOf), LEAST_REACH[kind]);
  // With many readings a day, their means are far tighter than the readings themselves.
  range.low = Math.min(range.low, median(days.map(day => day.min)));
  range.high = Math.max(range.high, median(days.map(day => day.max)));
  if (kind === 'spo2') range.high = Math.min(range.high, 100);
  if (kind !== 'bp') return range;
  const { low, high } = rangeOf(days.map(diastolicOf), LEAST_REACH.bp);
  return { ...range, low2: low, high2: high };
}

/** A vital's days before today, so that a reading is never compared with itself. */
export function learnedDays(twin, kind, { now, timeZone }) {
  const today = dayNumber(now, timeZone);
  return twin.days[kind].filter(({ day }) => day < today);
}

/**
 * Each vital's usual range in its base unit, or null while it is still being learned. That of heart
 * rate is at rest, that of steps is for a whole day, and `low2` and `high2` are diastolic.
 *
 * @returns {Object<string, { low: number, high: number, low2?: number, high2?: number } | null>}
 */
export const usualRanges = (twin, clock) =>
  Object.fromEntries(
    VITAL_KINDS.map(kind => [kind, usualRange(kind, learnedDays(twin, kind, clock))]),
  );
