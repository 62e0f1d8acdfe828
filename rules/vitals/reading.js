import { DAY, MINUTE, isCalendarDate } from '../common/calendar.js';
import { foldDigits } from '../common/input.js';
import { Problem } from '../common/problem.js';
import { ID_PATTERN, INSTANT } from '../common/patterns.js';
import { VITALS, VITAL_KINDS, shownIn, toBase } from './kinds.js';

/**
 * @typedef {object} Reading A checked reading, as every rule takes it.
 * @property {string} kind
 * @property {number} value In the vital's base unit.
 * @property {number|null} value2 Diastolic pressure.
 * @property {string} enteredUnit The unit that it came in, and in which its alert speaks.
 * @property {number} at Milliseconds since 1970.
 * @property {'manual'|'device'} source
 * @property {boolean} resting Only ever true for heart rate.
 * @property {string} [id] Made by the phone.
 * @property {string} [externalId] Its record in a health store, which may hold many pulse samples.
 */

export const MAX_BATCH = 5000;

const CLOCK_SKEW = 15 * MINUTE;
const EARLIEST = Date.UTC(2000, 0, 1);
/** The most that home glucose meters show, in mmol/L. */
export const HOME_METER_LIMIT = 33.4;
const UUID = new RegExp(ID_PATTERN, 'i');
export const EXTERNAL_ID = /^[ -~]{1,200}$/;

const matches = (input, pattern) => typeof input === 'string' && pattern.test(input);
const refuse = (field, code, params) => ({ field, problem: new Problem(code, params) });
const notAChoice = (field, choices) => refuse(field, 'notAChoice', { choices: choices.join(', ') });
const isBlank = input => input == null || input === '';
const within = (value, [min, max]) => value >= min && value <= max;

/** A number as sent or as typed (`٥٫٦`, `5,6`, `8,200`), or NaN. */
export function readNumber(input) {
  if (typeof input === 'number') return Number.isFinite(input) ? input : NaN;
  if (typeof input !== 'string' || input.length > 32) return NaN;
  const text = foldDigits(input);
  if (/^[1-9]\d{0,2}([,\s]\d{3})+$/.test(text)) return Number(text.replace(/\D/g, ''));
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function readInstant(input) {
  if (input instanceof Date) return input.getTime();
  if (typeof input !== 'string' || input.length > 40 || !INSTANT.test(input)) return NaN;
  if (input.slice(8, 10) > '28' && !isCalendarDate(input.slice(0, 10))) return NaN;
  // HealthKit writes offsets without a colon, which not every engine reads.
  return Date.parse(input.endsWith('Z') ? input : input.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

const outOfRange = (code, [min, max], unit) =>
  new Problem(code, { min: shownIn(min, unit), max: shownIn(max, unit), unit });

/** Why a number in `unit` cannot be a value of a vital, as a `Problem`, or undefined if it can. */
export function impossibility(kind, number, unit) {
  const { possible, units } = VITALS[kind];
  if (within(toBase(number, unit), possible)) {
    return kind === 'steps' && !Number.isInteger(number) ? new Problem('notWhole') : undefined;
  }
  if (kind === 'glucose') {
    const meant = units.find(other => other !== unit);
    if (within(toBase(number, meant), possible)) return new Problem('glucoseUnit', { unit, meant });
  }
  if (kind === 'spo2' && number > 0 && number <= 1) return new Problem('spo2Fraction');
  return outOfRange(`${kind}Impossible`, possible, unit);
}

function diastolicProblem(input, diastolic, systolic) {
  const { possible2 } = VITALS.bp;
  if (isBlank(input)) return new Problem('required');
  if (Number.isNaN(diastolic)) return new Problem('notANumber');
  if (!within(diastolic, possible2)) return outOfRange('diastolicImpossible', possible2, 'mmHg');
  return diastolic >= systolic ? new Problem('bpReversed') : undefined;
}

/**
 * Checks one reading as the API or a form gives it. It is plain code, not a schema, because a sync
 * brings thousands.
 *
 * A `glucoseUnit` problem names the likely unit in `params.meant`. `doubt` is the same question
 * about a reading that is taken, but lies past what home meters show: a form should ask it first.
 *
 * @param {{ kind, value, value2?, unit, takenAt, source, resting?, id?, externalId? }} input
 * @param {number} now Milliseconds.
 * @returns {{ reading: Reading, doubt?: Problem } | { field: string, problem: Problem }}
 */
export function checkReading(input, now) {
  if (input === null || typeof input !== 'object') return refuse('kind', 'required');
  const { kind, unit, source, resting } = input;
  if (!VITAL_KINDS.includes(kind)) return notAChoice('kind', VITAL_KINDS);
  if (!VITALS[kind].units.includes(unit)) return notAChoice('unit', VITALS[kind].units);
  if (source !== 'manual' && source !== 'device') return notAChoice('source', ['manual', 'device']);
  if (resting != null && typeof resting !== 'boolean') return refuse('resting', 'invalid');
  const { id, externalId } = input;
  if (id != null && !matches(id, UUID)) return refuse('id', 'invalid');
  if (externalId != null && !matches(externalId, EXTERNAL_ID))
    return refuse('externalId', 'invalid');

  const number = readNumber(input.value);
  if (isBlank(input.value)) return refuse('value', 'required');
  if (Number.isNaN(number)) return refuse('value', 'notANumber');
  const impossible = impossibility(kind, number, unit);
  if (impossible) return { field: 'value', problem: impossible };

  const value2 = kind === 'bp' ? readNumber(input.value2) : null;
  const problem = kind === 'bp' && diastolicProblem(input.value2, value2, number);
  if (problem) return { field: 'value2', problem };

  const at = readInstant(input.takenAt);
  if (Number.isNaN(at)) return refuse('takenAt', 'instantInvalid');
  if (at < EARLIEST) return refuse('takenAt', 'readingTooOld');
  // A health store may stamp today's running step total with the end of the day.
  const lead = kind === 'steps' && source === 'device' ? DAY - MINUTE : CLOCK_SKEW;
  if (at > now + lead) return refuse('takenAt', 'readingInFuture');

  const reading = {
    kind,
    value: toBase(number, unit),
    value2,
    enteredUnit: unit,
    at,
    source,
    resting: kind === 'hr' && (resting ?? source === 'manual'),
    id: id?.toLowerCase(),
    externalId,
  };
  return unit === 'mmol/L' && source === 'manual' && number > HOME_METER_LIMIT
    ? { reading, doubt: new Problem('glucoseUnit', { unit, meant: 'mg/dL' }) }
    : { reading };
}
