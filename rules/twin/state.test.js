import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR } from '../common/calendar.js';
import { NOW, sensed, taken } from '../vitals/testing/readings.js';
import { dayNumber, fromWallTime } from './days.js';
import { addReadings, emptyTwin, replaceDays } from './state.js';

const clock = { now: NOW, timeZone: 'Asia/Riyadh' };
const SEEDED = { seed: 1, numRuns: 200 };
const VALUES = {
  hr: shift => 60 + shift,
  bp: shift => [120 + shift, 70 + shift],
  glucose: shift => 2.5 + shift / 3,
  spo2: shift => 100 - shift / 4,
  steps: shift => 200 * shift,
  weight: shift => 80 + shift / 7,
};

const anyReadings = fc
  .uniqueArray(
    fc.record({
      kind: fc.constantFrom(...Object.keys(VALUES)),
      minutesAgo: fc.oneof(fc.nat(300), fc.nat(3 * 24 * 60), fc.nat(100 * 24 * 60)),
      shift: fc.nat(40),
      read: fc.constantFrom(taken, sensed),
    }),
    {
      selector: ({ kind, minutesAgo }) => `${kind} ${minutesAgo}`,
      minLength: 1,
      maxLength: 80,
      size: 'max',
    },
  )
  .map(all =>
    all.map(({ kind, minutesAgo, shift, read }) => read(kind, VALUES[kind](shift), minutesAgo)),
  );

const stored = twin => JSON.parse(JSON.stringify(twin));

/** Each reading as it was taken, and then the present. */
function orderlyReplay(readings) {
  const replayed = [...readings]
    .sort((a, b) => a.at - b.at)
    .reduce(
      (twin, reading) => addReadings(twin, [reading], { ...clock, now: reading.at }),
      emptyTwin(),
    );
  return stored(addReadings(replayed, [], clock));
}

test('readings in any order and any batches leave the state of an orderly replay', () => {
  fc.assert(
    fc.property(anyReadings, fc.integer({ min: 1, max: 30 }), (readings, size) => {
      let twin = emptyTwin();
      for (let at = 0; at < readings.length; at += size) {
        twin = stored(addReadings(twin, readings.slice(at, at + size), clock));
      }
      assert.deepEqual(twin, orderlyReplay(readings));
    }),
    SEEDED,
  );
});

test('deleted readings leave the state of a replay without them', () => {
  fc.assert(
    fc.property(anyReadings, readings => {
      const deleted = readings.filter(({ kind }, i) => kind === readings[0].kind && i % 2 === 0);
      const remaining = readings.filter(reading => !deleted.includes(reading));
      const twin = replaceDays(orderlyReplay(readings), deleted, remaining, clock);
      assert.deepEqual(stored(twin), orderlyReplay(remaining));
    }),
    SEEDED,
  );
});

test('ten times the history makes the state no larger', () => {
  const sizeAfter = days => {
    const readings = Array.from({ length: days * 4 }, (_, i) =>
      Object.entries(VALUES).map(([kind, value]) => taken(kind, value(i % 9), i * 360)),
    );
    return JSON.stringify(addReadings(emptyTwin(), readings.flat(), clock)).length;
  };
  assert.equal(sizeAfter(900), sizeAfter(90));
  assert.ok(sizeAfter(90) < 40_000);
});

test('a day begins at its first instant, also where clocks change at midnight', () => {
  for (const timeZone of ['Asia/Riyadh', 'Africa/Cairo', 'Asia/Beirut', 'America/Havana']) {
    for (let day = Math.floor(NOW / DAY); day < NOW / DAY + 365; day += 1) {
      const start = fromWallTime(day * DAY, timeZone);
      const days = [start - 1, start, start + HOUR].map(at => dayNumber(at, timeZone));
      assert.deepEqual(days, [day - 1, day, day], timeZone);
    }
  }
});
