import { sql } from 'kysely';
import { percent, periodOf, periodQuery } from '../callbacks/period.js';
import { staff } from '../core/access.js';

const minutesAt = share =>
  sql`round((percentile_cont(${sql.lit(share)}) within group (order by decision_seconds) / 60)::numeric, 1)`;

async function handler(ctx) {
  const { created, ...days } = periodOf(ctx);
  const { rows } = await sql`
    select count(*) as requests,
      count(decided_in_time) as decided,
      count(*) filter (where decided_in_time) as in_time,
      count(*) filter (
        where status = 'pending' and decided_in_time is null
          and coalesce(waiting_since, ${ctx.now}) > due_at
      ) as overdue_now,
      count(*) filter (where status = 'rejected') as rejected,
      ${minutesAt(0.5)} as median_minutes,
      ${minutesAt(0.9)} as p90_minutes
    from pre_approvals where ${created}
  `.execute(ctx.db);
  const [totals] = rows;
  // Leaving a late request undecided must not improve the figure.
  const inTimePct = percent(totals.inTime, totals.decided + totals.overdueNow);
  return { ...days, ...totals, inTimePct };
}

export default {
  method: 'GET',
  url: '/staff/reports/pre-approvals',
  summary: 'Time to a decision, and the share answered within the deadline',
  office: 'reports pre-approvals',
  access: staff(['claims', 'admin']),
  query: periodQuery,
  handler,
};
