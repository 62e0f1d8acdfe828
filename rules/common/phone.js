import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { foldDigits } from './input.js';
import { Problem } from './problem.js';

/** Reads any usual spelling of a phone number as E.164. `country` is where local numbers belong. */
export function toE164(text, country) {
  const folded = foldDigits(text);
  const number = [folded, `+${folded}`]
    .map(spelling =>
      parsePhoneNumberFromString(spelling, { defaultCountry: country, extract: false }),
    )
    .find(parsed => parsed?.isValid() && !parsed.ext);
  if (!number) throw new Problem('phoneInvalid');
  return number.number;
}

/** `+966 50 000 0001`, for display. */
export const formatPhone = e164 => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
