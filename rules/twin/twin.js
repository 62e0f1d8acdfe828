import { ADULT_AGE } from '../members/cover.js';
import { ALERT_KINDS } from '../vitals/alerts.js';
import { reviewReadings } from '../vitals/episodes.js';
import { VITAL_KINDS } from '../vitals/kinds.js';
import { isOutOfRange } from '../vitals/thresholds.js';
import { withdrawReadings } from '../vitals/withdraw.js';
import { between, dayNumber, isSummarised } from './days.js';
import { glucoseForecast } from './forecast.js';
import { glucoseMetrics } from './glucose.js';
import { reviewSignals, signalsOf } from './signals.js';
import { addReadings, knownReadings, replaceDays } from './state.js';
import { homePressure } from './trends.js';
import { LEARNING_DAYS, learnedDays, usualRanges } from './usual.js';

// The three things that a server does with a twin. Start from `emptyTwin()` in `./state.js`.

/** @typedef {import('./state.js').Twin} Twin */
/** @typedef {import('../vitals/alerts.js').Alert} Alert */
/** @typedef {import('../vitals/reading.js').Reading} Reading */
/** @typedef {{ now: number, timeZone: string, age: number, conditions?: object[] }} Context */

/** Makes a signal's alert speak in the unit that the batch came in. */
function inUnitOf(readings, signal) {
  const unit = readings.find(({ kind }) => kind === ALERT_KINDS[signal.kind].vital)?.enteredUnit;
  return unit ? { ...signal, facts: { ...signal.facts, unit } } : signal;
}

/**
 * The twin knows only each vital's last two readings. These are the times around which `takeBatch`
 * needs more: where a batch lies before those two and holds a reading that is out of range.
 *
 * @returns {{ kind: string, from: number, to: number }[]}
 */
export function backfilledSpans(twin, readings) {
  const newest = Object.fromEntries(knownReadings(twin).map(({ kind, at }) => [kind, at]));
  const late = readings.filter(({ kind, at }) => at < (newest[kind] ?? Infinity));
  return [...new Set(late.map(({ kind }) => kind))].flatMap(kind => {
    const own = readings.filter(reading => reading.kind === kind && isSummarised(reading));
    if (!own.some(isOutOfRange)) return [];
    const times = own.map(({ at }) => at);
    return { kind, from: Math.min(...times), to: Math.max(...times) };
  });
}

/**
 * Takes in one batch: updates the twin, and runs the thresholds and the signals once.
 *
 * @param {object} input
 * @param {Twin} input.twin
 * @param {Reading[]} input.readings Only those newly stored. With none,
 *   the signals are looked at again, as after a change of conditions.
 * @param {Reading[]} [input.neighbours] Earlier readings in `backfilledSpans`, and two to each side.
 * @param {Alert[]} input.alerts The member's alerts within `ALERT_MEMORY`, without withdrawn ones.
 * @param {Context} context
 * @returns {{ twin: Twin, raised: Alert[], updated: Alert[] }}
 */
export function takeBatch({ twin, readings, neighbours = [], alerts }, context) {
  const { now, age } = context;
  const next = addReadings(twin, readings, context);
  const covered = new Set(neighbours.map(({ kind }) => kind));
  const known = [...neighbours, ...knownReadings(twin).filter(({ kind }) => !covered.has(kind))];
  const usual = usualRanges(next, context);
  const fixed = reviewReadings({ readings, known, alerts, now, age, usual });
  const signals = signalsOf(next, context).map(signal => inUnitOf(readings, signal));
  const learned = reviewSignals({ signals, alerts, now });
  return {
    twin: next,
    raised: [...fixed.raised, ...learned.raised],
    updated: [...fixed.updated, ...learned.updated],
  };
}

/**
 * Takes deleted readings of one vital out of the twin, and withdraws the alerts that rested on them.
 * A correction is this followed by `takeBatch` with the new values.
 *
 * @param {object} input
 * @param {Twin} input.twin
 * @param {Reading[]} input.readings
 * @param {Reading[]} input.remaining That vital's other readings: all those of the deleted ones'
 *   calendar days and of `spanToRecheck(readings, alerts)`, and two more to each side.
 * @param {Alert[]} input.alerts Those within `ALERT_MEMORY` or reaching the readings' times.
 * @param {Context} context
 * @returns {{ twin: Twin, raised: Alert[], updated: Alert[], withdrawn: Alert[] }}
 */
export function dropReadings({ twin, readings, remaining, alerts }, context) {
  const { now, age } = context;
  const next = replaceDays(twin, readings, remaining, context);
  const fixed = withdrawReadings({ readings, alerts, remaining, now, age });
  const kindsOf = state => signalsOf(state, context).map(signal => signal.kind);
  const standing = kindsOf(next);
  const gone = kindsOf(twin).filter(kind => !standing.includes(kind));
  const unfounded = alerts.filter(alert => gone.includes(alert.kind) && alert.endedAt == null);
  return { ...fixed, twin: next, withdrawn: [...fixed.withdrawn, ...unfounded] };
}

/**
 * What the dashboard shows of a twin, in base units.
 *
 * @param {Twin} stored
 * @param {Context} context
 * @returns {object} `usual` by vital (see `usualRanges`); `daysToLearn` by vital, 0 once there is a
 *   range; `glucose` (`glucoseMetrics` of 14 days); `forecast` (`glucoseForecast`); `homePressure`
 *   (`{ value, value2, days, count }` of 7 days); and `signals`. Each is null without enough data.
 */
export function twinView(stored, context) {
  const twin = addReadings(stored, [], context);
  const today = dayNumber(context.now, context.timeZone);
  const toLearn = kind => Math.max(0, LEARNING_DAYS - learnedDays(twin, kind, context).length);
  return {
    usual: usualRanges(twin, context),
    daysToLearn: Object.fromEntries(VITAL_KINDS.map(kind => [kind, toLearn(kind)])),
    glucose: glucoseMetrics(between(twin.days.glucose, today - 13, today)),
    forecast: context.age >= ADULT_AGE ? glucoseForecast(twin, context) : null,
    homePressure: homePressure(twin, today),
    signals: signalsOf(twin, context),
  };
}
