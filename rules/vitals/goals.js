export const GOAL_DIRECTIONS = ['up', 'down'];

/**
 * @typedef {object} Goal Values are in the metric's base unit; for `bp` they are systolic.
 * @property {number} target
 * @property {'up'|'down'} direction
 * @property {string} startDate The calendar date on which it was set.
 * @property {string} endDate Its last day.
 * @property {number|null} [startValue] The latest value when it was set.
 * @property {Date|string|null} metAt When a reading of its period was found to reach it.
 */

// A target and a reading may have come in different units.
const TOLERANCE = 1e-9;

/** The lowest and highest value that meet a goal. */
export const reachingValues = ({ target, direction }) =>
  direction === 'up' ? [target - TOLERANCE, Infinity] : [-Infinity, target + TOLERANCE];

export function reaches(goal, value) {
  const [low, high] = reachingValues(goal);
  return value >= low && value <= high;
}

/** @returns {'active'|'met'|'missed'} */
export function goalStatus({ metAt, endDate }, today) {
  if (metAt) return 'met';
  return today > endDate ? 'missed' : 'active';
}

/**
 * How far the latest value has come, from 0 to 1, or null without one. Steps count from zero each
 * day; other metrics from where they stood when the goal was set.
 *
 * @param {Goal & { metric: string }} goal
 * @param {number|null} latest
 */
export function goalProgress(goal, latest) {
  if (goal.metAt) return 1;
  if (latest == null) return null;
  if (reaches(goal, latest)) return 1;
  const daily = goal.metric === 'steps' && goal.direction === 'up';
  const start = daily ? 0 : (goal.startValue ?? latest);
  if (reaches(goal, start)) return 0;
  return Math.max(0, (latest - start) / (goal.target - start));
}
