import { field, joi } from '@rafiq/rules/common/schema';
import { ALERT_CAUSES } from '@rafiq/rules/vitals/alerts';
import { describeAlert } from '@rafiq/rules/vitals/describe';
import { ofMember, staff } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import { ownRecord } from '../vitals/access.js';
import { findAlert, NEWEST_FIRST, presentRow, selectAlerts, withChart } from './queries.js';
import { acknowledge, closeEscalation } from './service.js';

function careQueue(ctx) {
  const open = ctx.query.status === 'open';
  const select = ctx.db
    .selectFrom('alerts')
    .innerJoin('members', 'members.id', 'alerts.memberId')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('alerts')
    .select(['memberNo', 'fullName', 'users.phone', 'users.language'])
    .where('escalatedAt', 'is not', null)
    .where('handledAt', open ? 'is' : 'is not', null);
  return page(select, ctx.query, {
    by: [open ? 'escalatedAt' : 'handledAt', 'alerts.id'],
    order: open ? 'asc' : 'desc',
    present: row => ({
      ...presentRow(ctx, row),
      seen: describeAlert(row, ctx.t).seen,
      note: row.handledNote,
    }),
  });
}

export default [
  {
    method: 'GET',
    url: '/alerts',
    summary: 'Alerts, newest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: ctx =>
      page(selectAlerts(ctx.db, ctx.memberIds), ctx.query, {
        by: NEWEST_FIRST,
        present: row => presentRow(ctx, row),
      }),
  },
  {
    method: 'GET',
    url: '/alerts/:id',
    summary: 'An alert with its chart',
    access: ofMember(),
    handler: async ctx => withChart(ctx, (await ownRecord(ctx, findAlert)).record),
  },
  {
    method: 'POST',
    url: '/alerts/:id/acknowledge',
    summary: 'Acknowledge an alert, which stops it from going to the care team',
    access: ofMember(),
    body: joi.object({
      cause: field.oneOf(ALERT_CAUSES).empty(null),
      at: field.instant().description('When the member did it, if the phone was offline'),
    }),
    async handler(ctx) {
      const { record, member } = await ownRecord(ctx, findAlert, { writing: true });
      return presentRow(ctx, await acknowledge(ctx, member, record, ctx.body));
    },
  },
  {
    method: 'GET',
    url: '/staff/alerts',
    summary: 'Urgent alerts that nobody acknowledged in time, longest waiting first',
    office: {
      command: 'alerts list',
      columns: ['id', 'memberNo', 'fullName', 'phone', 'seen', 'escalatedAt', 'acknowledged'],
    },
    access: staff(['care']),
    query: listQuery({ status: field.oneOf(['open', 'closed']).default('open') }),
    handler: careQueue,
  },
  {
    method: 'POST',
    url: '/staff/alerts/:id/close',
    summary: 'Take an alert off the queue, saying what was done',
    office: 'alerts close',
    access: staff(['care'], { table: 'alerts' }),
    body: joi.object({ note: field.text(2000).required().description('For staff only') }),
    handler: async ctx => presentRow(ctx, await closeEscalation(ctx, ctx.record, ctx.body.note)),
  },
];
