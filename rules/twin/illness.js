import { DAY, HOUR } from '../common/calendar.js';
import { between, dayNumber, meanOf, wallTime } from './days.js';
import { robustSpread } from './statistics.js';

const EVENING = 21 * HOUR;

function score(days, day, transform, floor) {
  const today = days.find(summary => summary.day === day);
  const baseline = between(days, day - 45, day - 3);
  if (!today || baseline.length < 7) return 0;
  const { centre, spread } = robustSpread(baseline.map(each => transform(meanOf(each))));
  return (transform(meanOf(today)) - centre) / Math.max(spread, floor);
}

/** The early-illness signal's facts, or null. */
export function illnessSignal(twin, { now, timeZone }) {
  const today = dayNumber(now, timeZone);
  const last = twin.days.hr[twin.days.hr.length - 1];
  if (!last || today - last.day > 2) return null;
  const steps = twin.days.steps.filter(
    ({ day }) => day < today || wallTime(now, timeZone) % DAY >= EVENING,
  );
  let total = 0;
  for (let day = last.day - 13; day <= last.day; day += 1) {
    const z = score(twin.days.hr, day, Number, 1) - score(steps, day, Math.sqrt, 5);
    total = Math.max(0, total + z - 0.5);
  }
  return total > 5 ? { value: meanOf(last) } : null;
}
