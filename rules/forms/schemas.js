import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';

const FIELD_TYPES = ['text', 'number', 'date', 'choice', 'yesNo'];
export const MAX_ANSWER_LENGTH = 2000;

const onlyFor = (type, schema) =>
  joi.when('type', { is: type, then: schema, otherwise: joi.forbidden() });

function usableKey(key) {
  if (!/^[a-z]\w*$/i.test(key) || key in Object.prototype) throw new Problem('fieldKeyInvalid');
  return key;
}

const option = joi.object({
  value: field.text(40).required(),
  label: field.text().required(),
  labelAr: field.text(),
});

const question = joi.object({
  key: field.text(40).custom(usableKey).required(),
  type: field.oneOf(FIELD_TYPES).required(),
  label: field.text(300).required(),
  labelAr: field.text(300),
  required: joi.boolean().default(false),
  options: onlyFor('choice', joi.array().items(option).min(2).max(20).unique('value').required()),
  min: onlyFor('number', joi.number()),
  max: onlyFor('number', joi.number()),
});

function satisfiable(fields) {
  if (fields.some(({ min, max }) => min > max)) throw new Problem('fieldRangeEmpty');
  return fields;
}

export const templateSchema = joi.object({
  title: field.text().required(),
  titleAr: field.text(),
  description: field.text(1000),
  descriptionAr: field.text(1000),
  fields: joi.array().items(question).min(1).max(60).unique('key').custom(satisfiable).required(),
});

const ANSWERS = {
  text: () => field.text(MAX_ANSWER_LENGTH),
  number: ({ min = Number.MIN_SAFE_INTEGER, max = Number.MAX_SAFE_INTEGER }) =>
    joi.number().min(min).max(max),
  date: () => field.date(),
  choice: ({ options }) => field.oneOf(options.map(({ value }) => value)),
  yesNo: () => joi.boolean(),
};

const BLANK = joi.string().trim().valid('', null);
const answersOf = (fields, schemaOf) =>
  joi.object({
    answers: joi
      .object(Object.fromEntries(fields.map(item => [item.key, schemaOf(item).empty(BLANK)])))
      .required(),
  });

/** The `{ answers }` that a form can be submitted with. */
export const submissionSchema = fields =>
  answersOf(fields, item =>
    ANSWERS[item.type](item).presence(item.required ? 'required' : 'optional'),
  );

/** A draft keeps whatever was typed, even a half-written number, for the member to come back to. */
export const draftSchema = fields =>
  answersOf(fields, () =>
    joi.alternatives(
      joi.string().max(MAX_ANSWER_LENGTH),
      joi.number().strict(),
      joi.boolean().strict(),
    ),
  );

export const isAnswered = answer => String(answer ?? '').trim() !== '';
