import { callbackSchema, moveSchema } from '@rafiq/rules/callbacks/schemas';
import { ofMember, ofRecord, signedIn } from '../core/access.js';
import { listQuery, page, wholeList } from '../core/page.js';
import { presentCallback, withTimelines } from './records.js';
import { offeredWindows } from './schedule.js';
import { cancelCallback, moveCallback, requestCallback } from './service.js';

// A call is the user's own, whomever it is about, so it needs no dependent's consent.
const ownCallback = ofRecord('callbacks');

export default [
  {
    method: 'GET',
    url: '/callbacks/slots',
    summary: 'The windows that still have room, and in `soonest` the earliest promise',
    access: signedIn,
    query: listQuery(),
    async handler(ctx) {
      const { items, soonest } = await offeredWindows(ctx);
      return { ...wholeList(items, ctx.query), soonest };
    },
  },
  {
    method: 'GET',
    url: '/callbacks',
    summary: 'The user’s callback requests with their history, newest first',
    access: signedIn,
    query: listQuery(),
    async handler(ctx) {
      const own = ctx.db.selectFrom('callbacks').selectAll().where('userId', '=', ctx.actor.id);
      const { items, nextCursor } = await page(own, ctx.query);
      return { items: await withTimelines(ctx, items), nextCursor };
    },
  },
  {
    method: 'POST',
    url: '/callbacks',
    summary: 'Ask for a call. Asking again about the same topic and record gives the open request.',
    access: ofMember({ consentFree: true }),
    body: callbackSchema,
    creates: { table: 'callbacks', answer: presentCallback },
    async handler(ctx) {
      const { id, actor, member, body } = ctx;
      const wish = { ...body, id, userId: actor.id, memberId: member.id };
      return presentCallback(ctx, await requestCallback(ctx, wish));
    },
  },
  {
    method: 'GET',
    url: '/callbacks/:id',
    summary: 'A callback request with its history',
    access: ownCallback,
    handler: async ctx => (await withTimelines(ctx, [ctx.record]))[0],
  },
  {
    method: 'POST',
    url: '/callbacks/:id/move',
    summary: 'Move an open request to another window',
    access: ownCallback,
    body: moveSchema,
    handler: async ctx => presentCallback(ctx, await moveCallback(ctx, ctx.record, ctx.body)),
  },
  {
    method: 'POST',
    url: '/callbacks/:id/cancel',
    summary: 'Cancel a request, which frees its place',
    access: ownCallback,
    handler: async ctx => presentCallback(ctx, await cancelCallback(ctx, ctx.record)),
  },
];
