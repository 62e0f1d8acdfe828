import { LIMITS, SENSOR_GAP } from '../vitals/thresholds.js';
import { forecastInputs, highestSlope } from './forecast-inputs.js';
import MODEL from './forecast-model.js';
import { logistic, runNetwork } from './network.js';
import { clamp } from './statistics.js';

/** What glucose sensors can report, in mmol/L. */
const SENSOR_RANGE = [2.2, 27.8];

/** The low-soon network is fitted on, and asked about, only readings in this range. */
export const mayFallLow = value => value >= LIMITS.glucose.low && value < 12;

const STEADY_FALL_MINUTES = 20;

function riskOfLow(model, value, inputs) {
  if (!mayFallLow(value)) return 0;
  // The recorded people ate when they saw a fall, so the network expects many falls to stop. One
  // that has held for half an hour is not left to it.
  if (value + STEADY_FALL_MINUTES * highestSlope(inputs) < LIMITS.glucose.low) return 1;
  return logistic(runNetwork(model.low, inputs));
}

/** A model's forecast and its risk of a low, from a reading and its `forecastInputs`. */
export const predict = (model, value, inputs) => ({
  in30: clamp(value + runNetwork(model.change, inputs), ...SENSOR_RANGE),
  risk: riskOfLow(model, value, inputs),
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
