import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR } from '../common/calendar.js';
import { formatDate } from '../common/dates.js';
import { dosesOn, planReminders } from './doses.js';

const medicine = (times, rest) => ({ memberId: 'a', times, remind: true, taken: [], ...rest });
const timeOf = minutes => new Date(minutes * 60_000).toISOString().slice(11, 16);

function firstAt(time, now, zone) {
  process.env.TZ = zone;
  return planReminders([medicine([time])], new Date(now))[0].at.toISOString();
}

test('a time already past, or this very instant, first fires tomorrow', () => {
  assert.equal(
    firstAt('08:00', '2026-03-02T15:00+03:00', 'Asia/Riyadh'),
    '2026-03-03T05:00:00.000Z',
  );
  assert.equal(
    firstAt('08:00', '2026-03-02T08:00+03:00', 'Asia/Riyadh'),
    '2026-03-03T05:00:00.000Z',
  );
});

test('09:00 stays 09:00 across a clock change and in another zone', () => {
  assert.equal(firstAt('09:00', '2026-03-28T10:00Z', 'Europe/London'), '2026-03-29T08:00:00.000Z');
  assert.equal(firstAt('09:00', '2026-03-28T10:00Z', 'Asia/Dubai'), '2026-03-29T05:00:00.000Z');
});

test('any schedule takes at most 64 reminders: the soonest, each at its own time within a day', () => {
  process.env.TZ = 'Asia/Riyadh';
  const times = fc.array(fc.integer({ min: 0, max: 1439 }).map(timeOf), {
    maxLength: 12,
    size: 'max',
  });
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2027-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.array(times, { maxLength: 20, size: 'max' }), instants, (schedules, now) => {
      const plan = planReminders(
        schedules.map(each => medicine(each)),
        now,
      );
      const shown = at => formatDate(at, 'en', 'time');
      const all = [...new Set(schedules.flat())].sort();
      const inTurn = [
        ...all.filter(time => time > shown(now)),
        ...all.filter(time => time <= shown(now)),
      ];
      assert.deepEqual(
        plan.map(({ at }) => shown(at)),
        inTurn.slice(0, 64),
      );
      assert.ok(plan.every(({ at }) => at > now && at - now <= 24 * HOUR));
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('medicines due together share a reminder, and a silenced one has none', () => {
  const plan = planReminders(
    [
      medicine(['08:00']),
      medicine(['08:00'], { memberId: 'b' }),
      medicine(['09:00'], { remind: false }),
    ],
    new Date('2026-03-02T00:00Z'),
  );
  assert.deepEqual(
    plan.map(({ time, memberIds }) => [time, memberIds]),
    [['08:00', ['a', 'b']]],
  );
});

test('a day’s doses come in order, and yesterday’s tick does not count', () => {
  const taken = [
    { date: '2026-03-01', time: '20:00' },
    { date: '2026-03-02', time: '08:00' },
  ];
  const doses = dosesOn(
    [medicine(['08:00', '20:00'], { taken }), medicine(['13:00'])],
    '2026-03-02',
  );
  assert.deepEqual(
    doses.map(dose => [dose.time, dose.taken]),
    [
      ['08:00', true],
      ['13:00', false],
      ['20:00', false],
    ],
  );
});

test('five medicines, three times daily, need 15 reminders however long they last', () => {
  process.env.TZ = 'Asia/Riyadh';
  const five = [0, 1, 2, 3, 4].map(n => medicine([`08:0${n}`, `14:0${n}`, `20:0${n}`]));
  const plan = planReminders(five, new Date('2026-03-02T14:02:30+03:00'));
  assert.deepEqual([plan.length, plan[0].time], [15, '14:03']);
});
