import { DAY, MINUTE } from '@rafiq/rules/common/calendar';
import { dayNumber, fromWallTime } from '@rafiq/rules/twin/days';
import { baseUnit } from '@rafiq/rules/vitals/kinds';
import { wholeList } from '../core/page.js';
import { readingsBetween } from './readings.js';
import { bucketOf, bucketsOf, DAILY, FINE, RESTING } from './rollups.js';

const FINE_UP_TO = 7 * DAY;
const CLOSE_UP = 5;

const rounded = (value, scale = 1000) => Math.round(value * scale) / scale;

function pointOf({ bucket, n, sum, min, max, sum2, min2, max2 }, minutes, timeZone) {
  const at = new Date(fromWallTime(bucket * minutes * MINUTE, timeZone)).toISOString();
  const point = { at, min: rounded(min), max: rounded(max), mean: rounded(sum / n) };
  if (sum2 == null) return point;
  const tenths = { mean: rounded(sum / n, 10), mean2: rounded(sum2 / n, 10) };
  return { ...point, min2: rounded(min2), max2: rounded(max2), ...tenths };
}

const storedBuckets = ({ db, config }, memberId, series, minutes, { from, to }) =>
  db
    .selectFrom('rollups')
    .select(['bucket', 'n', 'sum', 'min', 'max'])
    .$if(series === 'bp', query => query.select(['sum2', 'min2', 'max2']))
    .where('memberId', '=', memberId)
    .where('series', '=', series)
    .where('minutes', '=', minutes)
    .where('bucket', '>=', bucketOf(from, minutes, config.timeZone))
    .where('bucket', '<=', bucketOf(to, minutes, config.timeZone))
    .orderBy('bucket')
    .execute();

function minutesFor(kind, { from, to }) {
  if (kind === 'steps' || to - from > FINE_UP_TO + DAY / 2) return DAILY;
  return to - from > DAY / 2 ? FINE : CLOSE_UP;
}

/**
 * A vital's chart between two times, in its base unit. A bucket without readings is left out. Half a
 * day or less is drawn from the readings themselves, and anything longer from the rollups.
 */
export async function seriesOf(ctx, memberId, { kind, resting }, span) {
  const { timeZone } = ctx.config;
  const minutes = minutesFor(kind, span);
  const buckets =
    minutes === CLOSE_UP
      ? bucketsOf(await readingsBetween(ctx.db, memberId, kind, span), minutes, timeZone)
      : await storedBuckets(
          ctx,
          memberId,
          resting && kind === 'hr' ? RESTING : kind,
          minutes,
          span,
        );
  return {
    ...wholeList(buckets.map(bucket => pointOf(bucket, minutes, timeZone))),
    unit: baseUnit(kind),
    from: new Date(span.from),
    to: new Date(span.to),
    bucketMinutes: minutes,
  };
}

/** The first and last millisecond of a run of the insurer's days. */
export const spanOfDays = (first, last, timeZone) => ({
  from: fromWallTime(first * DAY, timeZone),
  to: fromWallTime((last + 1) * DAY, timeZone) - 1,
});

/** The last `days` days, today included. */
export function lastDays({ now, config }, days) {
  const today = dayNumber(now.getTime(), config.timeZone);
  return spanOfDays(today - days + 1, today, config.timeZone);
}
