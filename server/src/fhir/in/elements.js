import { toMinor } from '@rafiq/rules/common/money';
import { check } from '@rafiq/rules/common/schema';
import { badField, badFields } from '../../core/errors.js';

/** A value as its schema gives it back, or a refusal that names each faulty element under `path`. */
export function checked(schema, input, path) {
  const { value, problems } = check(schema, input);
  if (!problems) return value;
  const named = ([name, problem]) => [path ? `${path}.${name}` : name, problem];
  throw badFields(Object.fromEntries(Object.entries(problems).map(named)));
}

export const hasCode = (concept, ...codes) =>
  concept?.coding?.some(({ code }) => codes.includes(code));

/** A concept's words, or failing those its code. */
export const wordsOf = concept =>
  concept?.text ??
  concept?.coding?.find(({ display }) => display)?.display ??
  concept?.coding?.[0]?.code;

/** Text cut to what its column holds, never through the middle of a character. */
export const cut = (text, length) => text?.slice(0, length).replace(/\p{Surrogate}$/u, '');

export const keyOf = ({ system = '', value }) => `${system}|${value}`;

/** A Money element in minor units of `currency`, which it must be in if it names one. */
export function minorOf(money, currency, path) {
  if ((money.currency ?? currency) !== currency) throw badField(path, 'fhirCurrency', { currency });
  try {
    // Sums and products of decimals arrive with binary noise.
    return toMinor(Number(money.value.toPrecision(14)), currency);
  } catch (problem) {
    throw badFields({ [path]: problem });
  }
}
