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

function nextAt(time, now) {
  const [hours, minutes] = time.split(':').map(Number);
  const on = day => new Date(now.getFullYear(), now.getMonth(), day, hours, minutes);
  return on(now.getDate()) > now ? on(now.getDate()) : on(now.getDate() + 1);
}

/**
 * One daily reminder for each time of day at which anything is due, soonest first:
 * `{ time, at, memberIds }`. `at` is when this machine's clock next shows that time.
 */
export function planReminders(medications, now) {
  const reminded = medications.filter(({ remind }) => remind);
  return [...new Set(reminded.flatMap(({ times }) => times))]
    .map(time => {
      const due = reminded.filter(({ times }) => times.includes(time));
      const memberIds = [...new Set(due.map(({ memberId }) => memberId))];
      return { time, at: nextAt(time, now), memberIds };
    })
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
