import { applied, matchingAlert } from './alerts.js';
import { isHit, reviewReadings, seenBy, verdicts, withReading } from './episodes.js';
import { IN_RANGE, THRESHOLD_RULES } from './thresholds.js';

/** @typedef {import('./alerts.js').Alert} Alert */
/** @typedef {import('./reading.js').Reading} Reading */

const ruleOf = alert => THRESHOLD_RULES.find(rule => rule.kind === alert.kind);

/** Whether a threshold alert counted any of these readings, or was ended by one. */
function restsOn(alert, readings) {
  const rule = ruleOf(alert);
  const within = ({ at }) => at >= alert.facts.since && at <= (alert.endedAt ?? alert.lastAt);
  return rule && readings.some(reading => seenBy(rule, reading) && within(reading));
}

/** When an episode ends, now that its last reading is at `lastAt`. */
function endOf(alert, lastAt, judged, alerts) {
  if (alert.facts.late) return lastAt;
  const ends = [
    ...judged.filter(({ severity }) => severity === IN_RANGE).map(({ reading }) => reading.at),
    ...alerts.filter(other => other.kind === alert.kind).map(other => other.startedAt),
  ].filter(at => at > lastAt);
  return ends.length ? ends.reduce((a, b) => Math.min(a, b)) : null;
}

/** The readings that became the third in a row when one between them was deleted. */
const joinedRuns = (rule, judged, deleted, alerts, age) =>
  judged
    .filter(hit => isHit(hit) && rule.judge(hit.reading, [], age) === undefined)
    .filter(({ before, reading }) => deleted.some(({ at }) => at > before[0].at && at < reading.at))
    .filter(
      ({ severity, reading }) =>
        !matchingAlert({ kind: rule.kind, severity, startedAt: reading.at }, alerts),
    )
    .map(({ reading }) => reading);

/**
 * Corrects the threshold alerts after readings of one vital were deleted. An alert that no remaining
 * reading justifies is withdrawn, and milder readings that it had taken in get an alert of their own.
 *
 * @param {object} input
 * @param {Reading[]} input.readings The deleted ones.
 * @param {Alert[]} input.alerts The member's alerts; at least those that reach the readings' times.
 * @param {Reading[]} input.remaining That vital's other readings; at least those in `spanToRecheck`,
 *   and two more to each side.
 * @returns {{ raised: Alert[], updated: Alert[], withdrawn: Alert[] }}
 */
export function withdrawReadings({ readings, alerts, remaining, now, age }) {
  const judgedBy = new Map(THRESHOLD_RULES.map(rule => [rule, verdicts(rule, remaining, age)]));
  const withdrawn = [];
  const orphans = new Set();
  const kept = [];
  for (const alert of alerts.filter(each => restsOn(each, readings))) {
    const own = judgedBy
      .get(ruleOf(alert))
      .filter(isHit)
      .filter(({ reading: { at } }) => at >= alert.startedAt && at <= alert.lastAt)
      .filter(({ severity }) => !alert.facts.late || severity === alert.severity);
    if (own.some(({ severity }) => severity === alert.severity)) kept.push({ alert, own });
    else {
      withdrawn.push(alert);
      own.forEach(hit => orphans.add(hit.reading));
    }
  }

  const standing = alerts.filter(alert => !withdrawn.includes(alert));
  for (const [rule, judged] of judgedBy) {
    const seen = readings.filter(reading => seenBy(rule, reading));
    for (const reading of joinedRuns(rule, judged, seen, standing, age)) orphans.add(reading);
  }
  const updated = kept.map(({ alert, own }) => {
    const rule = ruleOf(alert);
    const { usual, late } = alert.facts;
    const seed = { count: 0, usual, ...(late && { late }) };
    const facts = own.reduce((sum, hit) => withReading(sum, rule, hit, age), seed);
    const lastAt = own[own.length - 1].reading.at;
    return { ...alert, facts, lastAt, endedAt: endOf(alert, lastAt, judgedBy.get(rule), standing) };
  });
  const again = reviewReadings({
    readings: [...orphans],
    known: remaining.filter(other => !orphans.has(other)),
    alerts: applied(standing, { raised: [], updated }),
    now,
    age,
    usual: { [readings[0].kind]: withdrawn[0]?.facts.usual },
  });
  const byKey = new Map([...updated, ...again.updated].map(alert => [alert.key, alert]));
  return { raised: again.raised, updated: [...byKey.values()], withdrawn };
}

/** The times, both included, between which `withdrawReadings` needs the remaining readings. */
export function spanToRecheck(readings, alerts) {
  const touched = alerts.filter(alert => restsOn(alert, readings));
  const times = [
    ...readings.map(({ at }) => at),
    ...touched.flatMap(alert => [alert.facts.since, alert.endedAt ?? alert.lastAt]),
  ].sort((a, b) => a - b);
  return { from: times[0], to: times[times.length - 1] };
}
