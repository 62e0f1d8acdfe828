import { countrySpecs } from 'ibantools';
import { foldIdentifier } from '../common/input.js';
import { Problem } from '../common/problem.js';

const mod97 = iban =>
  [...iban.slice(4), ...iban.slice(0, 4)].reduce((rest, character) => {
    const value = parseInt(character, 36);
    return (rest * (value > 9 ? 100 : 10) + value) % 97;
  }, 0);

/** Gives a typed IBAN in its electronic form, or throws the `Problem` that names its fault. */
export function toIban(text) {
  const iban = foldIdentifier(text).replace(/^IBAN:?/, '');
  const country = iban.slice(0, 2);
  const spec = countrySpecs[country];
  if (!spec?.chars) throw new Problem('ibanCountry');
  if (iban.length !== spec.chars) {
    throw new Problem('ibanLength', { country, expected: spec.chars, actual: iban.length });
  }
  if (!/^..\d\d[A-Z\d]+$/.test(iban) || !new RegExp(spec.bban_regexp).test(iban.slice(4))) {
    throw new Problem('ibanFormat');
  }
  const checkDigits = Number(iban.slice(2, 4));
  if (checkDigits < 2 || checkDigits > 98 || mod97(iban) !== 1) throw new Problem('ibanChecksum');
  return iban;
}

export const groupIban = iban => iban.replace(/.{4}(?=.)/g, '$& ');
export const maskIban = iban => `${iban.slice(0, 2)}•• •••• ${iban.slice(-4)}`;
