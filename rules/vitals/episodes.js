import { DAY, HOUR, MINUTE } from '../common/calendar.js';
import { EPISODE_GAP, keyTimeOf, newAlert, rank } from './alerts.js';
import { baseUnit } from './kinds.js';
import { IN_RANGE, SENSOR_GAP, THRESHOLD_RULES, childPulseRange } from './thresholds.js';

/** @typedef {import('./alerts.js').Alert} Alert */
/** @typedef {import('./reading.js').Reading} Reading */

const LATE_AFTER = DAY;
const SENSOR_PAUSE = 15 * MINUTE;
// A sync comes in pages. Late readings that arrive within this time count as one sync.
const ONE_SYNC = HOUR;

export const seenBy = (rule, reading) =>
  reading.kind === rule.vital && (rule.vital !== 'hr' || reading.resting);

/** A rule's verdict on each reading, in order of time. */
export function verdicts(rule, readings, age) {
  const line = readings.filter(reading => seenBy(rule, reading)).sort((a, b) => a.at - b.at);
  return line.map((reading, index) => {
    const before = line.slice(Math.max(0, index - 2), index);
    return { reading, before, severity: rule.judge(reading, before, age) };
  });
}

export const isHit = ({ severity }) => severity !== undefined && severity !== IN_RANGE;

/** An alert's facts after one more reading. */
export function withReading(facts, rule, { reading, before }, age) {
  const { value, value2, at, enteredUnit, source } = reading;
  const sustained = rule.sustained?.(reading, before);
  const next = { ...facts, count: facts.count + 1 };
  next.since = Math.min(facts.since ?? at, sustained ? before[0].at : at);
  if (sustained) next.sustained = true;
  if (facts.count === 0 || rule.danger(reading) > rule.danger(facts)) {
    Object.assign(next, { value, value2, at, source, unit: enteredUnit ?? baseUnit(rule.vital) });
  }
  const ageRange = rule.vital === 'hr' && childPulseRange(age);
  return ageRange ? { ...next, ageRange, usualForAge: next.value <= ageRange.high } : next;
}

/** Whether a reading inside an alert's episode must be told afresh. */
function needsNewAlert(alert, rule, { reading, severity }) {
  if (rank(severity) > rank(alert.severity)) return true;
  if (severity !== 'urgent' || alert.acknowledgedAt == null) return false;
  if (rule.danger(reading) > rule.danger(alert.facts)) return true;
  return reading.source === 'manual'
    ? reading.at > Math.min(alert.lastAt, alert.acknowledgedAt)
    : reading.at - alert.acknowledgedAt >= SENSOR_PAUSE;
}

/** The alerts of one rule while a batch is reviewed. */
class Episodes {
  constructor(rule, { alerts, now, age, usual }) {
    Object.assign(this, { rule, now, age, usual: usual?.[rule.vital] ?? null });
    this.alerts = alerts
      .filter(alert => alert.kind === rule.kind)
      .map(alert => ({ ...alert }))
      .sort(
        (a, b) =>
          a.startedAt - b.startedAt ||
          rank(a.severity) - rank(b.severity) ||
          a.raisedAt - b.raisedAt,
      );
    this.raised = new Set();
    this.changed = new Set();
  }

  /** The alert whose episode is running at a time. */
  runningAt(at) {
    const started = this.alerts.filter(alert => !alert.facts.late && alert.startedAt <= at);
    const alert = started[started.length - 1];
    return alert && at < (alert.endedAt ?? Infinity) && at - alert.lastAt <= EPISODE_GAP
      ? alert
      : undefined;
  }

  raise(verdict, facts, at = verdict.reading.at) {
    const { severity, reading } = verdict;
    const seed = {
      kind: this.rule.kind,
      severity,
      facts: { count: 0, usual: this.usual, ...facts },
    };
    const fresh = newAlert(seed, at, this.now);
    const same = this.alerts.find(alert => alert.key === fresh.key);
    if (!same) {
      const next = this.alerts.findIndex(alert => alert.startedAt > reading.at);
      this.alerts.splice(next < 0 ? this.alerts.length : next, 0, fresh);
      this.raised.add(fresh);
    }
    this.extend(same ?? fresh, verdict);
    return same ?? fresh;
  }

