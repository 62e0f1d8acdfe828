import { MINUTE } from '@rafiq/rules/common/calendar';
import { fromBase, toBase } from '@rafiq/rules/vitals/kinds';
import { CHART_LINES } from '@rafiq/rules/vitals/thresholds';

const INSET = 9;
// The least height of each scale, so that an instrument's scatter is not drawn as a swing.
const LEAST_SPAN = { hr: 20, bp: 40, glucose: 3, spo2: 6, steps: 1000, weight: 3 };

function roundStep(span) {
  const size = 10 ** Math.floor(Math.log10(span / 5));
  return [1, 2, 5, 10].map(times => times * size).find(step => span / step <= 5);
}

/** The scale's ends in base units, and the thresholds that are near enough to be drawn. */
function rangeOf(kind, items, usual) {
  const extent = values => {
    const present = values.filter(value => value != null);
    return [Math.min(...present), Math.max(...present)];
  };
  const [least, most] = extent([
    ...items.flatMap(({ min, max }) => [min, max]),
    usual?.low,
    usual?.high,
  ]);
  // The thresholds of blood pressure are systolic, so the diastolic track brings none into view.
  const reach = Math.max(most - least, LEAST_SPAN[kind]) * (kind === 'spo2' ? 2 : 0.4);
  const lines = CHART_LINES[kind].filter(
    ({ value }) => value >= least - reach && value <= most + reach,
  );
  const [low, high] = extent([
    kind === 'steps' ? 0 : least,
    most,
    usual?.low2,
    ...items.map(({ min2 }) => min2),
    ...lines.map(({ value }) => value),
  ]);
  const spare = Math.max(0, LEAST_SPAN[kind] - (high - low)) / 2;
  return { low: Math.max(0, low - spare), high: high + spare, lines };
}

/** Splits points where a bucket is missing, so that no line crosses a time without readings. */
const runsOf = (points, step) =>
  points.reduce((runs, point, index) => {
    if (index && point.at - points[index - 1].at < 1.5 * step) runs[runs.length - 1].push(point);
    else runs.push([point]);
    return runs;
  }, []);

/** Where everything goes in a plot of `width` by `height`. `y` places a value in base units. */
export function layoutOf({ kind, series, usual, unit, width, height }) {
  const { low, high, lines } = rangeOf(kind, series.items, usual);
  const y = value => INSET + ((high - value) / (high - low)) * (height - 2 * INSET);
  const step = series.bucketMinutes * MINUTE;
  const times = series.items.map(({ at }) => new Date(at).getTime());
  const from = Math.min(new Date(series.from), times[0]);
  const to = Math.max(new Date(series.to), times[times.length - 1] + step - 1);
  const across = width - INSET;
  const x = at => INSET / 2 + ((at - from) / (to - from)) * across;
  const points = series.items.map((point, index) => ({
    ...point,
    at: times[index],
    x: x(times[index] + step / 2),
  }));

  const tickStep = roundStep(fromBase(high - low, unit));
  const first = Math.ceil(fromBase(low, unit) / tickStep);
  const ticks = Array.from(
    { length: Math.floor(fromBase(high, unit) / tickStep) - first + 1 },
    (_, index) => toBase((first + index) * tickStep, unit),
  );
  const slot = (step / (to - from)) * across;
  return { y, from, to, points, runs: runsOf(points, step), ticks, lines, slot };
}

export const nearestTo = (points, x) =>
  points.reduce((best, point) => (Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best));
