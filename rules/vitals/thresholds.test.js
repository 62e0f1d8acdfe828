import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewReadings } from './episodes.js';
import { named, NOW, sensed, taken } from './testing/readings.js';

const raisedBy = (readings, age = 40) => named(reviewReadings({ readings, now: NOW, age }).raised);

const BOUNDARIES = [
  ['bp', 'mmHg', [179, 119], 'bp_high warn', [180, 95], 'bp_high urgent'],
  ['bp', 'mmHg', [139, 119], null, [139, 120], 'bp_high urgent'],
  ['bp', 'mmHg', [139, 89], null, [140, 89], 'bp_high warn'],
  ['bp', 'mmHg', [90, 60], null, [89, 60], 'bp_low warn'],
  ['spo2', '%', 90, null, 89.9, 'spo2_low urgent'],
  ['glucose', 'mmol/L', 3, 'glucose_low warn', 2.99, 'glucose_low urgent'],
  ['glucose', 'mg/dL', 54, 'glucose_low warn', 53.9, 'glucose_low urgent'],
  ['glucose', 'mmol/L', 3.9, null, 3.8, 'glucose_low warn'],
  ['glucose', 'mg/dL', 70, null, 69, 'glucose_low warn'],
  ['glucose', 'mmol/L', 16.7, null, 16.8, 'glucose_high warn'],
  ['glucose', 'mg/dL', 300, null, 301, 'glucose_high warn'],
  ['hr', 'bpm', 130, null, 131, 'hr_high warn'],
  ['hr', 'bpm', 40, null, 39, 'hr_low warn'],
];

for (const [kind, unit, inside, before, past, after] of BOUNDARIES) {
  test(`${kind} in ${unit}: ${inside} gives ${before ?? 'nothing'}, ${past} gives ${after}`, () => {
    for (const read of [taken, sensed]) {
      const alertsAt = value => raisedBy([read(kind, value, 0, { unit, resting: true })]);
      assert.deepEqual(alertsAt(inside), before ? [before] : []);
      assert.deepEqual(alertsAt(past), [after]);
    }
  });
}

const pulses = (values, read = taken, rest) =>
  values.map((value, index) => read('hr', value, 10 * (values.length - index), rest));

test('a resting pulse warns on the third reading in a row over 100', () => {
  assert.deepEqual(raisedBy(pulses([101, 101, 101])), ['hr_high warn']);
  assert.deepEqual(raisedBy(pulses([101, 101])), []);
  assert.deepEqual(raisedBy(pulses([101, 100, 101, 101])), []);
});

test('a device’s pulse is at rest only if marked, and a manual one unless marked', () => {
  assert.deepEqual(raisedBy(pulses([150, 150, 150], sensed)), []);
  assert.deepEqual(raisedBy(pulses([150, 150, 150], taken, { resting: false })), []);
  const exercise = sensed('hr', 80, 15);
  assert.deepEqual(raisedBy([...pulses([105, 105, 105]), exercise]), ['hr_high warn']);
});

test('the fixed thresholds hold for a child, and the adult extras do not', () => {
  assert.deepEqual(raisedBy([taken('spo2', 89)], 7), ['spo2_low urgent']);
  assert.deepEqual(raisedBy([taken('bp', [85, 55]), taken('hr', 135)], 17), []);
  const factsOf = values =>
    reviewReadings({ readings: pulses(values), now: NOW, age: 7 }).raised[0].facts;
  assert.deepEqual(factsOf([105, 110, 120]).ageRange, { low: 80, high: 120 });
  assert.equal(factsOf([105, 110, 120]).usualForAge, true);
  assert.equal(factsOf([105, 110, 121]).usualForAge, false);
});

test('a running sensor’s mild low waits for a second reading, but never a very low one', () => {
  const trace = values => values.map((value, index) => sensed('glucose', value, 15 - 5 * index));
  assert.deepEqual(raisedBy(trace([4.2, 3.7, 4.1])), []);
  assert.deepEqual(raisedBy(trace([4.2, 3.7, 3.6])), ['glucose_low warn']);
  assert.deepEqual(raisedBy(trace([4.2, 2.9])), ['glucose_low urgent']);
});
