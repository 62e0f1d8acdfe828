/**
 * The six vitals. `units[0]` is the base unit, in which every rule works and readings are stored.
 * `possible` bounds what a living person can measure, in the base unit.
 */
export const VITALS = {
  hr: { units: ['bpm'], possible: [15, 320] },
  bp: { units: ['mmHg'], possible: [40, 320], possible2: [15, 240] },
  glucose: { units: ['mmol/L', 'mg/dL'], possible: [10 / 18, 1000 / 18] },
  spo2: { units: ['%'], possible: [30, 100] },
  steps: { units: ['count'], possible: [0, 200_000] },
  weight: { units: ['kg', 'lb'], possible: [0.3, 650] },
};

export const VITAL_KINDS = Object.keys(VITALS);

// 54 mg/dL is the customary name for 3.0 mmol/L, so the factor is 18 and not 18.016.
const PER_BASE_UNIT = { 'mg/dL': 18, lb: 1 / 0.45359237 };
const DECIMALS = { 'mmol/L': 1, kg: 1, lb: 1, '%': 1 };

export const baseUnit = kind => VITALS[kind].units[0];

/** A value in `unit` as the same quantity in its vital's base unit, unrounded. */
export const toBase = (value, unit) => value / (PER_BASE_UNIT[unit] ?? 1);

/** A value in the base unit as the same quantity in `unit`, unrounded. */
export const fromBase = (value, unit) => value * (PER_BASE_UNIT[unit] ?? 1);

/** A value in the base unit as the number to show in `unit`. */
export const shownIn = (value, unit, decimals = DECIMALS[unit] ?? 0) =>
  Number(fromBase(value, unit).toFixed(decimals));

/** `185/95`, `5.6` or `8,200`: base-unit values written in `unit`, without the unit's name. */
export function formatValue({ value, value2 }, unit) {
  if (value2 != null) return `${shownIn(value, unit)}/${shownIn(value2, unit)}`;
  return String(shownIn(value, unit)).replace(/\B(?=(\d{3})+$)/g, ',');
}
