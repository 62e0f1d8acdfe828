export const sum = values => values.reduce((total, value) => total + value, 0);
export const mean = values => sum(values) / values.length;
export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export function quantile(values, share) {
  const sorted = Float64Array.from(values).sort();
  const position = share * (sorted.length - 1);
  const below = Math.floor(position);
  return sorted[below] + (position - below) * (sorted[Math.ceil(position)] - sorted[below]);
}

export const median = values => quantile(values, 0.5);

/** The median, and a standard deviation from the median absolute deviation, which outliers miss. */
export function robustSpread(values) {
  const centre = median(values);
  return { centre, spread: 1.4826 * median(values.map(value => Math.abs(value - centre))) };
}
