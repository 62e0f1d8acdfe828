import { field, joi } from '@rafiq/rules/common/schema';
import { ofMember, ofRecord } from '../core/access.js';
import { listQuery, page, wholeList } from '../core/page.js';
import { acknowledge, presentStep, programsOf, tickStep } from './service.js';

const byMember = listQuery({ memberId: field.id() });

export default [
  {
    method: 'GET',
    url: '/programs',
    summary: 'The care programs that members are enrolled in, with their steps',
    access: ofMember(),
    query: byMember,
    handler: async ({ db, memberIds, query }) => wholeList(await programsOf(db, memberIds), query),
  },
  {
    method: 'PUT',
    url: '/steps/:id',
    summary: 'Tick a step off, or undo that',
    access: ofRecord('steps'),
    body: joi.object({ done: joi.boolean().required() }),
    handler: async ctx => presentStep(await tickStep(ctx, ctx.record, ctx.body.done)),
  },
  {
    method: 'GET',
    url: '/interventions',
    summary: 'A member’s guidance from the care team, newest first',
    access: ofMember(),
    query: byMember,
    handler: ({ db, member, query }) =>
      page(db.selectFrom('interventions').selectAll().where('memberId', '=', member.id), query, {
        by: ['seq'],
      }),
  },
  {
    method: 'POST',
    url: '/interventions/:id/acknowledge',
    summary: 'Tell the care team that their guidance was read',
    access: ofRecord('interventions'),
    handler: ctx => acknowledge(ctx, ctx.record),
  },
];
