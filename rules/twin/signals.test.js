import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../common/calendar.js';
import { applied } from '../vitals/alerts.js';
import { named, NOW, sensed, taken } from '../vitals/testing/readings.js';
import { addReadings, emptyTwin } from './state.js';
import { dropReadings, takeBatch, twinView } from './twin.js';

const A_DAY = 24 * 60;
const CONTEXT = { now: NOW, timeZone: 'Asia/Riyadh', age: 50 };
const repeat = (value, times) => Array.from({ length: times }, () => value);

/** One reading every `minutes`, the last of them now. */
const run = (kind, values, minutes, rest) =>
  values.map((value, i) => sensed(kind, value, (values.length - 1 - i) * minutes, rest));
const daily = (kind, values, rest) => run(kind, values, A_DAY, { resting: true, ...rest });
const viewOf = (readings, context) =>
  twinView(addReadings(emptyTwin(), readings, CONTEXT), { ...CONTEXT, ...context });
const signalsIn = (...args) => viewOf(...args).signals.map(({ kind }) => kind);

const WELL = Array.from({ length: 40 }, (_, day) => 60 + (day % 3));
const ILL = daily('hr', [...WELL, 66, 67]);

test('a usual range needs seven earlier days', () => {
  const learning = viewOf(daily('weight', repeat(80, 7)));
  assert.deepEqual([learning.usual.weight, learning.daysToLearn.weight], [null, 1]);
  assert.deepEqual(viewOf(daily('hr', [...WELL, 90])).usual.hr, { low: 59, high: 63 });
});

test('the illness signal follows a rise for this person, in adults, while readings are recent', () => {
  assert.deepEqual(signalsIn(ILL), ['illness']);
  assert.deepEqual(signalsIn(daily('hr', [...WELL.map(value => value + 6), 66, 67])), []);
  assert.deepEqual(signalsIn(ILL, { age: 17 }), []);
  assert.deepEqual(signalsIn(ILL, { now: NOW + 3 * DAY }), []);
});

test('days of far fewer steps raise it, but not the part of today that has passed', () => {
  const withSteps = last => [
    ...daily('hr', WELL),
    ...daily('steps', [...repeat(8000, 30), ...last]),
  ];
  assert.equal(viewOf(withSteps([1500, 1500, 900])).signals[0].facts.fewerSteps, true);
  assert.deepEqual(signalsIn(withSteps([1500, 900])), []);
});

const BOUNDARIES = [
  ['bp_average', 'systolic', value => daily('bp', repeat([value, 80], 4)), 134, 135],
  ['bp_average', 'diastolic', value => daily('bp', repeat([125, value], 4)), 84, 85],
  ['bp_average', 'days', days => daily('bp', repeat([138, 80], days)), 3, 4],
  [
    'bp_drift',
    'systolic',
    value => daily('bp', [...repeat([115, 70], 30), ...repeat([value, 70], 7)]),
    124,
    125,
  ],
  [
    'bp_drift',
    'diastolic',
    value => daily('bp', [...repeat([115, 70], 30), ...repeat([115, value], 7)]),
    75,
    76,
  ],
  ['spo2_drift', '%', value => daily('spo2', [...repeat(97, 20), ...repeat(value, 3)]), 95.1, 95],
  ['glucose_average', 'mmol/L', value => daily('glucose', repeat(value, 4)), 10, 10.1],
  [
    'glucose_average',
    'mg/dL',
    value => daily('glucose', repeat(value, 4), { unit: 'mg/dL' }),
    180,
    181,
  ],
  ['glucose_sustained', 'mmol/L', value => run('glucose', repeat(value, 25), 5), 13.9, 14],
  [
    'glucose_sustained',
    'mg/dL',
    value => run('glucose', repeat(value, 25), 5, { unit: 'mg/dL' }),
    250,
    251,
  ],
  ['glucose_sustained', 'readings', count => run('glucose', repeat(15, count), 5), 24, 25],
  ['weight_gain', 'kg', value => daily('weight', [62.4, 63, 63, value]), 64.4, 64.5],
  ['weight_gain', 'lb', value => daily('weight', [160, value], { unit: 'lb' }), 164.4, 164.5],
];

for (const [signal, what, readingsAt, quiet, loud] of BOUNDARIES) {
  test(`${signal} (${what}) is quiet at ${quiet} and speaks at ${loud}`, () => {
    const context = { conditions: [{ name: 'Heart failure' }] };
    assert.deepEqual(signalsIn(readingsAt(quiet), context), []);
    assert.deepEqual(signalsIn(readingsAt(loud), context), [signal]);
  });
}

test('weight gain speaks only with heart failure', () => {
  assert.deepEqual(signalsIn(daily('weight', [80, 84]), { conditions: [{ name: 'Asthma' }] }), []);
});

test('a steady fall warns of a low, only while the sensor is fresh and only for an adult', () => {
  const falling = run(
    'glucose',
    Array.from({ length: 70 }, (_, i) => 4.4 + Math.min(12, 69 - i) * 0.25),
    5,
  );
  const { forecast } = viewOf(falling);
  assert.equal(forecast.lowSoon, true);
  assert.deepEqual(viewOf(falling, { now: NOW + 20 * MINUTE }).forecast, forecast);
  assert.equal(viewOf(falling, { now: NOW + 21 * MINUTE }).forecast, null);
  assert.equal(viewOf(falling, { age: 12 }).forecast, null);
  assert.deepEqual(signalsIn(run('glucose', repeat(6.5, 40), 5)), []);
});

test('finger readings give no sensor metrics and no forecast', () => {
  const { glucose, forecast } = viewOf([30, 20, 10, 0].map(ago => taken('glucose', 6, ago)));
  assert.deepEqual([glucose, forecast], [null, null]);
});

test('a signal is one alert over many syncs, and deleting its readings withdraws it', () => {
  let state = { twin: emptyTwin(), alerts: [] };
  const readings = daily('hr', [...WELL, 66, 67, 67, 68]);
  for (const reading of readings) {
    const result = takeBatch({ ...state, readings: [reading] }, { ...CONTEXT, now: reading.at });
    state = { twin: result.twin, alerts: applied(state.alerts, result) };
  }
  assert.deepEqual(named(state.alerts), ['illness warn']);
  const input = { ...state, readings: readings.slice(-4), remaining: readings.slice(0, -4) };
  assert.deepEqual(named(dropReadings(input, CONTEXT).withdrawn), ['illness warn']);
});
