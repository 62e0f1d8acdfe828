import { MINUTE } from '../common/calendar.js';
import { VITAL_KINDS } from '../vitals/kinds.js';
import { SENSOR_GAP } from '../vitals/thresholds.js';
import { dayNumber, isSummarised, summarise } from './days.js';
import { LONGEST_RUN } from './forecast-inputs.js';
import { ILLNESS_HISTORY_DAYS } from './illness.js';

/**
 * @typedef {object} Twin Plain JSON, never changed in place. It depends only on which readings
 *   exist and on the time of its last update, not on how they arrived.
 * @property {number} version A stored twin of another version must be rebuilt: pass the readings
 *   of the last `HISTORY_DAYS` to `addReadings` with an empty one.
 * @property {Object<string, import('./days.js').DaySummary[]>} days By vital, oldest first.
 * @property {number[][]} trace The last hours of sensor glucose as `[at, value]`, oldest first.
 */

/** @typedef {{ now: number, timeZone: string }} Clock */

export const TWIN_VERSION = 1;

const WINDOW_DAYS = {
  hr: ILLNESS_HISTORY_DAYS,
  bp: 60,
  glucose: 30,
  spo2: 45,
  steps: ILLNESS_HISTORY_DAYS,
  weight: 30,
};
export const HISTORY_DAYS = Math.max(...Object.values(WINDOW_DAYS));
// A forecast stays the same for as long as its last reading is fresh.
const TRACE_SPAN = LONGEST_RUN + SENSOR_GAP;

/** @returns {Twin} */
export const emptyTwin = () => ({
  version: TWIN_VERSION,
  days: Object.fromEntries(VITAL_KINDS.map(kind => [kind, []])),
  trace: [],
});

function withDays(days, readings, firstDay, timeZone) {
  if (!readings && !(days[0]?.day < firstDay)) return days;
  const byDay = new Map();
  for (const reading of readings ?? []) {
    const day = dayNumber(reading.at, timeZone);
    if (byDay.has(day)) byDay.get(day).push(reading);
    else if (day >= firstDay) byDay.set(day, [reading]);
  }
  const next = days.filter(({ day }) => day >= firstDay);
  for (const [day, ofDay] of byDay) {
    let index = next.length;
    while (index > 0 && next[index - 1].day >= day) index -= 1;
    const old = next[index]?.day === day ? next[index] : undefined;
    next.splice(index, old ? 1 : 0, summarise(old, day, ofDay));
  }
  return next;
}

const minuteOf = point => Math.floor(point[0] / MINUTE);

/** Keeps each minute's last reading, which bounds the trace whatever a device sends. */
function withTrace(trace, readings, from) {
  const points = trace.filter(point => point[0] >= from);
  for (const { at, value, source } of readings ?? []) {
    if (source !== 'device' || at < from) continue;
    const point = [at, value];
    let index = points.length;
    while (index > 0 && minuteOf(points[index - 1]) >= minuteOf(point)) index -= 1;
    const rival = points[index];
    if (!rival || minuteOf(rival) !== minuteOf(point)) points.splice(index, 0, point);
    else if ((at - rival[0] || value - rival[1]) > 0) points[index] = point;
  }
  return points;
}

/**
 * The twin with new readings, in any order and of any age. The caller leaves out repeats of stored
 * readings. A day's step total may be passed again: the one with the latest time stands.
 *
 * @param {Twin} twin
 * @param {import('../vitals/reading.js').Reading[]} readings
 * @param {Clock} clock
 * @returns {Twin}
 */
export function addReadings(twin, readings, { now, timeZone }) {
  const byKind = {};
  for (const reading of readings) {
    if (isSummarised(reading)) (byKind[reading.kind] ??= []).push(reading);
  }
  const today = dayNumber(now, timeZone);
  const days = {};
  for (const kind of VITAL_KINDS) {
    days[kind] = withDays(twin.days[kind], byKind[kind], today - WINDOW_DAYS[kind] + 1, timeZone);
  }
  const trace = withTrace(twin.trace, byKind.glucose, now - TRACE_SPAN);
  return { version: TWIN_VERSION, days, trace };
}

/**
 * The twin after readings of one vital were deleted.
 *
 * @param {Twin} twin
 * @param {{ kind: string, at: number }[]} deleted
 * @param {import('../vitals/reading.js').Reading[]} readings All that vital's readings that now
 *   stand on those calendar days. Those of other days are ignored.
 * @param {Clock} clock
 * @returns {Twin}
 */
export function replaceDays(twin, deleted, readings, clock) {
  const [{ kind }] = deleted;
  const days = new Set(deleted.map(({ at }) => dayNumber(at, clock.timeZone)));
  const onDays = time => days.has(dayNumber(time, clock.timeZone));
  const cleared = {
    days: { ...twin.days, [kind]: twin.days[kind].filter(summary => !days.has(summary.day)) },
    trace: kind === 'glucose' ? twin.trace.filter(([time]) => !onDays(time)) : twin.trace,
  };
  const standing = readings.filter(reading => reading.kind === kind && onDays(reading.at));
  return addReadings(cleared, standing, clock);
}

/** The latest two readings of each vital (resting ones for heart rate), for `reviewReadings`. */
export const knownReadings = twin =>
  VITAL_KINDS.flatMap(kind =>
    twin.days[kind]
      .slice(-2)
      .flatMap(summary => summary.tail)
      .slice(-2)
      .map(([at, value, value2 = null]) => ({ kind, at, value, value2, resting: kind === 'hr' })),
  );
