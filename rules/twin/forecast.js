import { LIMITS, SENSOR_GAP } from '../vitals/thresholds.js';
import { forecastInputs } from './forecast-inputs.js';
import MODEL from './forecast-model.js';
import { logistic, runNetwork } from './network.js';
import { clamp } from './statistics.js';

/** What glucose sensors can report, in mmol/L. */
const SENSOR_RANGE = [2.2, 27.8];

/** The low-soon network is fitted on, and asked about, only readings in this range. */
export const mayFallLow = value => value >= LIMITS.glucose.low && value < 12;

/** A model's forecast and its risk of a low, from a reading and its `forecastInputs`. */
export const predict = (model, value, inputs) => ({
  in30: clamp(value + runNetwork(model.change, inputs), ...SENSOR_RANGE),
  risk: mayFallLow(value) ? logistic(runNetwork(model.low, inputs)) : 0,
});

/**
 * Where sensor glucose is heading, or null unless its last reading is fresh. `in30` is the forecast
 * for 30 minutes after that reading's `at`.
 *
 * @returns {{ at: number, value: number, in30: number, lowSoon: boolean } | null}
 */
export function glucoseForecast(twin, { now }) {
  const [at, value] = twin.trace[twin.trace.length - 1] ?? [];
  const inputs = now - at <= SENSOR_GAP && forecastInputs(twin);
  if (!inputs) return null;
  const { in30, risk } = predict(MODEL, value, inputs);
  return { at, value, in30, lowSoon: risk > MODEL.warnAbove };
}
