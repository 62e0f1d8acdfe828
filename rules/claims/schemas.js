import { foldDigits } from '../common/input.js';
import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';

/** What a bill says. `amount` comes back in minor units. */
export const billFields = () => ({
  serviceDate: field.date().required(),
  providerName: field.text(160).required(),
  amount: field.money().required(),
  currency: field.currency().required(),
});

export const cashClaimSchema = joi.object({
  id: field.id(),
  memberId: field.id().required(),
  ...billFields(),
  benefitId: field.id().empty(''),
  preApprovalId: field.id().empty(''),
});

/** A form's files. The server reads them from the upload instead. */
export const receiptsField = () =>
  joi.array().custom(files => {
    if (!files.length) throw new Problem('receiptRequired');
    return files;
  });

export const replySchema = joi.object({ note: field.optionalText(1000) });

export const appealSchema = joi.object({ text: field.text(2000).required() });

/** An exchange rate, given back as exact decimal text. */
export const rateField = () =>
  field.amount().custom(rate => {
    const text = typeof rate === 'number' ? rate.toFixed(10) : foldDigits(rate);
    if (!/^\d{1,7}(\.\d{1,10})?$/.test(text) || !Number(text)) throw new Problem('rateInvalid');
    return text.includes('.') ? text.replace(/\.?0*$/, '') : text;
  });
