import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';
import { VITALS } from '../vitals/kinds.js';

/** A unit that is not chosen, or null, follows the latest reading. */
export const UNIT_CHOICES = { glucose: VITALS.glucose.units, weight: VITALS.weight.units };

/** The notification topics that a member may silence. Health alerts are not among them. */
export const MUTABLE_TOPICS = ['claims', 'approvals', 'callbacks', 'care', 'forms'];

function refuseAlerts(topics) {
  if (topics.includes('alerts')) throw new Problem('alertsAlwaysOn');
  if (topics.some(topic => !MUTABLE_TOPICS.includes(topic))) {
    throw new Problem('notAChoice', { choices: MUTABLE_TOPICS.join(', ') });
  }
  return [...new Set(topics)];
}

export const preferencesSchema = joi.object({
  units: joi.object({
    glucose: field.oneOf(UNIT_CHOICES.glucose).allow(null),
    weight: field.oneOf(UNIT_CHOICES.weight).allow(null),
  }),
  muted: joi.array().items(field.text(40)).max(40).custom(refuseAlerts),
});

/** Preferences after a change that names only what differs. */
export const withPreferences = (current, change) => ({
  ...current,
  ...change,
  units: { ...current.units, ...change.units },
});
