import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readDate } from './dates.js';

test('every date reads back from each spelling', () => {
  const dates = fc.date({
    min: new Date('1930-01-01'),
    max: new Date('2090-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, date => {
      const iso = date.toISOString().slice(0, 10);
      const [year, month, day] = iso.split('-').map(Number);
      const named = locale =>
        date.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
      for (const [text, dateOrder] of [
        [`${day}.${month}.${year} 00:00`, 'dmy'],
        [`${month}/${day}/${year}`, 'mdy'],
        [Date.parse(iso) / 86_400_000 + 25_569],
        [`${iso}T00:00:00Z`],
        [named('en-US')],
        [named('ar-EG')],
      ]) {
        assert.equal(readDate(text, { dateOrder }), iso);
      }
    }),
    { seed: 1 },
  );
});
