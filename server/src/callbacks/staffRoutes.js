import { field, joi } from '@rafiq/rules/common/schema';
import { staff } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import { selectMembers } from '../members/queries.js';
import {
  agentsCallback,
  logAttempt,
  rankAt,
  selectForAgent,
  setStatus,
  take,
  takeNext,
  TEAMS,
} from './queue.js';
import { presentCallback, withTimelines } from './records.js';

const oneCallback = staff(TEAMS, { table: 'callbacks', byReference: true });

/** All that an agent needs before dialling: the request, its history and who is who. */
async function briefing(ctx, callback) {
  const [detail] = await withTimelines(ctx, [callback]);
  const family = await selectMembers(ctx.db).where('userId', '=', callback.userId).execute();
  const named = member => member && `${member.fullName} (${member.memberNo})`;
  return {
    ...detail,
    caller: named(family.find(({ relation }) => relation === 'self')),
    about: named(family.find(({ id }) => id === callback.aboutId)),
  };
}

function list(ctx) {
  const { status } = ctx.query;
  const present = callback => presentCallback(ctx, callback);
  const rows = selectForAgent(ctx).where('status', '=', status);
  if (status !== 'open') return page(rows, ctx.query, { by: ['windowEnd', 'id'], present });
  const queue = ctx.db.selectFrom(rows.select(rankAt(ctx.now).as('rank')).as('queue')).selectAll();
  return page(queue, ctx.query, { by: ['rank', 'windowEnd', 'id'], order: 'asc', present });
}

export default [
  {
    method: 'GET',
    url: '/staff/callbacks',
    summary: 'Your team’s requests; open ones by urgency, then time',
    office: {
      command: 'callbacks list',
      columns: [
        'reference',
        'stage',
        'topic',
        'recordReference',
        'windowStart',
        'windowEnd',
        'language',
        'urgent',
        'identityCheck',
      ],
    },
    access: staff(TEAMS),
    query: listQuery({ status: field.oneOf(['open', 'called', 'closed']).default('open') }),
    handler: list,
  },
  {
    method: 'POST',
    url: '/staff/callbacks/next',
    summary: 'Take the next request that is due',
    office: 'callbacks next',
    access: staff(TEAMS),
    body: joi.object({ language: field.language().description('Only calls in this language') }),
    handler: async ctx => briefing(ctx, await takeNext(ctx, ctx.body)),
  },
  {
    method: 'GET',
    url: '/staff/callbacks/:id',
    summary: 'A request with its history',
    office: 'callbacks show',
    access: oneCallback,
    handler: ctx => briefing(ctx, agentsCallback(ctx, { acting: false })),
  },
  {
    method: 'POST',
    url: '/staff/callbacks/:id/take',
    summary: 'Take one request, or keep yours for longer',
    office: 'callbacks take',
    access: oneCallback,
    handler: async ctx => briefing(ctx, await take(ctx, agentsCallback(ctx))),
  },
  {
    method: 'POST',
    url: '/staff/callbacks/:id/attempts',
    summary: 'Log a call. No answer books a retry twice, then closes the request.',
    office: [
      {
        command: 'callbacks reached',
        preset: { result: 'reached' },
        summary: 'Log an answered call',
      },
      { command: 'callbacks no-answer', preset: { result: 'no_answer' } },
    ],
    access: oneCallback,
    body: joi.object({ result: field.oneOf(['reached', 'no_answer']).required() }),
    handler: async ctx =>
      presentCallback(ctx, await logAttempt(ctx, agentsCallback(ctx), ctx.body)),
  },
  {
    method: 'POST',
    url: '/staff/callbacks/:id/status',
    summary: 'Give a request back to the queue, mark it called, or close it',
    office: [
      { command: 'callbacks close', preset: { status: 'closed' }, summary: 'Close a request' },
      {
        command: 'callbacks release',
        preset: { status: 'open', outcome: undefined },
        summary: 'Give a request back to the queue',
      },
    ],
    access: oneCallback,
    body: joi.object({
      status: field.oneOf(['open', 'called', 'closed']).required(),
      outcome: field
        .oneOf(['resolved', 'unreachable', 'cancelled'])
        .empty(null)
        .description(
          'Why it is closed; resolved if left out. With open, unreachable logs no answer.',
        ),
    }),
    handler: async ctx => presentCallback(ctx, await setStatus(ctx, agentsCallback(ctx), ctx.body)),
  },
];
