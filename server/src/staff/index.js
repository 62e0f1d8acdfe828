import { field, joi } from '@rafiq/rules/common/schema';
import { ROLES, staff } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import { issueToken } from './tokens.js';

const COLUMNS = ['id', 'name', 'roles', 'createdAt', 'revokedAt'];

const routes = [
  {
    method: 'POST',
    url: '/staff/tokens',
    summary: 'Issue a token to a person or a system. It is shown only this once.',
    office: 'tokens issue',
    access: staff(['admin']),
    body: joi.object({
      name: field.text(100).required(),
      roles: joi.array().items(field.oneOf(ROLES)).min(1).unique().required(),
    }),
    status: 201,
    handler: ctx => issueToken(ctx, ctx.body),
  },
  {
    method: 'GET',
    url: '/staff/tokens',
    summary: 'List staff tokens',
    office: 'tokens list',
    access: staff(['admin']),
    query: listQuery(),
    handler: ({ db, query }) => page(db.selectFrom('staffTokens').select(COLUMNS), query),
  },
  {
    method: 'DELETE',
    url: '/staff/tokens/:id',
    summary: 'Revoke a token',
    office: 'tokens revoke',
    access: staff(['admin'], { table: 'staffTokens' }),
    handler: ({ db, now, record }) =>
      db
        .updateTable('staffTokens')
        .set({ revokedAt: record.revokedAt ?? now })
        .where('id', '=', record.id)
        .returning(COLUMNS)
        .executeTakeFirst(),
  },
];

export default { routes };
