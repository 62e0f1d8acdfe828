import { DAY, HOUR, MINUTE } from '../common/calendar.js';

/**
 * @typedef {object} Alert One episode. All times are milliseconds.
 * @property {string} key Unique for a member, and the same wherever the same readings are reviewed.
 * @property {string} kind A key of `ALERT_KINDS`.
 * @property {'info'|'warn'|'urgent'} severity Never changes: a worse one is a new alert.
 * @property {number} raisedAt When the rules raised it. Escalation counts from here.
 * @property {number} startedAt The reading that raised it.
 * @property {number} lastAt Its latest reading.
 * @property {number|null} endedAt When a reading came back in range or a new alert took over.
 * @property {number|null} acknowledgedAt Set by the caller.
 * @property {object} facts JSON for `describeAlert`, in base units. A threshold alert has its worst
 *   reading's `value`, `value2`, `unit` and `at`, a `count` of readings, and `late` if it is past.
 */

export const SEVERITIES = ['info', 'warn', 'urgent'];
export const rank = severity => SEVERITIES.indexOf(severity);

/** What a member may give as the cause when acknowledging. */
export const ALERT_CAUSES = ['exercise', 'travel', 'fasting', 'wrong_reading'];

/** The rules need a member's alerts whose `lastAt` or `raisedAt` lies within this time of now. */
export const ALERT_MEMORY = 15 * DAY;
export const EPISODE_GAP = DAY;
const ESCALATE_AFTER = 15 * MINUTE;

const about = (vital, chartSpan) => ({ vital, chartSpan });

/** Each kind of alert, with its vital and the time up to `lastAt` that its small chart shows. */
export const ALERT_KINDS = {
  bp_high: about('bp', 14 * DAY),
  bp_low: about('bp', 14 * DAY),
  spo2_low: about('spo2', 7 * DAY),
  glucose_low: about('glucose', 12 * HOUR),
  glucose_high: about('glucose', 12 * HOUR),
  hr_high: about('hr', 7 * DAY),
  hr_low: about('hr', 7 * DAY),
  illness: about('hr', 30 * DAY),
  glucose_low_soon: about('glucose', 3 * HOUR),
  glucose_sustained: about('glucose', 12 * HOUR),
  glucose_average: about('glucose', 14 * DAY),
  bp_average: about('bp', 30 * DAY),
  bp_drift: about('bp', 60 * DAY),
  spo2_drift: about('spo2', 30 * DAY),
  weight_gain: about('weight', 14 * DAY),
};

/** @returns {Alert} */
export const newAlert = ({ kind, severity, facts }, at, now) => ({
  key: `${kind}:${severity}:${at}`,
  kind,
  severity,
  raisedAt: now,
  startedAt: at,
  lastAt: at,
  endedAt: null,
  acknowledgedAt: null,
  facts,
});

/** The time that an alert was raised for, which `startedAt` may have left. */
export const keyTimeOf = ({ key }) => Number(key.split(':')[2]);

/** When an alert goes to the care team unless acknowledged first, or null if it never does. */
export const escalatesAt = ({ severity, facts, raisedAt, acknowledgedAt }) =>
  severity === 'urgent' && !facts.late && acknowledgedAt == null ? raisedAt + ESCALATE_AFTER : null;

/**
 * The alert among `alerts` that stands for one raised on the phone. It has the same key, unless the
 * server knew of an episode that the phone did not, or got the reading over a day late: then it is
 * the one that took the reading in. The phone drops its own copy once this finds one, and the
 * server uses it to place an acknowledgement made offline.
 *
 * @param {{ kind, severity, startedAt }} local
 * @param {Alert[]} alerts
 */
export function matchingAlert({ kind, severity, startedAt }, alerts) {
  const covering = alerts.filter(
    alert =>
      alert.kind === kind &&
      rank(alert.severity) >= rank(severity) &&
      alert.startedAt <= startedAt &&
      startedAt <= alert.lastAt,
  );
  return covering.sort(
    (a, b) => b.startedAt - a.startedAt || rank(a.severity) - rank(b.severity),
  )[0];
}

/** A member's alerts after a rule's changes. */
export const applied = (alerts, { raised, updated, withdrawn = [] }) => [
  ...alerts
    .filter(({ key }) => !withdrawn.some(alert => alert.key === key))
    .map(alert => updated.find(({ key }) => key === alert.key) ?? alert),
  ...raised,
];
