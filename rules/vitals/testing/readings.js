import { MINUTE } from '../../common/calendar.js';
import { baseUnit } from '../kinds.js';
import { checkReading } from '../reading.js';

/** Noon in Riyadh. */
export const NOW = Date.parse('2026-03-10T09:00:00Z');

/** A checked manual reading taken `minutesAgo`. Blood pressure is given as `[185, 95]`. */
export function taken(kind, values, minutesAgo = 0, rest = {}) {
  const [value, value2] = [values].flat();
  const takenAt = new Date(NOW - minutesAgo * MINUTE).toISOString();
  const input = { kind, value, value2, unit: baseUnit(kind), takenAt, source: 'manual', ...rest };
  const { reading, problem } = checkReading(input, Infinity);
  if (problem) throw problem;
  return reading;
}

export const sensed = (kind, values, minutesAgo, rest) =>
  taken(kind, values, minutesAgo, { source: 'device', ...rest });

export const named = alerts => alerts.map(({ kind, severity }) => `${kind} ${severity}`);
