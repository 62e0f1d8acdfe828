import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { check } from '../common/schema.js';
import { draftSchema, isAnswered, submissionSchema, templateSchema } from './schemas.js';

const options = ['a', 'b'].map(value => ({ value, label: value }));
const FIELDS = [
  { key: 'note', type: 'text' },
  { key: 'hours', type: 'number', min: 0, max: 24 },
  { key: 'day', type: 'date' },
  { key: 'pick', type: 'choice', options },
  { key: 'smokes', type: 'yesNo' },
].map(item => ({ ...item, label: item.key, required: true }));

const codesOf = ({ problems = {} }) =>
  Object.fromEntries(Object.entries(problems).map(([path, { code }]) => [path, code]));

test('zero and "no" are answers, and Arabic digits are read', () => {
  const answers = { note: ' ok ', hours: '٠', day: '٢٠٢٦-٠٣-٠١', pick: 'b', smokes: false };
  assert.deepEqual(check(submissionSchema(FIELDS), { answers }).value.answers, {
    note: 'ok',
    hours: 0,
    day: '2026-03-01',
    pick: 'b',
    smokes: false,
  });
});

test('each wrong answer is named under its own question', () => {
  const answers = { note: '  ', hours: '25', day: '2026-02-30', pick: 'c', smokes: null, x: 1 };
  assert.deepEqual(codesOf(check(submissionSchema(FIELDS), { answers })), {
    'answers.note': 'required',
    'answers.hours': 'tooLarge',
    'answers.day': 'dateInvalid',
    'answers.pick': 'notAChoice',
    'answers.smokes': 'required',
    'answers.x': 'unknownField',
  });
});

test('a draft keeps anything typed, and a submission never lacks a required answer', () => {
  const typed = fc.oneof(fc.string(), fc.boolean(), fc.integer(), fc.constantFrom(null, ' ', 'a'));
  const anyAnswers = fc.record(Object.fromEntries(FIELDS.map(({ key }) => [key, typed])), {
    requiredKeys: [],
  });
  fc.assert(
    fc.property(anyAnswers, answers => {
      const draft = check(draftSchema(FIELDS), { answers }).value.answers;
      const refused = codesOf(check(submissionSchema(FIELDS), { answers }));
      for (const { key } of FIELDS) {
        if (isAnswered(answers[key])) assert.equal(draft[key], answers[key]);
        else assert.equal(refused[`answers.${key}`], 'required');
      }
    }),
    { seed: 1 },
  );
});

test('a template that could not be answered is refused', () => {
  const refusal = (...fields) => codesOf(check(templateSchema, { title: 'T', fields }));
  assert.deepEqual(refusal(...FIELDS), {});
  assert.deepEqual(refusal({ ...FIELDS[0], type: 'choice' }), { 'fields.0.options': 'required' });
  assert.deepEqual(refusal({ ...FIELDS[1], min: 30 }), { fields: 'fieldRangeEmpty' });
  assert.deepEqual(refusal(FIELDS[0], FIELDS[0]), { 'fields.1': 'invalid' });
  for (const key of ['constructor', '__proto__', 'a.b']) {
    assert.deepEqual(refusal({ ...FIELDS[0], key }), { 'fields.0.key': 'fieldKeyInvalid' });
  }
});
