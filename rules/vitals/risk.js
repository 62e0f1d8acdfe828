import { DAY } from '../common/calendar.js';
import { conditionGroup, isActive } from './conditions.js';

/** How long after its last reading an alert adds to the score. */
export const RISK_MEMORY = 30 * DAY;

const FULL_WEIGHT_FOR = 7 * DAY;
const ALERT_POINTS = { urgent: 20, warn: 8, info: 3 };
const REPEAT_POINTS = 2;
const MAX_REPEATS = 3;
const CAPS = { age: 25, condition: 45, alert: 40 };

const byPoints = (a, b) => b.points - a.points;

/** Keeps the largest factors up to a total, so that the points shown add up to the score. */
function capped(factors, cap) {
  let left = cap;
  return factors.sort(byPoints).flatMap(factor => {
    const points = Math.min(factor.points, left);
    left -= points;
    return points > 0 ? [{ ...factor, points }] : [];
  });
}

function conditionFactors(conditions) {
  const factors = new Map();
  for (const condition of conditions.filter(isActive)) {
    const { name: group, points } = conditionGroup(condition);
    // A diagnosis that both the member and a clinician entered counts once.
    const id = group === 'other' ? condition.name.toLowerCase() : group;
    const { name, nameAr } = condition;
    factors.set(id, { type: 'condition', group, name, ...(nameAr && { nameAr }), points });
  }
  return [...factors.values()];
}

function alertFactors(alerts, now) {
  const counted = alerts.filter(
    ({ kind, lastAt, cause, facts }) =>
      now - lastAt <= RISK_MEMORY &&
      // A forecast is no event: a low that does come has its own alert.
      kind !== 'glucose_low_soon' &&
      cause !== 'wrong_reading' &&
      !facts.usualForAge,
  );
  return [...new Set(counted.map(alert => alert.kind))].map(kind => {
    const ofKind = counted
      .filter(alert => alert.kind === kind)
      .map(({ severity, lastAt }) => ({
        severity,
        points: Math.ceil(ALERT_POINTS[severity] / (now - lastAt > FULL_WEIGHT_FOR ? 2 : 1)),
      }))
      .sort(byPoints);
    const { severity, points } = ofKind[0];
    const repeats = REPEAT_POINTS * Math.min(ofKind.length - 1, MAX_REPEATS);
    return { type: 'alert', kind, severity, count: ofKind.length, points: points + repeats };
  });
}

function riskBand(score) {
  if (score >= 50) return 'high';
  return score >= 25 ? 'moderate' : 'low';
}

/**
 * A guide from 0 to 100, not a clinical score. The factors' points add up to it, largest first.
 *
 * @param {object} input
 * @param {number} input.age
 * @param {{ name, nameAr?, code?, status }[]} input.conditions
 * @param {{ kind, severity, lastAt, facts, cause? }[]} input.alerts Without withdrawn ones.
 * @param {number} input.now
 * @returns {{ score: number, band: 'low'|'moderate'|'high', factors: object[] }} Each factor has a
 *   `type` (`age`, `condition` or `alert`) and `points`; `describeFactor` names it.
 */
export function riskScore({ age, conditions, alerts, now }) {
  const factors = capped(
    [
      ...capped([{ type: 'age', age, points: Math.floor((age - 30) / 2) }], CAPS.age),
      ...capped(conditionFactors(conditions), CAPS.condition),
      ...capped(alertFactors(alerts, now), CAPS.alert),
    ],
    100,
  );
  const score = factors.reduce((sum, { points }) => sum + points, 0);
  return { score, band: riskBand(score), factors };
}

/** `up`, `down` or `steady` against an earlier score, or null without one. */
export function riskTrend(score, earlier) {
  if (earlier == null) return null;
  if (score === earlier) return 'steady';
  return score > earlier ? 'up' : 'down';
}
