import { addressWhen } from '../booking/appointment.js';
import { foldDigits } from '../common/input.js';
import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';

export const MAX_TIMES = 12;

function readTime(text) {
  const [, hours, minutes] = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(foldDigits(text)) ?? [];
  if (!hours) throw new Problem('doseTimeInvalid');
  return `${hours.padStart(2, '0')}:${minutes}`;
}
const timeField = () => joi.string().max(16).custom(readTime);

/** Times of day as `HH:mm`, in order and without repeats. None means "when needed". */
export const timesField = () =>
  joi
    .array()
    .items(timeField())
    .max(MAX_TIMES)
    .custom(times => [...new Set(times)].sort());

/** What a member says about a medicine that nobody prescribed through the insurer. */
export const medicationSchema = joi.object({
  id: field.id(),
  memberId: field.id().required(),
  name: field.text(120).required(),
  dose: field.text(120).required(),
  times: timesField().required(),
  remind: joi.boolean(),
});

export const medicationChangeSchema = joi
  .object({
    name: field.text(120),
    dose: field.text(120),
    times: timesField(),
    remind: joi.boolean(),
  })
  .min(1);

export const doseSchema = joi.object({
  date: field.date().required(),
  time: timeField().required(),
  taken: joi.boolean().required(),
});

export const orderSchema = joi.object({
  id: field.id(),
  qty: joi.number().integer().min(1).required(),
  fulfilment: field.oneOf(['delivery', 'pickup']).required(),
  address: addressWhen('fulfilment', 'delivery'),
  pharmacyId: field.id().empty(['', null]).when('fulfilment', { not: 'pickup', then: joi.strip() }),
});
