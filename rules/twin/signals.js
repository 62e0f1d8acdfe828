import { DAY, HOUR, MINUTE } from '../common/calendar.js';
import { ADULT_AGE } from '../members/cover.js';
import { ALERT_KINDS, newAlert } from '../vitals/alerts.js';
import { hasHeartFailure } from '../vitals/conditions.js';
import { dayNumber } from './days.js';
import { glucoseForecast } from './forecast.js';
import { highWeek, sustainedHigh } from './glucose.js';
import { illnessSignal } from './illness.js';
import { highHomePressure, oxygenDrift, pressureDrift, weightGain } from './trends.js';
import { usualRanges } from './usual.js';

const daily = rule => (twin, context) => rule(twin, dayNumber(context.now, context.timeZone));

function lowSoon(twin, context) {
  const forecast = glucoseForecast(twin, context);
  return forecast?.lowSoon ? { value: forecast.value, other: { value: forecast.in30 } } : null;
}

// A signal that returns within `quiet` of when it was last seen continues its alert in silence.
// One that `repeats` is told again that long after it was raised.
const SIGNALS = {
  illness: { severity: 'warn', quiet: 3.5 * DAY, find: illnessSignal },
  glucose_low_soon: { severity: 'warn', quiet: HOUR, repeats: 29.5 * MINUTE, find: lowSoon },
  glucose_sustained: {
    severity: 'warn',
    quiet: 12 * HOUR,
    anyAge: true,
    find: (twin, { now }) => sustainedHigh(twin, now),
  },
  glucose_average: { severity: 'info', quiet: 14 * DAY, anyAge: true, find: daily(highWeek) },
  bp_average: { severity: 'warn', quiet: 14 * DAY, find: daily(highHomePressure) },
  bp_drift: { severity: 'info', quiet: 14 * DAY, find: daily(pressureDrift) },
  spo2_drift: { severity: 'warn', quiet: 7 * DAY, anyAge: true, find: daily(oxygenDrift) },
  weight_gain: {
    severity: 'warn',
    quiet: 2 * DAY,
    find: (twin, context) =>
      hasHeartFailure(context.conditions ?? []) ? daily(weightGain)(twin, context) : null,
  },
};

/**
 * What the twin sees now, beyond the fixed thresholds.
 *
 * @param {import('./state.js').Twin} twin
 * @param {{ now: number, timeZone: string, age: number, conditions?: object[] }} context
 * @returns {{ kind: string, severity: 'info'|'warn', facts: object }[]}
 */
export function signalsOf(twin, context) {
  let usual;
  return Object.entries(SIGNALS).flatMap(([kind, { severity, anyAge, find }]) => {
    const facts = (anyAge || context.age >= ADULT_AGE) && find(twin, context);
    if (!facts) return [];
    usual ??= usualRanges(twin, context);
    return [{ kind, severity, facts: { usual: usual[ALERT_KINDS[kind].vital], ...facts } }];
  });
}

function continues(alert, { kind, facts }, now) {
  const { quiet, repeats = Infinity } = SIGNALS[kind];
  if (facts.firstDay !== undefined && facts.firstDay === alert.facts.firstDay) return true;
  return now - alert.lastAt <= quiet && now - alert.raisedAt < repeats;
}

/**
 * Turns the present signals into alerts: raises new ones, refreshes those that go on and ends those
 * that have passed.
 *
 * @returns {{ raised: object[], updated: object[] }}
 */
export function reviewSignals({ signals, alerts, now }) {
  const raised = [];
  const updated = [];
  for (const kind of Object.keys(SIGNALS)) {
    const signal = signals.find(each => each.kind === kind);
    const [last] = alerts
      .filter(each => each.kind === kind)
      .sort((a, b) => b.raisedAt - a.raisedAt);
    if (signal && last && continues(last, signal, now)) {
      const facts = { ...last.facts, ...signal.facts };
      updated.push({ ...last, facts, lastAt: Math.max(now, last.lastAt), endedAt: null });
      continue;
    }
    if (last && last.endedAt == null) updated.push({ ...last, endedAt: now });
    if (signal) raised.push(newAlert(signal, now, now));
  }
  return { raised, updated };
}
