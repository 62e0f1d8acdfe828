import { addDays, endOfDate, instantAt } from '@rafiq/rules/common/calendar';
import { field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { badField } from '../core/errors.js';

export const periodQuery = joi.object({
  from: field.date().description('The first day; 30 days up to `to`, if left out'),
  to: field.date().description('The last day; today, if left out'),
});

/** A report's days in the insurer's zone, and the condition for rows created in them. */
export function periodOf({ query, today, config: { timeZone } }) {
  const { to = today, from = addDays(to, -29) } = query;
  if (to < from) throw badField('to', 'periodBackwards');
  const [start, end] = [instantAt(from, '00:00', timeZone), endOfDate(to, timeZone)];
  return { from, to, created: sql`created_at >= ${start} and created_at < ${end}` };
}

export const percent = (part, whole) => (whole ? Math.round((1000 * part) / whole) / 10 : null);
