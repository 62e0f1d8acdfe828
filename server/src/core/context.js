import { dateIn, MINUTE } from '@rafiq/rules/common/calendar';

const SYSTEM = { kind: 'system', id: null };

let known = {};

/** Asking a time zone is slow, and its answer holds for the minute. */
function todayIn(timeZone, now) {
  const minute = Math.floor(now / MINUTE);
  if (known.minute !== minute || known.timeZone !== timeZone) {
    known = { minute, timeZone, date: dateIn(now, timeZone) };
  }
  return known.date;
}

/** What every handler is given: the services, one reading of the clock, and who is asking. */
export function createContext(services, { actor = SYSTEM, language = 'en', ...rest } = {}) {
  const now = services.clock.now();
  const today = todayIn(services.config.timeZone, now);
  const t = services.translate[language];
  // Node 20 builds a large object several times slower if it starts with a spread.
  return { actor, language, t, now, today, ...services, ...rest };
}
