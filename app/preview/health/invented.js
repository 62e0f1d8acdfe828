// Invented readings of a watch and a glucose sensor. Each is a function of its time alone, so every
// visit sees the same past and new readings keep coming.
import { DAY, HOUR, MINUTE } from '@rafiq/rules/common/calendar';
import { startOfDay } from 'date-fns';

export const WATCH = 'Demo watch';
const SENSOR = 'Demo glucose sensor';

const scatter = at => Math.sin(at / 97_531) * Math.cos(at / 1_357_911);
const hourOf = at => (at - startOfDay(at)) / HOUR;
const bump = (at, hour, width) => Math.exp(-(((hourOf(at) - hour) / width) ** 2));

const SERIES = {
  hr: {
    device: WATCH,
    every: HOUR,
    days: 14,
    value: at => 63 + 16 * bump(at, 14, 6) + 30 * bump(at, 18, 0.8) + 4 * scatter(at),
  },
  resting: { device: WATCH, every: DAY, days: 30, value: at => 62 + 2 * scatter(at) },
  spo2: { device: WATCH, every: 12 * HOUR, days: 30, value: at => 97 + 1.4 * scatter(at) },
  glucose: {
    device: SENSOR,
    every: 5 * MINUTE,
    days: 8,
    value: at =>
      98 +
      (1 + 0.3 * scatter(Number(startOfDay(at)))) *
        (52 * bump(at, 8.5, 1.1) + 78 * bump(at, 14.5, 1.4) + 60 * bump(at, 21, 1.3)) +
      2 * scatter(at),
  },
};

/** A type's readings later than `after`, oldest first. Glucose is in mg/dL. */
export function inventedRecords(type, after, now) {
  if (!SERIES[type]) return [];
  const { device, every, days, value } = SERIES[type];
  const first = Math.floor(Math.max(after, now - days * DAY) / every) + 1;
  return Array.from({ length: Math.max(0, Math.floor(now / every) - first + 1) }, (_, index) => {
    const at = (first + index) * every;
    return { id: `${type}-${at}`, type, at, value: Math.round(value(at)), device };
  });
}

/** The watch's steps on the day that starts at `day`: 8,200 today. */
export function inventedSteps(day, now) {
  if (now - day > 30 * DAY) return 0;
  return day === Number(startOfDay(now)) ? 8200 : Math.round(6400 + 2400 * scatter(day));
}
