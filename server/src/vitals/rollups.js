import { DAY, MINUTE } from '@rafiq/rules/common/calendar';
import { wallTime } from '@rafiq/rules/twin/days';
import { sql } from 'kysely';
import { anyOf, json } from '../core/db/sql.js';

// A rollup holds one series over one bucket of the insurer's wall clock, numbered from 1970. Each
// vital is a series, and so is heart rate at rest.

export const DAILY = DAY / MINUTE;
export const FINE = 180;
export const RESTING = 'resting';

export const bucketOf = (at, minutes, timeZone) =>
  Math.floor(wallTime(at, timeZone) / (minutes * MINUTE));

function add(total, part) {
  total.n += part.n;
  total.sum += part.sum;
  total.min = Math.min(total.min, part.min);
  total.max = Math.max(total.max, part.max);
  if (part.sum2 == null) return;
  total.sum2 += part.sum2;
  total.min2 = Math.min(total.min2, part.min2);
  total.max2 = Math.max(total.max2, part.max2);
}

/** Sums readings into buckets of `minutes`, in the order of their first readings. */
export function bucketsOf(readings, minutes, timeZone) {
  const buckets = new Map();
  for (const { at, value, value2 } of readings) {
    const bucket = bucketOf(at, minutes, timeZone);
    const one = {
      minutes,
      bucket,
      n: 1,
      sum: value,
      min: value,
      max: value,
      sum2: value2,
      min2: value2,
      max2: value2,
    };
    if (buckets.has(bucket)) add(buckets.get(bucket), one);
    else buckets.set(bucket, one);
  }
  return [...buckets.values()];
}

function daysOf(fineBuckets) {
  const days = new Map();
  for (const fine of fineBuckets) {
    const bucket = Math.floor((fine.bucket * FINE) / DAILY);
    if (days.has(bucket)) add(days.get(bucket), fine);
    else days.set(bucket, { ...fine, minutes: DAILY, bucket });
  }
  return [...days.values()];
}

function rollupsOf(readings, timeZone) {
  const bySeries = {};
  for (const reading of readings) {
    (bySeries[reading.kind] ??= []).push(reading);
    if (reading.resting) (bySeries[RESTING] ??= []).push(reading);
  }
  return Object.entries(bySeries).flatMap(([series, own]) => {
    const fine = bucketsOf(own, FINE, timeZone);
    const buckets = series === 'steps' ? daysOf(fine) : daysOf(fine).concat(fine);
    return buckets.map(bucket => Object.assign(bucket, { series }));
  });
}

/** The statement that adds newly stored readings to their rollups. */
export const addingToRollups = ({ config }, memberId, readings) =>
  sql`
    insert into rollups as old
    select ${memberId}, * from json_to_recordset(${json(rollupsOf(readings, config.timeZone))}) as r (
      series text, minutes integer, bucket integer, n integer,
      sum float8, min float8, max float8, sum2 float8, min2 float8, max2 float8
    )
    on conflict (member_id, series, minutes, bucket) do update set
      n = old.n + excluded.n, sum = old.sum + excluded.sum, sum2 = old.sum2 + excluded.sum2,
      min = least(old.min, excluded.min), max = greatest(old.max, excluded.max),
      min2 = least(old.min2, excluded.min2), max2 = greatest(old.max2, excluded.max2)
  `;

/** The statement that empties a vital's rollups on some days, to be filled again by `addingToRollups`. */
export function clearingRollups(db, memberId, kind, days) {
  const perDay = DAILY / FINE;
  const fine = days.flatMap(day => Array.from({ length: perDay }, (_, i) => day * perDay + i));
  return db
    .deleteFrom('rollups')
    .where('memberId', '=', memberId)
    .where(anyOf('series', kind === 'hr' ? [kind, RESTING] : [kind]))
    .where(anyOf('minutes', [DAILY, FINE]))
    .where(anyOf('bucket', [...days, ...fine]))
    .where(sql`bucket * minutes / ${DAILY}::integer = any(${days})`);
}
