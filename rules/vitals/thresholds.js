import { MINUTE } from '../common/calendar.js';
import { ADULT_AGE } from '../members/cover.js';

/** In base units. A low glucose is under 70 mg/dL, so that neither 70 nor 3.9 mmol/L is one. */
export const LIMITS = {
  systolic: { low: 90, warn: 140, urgent: 180 },
  diastolic: { urgent: 120 },
  spo2: { urgent: 90 },
  glucose: { urgent: 3, low: 70 / 18, high: 10, veryHigh: 13.9, warn: 16.7 },
  pulse: { low: 40, high: 100, veryHigh: 130 },
};

/** Readings further apart than this do not come from one run of a glucose sensor. */
export const SENSOR_GAP = 20 * MINUTE;

const { systolic, diastolic, spo2, glucose, pulse } = LIMITS;
const line = (value, severity) => ({ value, severity });

/** The lines that a vital's chart draws, in its base unit. Those of `bp` are systolic. */
export const CHART_LINES = {
  hr: [line(pulse.low, 'warn'), line(pulse.high, 'warn')],
  bp: [line(systolic.low, 'warn'), line(systolic.warn, 'warn'), line(systolic.urgent, 'urgent')],
  glucose: [line(glucose.urgent, 'urgent'), line(glucose.low, 'warn'), line(glucose.warn, 'warn')],
  spo2: [line(spo2.urgent, 'urgent')],
  steps: [],
  weight: [],
};

// Advanced Paediatric Life Support ranges, as quoted by Fleming et al. 2011.
const CHILD_PULSE = [
  { under: 1, low: 110, high: 160 },
  { under: 2, low: 100, high: 150 },
  { under: 5, low: 95, high: 140 },
  { under: 12, low: 80, high: 120 },
  { under: ADULT_AGE, low: 60, high: 100 },
];

/** The usual resting pulse at an age in years, or undefined for an adult. */
export function childPulseRange(age) {
  const range = CHILD_PULSE.find(({ under }) => age < under);
  return range && { low: range.low, high: range.high };
}

/** A rule's verdict on a reading that ends its episode. */
export const IN_RANGE = 'in_range';

const thirdOver = (before, isOver) => before.length === 2 && before.every(isOver);
const lower = reading => -reading.value;
const higher = reading => reading.value;

/**
 * The fixed rules. `judge(reading, before, age)` sees up to two preceding readings, oldest first,
 * and gives a severity, `IN_RANGE`, or undefined for a reading that neither raises nor ends an
 * alert. `danger` orders readings from mild to bad. Heart-rate rules see only resting readings.
 */
export const THRESHOLD_RULES = [
  {
    kind: 'bp_high',
    vital: 'bp',
    danger: ({ value, value2 }) => Math.max(value / systolic.urgent, value2 / diastolic.urgent),
    judge({ value, value2 }) {
      if (value >= systolic.urgent || value2 >= diastolic.urgent) return 'urgent';
      return value >= systolic.warn ? 'warn' : IN_RANGE;
    },
    sustained: (reading, before) =>
      reading.value >= systolic.warn && thirdOver(before, ({ value }) => value >= systolic.warn),
  },
  {
    kind: 'bp_low',
    vital: 'bp',
    danger: lower,
    judge: ({ value }, _before, age) =>
      age >= ADULT_AGE && value < systolic.low ? 'warn' : IN_RANGE,
  },
  {
    kind: 'spo2_low',
    vital: 'spo2',
    danger: lower,
    judge: ({ value }) => (value < spo2.urgent ? 'urgent' : IN_RANGE),
  },
  {
    kind: 'glucose_low',
    vital: 'glucose',
    danger: lower,
    judge({ value, at, source }, before) {
      if (value < glucose.urgent) return 'urgent';
      if (value >= glucose.low) return IN_RANGE;
      // A running sensor often dips for one reading, so its mild low waits for the next.
      const last = before[before.length - 1];
      const firstDip =
        source === 'device' && at - last?.at <= SENSOR_GAP && last.value >= glucose.low;
      return firstDip ? undefined : 'warn';
    },
  },
  {
    kind: 'glucose_high',
    vital: 'glucose',
    danger: higher,
    judge({ value }) {
      if (value > glucose.warn) return 'warn';
      return value > glucose.veryHigh ? undefined : IN_RANGE;
    },
  },
  {
    kind: 'hr_high',
    vital: 'hr',
    danger: higher,
    judge(reading, before, age) {
      if (reading.value <= pulse.high) return IN_RANGE;
      const racing = age >= ADULT_AGE && reading.value > pulse.veryHigh;
      return racing || this.sustained(reading, before) ? 'warn' : undefined;
    },
    sustained: (_reading, before) => thirdOver(before, ({ value }) => value > pulse.high),
  },
  {
    kind: 'hr_low',
    vital: 'hr',
    danger: lower,
    judge: ({ value }, _before, age) => (age >= ADULT_AGE && value < pulse.low ? 'warn' : IN_RANGE),
  },
];

/** Whether any rule would take notice of an adult's reading. */
export const isOutOfRange = reading =>
  THRESHOLD_RULES.some(
    rule => rule.vital === reading.kind && rule.judge(reading, [], ADULT_AGE) !== IN_RANGE,
  );
