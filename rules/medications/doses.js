import { addDays, dateIn, instantAt } from '../common/calendar.js';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDERS = 64;

/** The doses of one day, in order of time: `{ medication, time, taken }`. */
export const dosesOn = (medications, date) =>
  medications
    .flatMap(medication =>
      medication.times.map(time => ({
        medication,
        time,
        taken: medication.taken.some(dose => dose.date === date && dose.time === time),
      })),
    )
    .sort((a, b) => a.time.localeCompare(b.time));

function nextAt(time, now, timeZone) {
  const today = dateIn(now, timeZone);
  const at = instantAt(today, time, timeZone);
  return at > now ? at : instantAt(addDays(today, 1), time, timeZone);
}

/**
 * One daily reminder for each time of day at which anything is due, soonest first:
 * `{ time, at, memberIds, count }`. `at` is when the zone's clocks next show that time.
 */
export function planReminders(medications, now, timeZone) {
  const reminded = medications.filter(({ remind }) => remind);
  return [...new Set(reminded.flatMap(({ times }) => times))]
    .map(time => {
      const due = reminded.filter(({ times }) => times.includes(time));
      const memberIds = [...new Set(due.map(({ memberId }) => memberId))];
      return { time, at: nextAt(time, now, timeZone), memberIds, count: due.length };
    })
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
