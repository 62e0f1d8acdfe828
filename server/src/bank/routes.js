import { bankAccountSchema, ibanField } from '@rafiq/rules/bank/schemas';
import { field, joi } from '@rafiq/rules/common/schema';
import { signedIn, staff } from '../core/access.js';
import { notFound } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { bankAccountOf, presentAccount, reviewBankAccount, saveBankAccount } from './service.js';

export default [
  {
    method: 'GET',
    url: '/bank-account',
    summary: 'The account that cash claims are paid to; 404 until there is one',
    access: signedIn,
    async handler(ctx) {
      const account = await bankAccountOf(ctx.db, ctx.actor.id);
      if (!account) throw notFound();
      return presentAccount(ctx, account);
    },
  },
  {
    method: 'PUT',
    url: '/bank-account',
    summary: 'Save bank details. A change is pending until staff verify it.',
    access: signedIn,
    body: bankAccountSchema,
    handler: async ctx => presentAccount(ctx, await saveBankAccount(ctx, ctx.body)),
  },
  {
    method: 'GET',
    url: '/staff/bank-accounts',
    summary: 'Bank accounts by status, longest waiting first',
    office: {
      command: 'bank list',
      columns: ['userId', 'holderName', 'bankName', 'iban', 'status'],
    },
    access: staff(['claims']),
    query: listQuery({
      status: field.oneOf(['pending', 'verified', 'rejected']).default('pending'),
    }),
    handler: ctx =>
      page(
        ctx.db.selectFrom('bankAccounts').selectAll().where('status', '=', ctx.query.status),
        ctx.query,
        {
          by: ['updatedAt', 'userId'],
          order: 'asc',
          present: account => presentAccount(ctx, account),
        },
      ),
  },
  {
    method: 'POST',
    url: '/staff/bank-accounts/:userId/status',
    summary: 'Verify or reject a bank account, naming the IBAN that was checked',
    office: [
      { command: 'bank verify', preset: { status: 'verified' } },
      { command: 'bank reject', preset: { status: 'rejected' } },
    ],
    access: staff(['claims']),
    body: joi.object({
      status: field.oneOf(['verified', 'rejected', 'pending']).required(),
      iban: ibanField().required(),
    }),
    handler: async ctx =>
      presentAccount(ctx, await reviewBankAccount(ctx, ctx.params.userId, ctx.body)),
  },
];
