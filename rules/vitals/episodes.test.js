import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../common/calendar.js';
import { applied, escalatesAt, matchingAlert, rank } from './alerts.js';
import { reviewReadings } from './episodes.js';
import { alertFromRecord, alertRecord } from './records.js';
import { named, NOW, sensed, taken } from './testing/readings.js';
import { withdrawReadings } from './withdraw.js';

const A_DAY = 24 * 60;
const review = (readings, alerts = [], known = []) =>
  applied(alerts, reviewReadings({ readings, known, alerts, now: NOW, age: 40 }));
const acknowledged = (alerts, minutesAgo) =>
  alerts.map(alert => ({ ...alert, acknowledgedAt: NOW - minutesAgo * MINUTE }));

test('more readings update an episode, a worse one raises a new alert, and one in range ends it', () => {
  const readings = [150, 160, 145, 185, 150, 120, 150].map((value, i) =>
    taken('bp', [value, 80], 70 - 10 * i),
  );
  const alerts = review(readings);
  assert.deepEqual(named(alerts), ['bp_high warn', 'bp_high urgent', 'bp_high warn']);
  const { value, count, sustained } = alerts[0].facts;
  assert.deepEqual([value, count, sustained], [160, 3, true]);
  assert.deepEqual(
    alerts.map(alert => alert.endedAt),
    [readings[3].at, readings[5].at, null],
  );
});

test('an episode ends after 24 hours without a reading', () => {
  const after = minutes => {
    const readings = [taken('spo2', 88, minutes)];
    const { raised } = reviewReadings({ readings, now: readings[0].at, age: 40 });
    return review([taken('spo2', 88)], raised).length;
  };
  assert.deepEqual([after(A_DAY), after(A_DAY + 1)], [1, 2]);
});

test('after acknowledgement a danger is told again: a sensor’s after 15 minutes or if worse', () => {
  const alerts = acknowledged(review([sensed('glucose', 2.8, 20)]), 15);
  const count = reading => review([reading], alerts).length;
  assert.equal(count(taken('glucose', 2.9, 10)), 2);
  assert.equal(count(sensed('glucose', 2.9, 1)), 1);
  assert.equal(count(sensed('glucose', 2.9, 0)), 2);
  assert.equal(count(sensed('glucose', 2.7, 10)), 2);
});

test('a later sensor reading hides neither a finger-prick after acknowledgement nor a worse low', () => {
  const alerts = acknowledged(review([sensed('glucose', 2.8, 20), sensed('glucose', 3.2, 5)]), 15);
  const count = reading => review([reading], alerts).length;
  assert.equal(count(taken('glucose', 2.9, 10)), 2);
  assert.equal(count(sensed('glucose', 2.1, 18)), 2);
  assert.equal(count(taken('glucose', 2.9, 18)), 1);
});

test('a worse reading entered with the same time as an acknowledged one is a new alert', () => {
  const alerts = acknowledged(review([taken('bp', [182, 95], 5)]), 4);
  const [first, second] = review([taken('bp', [220, 125], 5)], alerts);
  assert.deepEqual([first.facts.value, second.facts.value], [182, 220]);
  assert.notEqual(escalatesAt(second), null);
});

test('late dangers make one alert per kind over a sync’s pages, and never escalate', () => {
  const page = days =>
    days.flatMap(day => [taken('spo2', 85, day * A_DAY), taken('spo2', 97, day * A_DAY - 5)]);
  const alerts = review(page([5, 4]), review(page([3, 2])));
  assert.deepEqual(named(alerts), ['spo2_low urgent']);
  assert.deepEqual([alerts[0].facts.late, alerts[0].facts.count], [true, 4]);
  assert.equal(escalatesAt(alerts[0]), null);
  assert.equal(escalatesAt(review([taken('spo2', 85, A_DAY)])[0]), NOW + 15 * MINUTE);
});

test('deleting the only urgent reading withdraws its alert and leaves the milder ones theirs', () => {
  const [wrong, mild] = [taken('bp', [195, 95], 20), taken('bp', [150, 90], 10)];
  const alerts = review([wrong, mild]);
  const result = withdrawReadings({
    readings: [wrong],
    remaining: [mild],
    alerts,
    now: NOW,
    age: 40,
  });
  assert.deepEqual(named(applied(alerts, result)), ['bp_high warn']);
});

test('deleting one of three fast pulses withdraws the alert; deleting its end reopens it', () => {
  const readings = [105, 110, 108, 70].map((value, i) => taken('hr', value, 40 - 10 * i));
  const alerts = review(readings);
  const without = gone => {
    const remaining = readings.filter(reading => reading !== gone);
    return applied(
      alerts,
      withdrawReadings({ readings: [gone], remaining, alerts, now: NOW, age: 40 }),
    );
  };
  for (const gone of readings.slice(0, 3)) assert.deepEqual(without(gone), []);
  assert.deepEqual(without(readings[3]), [{ ...alerts[0], endedAt: null }]);
});

test('an alert keeps its id and its times through the API, and each member’s id is their own', () => {
  const [alert] = review([taken('bp', [185, 95])]);
  const record = JSON.parse(JSON.stringify(alertRecord('one', alert)));
  assert.deepEqual(alertRecord('one', alertFromRecord(record)), record);
  assert.notEqual(alertRecord('two', alert).id, record.id);
});

const SEEDED = { seed: 1, numRuns: 300 };
const pressures = fc
  .array(fc.constantFrom(85, 120, 150, 190), { minLength: 1, maxLength: 12 })
  .map(values => values.map((value, i) => taken('bp', [value, 70], 300 - 17 * i)));
const inTurn = readings =>
  readings.reduce((alerts, reading, i) => review([reading], alerts, readings.slice(0, i)), []);
const byKey = alerts => [...alerts].sort((a, b) => a.key.localeCompare(b.key));

test('readings one by one give the alerts that they give together', () => {
  fc.assert(
    fc.property(pressures, readings =>
      assert.deepEqual(byKey(inTurn(readings)), byKey(review(readings))),
    ),
    SEEDED,
  );
});

test('in any order of arrival, each dangerous reading lies in an alert at least as severe', () => {
  const shuffled = pressures.chain(all => fc.shuffledSubarray(all, { minLength: all.length }));
  fc.assert(
    fc.property(shuffled, readings => {
      const alerts = inTurn(readings);
      for (const reading of readings) {
        const [alone] = review([reading]);
        if (alone) assert.ok(rank(matchingAlert(alone, alerts)?.severity) >= rank(alone.severity));
      }
    }),
    SEEDED,
  );
});

test('after any deletion, no danger is left without an alert and no alert without a reading', () => {
  const split = pressures.chain(all =>
    fc.tuple(fc.constant(all), fc.subarray(all, { minLength: 1 })),
  );
  fc.assert(
    fc.property(split, ([all, readings]) => {
      const remaining = all.filter(reading => !readings.includes(reading));
      const before = review(all);
      const alerts = applied(
        before,
        withdrawReadings({ readings, remaining, alerts: before, now: NOW, age: 40 }),
      );
      for (const alone of remaining.flatMap(reading => review([reading])))
        assert.ok(matchingAlert(alone, alerts));
      for (const { facts } of alerts) assert.ok(remaining.some(({ at }) => at === facts.at));
    }),
    SEEDED,
  );
});
