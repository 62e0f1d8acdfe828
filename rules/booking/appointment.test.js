import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../common/calendar.js';
import { whyNotCancel, whyNotJoin } from './appointment.js';

const appointment = { status: 'booked', mode: 'virtual', slotStart: '2026-03-02T12:00:00Z' };
const before = ms => new Date(Date.parse(appointment.slotStart) - ms);

test('cancelling is allowed at exactly 2 hours before, and not a moment later', () => {
  assert.equal(whyNotCancel(appointment, before(2 * HOUR)), undefined);
  assert.equal(whyNotCancel(appointment, before(2 * HOUR - 1)), 'cancelTooLate');
});

test('joining is allowed from exactly 10 minutes before until an hour after', () => {
  const verdicts = [10 * MINUTE + 1, 10 * MINUTE, -HOUR, -HOUR - 1].map(ms =>
    whyNotJoin(appointment, before(ms)),
  );
  assert.deepEqual(verdicts, ['joinTooEarly', undefined, undefined, 'joinTooLate']);
  assert.equal(whyNotJoin({ ...appointment, status: 'cancelled' }, before(0)), 'appointmentClosed');
});
