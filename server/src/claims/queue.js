import { STATUSES } from '@rafiq/rules/claims/moves';
import { DAY } from '@rafiq/rules/common/calendar';
import { ID_PATTERN, field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { badField } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import { claimPresenter, SUMMARY_COLUMNS } from './present.js';

// An index has this condition. Said twice, it misleads the planner into sorting the whole queue.
const OWES_DECISION = sql`(status in ('submitted', 'in_review')
  or (appeal_status = 'open' and status <> 'info_needed'))`;

const QUEUES = {
  decide: OWES_DECISION,
  waiting: sql`status = 'info_needed'`,
  appeals: sql`is_open and appeal_status = 'open'`,
  unpaid: sql`status in ('approved', 'partially_approved') and approved_amount > paid_amount`,
};

export const assigneeField = () =>
  field.text(120).description('A staff member’s name or id, `me` or `nobody`');

/** The id of the claims agent with this name or id, or null for `nobody`. */
export async function assigneeNamed({ db, actor }, named) {
  if (named === 'me') return actor.id;
  if (named === 'nobody') return null;
  const found = await db
    .selectFrom('staffTokens')
    .select('id')
    .where(ID_PATTERN.test(named) ? 'id' : 'name', '=', named)
    .where('revokedAt', 'is', null)
    .where(sql`'claims' = any(roles)`)
    .execute();
  if (found.length !== 1) throw badField('assignee', 'assigneeUnknown');
  return found[0].id;
}

export const queueQuery = listQuery({
  queue: field
    .oneOf(Object.keys(QUEUES))
    .description('`decide`, unless a status or a member is given'),
  status: field.oneOf(STATUSES),
  memberId: field.text(64).description('An id or a membership number'),
  type: field.oneOf(['cash', 'provider']),
  assignee: assigneeField(),
  overdue: joi.boolean(),
  dueBy: field.date(),
  olderThanDays: joi.number().min(0).max(3650),
  lookAlike: joi.boolean().description('Only claims that look like another'),
  sort: field.oneOf(['due', 'age']).description('`due` lists only claims that wait for a decision'),
});

export async function listQueue(ctx) {
  const { db, query, now, today } = ctx;
  const { status, memberId, type, assignee, overdue, dueBy, olderThanDays, lookAlike } = query;
  const queue = query.queue ?? (status || memberId ? undefined : 'decide');
  const sort = query.sort ?? (queue === 'decide' ? 'due' : 'age');
  const byDueDate = sort === 'due' || overdue !== undefined || dueBy;
  const conditions = [
    byDueDate && queue !== 'decide' && OWES_DECISION,
    QUEUES[queue],
    status && sql`status = ${status}`,
    type && sql`type = ${type}`,
    memberId && sql`member_id = ${(await memberNamed(db, memberId)).id}`,
    assignee && sql`assignee_id is not distinct from ${await assigneeNamed(ctx, assignee)}`,
    overdue !== undefined && sql`due_date ${sql.raw(overdue ? '<' : '>=')} ${today}`,
    dueBy && sql`due_date <= ${dueBy}`,
    olderThanDays && sql`created_at <= ${new Date(now - olderThanDays * DAY)}`,
    lookAlike !== undefined && sql`(look_alikes <> '{}') = ${lookAlike}`,
  ];
  const select = db
    .selectFrom('claims')
    .select([...SUMMARY_COLUMNS, 'lookAlikes'])
    .select(sql`(select name from staff_tokens where id = assignee_id)`.as('assignee'))
    .select(sql`(select member_no from members where id = member_id)`.as('memberNo'))
    .where(sql.join(conditions.filter(Boolean), sql` and `));
  const present = claimPresenter(ctx);
  return page(select, query, {
    by: [sort === 'due' ? 'dueDate' : 'createdAt', 'id'],
    order: 'asc',
    present: claim => ({
      ...present(claim),
      memberNo: claim.memberNo,
      assignee: claim.assignee,
      lookAlikes: claim.lookAlikes,
      ageDays: Math.floor((now - claim.createdAt) / DAY),
    }),
  });
}
