import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { instantAt, MINUTE, zoneOffset } from './calendar.js';

const ZONES = ['Asia/Riyadh', 'Africa/Cairo', 'Asia/Beirut', 'Asia/Kathmandu', 'America/St_Johns'];

test('a zone’s offset agrees with a zone library', () => {
  const instants = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, (zone, at) => {
      assert.equal(zoneOffset(zone, at), tzOffset(zone, new Date(at)) * MINUTE);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a skipped time moves on, and a repeated one is its first occurrence', () => {
  assert.equal(
    instantAt('2026-04-24', '00:00', 'Africa/Cairo').toISOString(),
    '2026-04-23T22:00:00.000Z',
  );
  assert.equal(
    instantAt('2026-10-25', '01:30', 'Europe/London').toISOString(),
    '2026-10-25T00:30:00.000Z',
  );
  assert.equal(
    instantAt('2026-10-25', '09:00', 'Europe/London').toISOString(),
    '2026-10-25T09:00:00.000Z',
  );
});

test('a phone that insists on a 12-hour clock gives the same offset', t => {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hour12: true });
  });
  for (let hour = 0; hour < 24; hour += 1) {
    assert.equal(zoneOffset('Asia/Dubai', Date.UTC(2026, 0, 1, hour)), 240 * MINUTE);
  }
});
