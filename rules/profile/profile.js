import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';

export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];
const LONGEST_ALLERGY = 80;

/** Each allergy once, as it was first written. */
const distinct = names =>
  names.filter(
    (name, index) => names.findIndex(other => other.toLowerCase() === name.toLowerCase()) === index,
  );

/** A list as people type it, with commas of either language or one to a line. */
export const splitAllergies = text =>
  distinct(
    text
      .split(/[,،;؛\n]/)
      .map(name => name.trim())
      .filter(Boolean),
  );

// Checked on the list, since a form shows all allergies in one box.
function eachShort(names) {
  if (names.some(name => name.length > LONGEST_ALLERGY)) {
    throw new Problem('tooLong', { limit: LONGEST_ALLERGY });
  }
  return names;
}

/** A field that is left out keeps its value; null clears it. */
export const profileSchema = joi.object({
  bloodType: field.oneOf(BLOOD_TYPES).allow(null),
  allergies: joi.array().items(joi.string().trim()).max(30).custom(eachShort).custom(distinct),
  heightCm: joi.number().min(30).max(260).precision(1).allow(null),
});
