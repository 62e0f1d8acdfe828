import { DAY } from '@rafiq/rules/common/calendar';
import { VITAL_KINDS, VITALS } from '@rafiq/rules/vitals/kinds';
import fc from 'fast-check';
import { layoutOf } from './layout';
import { lastDaysOf, withReadings } from './series';

const START = Date.parse('2026-02-01T00:00:00+03:00');
const SIZE = { width: 280, height: 130 };

const day = (index, min, max = min) => ({
  at: START + index * DAY,
  min,
  max,
  mean: (min + max) / 2,
});
const month = items => ({ items, from: START, to: START + 30 * DAY - 1, bucketMinutes: 1440 });

test('days without readings break the line', () => {
  const series = month([0, 1, 2, 5, 9, 10].map(index => day(index, 70)));
  const { runs } = layoutOf({ kind: 'hr', unit: 'bpm', series, ...SIZE });
  expect(runs.map(run => run.length)).toEqual([3, 1, 2]);
});

test('every reading that can be stored is drawn inside the plot, on a labelled scale', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...VITAL_KINDS),
      fc.array(share, { minLength: 1, maxLength: 30 }),
      (kind, shares) => {
        const [least, most] = VITALS[kind].possible;
        const series = month(
          shares.map((each, index) => day(index, least + each * (most - least))),
        );
        for (const unit of VITALS[kind].units) {
          const { points, ticks, y } = layoutOf({ kind, unit, series, ...SIZE });
          expect(ticks.length).toBeGreaterThanOrEqual(2);
          expect(ticks.length).toBeLessThanOrEqual(6);
          for (const point of points) {
            expect(point.x > 0 && point.x < SIZE.width).toBe(true);
            expect(y(point.max) > 0 && y(point.min) < SIZE.height).toBe(true);
          }
        }
      },
    ),
    { seed: 1 },
  );
});

test('the systolic limit of 90 is not drawn beside a diastolic of 85', () => {
  const series = month([{ ...day(0, 135), min2: 85, max2: 85, mean2: 85 }]);
  const { lines } = layoutOf({ kind: 'bp', unit: 'mmHg', series, ...SIZE });
  expect(lines.map(({ value }) => value)).toEqual([140]);
});

test('a copy that is three days old still ends today, and takes today’s unsent spike', () => {
  const now = START + 32.5 * DAY;
  const week = lastDaysOf(month([day(20, 60), day(29, 62, 80)]), 7, now);
  const readings = [70, 150].map(value => ({ kind: 'hr', at: now, value }));
  expect(withReadings(week, readings).items).toMatchObject([
    { at: START + 29 * DAY },
    { at: START + 32 * DAY, min: 70, max: 150 },
  ]);
});
