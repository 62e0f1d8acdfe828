import { TZDate, tzOffset } from '@date-fns/tz';

// A calendar date is the text `YYYY-MM-DD`, never an instant. A `calendar` is the insurer's
// `{ timeZone, weekend, holidays }`, with weekdays counted from Sunday as 0.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dateOfUtc = ms => new Date(ms).toISOString().slice(0, 10);

export const isCalendarDate = text =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  dateOfUtc(Date.parse(text)) === text;

/** The calendar date that an instant falls on in a zone. */
export function dateIn(instant, timeZone) {
  const at = new Date(instant);
  return dateOfUtc(at.getTime() + tzOffset(timeZone, at) * MINUTE);
}

/** The instant at which a zone's clocks show `time` (`HH:mm`) on `date`. */
export function instantAt(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export const addDays = (date, days) => dateOfUtc(Date.parse(date) + days * DAY);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The first instant after `date` in a zone. */
export const endOfDate = (date, timeZone) => instantAt(addDays(date, 1), '00:00', timeZone);

export const ageOn = (dateOfBirth, date) =>
  date.slice(0, 4) - dateOfBirth.slice(0, 4) - (date.slice(5) < dateOfBirth.slice(5) ? 1 : 0);

export const isWorkingDay = (date, { weekend, holidays }) =>
  !weekend.includes(new Date(date).getUTCDay()) && !holidays.includes(date);

/** The working day that lies `count` working days after `date`. */
export function addWorkingDays(date, count, calendar) {
  let day = date;
  for (let left = count; left > 0;) {
    day = addDays(day, 1);
    if (isWorkingDay(day, calendar)) left -= 1;
  }
  return day;
}

/** How many working days lie after `from`, up to and including `to`. */
export function workingDaysBetween(from, to, calendar) {
  let count = 0;
  for (let day = addDays(from, 1); day <= to; day = addDays(day, 1)) {
    if (isWorkingDay(day, calendar)) count += 1;
  }
  return count;
}
