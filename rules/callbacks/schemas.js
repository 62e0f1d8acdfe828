import { field, joi } from '../common/schema.js';
import { TOPICS } from './topics.js';

export const NOTE_LENGTH = 500;

/** What a member types or picks, other than the time. */
export const callbackFormSchema = joi.object({
  topic: field.oneOf(TOPICS).required(),
  phone: field.phone().required(),
  language: field.language(),
  note: field.optionalText(NOTE_LENGTH),
});

const time = {
  preferredAt: field
    .instant()
    .empty(null)
    .description('A time in the wanted window. Left out: as soon as possible.'),
  requestedAt: field
    .instant()
    .description('When a queued request was made. If its window has gone, it gets the next one.'),
};

export const callbackSchema = callbackFormSchema.keys({
  id: field.id(),
  memberId: field.id().description('Whom the call is about'),
  recordId: field.id().description('The claim, pre-approval, alert or call that it is about'),
  ...time,
});

export const moveSchema = joi.object(time);
