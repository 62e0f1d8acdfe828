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

const clocks = new Map();

/**
 * How far a zone's clocks are ahead of UTC at an instant, in milliseconds. Zone libraries ask Intl
 * for the offset by name, which Hermes cannot give, so this reads the zone's clock instead.
 */
export function zoneOffset(timeZone, instant) {
  if (!clocks.has(timeZone)) {
    const [year, month, day, hour, minute] = Array(5).fill('numeric');
    const shown = { timeZone, hour12: false, year, month, day, hour, minute };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', shown));
  }
  const at = Math.floor(new Date(instant) / MINUTE) * MINUTE;
  const text = clocks.get(timeZone).format(at);
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  // On an iPhone, the owner's choice of a 12-hour clock can win over `hour12`.
  const hours = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hours, minute) - at;
}

/** The calendar date that an instant falls on in a zone. */
export const dateIn = (instant, timeZone) =>
  dateOfUtc(new Date(instant).getTime() + zoneOffset(timeZone, instant));

/** The instant at which a zone's clocks show `time` (`HH:mm`) on `date`. */
export function instantAt(date, time, timeZone) {
  const [hours, minutes] = time.split(':');
  const shown = Date.parse(date) + hours * HOUR + minutes * MINUTE;
  const [before, after] = [-DAY, DAY].map(side => shown - zoneOffset(timeZone, shown + side));
  // Around a clock change, a repeated time is its first occurrence and a skipped one moves on.
  return new Date([before, after].find(at => at + zoneOffset(timeZone, at) === shown) ?? before);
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
