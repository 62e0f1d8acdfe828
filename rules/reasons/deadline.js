import { addWorkingDays, workingDaysBetween } from '../common/calendar.js';

// A decision is due on `addWorkingDays(today, days, calendar)`. Its clock stops while the insurer
// waits for someone else.

/** The due date once a clock that stopped on `pausedOn` runs again. */
export const resumedDueDate = (dueDate, pausedOn, today, calendar) =>
  addWorkingDays(dueDate, workingDaysBetween(pausedOn, today, calendar), calendar);

/** Where a running clock stands. A decision is on time throughout its due date. */
export const deadlineOf = (dueDate, today, calendar) => ({
  dueDate,
  overdue: today > dueDate,
  workingDaysLeft: workingDaysBetween(today, dueDate, calendar),
});
