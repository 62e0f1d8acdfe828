import { field, joi } from '@rafiq/rules/common/schema';
import { decisionSchema, preApprovalSchema } from '@rafiq/rules/preApprovals/schemas';
import { DOCUMENT_CODES } from '@rafiq/rules/reasons/documents';
import { reasonField } from '@rafiq/rules/reasons/explain';
import { sql } from 'kysely';
import { staff } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import { letterOf } from './letter.js';
import { presentOne, summaryOf } from './present.js';
import { selectPreApprovals } from './records.js';
import {
  askForInformation,
  cancelPreApproval,
  createPreApproval,
  decidePreApproval,
  extendPreApproval,
  receiveInformation,
  reopenPreApproval,
} from './service.js';

const READERS = ['claims', 'support'];
const one = roles => staff(roles, { table: 'preApprovals', byReference: true });

const action = (path, command, summary, act, body) => ({
  method: 'POST',
  url: `/staff/pre-approvals/:id/${path}`,
  summary,
  office: `pre-approvals ${command}`,
  access: one(['claims']),
  body,
  handler: async ctx => presentOne(ctx, await act(ctx, ctx.record, ctx.body)),
});

const hasStatus = (status, today) => eb =>
  ({
    approved: eb.and([eb('status', '=', 'approved'), eb('validTo', '>=', today)]),
    expired: eb.or([
      eb('status', '=', 'expired'),
      eb.and([eb('status', '=', 'approved'), eb('validTo', '<', today)]),
    ]),
  })[status] ?? eb('status', '=', status);

async function list(ctx) {
  const { db, query, today } = ctx;
  const member = query.member && (await memberNamed(db, query.member));
  const status = query.status ?? (member ? undefined : 'pending');
  const rows = selectPreApprovals(db)
    .$if(Boolean(member), select => select.where('memberId', '=', member.id))
    .$if(Boolean(status), select => select.where(hasStatus(status, today)));
  const present = row => ({ ...summaryOf(ctx, row), escalated: row.escalated });
  if (status !== 'pending') return page(rows, query, { present });
  const waiting = sql`waiting_since is not null`.as('waiting');
  const queue = db.selectFrom(rows.select(waiting).as('queue')).selectAll();
  return page(queue, query, { by: ['waiting', 'dueAt', 'id'], order: 'asc', present });
}

export default [
  {
    method: 'GET',
    url: '/staff/pre-approvals',
    summary: 'The queue: overdue first, then by deadline, and last those waiting for information',
    office: {
      command: 'pre-approvals list',
      columns: ['reference', 'stage', 'dueAt', 'providerName', 'services', 'validTo'],
    },
    access: staff(READERS),
    query: listQuery({
      status: field.oneOf(['pending', 'approved', 'rejected', 'expired']),
      member: field.text(64).description('An id or a membership number'),
    }),
    handler: list,
  },
  {
    method: 'POST',
    url: '/staff/pre-approvals',
    summary: 'Record a provider’s request, which starts its answer deadline',
    office: 'pre-approvals create',
    access: staff(['claims']),
    body: preApprovalSchema,
    creates: { table: 'preApprovals', answer: presentOne },
    async handler(ctx) {
      const member = await memberNamed(ctx.db, ctx.body.memberId);
      return presentOne(ctx, await createPreApproval(ctx, { ...ctx.body, id: ctx.id, member }));
    },
  },
  {
    method: 'GET',
    url: '/staff/pre-approvals/:id',
    summary: 'A pre-approval, by its id or by the reference in its QR code',
    office: 'pre-approvals show',
    access: one(READERS),
    async handler(ctx) {
      const { fullName, memberNo } = await memberNamed(ctx.db, ctx.record.memberId);
      return { fullName, memberNo, ...(await presentOne(ctx, ctx.record)) };
    },
  },
  {
    method: 'GET',
    url: '/staff/pre-approvals/:id/letter',
    summary: 'The approval letter as a PDF',
    office: 'pre-approvals letter',
    access: one(READERS),
    handler: letterOf,
  },
  action('decision', 'decide', 'Decide every service', decidePreApproval, decisionSchema),
  action(
    'info-request',
    'ask',
    'Ask the provider or the member for information, which stops the clock',
    askForInformation,
    joi.object({
      from: field.oneOf(['provider', 'member']).default('provider'),
      question: field.text(500).required().description('The member will read it'),
      questionAr: field.text(500),
      documents: joi.array().items(field.oneOf(DOCUMENT_CODES)).unique().default([]),
    }),
  ),
  action(
    'info-received',
    'resume',
    'Record that the information came, which starts the clock again',
    receiveInformation,
    joi.object({ text: field.optionalText(1000).description('The member will read it') }),
  ),
  action(
    'extend',
    'extend',
    'Move the last valid day later, up to the end of the policy',
    extendPreApproval,
    joi.object({ validTo: field.date().required() }),
  ),
  action(
    'cancel',
    'cancel',
    'Withdraw a pending or approved request',
    cancelPreApproval,
    joi.object({ reason: reasonField().required() }),
  ),
  action(
    'reopen',
    'reopen',
    'Review again a request of which nothing was granted',
    reopenPreApproval,
  ),
];
