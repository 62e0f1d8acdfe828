import Joi from 'joi';
import { isCalendarDate } from './calendar.js';
import { foldDigits, foldIdentifier } from './input.js';
import { CURRENCIES, toMinor } from './money.js';
import { toE164 } from './phone.js';
import { ID_PATTERN, INSTANT } from './patterns.js';
import { Problem } from './problem.js';

export { ID_PATTERN };

const UNSTORABLE = /\0|\p{Surrogate}/u;

/** Joi whose numbers may be typed in Arabic digits and whose strings can all be stored. */
export const joi = Joi.extend(
  {
    type: 'number',
    base: Joi.number(),
    prepare: value => ({ value: typeof value === 'string' ? foldDigits(value) : value }),
  },
  {
    type: 'string',
    base: Joi.string(),
    messages: { 'string.unstorable': 'string.unstorable' },
    validate: (value, helpers) =>
      UNSTORABLE.test(value) ? { value, errors: helpers.error('string.unstorable') } : undefined,
  },
);

const must = (test, code) => value => {
  if (!test(value)) throw new Problem(code);
  return value;
};

/** Field builders. A custom rule throws a `Problem`; `check` reports it under the field's name. */
export const field = {
  id: () => joi.string().lowercase().pattern(ID_PATTERN),
  text: (max = 200) => joi.string().trim().max(max),
  /** Text that a form may leave blank. */
  optionalText: (max = 200) => field.text(max).empty(['', null]),
  oneOf: values => joi.string().valid(...values),
  identifier: () => joi.string().max(64).custom(foldIdentifier).custom(must(Boolean, 'required')),
  date: () => joi.string().max(32).custom(foldDigits).custom(must(isCalendarDate, 'dateInvalid')),
  /** An ISO 8601 time with its zone, given back as a Date. */
  instant: () =>
    joi
      .string()
      .custom(
        must(
          text =>
            INSTANT.test(text) && isCalendarDate(text.slice(0, 10)) && !isNaN(Date.parse(text)),
          'instantInvalid',
        ),
      )
      .custom(text => new Date(text)),
  /** Needs `country` in the context that `check` is given. */
  phone: () =>
    joi
      .string()
      .max(40)
      .custom((text, { prefs }) => toE164(text, prefs.context.country)),
  currency: () =>
    joi
      .string()
      .trim()
      .uppercase()
      .custom(must(code => CURRENCIES.includes(code), 'currencyUnknown')),
  /** Major units as a number or as typed, left for `toMinor` once the currency is known. */
  amount: () => joi.alternatives(joi.string().max(32), joi.number().strict()),
  /** An amount in its object's `currency`, given back in minor units. */
  money: ({ allowZero = false } = {}) =>
    field.amount().custom((amount, { state }) => {
      const currency = String(state.ancestors[0].currency).trim().toUpperCase();
      const minor = toMinor(amount, currency);
      if (minor === 0 && !allowZero) throw new Problem('amountZero');
      return minor;
    }),
  language: () => field.oneOf(['en', 'ar']),
};

const JOI_PROBLEMS = {
  'any.required': 'required',
  'string.empty': 'required',
  'any.only': 'notAChoice',
  'object.unknown': 'unknownField',
  'string.max': 'tooLong',
  'string.min': 'tooShort',
  'number.base': 'notANumber',
  'number.integer': 'notWhole',
  'number.min': 'tooSmall',
  'number.max': 'tooLarge',
  'array.min': 'tooFew',
  'array.max': 'tooMany',
};

function problemOf({ type, context }) {
  if (context.error instanceof Problem) return context.error;
  if (context.value === '' && type !== 'object.unknown') return new Problem('required');
  return new Problem(JOI_PROBLEMS[type] ?? 'invalid', {
    limit: context.limit,
    choices: context.valids?.join(', '),
  });
}

/**
 * Checks input against a schema. Gives `{ value }`, or `{ problems }` with the first `Problem` of
 * each field by its dotted path. Problems never repeat the input.
 */
export function check(schema, input, context = {}) {
  const { value, error } = schema.validate(input, {
    abortEarly: false,
    errors: { render: false },
    context,
  });
  if (!error) return { value };
  const problems = {};
  for (const detail of error.details.slice(0, 50)) {
    const path = detail.path.join('.') || 'body';
    if (!Object.hasOwn(problems, path)) problems[path] = problemOf(detail);
  }
  return { problems };
}
