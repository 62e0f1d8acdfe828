import { HOUR } from '@rafiq/rules/common/calendar';
import { joi } from '@rafiq/rules/common/schema';
import { shared } from '../core/config.js';

const HOURS = /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** From the range that the United Kingdom reserves for fiction. */
const DEMO_WHATSAPP = '+447700900123';

const count = (usual, { min = 1, max }) => joi.number().integer().min(min).max(max).default(usual);

/** A day must hold the longest window, or the search for a free one would never end. */
function atLeastTwoHours(hours, helpers) {
  const [opens, closes] = hours.split('-').map(time => Date.parse(`2000-01-01T${time}Z`));
  return closes - opens >= 2 * HOUR ? hours : helpers.error('any.invalid');
}

export default {
  CALLBACK_HOURS: shared(
    joi.string().pattern(HOURS).custom(atLeastTwoHours).default('08:00-20:00'),
  ),
  CALLBACK_WINDOW_MINUTES: count(30, { min: 15, max: 120 }),
  CALLBACK_WINDOW_PLACES: count(6, { max: 10_000 }),
  CALLBACK_DAYS_AHEAD: count(10, { max: 30 }),
  CALLBACK_REMINDER_MINUTES: count(15, { max: 1440 }),
  CALLBACK_RETRY_MINUTES: count(30, { max: 1440 }),
  CALLBACK_HOLD_MINUTES: count(20, { max: 240 }),
  CALLBACK_CARE_MINUTES: count(15, { max: 240 }),
  WHATSAPP_NUMBER: shared(
    joi
      .string()
      .pattern(/^\+[1-9]\d{6,14}$/)
      .when('$production', { is: false, then: joi.any().default(DEMO_WHATSAPP) }),
  ),
};