  extend(alert, verdict) {
    alert.facts = withReading(alert.facts, this.rule, verdict, this.age);
    alert.startedAt = Math.min(alert.startedAt, verdict.reading.at);
    alert.lastAt = Math.max(alert.lastAt, verdict.reading.at);
    if (alert.facts.late) alert.endedAt = alert.lastAt;
    this.changed.add(alert);
  }

  end(at) {
    const alert = this.runningAt(at);
    if (!alert || at <= alert.lastAt) return;
    alert.endedAt = at;
    this.changed.add(alert);
  }

  take(verdict) {
    const { at } = verdict.reading;
    const running = this.runningAt(at);
    if (running && !needsNewAlert(running, this.rule, verdict))
      return this.extend(running, verdict);
    // Pages that come newest first bring an episode's start after the rest of it.
    const following = this.alerts.find(
      alert =>
        alert.startedAt > at &&
        alert.startedAt - at <= SENSOR_GAP &&
        rank(alert.severity) >= rank(verdict.severity) &&
        alert.acknowledgedAt == null,
    );
    if (following && !running) return this.extend(following, verdict);
    this.end(at);
    // Two readings may be entered with one time, and the second's alert needs a key of its own.
    const isTied = running?.severity === verdict.severity && running.startedAt === at;
    return this.raise(verdict, undefined, isTied ? keyTimeOf(running) + 1 : at);
  }

  takeLate(hits) {
    const worst = hits.some(hit => hit.severity === 'urgent') ? 'urgent' : 'warn';
    const ofThisSync = this.alerts.filter(
      ({ facts, raisedAt, acknowledgedAt }) =>
        facts.late && this.now - raisedAt <= ONE_SYNC && acknowledgedAt == null,
    );
    if (ofThisSync.some(alert => rank(alert.severity) > rank(worst))) return;
    let alert = ofThisSync.find(({ severity }) => severity === worst);
    for (const hit of hits.filter(({ severity }) => severity === worst)) {
      if (alert) this.extend(alert, hit);
      else alert = this.raise(hit, { late: true });
    }
  }
}

/**
 * Runs the fixed thresholds over new readings. The phone and the server both call this.
 *
 * @param {object} input
 * @param {Reading[]} input.readings New ones only, in any order.
 * @param {Reading[]} [input.known] Readings reviewed before: at least the latest two of each vital
 *   (resting ones for heart rate). They need only `kind`, `value`, `value2`, `at` and `resting`.
 * @param {Alert[]} [input.alerts] The member's recent alerts, without withdrawn ones.
 * @param {number} input.now
 * @param {number} input.age In whole years.
 * @param {object} [input.usual] From `usualRanges`, for the alert's explanation.
 * @returns {{ raised: Alert[], updated: Alert[] }} Alerts to add and to replace, by `key`. Other
 *   properties of the alerts that were passed in, such as an id, are kept.
 */
export function reviewReadings({ readings, known = [], alerts = [], now, age, usual }) {
  const result = { raised: [], updated: [] };
  const old = new Set(known);
  const all = [...known, ...readings];
  for (const rule of THRESHOLD_RULES) {
    const canEnd = alerts.some(({ kind }) => kind === rule.kind);
    const matters = reading =>
      seenBy(rule, reading) && (canEnd || rule.judge(reading, [], age) !== IN_RANGE);
    if (!readings.some(matters)) continue;
    const episodes = new Episodes(rule, { alerts, now, age, usual });
    const late = [];
    for (const verdict of verdicts(rule, all, age)) {
      const { reading, before, severity } = verdict;
      if (severity === IN_RANGE) {
        if (episodes.alerts.length) episodes.end(reading.at);
        continue;
      }
      if (!severity) continue;
      if (old.has(reading)) {
        // A known reading counts only when a newcomer before it has made it the third in a row.
        const knownBefore = before.filter(other => old.has(other));
        const completed = !isHit({ severity: rule.judge(reading, knownBefore, age) });
        if (!completed || episodes.runningAt(reading.at)) continue;
      }
      if (now - reading.at > LATE_AFTER) late.push(verdict);
      else episodes.take(verdict);
    }
    if (late.length) episodes.takeLate(late);
    for (const alert of episodes.changed) {
      result[episodes.raised.has(alert) ? 'raised' : 'updated'].push(alert);
    }
  }
  return result;
}
