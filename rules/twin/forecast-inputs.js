import { HOUR, MINUTE } from '../common/calendar.js';
import { SENSOR_GAP } from '../vitals/thresholds.js';
import { SCALE } from './days.js';

const LAGS = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180];
const STRETCHES = LAGS.map((lag, index) => {
  const minutes = lag - (LAGS[index - 1] ?? 0);
  return { lag, minutes, scale: 3 * (5 / minutes) ** 0.8 };
});
const LEAST_RUN = 15 * MINUTE;
export const LONGEST_RUN = 4 * HOUR;
const PERSONAL_DAYS = 14;

/** How the sensor's last two weeks went, drawn towards a typical wearer while they are few. */
function personalInputs(days, value) {
  const prior = { n: 24, mean: 8, sd: 2.5, low: 0.03 };
  let n = prior.n;
  let total = n * prior.mean;
  let squares = n * (prior.mean ** 2 + prior.sd ** 2);
  let lows = n * prior.low;
  for (const { sensor } of days.slice(-PERSONAL_DAYS)) {
    n += sensor.n;
    total += sensor.sum / SCALE;
    squares += sensor.squares / SCALE ** 2;
    lows += sensor.bands[0] + sensor.bands[1];
  }
  const mean = total / n;
  const sd = Math.sqrt(squares / n - mean ** 2);
  return [(value - mean) / 3, 2 * Math.log(sd / prior.sd), 8 * (Math.sqrt(lows / n) - 0.17)];
}

/**
 * What the forecast sees at the trace's last reading, each scaled to about ±1, or null unless the
 * sensor has been running for a quarter of an hour.
 */
export function forecastInputs({ trace, days }) {
  const last = trace.length - 1;
  if (last < 1) return null;
  const [at, value] = trace[last];
  let start = last;
  const joins = ([time], [next]) => next - time <= SENSOR_GAP && at - time <= LONGEST_RUN;
  while (start > 0 && joins(trace[start - 1], trace[start])) start -= 1;
  if (at - trace[start][0] < LEAST_RUN) return null;

  const inputs = [2.5 * Math.log(value / 7)];
  let index = last;
  let later = value;
  for (const { lag, scale } of STRETCHES) {
    const time = at - lag * MINUTE;
    while (index > start && trace[index][0] > time) index -= 1;
    const [from, fromValue] = trace[index];
    const [to, toValue] = trace[index + 1];
    const then = fromValue + ((toValue - fromValue) * Math.max(0, time - from)) / (to - from);
    inputs.push((later - then) * scale);
    later = then;
  }

  // A noisy sensor's last slope deserves less trust.
  let bends = 0;
  let slopes = 0;
  let lowest = value;
  let previous;
  for (let each = start + 1; each <= last; each += 1) {
    const [[from, fromValue], [to, toValue]] = [trace[each - 1], trace[each]];
    const slope = ((toValue - fromValue) * 5 * MINUTE) / (to - from);
    bends += Math.abs(slope - (previous ?? slope));
    slopes += Math.abs(slope);
    lowest = Math.min(lowest, fromValue);
    previous = slope;
  }
  const steps = last - start;
  inputs.push(
    1.5 * Math.log((bends / steps + 0.02) / 0.15),
    1.5 * Math.log((slopes / steps + 0.02) / 0.2),
    2.5 * Math.log(lowest / 6),
    (at - trace[last - 1][0]) / (10 * MINUTE) - 1,
    ...personalInputs(days.glucose, value),
  );
  return inputs;
}

/** The highest slope of the last half hour, in mmol/L a minute. Under 0, it fell all the way. */
export const highestSlope = inputs =>
  Math.max(
    ...STRETCHES.filter(({ lag }) => lag <= 30).map(
      ({ minutes, scale }, index) => inputs[index + 1] / scale / minutes,
    ),
  );
