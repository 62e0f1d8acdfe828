import { formatDate } from '@rafiq/rules/common/dates';
import { field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { remainingCover } from '../benefits/queries.js';
import { ofRecord, staff } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { listQuery, wholeList } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import texts from './texts.js';

const ENDS_ON_A_DATE = ['joined', 'renewed', 'shortened', 'extended'];

/** One statement for the whole import. A new period's changes take its start; others, today. */
const membersImported = ({ db, today }, changes) =>
  sql`
    insert into cover_history (member_id, policy_no, date, kind, was, became)
    select c.member_id, c.policy_no,
      case when c.is_new_cover then c.start_date else ${today}::date end, e.kind, e.was, e.became
    from ${changes} c cross join lateral (values
      ('joined', null, c.end_date::text, c.is_new_cover and c.old_end_date is null),
      ('renewed', null, c.end_date::text, c.is_new_cover and c.old_end_date is not null),
      ('shortened', c.old_end_date::text, c.end_date::text,
        not c.is_new_cover and c.end_date < c.old_end_date),
      ('extended', c.old_end_date::text, c.end_date::text,
        not c.is_new_cover and c.end_date > c.old_end_date),
      ('class', c.old_class, c.class, c.class <> c.old_class),
      ('networkTier', c.old_network_tier, c.network_tier, c.network_tier <> c.old_network_tier),
      ('suspended', null, null, c.suspended and (c.is_new_cover or not c.old_suspended)),
      ('resumed', null, null, not c.is_new_cover and c.old_suspended and not c.suspended)
    ) e (kind, was, became, happened)
    where e.happened
  `.execute(db);

/** Newest first. A change that befell several of these members at once is one entry. */
async function historyOf({ db, translate }, memberIds, policyNo) {
  const same = ['policyNo', 'date', 'kind', 'was', 'became'];
  const rows = await db
    .selectFrom('coverHistory')
    .select(same)
    .select(sql`json_agg(distinct member_id)`.as('memberIds'))
    .where(anyOf('memberId', memberIds))
    .$if(Boolean(policyNo), select => select.where('policyNo', '=', policyNo))
    .groupBy(same)
    .orderBy('date', 'desc')
    .orderBy(sql`max(seq)`, 'desc')
    .execute();
  const describe = (row, language) => {
    const date = ENDS_ON_A_DATE.includes(row.kind) && formatDate(row.became, language);
    return translate[language](`history.${row.kind}`, { ...row, date });
  };
  return rows.map(row => ({ ...row, change: describe(row, 'en'), changeAr: describe(row, 'ar') }));
}

const routes = [
  {
    method: 'GET',
    url: '/policies/:id/benefits',
    summary: 'The Table of Benefits of one policy period, past or present',
    access: ofRecord('covers'),
    query: listQuery(),
    handler: async ({ db, record, query }) => wholeList(await remainingCover(db, record), query),
  },
  {
    method: 'GET',
    url: '/policies/:id/history',
    summary: 'The family’s periods and changes under this policy number, newest first',
    access: ofRecord('covers'),
    query: listQuery(),
    async handler(ctx) {
      const family = ctx.actor.family.map(({ id }) => id);
      const entries = await historyOf(ctx, family, ctx.record.policyNo);
      return wholeList(
        entries.map(entry => ({ policyId: ctx.record.id, ...entry })),
        ctx.query,
      );
    },
  },
  {
    method: 'GET',
    url: '/staff/history',
    summary: 'A member’s insurance history',
    office: { command: 'members history', columns: ['date', 'policyNo', 'change'] },
    access: staff(['claims', 'support', 'admin']),
    query: joi.object({ memberId: field.text(64).required() }),
    async handler(ctx) {
      const { id } = await memberNamed(ctx.db, ctx.query.memberId);
      return { ...wholeList(await historyOf(ctx, [id])), memberId: id };
    },
  },
];

export default { routes, texts: [texts], hooks: { membersImported } };
