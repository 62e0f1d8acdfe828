import { DAY, MINUTE } from '@rafiq/rules/common/calendar';

// A series is the server's `{ items, from, to, bucketMinutes }`, in base units.

const timeOf = instant => new Date(instant).getTime();

/** The `days` of a daily series that end with the day of `now`, even if the copy is older. */
export function lastDaysOf(series, days, now) {
  const end = timeOf(series.to);
  const to = end + Math.ceil((now - end) / DAY) * DAY;
  const from = to + 1 - days * DAY;
  const items = series.items.filter(({ at }) => timeOf(at) >= from && timeOf(at) <= to);
  return { ...series, from, to, items };
}

function widened(point, { value, value2 }, replace) {
  const track = (number, suffix) => ({
    [`min${suffix}`]: replace ? number : Math.min(point[`min${suffix}`], number),
    [`max${suffix}`]: replace ? number : Math.max(point[`max${suffix}`], number),
    [`mean${suffix}`]: replace ? number : point[`mean${suffix}`],
  });
  return { ...point, ...track(value, ''), ...(value2 != null && track(value2, '2')) };
}

/** A series with readings that the server does not have yet. They widen a bucket, not its mean. */
export function withReadings(series, readings) {
  const from = timeOf(series.from);
  const width = series.bucketMinutes * MINUTE;
  const buckets = new Map(series.items.map(point => [timeOf(point.at), point]));
  for (const reading of readings.filter(({ at }) => at >= from && at <= timeOf(series.to))) {
    const at = from + Math.floor((reading.at - from) / width) * width;
    const point = buckets.get(at);
    buckets.set(at, widened(point ?? { at }, reading, !point || reading.kind === 'steps'));
  }
  return { ...series, items: [...buckets].sort(([a], [b]) => a - b).map(([, point]) => point) };
}

/** The `lowest`, `average` and `highest` of a series that is not empty, as `{ value, value2 }`. */
export function summaryOf({ items }) {
  const over = (name, combine) => ({
    value: combine(items.map(point => point[name])),
    value2: items[0].mean2 == null ? null : combine(items.map(point => point[`${name}2`])),
  });
  return {
    lowest: over('min', values => Math.min(...values)),
    average: over('mean', values => values.reduce((a, b) => a + b) / values.length),
    highest: over('max', values => Math.max(...values)),
  };
}
