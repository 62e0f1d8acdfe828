import { addWorkingDays, dateIn, instantAt, isWorkingDay, MINUTE } from '../common/calendar.js';
import { Problem } from '../common/problem.js';

// `hours` is the insurer's calendar with `{ opens, closes, windowMinutes, daysAhead }`, and a
// window is `{ start, end }`. `isFull(window)` says whether all of its places are taken.

/** A window that has begun is promised only while this much of it is left. */
const LEAST_LEFT = 10 * MINUTE;
/** A request that took longer than this to arrive waited on a phone without a connection. */
const QUEUED_AFTER = MINUTE;

function windowsOn(date, hours) {
  if (!isWorkingDay(date, hours)) return [];
  const length = hours.windowMinutes * MINUTE;
  const opens = +instantAt(date, hours.opens, hours.timeZone);
  const closes = +instantAt(date, hours.closes, hours.timeZone);
  return Array.from({ length: Math.floor((closes - opens) / length) }, (_, index) => ({
    start: new Date(opens + index * length),
    end: new Date(opens + (index + 1) * length),
  }));
}

/** Every window that ends after `instant`, without end. */
function* windowsAfter(instant, hours) {
  for (let day = dateIn(instant, hours.timeZone); ; day = addWorkingDays(day, 1, hours)) {
    yield* windowsOn(day, hours).filter(({ end }) => end > instant);
  }
}

function firstWindow(instant, hours, suits) {
  for (const window of windowsAfter(instant, hours)) if (suits(window)) return window;
}

const lastDay = (now, hours) => addWorkingDays(dateIn(now, hours.timeZone), hours.daysAhead, hours);

/** The windows that a member may choose from. */
export function freeWindows(now, hours, isFull) {
  const horizon = instantAt(lastDay(now, hours), hours.closes, hours.timeZone);
  const windows = [];
  for (const window of windowsAfter(now, hours)) {
    if (window.start >= horizon) break;
    if (window.start > now && !isFull(window)) windows.push(window);
  }
  return windows;
}

/** The first window with room that starts at `from` or later. */
export const nextFreeWindow = (from, hours, isFull) =>
  firstWindow(from, hours, window => window.start >= from && !isFull(window));

/** As soon as possible: from now or the next opening, until the end of the first window with room. */
export function soonestWindow(now, hours, isFull) {
  const from = new Date(+now + LEAST_LEFT);
  const { end } = firstWindow(from, hours, window => !isFull(window));
  const opening = firstWindow(from, hours, () => true).start;
  const isOpen = opening <= from && firstWindow(now, hours, () => true).start <= now;
  return { start: isOpen ? now : opening, end };
}

function windowAt(instant, now, hours) {
  const date = dateIn(instant, hours.timeZone);
  const last = lastDay(now, hours);
  if (!isWorkingDay(date, hours)) throw new Problem('callbackClosedDay');
  if (date > last) throw new Problem('callbackTooFar', { date: last });
  const window = windowsOn(date, hours).find(({ start, end }) => start <= instant && instant < end);
  if (window) return window;
  const { opens, closes, timeZone } = hours;
  throw new Problem('callbackOutsideHours', { opens, closes, timeZone });
}

/**
 * The window that a request gets. One that waited offline is never refused for a window that has
 * gone or filled meanwhile: it gets the next free one, and `movedFrom` holds what it asked for.
 */
export function chooseWindow({ preferredAt, requestedAt }, now, hours, isFull) {
  if (!preferredAt) return { ...soonestWindow(now, hours, isFull), asap: true };
  const queued = requestedAt && now - requestedAt > QUEUED_AFTER;
  if (!queued && preferredAt < Math.min(now, requestedAt ?? now)) throw new Problem('callbackPast');
  const wanted = windowAt(preferredAt, now, hours);
  const gone = queued && wanted.end - now < LEAST_LEFT;
  if (!gone && !isFull(wanted)) return wanted;
  if (!queued) throw new Problem('callbackWindowFull');
  const from = wanted.start > now ? wanted.start : now;
  return { ...nextFreeWindow(from, hours, isFull), movedFrom: wanted.start };
}
