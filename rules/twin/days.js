import { DAY, zoneOffset } from '../common/calendar.js';
import { LIMITS } from '../vitals/thresholds.js';

/**
 * @typedef {object} DaySummary One vital on one day. Sums are whole numbers, so that the order in
 *   which readings are added cannot change them.
 * @property {number} day Days since 1970 in the insurer's zone.
 * @property {number} n
 * @property {number} sum
 * @property {number} min
 * @property {number} max
 * @property {number[][]} tail The day's last two readings as `[at, value, value2?]`.
 * @property {number} [sum2] Diastolic.
 * @property {object} [sensor] Glucose from devices: `n`, `sum`, `squares` and five `bands`.
 */

/** Makes hundredths of both mmol/L and mg/dL whole. */
export const SCALE = 1800;

// Looking up an offset costs more than all else that a reading needs, and it rarely changes. So
// each zone remembers its offset by UTC day, with null for a day on which its clocks change.
const offsets = new Map();

function offsetAt(at, timeZone) {
  if (!offsets.has(timeZone)) offsets.set(timeZone, new Map());
  const byDay = offsets.get(timeZone);
  const day = Math.floor(at / DAY);
  if (!byDay.has(day)) {
    const [first, last] = [day, day + 1].map(each => zoneOffset(timeZone, each * DAY));
    byDay.set(day, first === last ? first : null);
  }
  return byDay.get(day) ?? zoneOffset(timeZone, at);
}

/** An instant as milliseconds on the zone's wall clock. */
export const wallTime = (at, timeZone) => at + offsetAt(at, timeZone);

/** The first instant at which the zone's wall clock has reached a time. */
export function fromWallTime(wall, timeZone) {
  const [before, after] = [wall - DAY, wall + DAY].map(near => wall - offsetAt(near, timeZone));
  const [early, late] = before < after ? [before, after] : [after, before];
  return wallTime(early, timeZone) >= wall ? early : late;
}

/** The day, counted from 1970, on which an instant falls in a zone. */
export const dayNumber = (at, timeZone) => Math.floor(wallTime(at, timeZone) / DAY);

/** Heart rate says something about a person only at rest. */
export const isSummarised = reading => reading.kind !== 'hr' || reading.resting;

const inOrder = (a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || 0;

function glucoseBand(value) {
  const { urgent, low, high, veryHigh } = LIMITS.glucose;
  if (value < low) return value < urgent ? 0 : 1;
  if (value <= high) return 2;
  return value <= veryHigh ? 3 : 4;
}

function withSensor(sensor = { n: 0, sum: 0, squares: 0, bands: [0, 0, 0, 0, 0] }, readings) {
  const next = { ...sensor, bands: [...sensor.bands] };
  for (const { value, source } of readings) {
    if (source !== 'device') continue;
    const scaled = Math.round(value * SCALE);
    next.n += 1;
    next.sum += scaled;
    next.squares += scaled * scaled;
    next.bands[glucoseBand(value)] += 1;
  }
  return next;
}

/** Steps come as the day's running total, so the latest replaces the others. */
function withStepTotal(summary, day, readings) {
  let [at, value] = summary?.tail[0] ?? [-Infinity];
  for (const reading of readings) if (reading.at >= at) ({ at, value } = reading);
  return { day, n: 1, sum: value * SCALE, min: value, max: value, tail: [[at, value]] };
}

/**
 * A day's summary, or undefined for an empty day, with more readings of its vital.
 *
 * @returns {DaySummary}
 */
export function summarise(summary, day, readings) {
  const { kind } = readings[0];
  if (kind === 'steps') return withStepTotal(summary, day, readings);
  const next = summary ? { ...summary } : { day, n: 0, sum: 0, min: Infinity, max: 0, tail: [] };
  const tail = [...next.tail];
  for (const { at, value, value2 } of readings) {
    next.n += 1;
    next.sum += Math.round(value * SCALE);
    next.min = Math.min(next.min, value);
    next.max = Math.max(next.max, value);
    if (kind === 'bp') next.sum2 = (next.sum2 ?? 0) + Math.round(value2 * SCALE);
    tail.push(kind === 'bp' ? [at, value, value2] : [at, value]);
  }
  next.tail = tail.sort(inOrder).slice(-2);
  if (kind === 'glucose') next.sensor = withSensor(next.sensor, readings);
  return next;
}

export const meanOf = summary => summary.sum / summary.n / SCALE;
export const diastolicOf = summary => summary.sum2 / summary.n / SCALE;

/** The summaries from one day to another, both included. */
export const between = (days, from, to) => days.filter(({ day }) => day >= from && day <= to);
