import { MINUTE } from '../common/calendar.js';
import { LIMITS, SENSOR_GAP } from '../vitals/thresholds.js';

/**
 * Where sensor glucose is heading, or null unless the readings are fresh.
 *
 * @returns {{ at: number, value: number, in30: number, lowSoon: boolean } | null}
 */
export function glucoseForecast({ trace }, { now }) {
  const [at, value] = trace[trace.length - 1] ?? [];
  const earlier = trace.find(([time]) => at - time <= SENSOR_GAP && at - time >= 10 * MINUTE);
  if (!earlier || now - at > SENSOR_GAP) return null;
  const in30 = value + ((value - earlier[1]) * 15 * MINUTE) / (at - earlier[0]);
  return { at, value, in30, lowSoon: value >= LIMITS.glucose.low && in30 < 4.2 };
}
