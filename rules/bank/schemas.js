import { field, joi } from '../common/schema.js';
import { toIban } from './iban.js';

export const ibanField = () => joi.string().max(100).custom(toIban);

export const bankAccountSchema = joi.object({
  holderName: field.text(120).required(),
  bankName: field.text(120).required(),
  iban: ibanField().required(),
});
