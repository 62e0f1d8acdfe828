import { HOUR, MINUTE } from '../common/calendar.js';
import { foldSearch } from '../common/input.js';
import { field, joi } from '../common/schema.js';
import providerTexts from '../providers/texts.js';

export const MODES = ['in_person', 'virtual', 'home'];
export const APPOINTMENT_STATUSES = ['booked', 'cancelled', 'completed', 'no_show'];

const CANCEL_BEFORE = 2 * HOUR;
const JOIN_BEFORE = 10 * MINUTE;
/** How long after its start an appointment can still be joined, and counts as upcoming. */
export const LATE_LIMIT = HOUR;

const startOf = ({ slotStart }) => new Date(slotStart).getTime();
export const cancelUntil = appointment => new Date(startOf(appointment) - CANCEL_BEFORE);
export const joinFrom = appointment => new Date(startOf(appointment) - JOIN_BEFORE);

/** The code of the reason why a member cannot cancel now, if there is one. */
export function whyNotCancel(appointment, now) {
  if (appointment.status !== 'booked') return 'appointmentClosed';
  return now > cancelUntil(appointment) ? 'cancelTooLate' : undefined;
}

/** The code of the reason why the video call cannot be joined now, if there is one. */
export function whyNotJoin(appointment, now) {
  if (appointment.mode !== 'virtual') return 'notVirtual';
  if (appointment.status !== 'booked') return 'appointmentClosed';
  if (now < joinFrom(appointment)) return 'joinTooEarly';
  return now > startOf(appointment) + LATE_LIMIT ? 'joinTooLate' : undefined;
}

/** A known service by its key or its name in either language; any other stays as written. */
function knownService(text) {
  const match = Object.entries(providerTexts.services).find(([key, { en, ar }]) =>
    [key, en, ar].some(name => foldSearch(name) === foldSearch(text)),
  );
  return match?.[0] ?? text;
}
export const serviceField = () => field.text(80).custom(knownService);
export const serviceName = (service, language) =>
  providerTexts.services[service]?.[language] ?? service;

/** An address that is required when the field `name` is `value`, and dropped otherwise. */
export const addressWhen = (name, value) =>
  field.optionalText(300).when(name, { is: value, then: joi.required(), otherwise: joi.strip() });

export const bookingSchema = joi.object({
  id: field.id(),
  memberId: field.id().required(),
  slotId: field.id().required(),
  mode: field.oneOf(MODES).required(),
  service: serviceField().required(),
  address: addressWhen('mode', 'home'),
});
