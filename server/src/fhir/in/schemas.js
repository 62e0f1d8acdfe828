import { field, joi } from '@rafiq/rules/common/schema';

// Only the elements that are read. Anything else may be present and is left alone.

export const MAX_ENTRIES = 2000;

const text = field.text(2000);
const list = item => joi.array().items(joi.object(item)).max(1000);
const concept = joi.object({ text, coding: list({ code: text, display: text }) });
const identifier = { system: field.text(300), value: field.text(200), type: concept };
const reference = joi.object({
  reference: text,
  display: text,
  identifier: joi.object(identifier),
});
const money = joi.object({ value: joi.number().strict().required(), currency: field.currency() });
const quantity = joi.object({ value: joi.number().strict() });
/** A date, or a date and time, as the day on which its writer saw it. */
const day = joi
  .string()
  .custom(dateTime => dateTime.replace(/T.*/, ''))
  .concat(field.date());
const period = joi.object({ start: day, end: day });
const adjudication = {
  category: concept.required(),
  reason: concept,
  amount: money,
  value: joi.number().strict(),
};

const open = keys => joi.object(keys).prefs({ allowUnknown: true });

/** What a reference may lead to: a Patient, an Organization, a Practitioner or a Claim. */
export const target = open({
  id: field.text(64),
  identifier: list(identifier),
  name: joi.alternatives(text, list({ text, family: text, given: joi.array().items(text) })),
  birthDate: text,
});

const entry = { fullUrl: text, resource: joi.object({ resourceType: text.required() }) };
export const bundle = open({ entry: list(entry).max(MAX_ENTRIES).default([]) });

const shared = {
  id: field.text(64),
  contained: list({}),
  identifier: list(identifier),
  status: field.oneOf(['active']).required(),
  use: field.oneOf(['claim', 'preauthorization']).required(),
  patient: reference.required(),
};

export const claim = open({
  ...shared,
  type: concept,
  provider: reference.required(),
  payee: joi.object({ type: concept }),
  billablePeriod: period,
  insurance: list({ preAuthRef: joi.array().items(text) }),
  total: money,
  item: list({
    sequence: joi.number().integer().required(),
    category: concept,
    productOrService: concept.required(),
    servicedDate: day,
    servicedPeriod: period,
    quantity,
    unitPrice: money,
    factor: joi.number().strict(),
    net: money,
  }).default([]),
});

const adjudicated = { adjudication: list(adjudication).default([]) };

export const claimResponse = open({
  ...shared,
  ...adjudicated,
  request: reference,
  outcome: field.oneOf(['queued', 'complete', 'error', 'partial']).required(),
  disposition: text,
  preAuthRef: field.text(200),
  preAuthPeriod: period,
  item: list({ itemSequence: joi.number().integer().required(), ...adjudicated }).default([]),
  addItem: list(adjudicated).default([]),
  total: list(adjudication).default([]),
  payment: joi.object({
    type: concept,
    amount: money.required(),
    identifier: joi.object(identifier),
  }),
});
