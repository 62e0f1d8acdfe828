import { dateIn } from '@rafiq/rules/common/calendar';

export const SYSTEM = { kind: 'system', id: null };

/** What every handler is given: the services, one reading of the clock, and who is asking. */
export function createContext(services, { actor = SYSTEM, language = 'en', ...rest } = {}) {
  const now = services.clock.now();
  return {
    ...services,
    ...rest,
    actor,
    language,
    t: services.translate[language],
    now,
    get today() {
      return dateIn(now, services.config.timeZone);
    },
  };
}
