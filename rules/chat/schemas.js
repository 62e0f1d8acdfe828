import { field, joi } from '../common/schema.js';

export const THREAD_KINDS = ['ai', 'care'];
export const MAX_MESSAGE_LENGTH = 2000;

export const messageSchema = joi.object({
  id: field.id(),
  body: field.text(MAX_MESSAGE_LENGTH).required(),
});
