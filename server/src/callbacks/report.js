import { sql } from 'kysely';
import { staff } from '../core/access.js';
import { percent, periodOf, periodQuery } from './period.js';
import { TEAMS } from './queue.js';

async function handler(ctx) {
  const { created, ...days } = periodOf(ctx);
  const { rows } = await sql`
    select team, count(*) as requests,
      count(*) filter (where first_call = 'in_window') as in_window,
      count(*) filter (where first_call = 'early') as early,
      count(*) filter (where first_call = 'late') as late,
      count(*) filter (where status <> 'closed') as unfinished,
      count(*) filter (where outcome = 'resolved') as resolved,
      count(*) filter (where outcome = 'unreachable') as unreachable,
      count(*) filter (where outcome = 'cancelled') as cancelled
    from callbacks where ${created} group by team order by team desc
  `.execute(ctx.db);
  const items = rows.map(row => ({
    ...row,
    inWindowPct: percent(row.inWindow, row.inWindow + row.early + row.late),
  }));
  return { ...days, items, nextCursor: null };
}

export default {
  method: 'GET',
  url: '/staff/reports/callbacks',
  summary: 'By team: how many first calls were made within their window, and how requests ended',
  office: 'reports callbacks',
  access: staff([...TEAMS, 'admin']),
  query: periodQuery,
  handler,
};
