import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkReading } from './reading.js';
import { NOW } from './testing/readings.js';

const BASE = {
  kind: 'glucose',
  unit: 'mmol/L',
  value: 5,
  source: 'manual',
  takenAt: new Date(NOW),
};
const checked = input => checkReading({ ...BASE, ...input }, NOW);
const refusal = input => {
  const { field, problem } = checked(input);
  return problem && `${field} ${problem.code}`;
};

test('numbers are read as people type them', () => {
  for (const value of ['5.6', '5,6', '٥٫٦', ' ۵.۶ '])
    assert.equal(checked({ value }).reading.value, 5.6);
  assert.equal(checked({ kind: 'steps', unit: 'count', value: '8,200' }).reading.value, 8200);
  assert.equal(refusal({ value: '5.6.1' }), 'value notANumber');
  assert.equal(refusal({ value: '' }), 'value required');
});

test('units are converted without rounding', () => {
  assert.equal(checked({ value: 110, unit: 'mg/dL' }).reading.value, 110 / 18);
  const { value } = checked({ kind: 'weight', unit: 'lb', value: 160 }).reading;
  assert.ok(Math.abs(value - 72.5748) < 1e-4);
});

test('glucose in the wrong unit asks about the other one', () => {
  assert.deepEqual(checked({ value: 110 }).problem.params, { unit: 'mmol/L', meant: 'mg/dL' });
  assert.equal(checked({ value: 5.5, unit: 'mg/dL' }).problem.params.meant, 'mmol/L');
  const { reading, doubt } = checked({ value: 50 });
  assert.deepEqual([reading.value, doubt.params.meant], [50, 'mg/dL']);
});

test('an impossible value is refused by name, and an alarming one is taken', () => {
  const bp = (value, value2) => refusal({ kind: 'bp', unit: 'mmHg', value, value2 });
  assert.equal(bp(300, 190), undefined);
  assert.equal(bp(1200, 80), 'value bpImpossible');
  assert.equal(bp(80, 120), 'value2 bpReversed');
  assert.equal(bp(120), 'value2 required');
  const spo2 = value => refusal({ kind: 'spo2', unit: '%', value });
  assert.deepEqual([55, 0.97, 101].map(spo2), [
    undefined,
    'value spo2Fraction',
    'value spo2Impossible',
  ]);
});

test('a time needs its zone, and may not lie ahead', () => {
  const { reading } = checked({ takenAt: '2026-03-09T17:55:00.000-0400' });
  assert.equal(reading.at, Date.parse('2026-03-09T21:55:00Z'));
  assert.equal(refusal({ takenAt: '2026-03-09T17:55:00' }), 'takenAt instantInvalid');
  assert.equal(refusal({ takenAt: '2026-02-30T10:00:00Z' }), 'takenAt instantInvalid');
  assert.equal(refusal({ takenAt: '2026-03-10T09:16:00Z' }), 'takenAt readingInFuture');
});

test('any JSON in any field gives a reading or a problem', () => {
  const fields = [...Object.keys(BASE), 'value2', 'resting', 'id', 'externalId'];
  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), (name, value) => {
      for (const result of [checked({ [name]: value }), checkReading(value, NOW)]) {
        assert.ok(result.problem ?? Number.isFinite(result.reading.value + result.reading.at));
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
