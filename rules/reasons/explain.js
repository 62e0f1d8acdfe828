import { field } from '../common/schema.js';
import { REASONS } from './catalogue.js';

const ASK_US = {
  en: 'If this is not clear, request a callback and we will explain.',
  ar: 'إن لم يكن السبب واضحًا فاطلب اتصالًا لنشرحه لك.',
};

export const reasonField = () =>
  field
    .optionalText(500)
    .description('A code from `reasons list`, or free text that the member will read');

/**
 * A stored reason, which is a catalogue code or staff's own words, in both languages: read it with
 * `localized(reason, 'text', language)` and `localized(reason, 'action', language)`.
 */
export function explainReason(reason) {
  if (!reason) return null;
  const code = Object.hasOwn(REASONS, reason) ? reason : null;
  const { text, action } = code
    ? REASONS[code]
    : { text: { en: reason, ar: reason }, action: ASK_US };
  return { code, text: text.en, textAr: text.ar, action: action.en, actionAr: action.ar };
}
