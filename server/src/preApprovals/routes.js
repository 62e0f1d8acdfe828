import { field } from '@rafiq/rules/common/schema';
import { replySchema } from '@rafiq/rules/preApprovals/schemas';
import { ofMember, ofRecord } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { listQuery, page } from '../core/page.js';
import { letterOf } from './letter.js';
import { presentAll, presentOne } from './present.js';
import { activeOn, selectPreApprovals } from './records.js';
import { receiveInformation } from './service.js';

export default [
  {
    method: 'GET',
    url: '/pre-approvals',
    summary: 'A member’s pre-approvals, or the family’s, newest first',
    access: ofMember(),
    query: listQuery({
      memberId: field.id(),
      view: field.oneOf(['active', 'past']).description('Active ones are pending or still usable'),
    }),
    async handler(ctx) {
      const { view } = ctx.query;
      const active = activeOn(ctx.today);
      const rows = selectPreApprovals(ctx.db)
        .where(anyOf('memberId', ctx.memberIds))
        .$if(view === 'active', select => select.where(active))
        .$if(view === 'past', select => select.where(eb => eb.not(active(eb))));
      const { items, nextCursor } = await page(rows, ctx.query);
      return { items: await presentAll(ctx, items), nextCursor };
    },
  },
  {
    method: 'GET',
    url: '/pre-approvals/:id',
    summary: 'A pre-approval with its services, expected share, claims and history',
    access: ofRecord('preApprovals'),
    handler: ctx => presentOne(ctx, ctx.record),
  },
  {
    method: 'GET',
    url: '/pre-approvals/:id/letter',
    summary: 'The approval letter as a PDF',
    access: ofRecord('preApprovals'),
    handler: letterOf,
  },
  {
    method: 'POST',
    url: '/pre-approvals/:id/reply',
    summary: 'Answer the insurer’s question, which starts the deadline again',
    access: ofRecord('preApprovals'),
    body: replySchema,
    handler: async ctx => presentOne(ctx, await receiveInformation(ctx, ctx.record, ctx.body)),
  },
];
