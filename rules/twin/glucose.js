import { HOUR } from '../common/calendar.js';
import { fromBase } from '../vitals/kinds.js';
import { LIMITS, SENSOR_GAP } from '../vitals/thresholds.js';
import { SCALE, between, meanOf } from './days.js';
import { mean, sum } from './statistics.js';

/** More readings in a day than anyone takes from a finger. */
const SENSOR_DAY = 24;
const SUSTAINED_FOR = 2 * HOUR;

/**
 * The consensus metrics of a glucose sensor over some days, or null without a sensor. `mean` and
 * `sd` are in mmol/L and the rest in percent. `below` includes `veryLow`, and `above` `veryHigh`.
 *
 * @param {import('./days.js').DaySummary[]} days
 * @returns {{ days, count, mean, sd, cv, gmi, veryLow, below, inRange, above, veryHigh } | null}
 */
export function glucoseMetrics(days) {
  const sensors = days.map(day => day.sensor).filter(({ n }) => n > 0);
  if (!sensors.some(({ n }) => n >= SENSOR_DAY)) return null;
  const total = pick => sum(sensors.map(pick));
  const count = total(({ n }) => n);
  const share = (from, to) => (100 * total(({ bands }) => sum(bands.slice(from, to)))) / count;
  const average = total(sensor => sensor.sum) / count;
  const variance = (total(({ squares }) => squares) - count * average ** 2) / (count - 1);
  const sd = Math.sqrt(Math.max(0, variance));
  return {
    days: sensors.length,
    count,
    mean: average / SCALE,
    sd: sd / SCALE,
    cv: (100 * sd) / average,
    gmi: 3.31 + 0.02392 * fromBase(average / SCALE, 'mg/dL'),
    veryLow: share(0, 1),
    below: share(0, 2),
    inRange: share(2, 3),
    above: share(3, 5),
    veryHigh: share(4, 5),
  };
}

/** Facts if a sensor has now been over 13.9 mmol/L for two hours, else null. */
export function sustainedHigh({ trace }, now) {
  const { veryHigh } = LIMITS.glucose;
  let since = now;
  let peak = 0;
  for (let index = trace.length - 1; index >= 0; index -= 1) {
    const [at, value] = trace[index];
    if (value <= veryHigh || since - at > SENSOR_GAP) break;
    since = at;
    peak = Math.max(peak, value);
  }
  const lasted = peak > 0 && trace[trace.length - 1][0] - since >= SUSTAINED_FOR;
  return lasted ? { value: peak, other: { value: veryHigh } } : null;
}

/** Facts if four or more days of the last week average over 10 mmol/L, else null. */
export function highWeek(twin, today) {
  const week = between(twin.days.glucose, today - 6, today);
  const value = mean(week.map(meanOf));
  return week.length >= 4 && value > LIMITS.glucose.high ? { value } : null;
}
