import { toMajor } from '@rafiq/rules/common/money';
import { field, joi } from '@rafiq/rules/common/schema';
import { signedIn, staff } from '../core/access.js';
import { notFound } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { renderPdf } from '../core/pdf/index.js';
import { memberNamed, selectMembers } from '../members/queries.js';
import { statementOf } from './document.js';
import { selectMonths, totalsOf } from './queries.js';
import texts from './texts.js';

const MONTH = /^2\d{3}-(0[1-9]|1[0-2])$/;

async function download(ctx, userId) {
  const { month } = ctx.params;
  const family = await selectMembers(ctx.db).where('userId', '=', userId).execute();
  const statement = MONTH.test(month) && (await statementOf(ctx, family, month));
  if (!statement) throw notFound();
  return renderPdf(ctx, statement);
}

const routes = [
  {
    method: 'GET',
    url: '/statements',
    summary: 'The family’s statements, one for each month with a claim or a transfer',
    access: signedIn,
    query: listQuery(),
    handler: ({ actor, query, ...ctx }) =>
      page(
        selectMonths(
          ctx,
          actor.family.map(({ id }) => id),
        ),
        query,
        {
          by: ['month'],
          present: ({ month, claimCount, transfers }) => ({
            id: month,
            userId: actor.id,
            month,
            fileUrl: `/statements/${month}`,
            claimCount,
            paid: totalsOf(transfers).map(({ amount, currency }) => ({
              amount: toMajor(amount, currency),
              currency,
            })),
          }),
        },
      ),
  },
  {
    method: 'GET',
    url: '/statements/:month',
    summary: 'A month’s statement (YYYY-MM) as a PDF, in the Accept-Language',
    access: signedIn,
    handler: ctx => download(ctx, ctx.actor.id),
  },
  {
    method: 'GET',
    url: '/staff/statements/:month',
    summary: 'The statement of a member’s family for a month (YYYY-MM), as they see it',
    office: 'members statement',
    access: staff(['claims', 'support']),
    query: joi.object({ memberId: field.text(64).required() }),
    async handler(ctx) {
      ctx.member = await memberNamed(ctx.db, ctx.query.memberId);
      return download(ctx, ctx.member.userId);
    },
  },
];

export default { routes, texts: [texts] };
