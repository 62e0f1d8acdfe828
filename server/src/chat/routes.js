import { messageSchema } from '@rafiq/rules/chat/schemas';
import { field } from '@rafiq/rules/common/schema';
import { ofMember, signedIn, staff } from '../core/access.js';
import { listQuery, page, wholeList } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import {
  careThreadOf,
  messagesOf,
  ofThread,
  prepareReply,
  presentThread,
  sendAsCareTeam,
  sendAsMember,
  threadsOf,
  updateThread,
} from './service.js';

const sending = { prepare: prepareReply, handler: sendAsMember };
const memberId = field.text(64).required().description('A member’s id or membership number');

export const events = [
  {
    ...sending,
    event: 'chat.send',
    access: signedIn,
    body: messageSchema.keys({ threadId: field.id().required() }),
  },
];

export const routes = [
  {
    method: 'GET',
    url: '/threads',
    summary: 'A member’s conversations with the companion and with the care team',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: async ({ db, member, query }) =>
      wholeList((await threadsOf(db, member.id)).map(presentThread), query),
  },
  {
    method: 'GET',
    url: '/threads/:id/messages',
    summary: 'A conversation’s messages, newest first',
    access: ofThread,
    query: listQuery(),
    handler: ctx => messagesOf(ctx, ctx.record),
  },
  {
    ...sending,
    method: 'POST',
    url: '/threads/:id/messages',
    summary: 'Send a message, as the socket’s chat.send does',
    access: ofThread,
    status: 201,
    body: messageSchema,
  },
  {
    method: 'POST',
    url: '/threads/:id/read',
    summary: 'Record that a conversation was read',
    access: ofThread,
    audited: false,
    handler: async ({ db, record }) => presentThread(await updateThread(db, record, { unread: 0 })),
  },
  {
    method: 'GET',
    url: '/staff/care-chat/waiting',
    summary: 'Members whose message has no answer yet, longest waiting first',
    office: { command: 'chat waiting', columns: ['memberNo', 'fullName', 'waitingSince'] },
    access: staff(['care']),
    query: listQuery(),
    handler: ({ db, query }) =>
      page(
        db
          .selectFrom('threads')
          .innerJoin('members', 'members.id', 'threads.memberId')
          .select(['threads.id', 'memberId', 'memberNo', 'fullName', 'waitingSince'])
          .where('waitingSince', 'is not', null),
        query,
        { by: ['waitingSince', 'threads.id'], order: 'asc' },
      ),
  },
  {
    method: 'GET',
    url: '/staff/care-chat/messages',
    summary: 'A member’s conversation with the care team, newest first',
    office: { command: 'chat read', columns: ['sentAt', 'senderRole', 'senderName', 'body'] },
    access: staff(['care']),
    query: listQuery({ memberId }),
    async handler(ctx) {
      ctx.member = await memberNamed(ctx.db, ctx.query.memberId);
      return messagesOf(ctx, await careThreadOf(ctx.db, ctx.member.id));
    },
  },
  {
    method: 'POST',
    url: '/staff/care-chat/messages',
    summary: 'Write to a member as the care team',
    office: 'chat send',
    access: staff(['care']),
    creates: { table: 'chatMessages', answer: (ctx, message) => message },
    body: messageSchema.keys({
      memberId,
      senderName: field
        .text(100)
        .description('The name that the member sees; the token’s if left out'),
    }),
    handler: async ctx =>
      sendAsCareTeam(ctx, await memberNamed(ctx.db, ctx.body.memberId), ctx.body),
  },
];
