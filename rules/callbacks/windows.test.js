import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateIn, isWorkingDay, MINUTE } from '../common/calendar.js';
import { chooseWindow, freeWindows, nextFreeWindow, soonestWindow } from './windows.js';

const HOURS = {
  timeZone: 'Asia/Riyadh',
  weekend: [5, 6],
  holidays: ['2026-03-08'],
  opens: '08:00',
  closes: '20:00',
  windowMinutes: 30,
  daysAhead: 2,
};
const riyadh = text => new Date(`2026-03-${text}:00+03:00`);
const roomy = () => false;
const span = (start, end) => ({ start: riyadh(start), end: riyadh(end) });

test('as soon as possible means this window, or the next when it is nearly over', () => {
  assert.deepEqual(soonestWindow(riyadh('02T10:05'), HOURS, roomy), span('02T10:05', '02T10:30'));
  assert.deepEqual(soonestWindow(riyadh('02T10:25'), HOURS, roomy), span('02T10:25', '02T11:00'));
});

test('Thursday night waits out the weekend and the holiday after it', () => {
  for (const now of ['05T19:55', '05T23:59', '06T00:00', '08T12:00']) {
    assert.deepEqual(soonestWindow(riyadh(now), HOURS, roomy), span('09T08:00', '09T08:30'), now);
  }
});

test('a phone in another zone is judged by the insurer’s day, not its own', () => {
  const choose = at =>
    chooseWindow({ preferredAt: new Date(at) }, riyadh('04T09:00'), HOURS, roomy);
  // Friday on Kiritimati is still Thursday in Riyadh, and Thursday in Los Angeles already Friday.
  assert.deepEqual(choose('2026-03-06T05:10:00+14:00'), span('05T18:00', '05T18:30'));
  assert.throws(() => choose('2026-03-05T22:00:00-08:00'), { code: 'callbackClosedDay' });
});

test('opening hours follow the clocks of a zone with summer time', () => {
  const cairo = { ...HOURS, timeZone: 'Africa/Cairo' };
  const opening = now => soonestWindow(new Date(now), cairo, roomy).start.toISOString();
  assert.equal(opening('2026-04-23T01:00:00Z'), '2026-04-23T06:00:00.000Z');
  assert.equal(opening('2026-04-23T20:00:00Z'), '2026-04-26T05:00:00.000Z');
});

test('a request that waited offline gets the next free window, and says what it asked for', () => {
  const wish = { preferredAt: riyadh('02T11:00'), requestedAt: riyadh('02T09:00') };
  const isFull = ({ start }) => +start === +riyadh('02T12:30');
  assert.deepEqual(chooseWindow(wish, riyadh('02T12:10'), HOURS, isFull), {
    ...span('02T13:00', '02T13:30'),
    movedFrom: riyadh('02T11:00'),
  });
  assert.deepEqual(
    chooseWindow(wish, riyadh('02T11:05'), HOURS, isFull),
    span('02T11:00', '02T11:30'),
  );
});

test('every offered window can be booked, and no promise falls on a full window or a closed day', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2027-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom('Asia/Riyadh', 'Asia/Kathmandu', 'Europe/London');
  fc.assert(
    fc.property(instants, zones, fc.integer({ min: 2, max: 5 }), (now, timeZone, every) => {
      const hours = { ...HOURS, timeZone, windowMinutes: 45, daysAhead: 1 };
      const isFull = ({ end }) => (end / (15 * MINUTE)) % (every * 2) === 0;
      const offered = freeWindows(now, hours, isFull);
      assert.deepEqual(nextFreeWindow(new Date(+now + 1), hours, isFull), offered[0]);
      for (const window of offered) {
        assert.deepEqual(chooseWindow({ preferredAt: window.start }, now, hours, isFull), window);
      }
      const soonest = soonestWindow(now, hours, isFull);
      assert.ok(now <= soonest.start && soonest.start < soonest.end && !isFull(soonest));
      assert.ok(isWorkingDay(dateIn(soonest.start, timeZone), hours));
    }),
    { seed: 4, numRuns: 40 },
  );
});
