import { DAY, HOUR } from '../common/calendar.js';
import { between, dayNumber, meanOf, wallTime } from './days.js';
import { clamp, robustSpread } from './statistics.js';
import { LEARNING_DAYS } from './usual.js';

/** Chosen by `bench/twin/fit-illness.js`. */
export const ILLNESS_PARAMETERS = { memory: 0.8, pulseLimit: 3.5, stepsLimit: 3 };

const BASELINE = { from: 55, to: 5 };
const REPLAYED_DAYS = 21;
const ALERT_DAYS = 5;
const QUIET_DAYS = 3;
const FRESH_DAYS = 2;
const EVENING = 21 * HOUR;

// In robust standard deviations: `slack` a day is ordinary, and no day counts for more than `cap`.
const PULSE = { leastSpread: 1, slack: 0.5, cap: 5 };
const STEPS = { leastSpread: 500, slack: 1, cap: 3 };

export const ILLNESS_HISTORY_DAYS = BASELINE.from + REPLAYED_DAYS + FRESH_DAYS;

/** How far a day lies from the weeks before it. It is 0 for a day that cannot be judged. */
function deviation(days, day, { leastSpread, cap }) {
  const summary = days.find(each => each.day === day);
  const baseline = summary ? between(days, day - BASELINE.from, day - BASELINE.to) : [];
  if (baseline.length < LEARNING_DAYS) return 0;
  const { centre, spread } = robustSpread(baseline.map(meanOf));
  return clamp((meanOf(summary) - centre) / Math.max(spread, leastSpread), -cap, cap);
}

/**
 * The last weeks' days that have a resting heart rate, each with how unusual it was. Steps count
 * only on those days, when the watch was worn, and today's only once its total is nearly whole.
 */
export function strainByDay(twin, { now, timeZone }) {
  const today = dayNumber(now, timeZone);
  const { hr, steps } = twin.days;
  const last = hr[hr.length - 1]?.day ?? -Infinity;
  if (today - last > FRESH_DAYS) return [];
  const whole = steps.filter(
    ({ day, tail }) =>
      day < today || wallTime(Math.min(now, tail[0][0]), timeZone) >= day * DAY + EVENING,
  );
  return between(hr, last - REPLAYED_DAYS + 1, last).map(summary => ({
    day: summary.day,
    pulse: meanOf(summary),
    pulseRise: deviation(hr, summary.day, PULSE),
    stepsDrop: -deviation(whole, summary.day, STEPS),
  }));
}

/**
 * Two fading cumulative sums, of the pulse's rise and of the drop in steps. When either passes its
 * limit after some quiet days, an alert stands for five days. Gives its facts, or null.
 */
export function illnessFrom(strain, { memory, pulseLimit, stepsLimit }) {
  let pulse = 0;
  let steps = 0;
  let previous = -Infinity;
  let lastLoud = -Infinity;
  let alert = null;
  for (const each of strain) {
    const kept = memory ** (each.day - previous);
    previous = each.day;
    pulse = Math.max(0, kept * pulse + each.pulseRise - PULSE.slack);
    steps = Math.max(0, kept * steps + each.stepsDrop - STEPS.slack);
    const over = pulse > pulseLimit || steps > stepsLimit;
    if (over && each.day - lastLoud > QUIET_DAYS) {
      alert = { firstDay: each.day, value: each.pulse, fewerSteps: true };
    }
    if (each.day - alert?.firstDay >= ALERT_DAYS) alert = null;
    if (over || alert) lastLoud = each.day;
    if (alert) {
      alert.value = Math.max(alert.value, each.pulse);
      alert.fewerSteps &&= pulse <= pulseLimit;
    }
  }
  return alert;
}

/** The early-illness signal's facts, or null. `fewerSteps` says that activity alone raised it. */
export const illnessSignal = (twin, clock) =>
  illnessFrom(strainByDay(twin, clock), ILLNESS_PARAMETERS);
