import { codeRequestSchema, codeVerifySchema } from '@rafiq/rules/auth/schemas';
import { joi } from '@rafiq/rules/common/schema';
import { anyone, signedIn, staff } from '../core/access.js';
import { badField } from '../core/errors.js';
import { identifiedBy } from '../members/queries.js';
import { sendSms } from '../sms/service.js';
import { issueCode, redeemCode } from './codes.js';
import { endSessions, readRefreshToken, refreshSession, startSession } from './sessions.js';

const refreshSchema = joi.object({ refreshToken: joi.string().max(200).required() });

const findPrincipal = ({ db, crypto }, identifier) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'users.phone'])
    .where('relation', '=', 'self')
    .where(identifiedBy(crypto, identifier))
    .orderBy('users.id')
    .executeTakeFirst();

export default [
  {
    method: 'POST',
    url: '/auth/otp/request',
    summary: 'Send a sign-in code. The answer is the same whether or not the identifier is known.',
    access: anyone,
    body: codeRequestSchema,
    status: 202,
    async handler(ctx) {
      const { identifier } = ctx.body;
      const code = await issueCode(ctx, `sign-in ${identifier}`);
      const user = await findPrincipal(ctx, identifier);
      if (user)
        await sendSms(ctx, {
          phone: user.phone,
          language: ctx.language,
          kind: 'signIn',
          params: { code },
        });
    },
  },
  {
    method: 'POST',
    url: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: anyone,
    body: codeVerifySchema,
    async handler(ctx) {
      const { identifier, code } = ctx.body;
      const user =
        (await redeemCode(ctx, `sign-in ${identifier}`, code)) &&
        (await findPrincipal(ctx, identifier));
      if (!user) return badField('code', 'codeWrong', {}, 401);
      await ctx.db
        .updateTable('users')
        .set({ language: ctx.language })
        .where('id', '=', user.id)
        .execute();
      ctx.audit('session.started', { subjectId: user.id });
      return startSession(ctx, user.id);
    },
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair',
    access: anyone,
    body: refreshSchema,
    handler: ctx => refreshSession(ctx, ctx.body.refreshToken),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to, and close its socket',
    access: anyone,
    body: refreshSchema,
    async handler(ctx) {
      const { id } = readRefreshToken(ctx.crypto, ctx.body.refreshToken);
      return { ended: await endSessions(ctx, ['id', '=', id]) };
    },
  },
  {
    method: 'POST',
    url: '/auth/sign-out-others',
    summary: 'End the user’s sign-ins on every other phone',
    access: signedIn,
    handler: async ctx => ({
      ended: await endSessions(
        ctx,
        ['userId', '=', ctx.actor.id],
        ['id', '<>', ctx.actor.sessionId],
      ),
    }),
  },
  {
    method: 'POST',
    url: '/staff/users/:id/sign-out',
    summary: 'Sign a user out everywhere, as for a lost phone',
    office: 'members sign-out',
    access: staff(['support', 'admin'], { table: 'users' }),
    handler: async ctx => ({ ended: await endSessions(ctx, ['userId', '=', ctx.record.id]) }),
  },
];
