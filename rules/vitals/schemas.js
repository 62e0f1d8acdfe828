import { addDays } from '../common/calendar.js';
import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';
import { GOAL_DIRECTIONS } from './goals.js';
import { baseUnit, VITAL_KINDS, VITALS } from './kinds.js';
import { impossibility, readNumber } from './reading.js';

// Both schemas compare dates with `today` in the context that `check` is given, where there is one.

const LONGEST_GOAL_DAYS = 2 * 366;
const ICD_10 = /^[A-Z]\d[0-9A-Z](\.?[0-9A-Z]{1,4})?$/;

/** Why a date cannot be a diagnosis's, or undefined. */
export const diagnosisDateProblem = (date, today) =>
  date > today ? new Problem('diagnosedInFuture') : undefined;

/** Why a date cannot end a goal that is set today, or undefined. */
export function goalDateProblem(date, today) {
  if (date < today) return new Problem('goalEndPast');
  return date > addDays(today, LONGEST_GOAL_DAYS) ? new Problem('goalEndFar') : undefined;
}

const dateWhere = problemOf =>
  field.date().custom((date, { prefs }) => {
    const problem = prefs.context?.today && problemOf(date, prefs.context.today);
    if (problem) throw problem;
    return date;
  });

export const conditionSchema = joi.object({
  id: field.id(),
  memberId: field.id(),
  name: field.text(120).required(),
  code: field
    .identifier()
    .empty(['', null])
    .custom(code => {
      if (!ICD_10.test(code)) throw new Problem('icdCodeInvalid');
      return code.replace(/^(...)\.?(?=.)/, '$1.');
    })
    .description('ICD-10'),
  diagnosedAt: dateWhere(diagnosisDateProblem).empty(['', null]),
});

function readTarget(input, { state }) {
  const { metric, unit } = state.ancestors[0];
  const target = readNumber(input);
  if (Number.isNaN(target)) throw new Problem('notANumber');
  const problem =
    VITAL_KINDS.includes(metric) && impossibility(metric, target, unit ?? baseUnit(metric));
  if (problem) throw problem;
  return target;
}

export const goalSchema = joi.object({
  id: field.id(),
  memberId: field.id(),
  metric: field.oneOf(VITAL_KINDS).required(),
  unit: joi
    .string()
    .when('metric', {
      switch: VITAL_KINDS.map(kind => ({ is: kind, then: joi.valid(...VITALS[kind].units) })),
    })
    .description('The target’s unit; the metric’s base unit if left out'),
  target: field.amount().custom(readTarget).required(),
  direction: field.oneOf(GOAL_DIRECTIONS).required(),
  endDate: dateWhere(goalDateProblem).required(),
});

/** How many days a chart or a summary covers, today included. */
export const daysField = () => joi.number().integer().min(1).max(366).default(30);
