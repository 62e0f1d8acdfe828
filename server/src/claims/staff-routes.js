import { STATUSES } from '@rafiq/rules/claims/moves';
import { billFields, rateField } from '@rafiq/rules/claims/schemas';
import { field, joi } from '@rafiq/rules/common/schema';
import { usedLinesField } from '@rafiq/rules/preApprovals/schemas';
import { DOCUMENT_CODES } from '@rafiq/rules/reasons/documents';
import { reasonField } from '@rafiq/rules/reasons/explain';
import { staff } from '../core/access.js';
import { conflict } from '../core/errors.js';
import { memberNamed } from '../members/queries.js';
import { declineAppeal } from './appeals.js';
import { grant } from './decision.js';
import { staffDetailOf } from './detail.js';
import { createProviderClaim } from './filing.js';
import { presentClaim } from './present.js';
import { assigneeField, assigneeNamed, listQueue, queueQuery } from './queue.js';
import { checkVersion, setClaimStatus } from './status.js';

const OF_CLAIM = { table: 'claims', byReference: true, withUser: true };
const decider = staff(['claims'], OF_CLAIM);
const reader = staff(['claims', 'support'], OF_CLAIM);

const version = joi.number().integer().description('Refuse if the claim has changed since this');
const links = {
  benefitId: field.text().description('A benefit’s id or name'),
  preApprovalId: field.id(),
  preApprovalLines: usedLinesField(),
};
const figures = {
  ...links,
  eligibleAmount: field.amount().description('In the claim’s currency; all of it, if left out'),
  rate: rateField().description('The benefit’s currency per unit of the claim’s'),
  reason: reasonField(),
  version,
};
const move = {
  ...figures,
  status: field.oneOf(STATUSES).required(),
  documents: joi.array().items(field.oneOf(DOCUMENT_CODES)).min(1).unique(),
  paymentRef: field.optionalText(80).description('The bank’s reference for the transfer'),
  returned: joi
    .valid(false)
    .description(
      'Marks an approval, so that on a paid claim it is not read as a returned transfer',
    ),
};

/** A command that presets `preset`, and offers only the options that `keys` names. */
const command = (fields, name, summary, preset, keys) => ({
  command: `claims ${name}`,
  summary,
  preset: {
    ...Object.fromEntries(
      Object.keys(fields)
        .filter(key => ![...keys, 'version'].includes(key))
        .map(key => [key, undefined]),
    ),
    ...preset,
  },
});

export default [
  {
    method: 'GET',
    url: '/staff/claims',
    summary: 'The work queues',
    office: {
      command: 'claims list',
      columns: [
        'reference',
        'memberNo',
        'status',
        'providerName',
        'amount',
        'currency',
        'dueDate',
        'overdue',
        'assignee',
        'lookAlikes',
      ],
    },
    access: staff(['claims', 'support']),
    query: queueQuery,
    handler: listQueue,
  },
  {
    method: 'POST',
    url: '/staff/claims',
    summary: 'File a claim that a provider billed directly',
    office: 'claims create',
    access: staff(['claims']),
    body: joi.object({
      id: field.id(),
      memberId: field.text(64).required().description('An id or a membership number'),
      ...billFields(),
      ...links,
      externalId: field.text(120).description('Your system’s number, which can be filed only once'),
    }),
    creates: { table: 'claims', answer: presentClaim },
    async handler(ctx) {
      const member = await memberNamed(ctx.db, ctx.body.memberId);
      const fields = { ...ctx.body, id: ctx.id, memberId: member.id };
      return presentClaim(ctx, await createProviderClaim(ctx, fields));
    },
  },
  {
    method: 'GET',
    url: '/staff/claims/:id',
    summary: 'A claim, by id or reference, with its flags and internal notes',
    office: 'claims show',
    access: reader,
    handler: ctx => staffDetailOf(ctx, ctx.record),
  },
  {
    method: 'POST',
    url: '/staff/claims/:id/status',
    summary: 'Move a claim: review, ask, approve, reject, pay or correct it',
    office: [
      command(
        move,
        'review',
        'Start reviewing, or reopen an unpaid decision',
        { status: 'in_review' },
        [],
      ),
      command(move, 'ask', 'Ask the member for documents', { status: 'info_needed' }, [
        'documents',
        'reason',
      ]),
      command(
        move,
        'approve',
        'Approve all or part; the payout is worked out',
        { status: 'approved', returned: false },
        Object.keys(figures),
      ),
      command(move, 'reject', 'Reject, with a reason', { status: 'rejected' }, ['reason']),
      command(move, 'pay', 'Record a transfer made outside a batch', { status: 'paid' }, [
        'paymentRef',
      ]),
    ],
    access: decider,
    body: joi.object(move),
    handler: async ctx => presentClaim(ctx, await setClaimStatus(ctx, ctx.record, ctx.body)),
  },
  {
    method: 'POST',
    url: '/staff/claims/:id/appeal',
    summary: 'Decide an appeal against a colleague’s decision',
    office: [
      {
        command: 'claims uphold',
        summary: 'Uphold an appeal with a better decision',
        preset: { outcome: 'upheld' },
      },
      command(figures, 'decline', 'Decline an appeal', { outcome: 'declined' }, ['reason']),
    ],
    access: decider,
    body: joi.object({ outcome: field.oneOf(['upheld', 'declined']).required(), ...figures }),
    async handler(ctx) {
      const { record: claim, body } = ctx;
      checkVersion(claim, body.version);
      if (claim.appealStatus !== 'open' || !claim.decision) throw conflict('noOpenAppeal');
      const decide = body.outcome === 'upheld' ? grant : declineAppeal;
      return presentClaim(ctx, await decide(ctx, claim, body));
    },
  },
  {
    method: 'POST',
    url: '/staff/claims/:id/assignee',
    summary: 'Give a claim to an agent',
    office: 'claims assign',
    access: decider,
    body: joi.object({ assignee: assigneeField().default('me'), version }),
    async handler(ctx) {
      const { db, record: claim, body } = ctx;
      checkVersion(claim, body.version);
      const { id, memberId, reference } = claim;
      const changes = {
        assigneeId: await assigneeNamed(ctx, body.assignee),
        version: claim.version + 1,
      };
      await db.updateTable('claims').set(changes).where('id', '=', id).execute();
      ctx.audit('claim.assigned', { subjectId: id, memberId, data: { reference, ...changes } });
      return { id, reference, ...changes };
    },
  },
  {
    method: 'POST',
    url: '/staff/claims/:id/notes',
    summary: 'Add an internal note, which the member never sees',
    office: 'claims note',
    status: 201,
    access: reader,
    body: joi.object({ text: field.text(2000).required() }),
    async handler({ db, record, actor, body, now, audit }) {
      const note = { claimId: record.id, author: actor.name, text: body.text, createdAt: now };
      await db.insertInto('claimNotes').values(note).execute();
      const { id: subjectId, memberId, reference } = record;
      audit('claim.noted', { subjectId, memberId, data: { reference } });
      return note;
    },
  },
];
