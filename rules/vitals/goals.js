export const GOAL_DIRECTIONS = ['up', 'down'];

/**
 * @typedef {object} Goal Values are in the metric's base unit; for `bp` they are systolic.
 * @property {number} target
 * @property {'up'|'down'} direction
 * @property {string} startDate The calendar date on which it was set.
 * @property {string} endDate Its last day.
 * @property {number|null} [startValue] The latest value when it was set.
 * @property {'active'|'met'|'missed'} [status]
 */

// A target and a reading may have come in different units.
const TOLERANCE = 1e-9;

const reaches = ({ target, direction }, value) =>
  (direction === 'up' ? value - target : target - value) >= -TOLERANCE;

/**
 * A goal's status after new readings of its metric, or with none when only the date has moved. A
 * met goal stays met, and a reading taken in time counts even if it syncs after the end. After a
 * deletion, pass the goal as `active` with the best remaining reading of its period.
 *
 * @param {Goal} goal
 * @param {{ value: number, date: string }[]} readings With the calendar date of each.
 * @param {string} today
 */
export function goalStatus(goal, readings, today) {
  const counts = ({ value, date }) =>
    date >= goal.startDate && date <= goal.endDate && reaches(goal, value);
  if (goal.status === 'met' || readings.some(counts)) return 'met';
  return today > goal.endDate ? 'missed' : 'active';
}

/**
 * How far the latest value has come, from 0 to 1, or null without one. Steps count from zero each
 * day; other metrics from where they stood when the goal was set.
 *
 * @param {Goal & { metric: string }} goal
 * @param {number|null} latest
 */
export function goalProgress(goal, latest) {
  if (goal.status === 'met') return 1;
  if (latest == null) return null;
  if (reaches(goal, latest)) return 1;
  const daily = goal.metric === 'steps' && goal.direction === 'up';
  const start = daily ? 0 : (goal.startValue ?? latest);
  if (reaches(goal, start)) return 0;
  return Math.max(0, (latest - start) / (goal.target - start));
}
