import { field, joi } from '../common/schema.js';

export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];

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

/** A field that is left out keeps its value; null clears it. */
export const profileSchema = joi.object({
  bloodType: field.oneOf(BLOOD_TYPES).allow(null),
  allergies: joi.array().items(field.text(80)).max(30).custom(distinct),
  heightCm: joi.number().min(30).max(260).precision(1).allow(null),
});
