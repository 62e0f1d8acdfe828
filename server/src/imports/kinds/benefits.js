import { foldSearch } from '@rafiq/rules/common/input';
import { field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { cell } from '../read/cells.js';
import { changedFields, disagreements, fault, runAll } from '../sql.js';

const EVERY_PERIOD = `date '1900-01-01'`;

export const roles = ['admin'];

export const row = joi.object({
  policyNo: field.text(64).required(),
  periodStart: field.date(),
  category: field.text().required(),
  categoryAr: field.text(),
  name: field.text().required(),
  nameAr: field.text(),
  limitAmount: field.money({ allowZero: true }).required(),
  currency: field.currency().required(),
  copayPct: joi.number().min(0).max(100).required(),
  needsPreApproval: joi.boolean().required(),
});

export const cells = {
  policyNo: cell.code,
  periodStart: cell.date,
  limitAmount: cell.amount,
  copayPct: cell.percent,
  needsPreApproval: cell.yesNo,
};

export const table = {
  text: 'policyNo key category categoryAr name nameAr currency',
  date: 'periodStart',
  bigint: 'limitAmount',
  numeric: 'copayPct',
  boolean: 'needsPreApproval everyPeriod',
};

export const stage = (_, values) =>
  values.map(value => ({ ...value, key: foldSearch(`${value.category}/${value.name}`) }));

const NAMES = ['category', 'categoryAr', 'name', 'nameAr'];
const TERMS = ['limitAmount', 'currency', 'copayPct', 'needsPreApproval'];

/**
 * A row without a period belongs to its policy's current one, which began with the earliest cover
 * that has not ended, or else is the last to have ended. A policy's first table also stands for its
 * earlier periods, which would otherwise have none.
 */
export async function compare(ctx) {
  await sql`
    update incoming set period_start = policy.current_start,
      every_period = not exists (select from benefits where policy_no = policy.policy_no)
    from (
      select policy_no, coalesce(
        (select min(start_date) from covers where policy_no = p.policy_no and end_date >= least(
          ${ctx.today}, (select max(end_date) from covers where policy_no = p.policy_no)
        )),
        ${sql.raw(EVERY_PERIOD)}
      ) as current_start
      from (select distinct policy_no from incoming where period_start is null) p
    ) policy
    where incoming.policy_no = policy.policy_no and period_start is null
  `.execute(ctx.db);
  await runAll(
    ctx,
    `create temp table terms on commit drop as
    select distinct on (i.policy_no, i.key, i.period_start) i.*, b.id as benefit_id,
      t.currency as old_currency,
      ${changedFields('i', 'b', NAMES)} || ${changedFields('i', 't', TERMS)} as fields
    from incoming i left join benefits b using (policy_no, key)
    left join lateral (
      select * from benefit_terms where benefit_id = b.id and period_start <= i.period_start
      order by period_start desc limit 1
    ) t on true
    order by i.policy_no, i.key, i.period_start, i.line`,
  );
}

export const faults = () => [
  fault(
    'copayPct',
    'importCopayDecimals',
    sql`from incoming i where copay_pct <> round(copay_pct, 2)`,
  ),
  disagreements('policy_no, key, period_start', TERMS),
  fault(
    'currency',
    'importCurrencyInUse',
    sql`from terms i where currency <> old_currency and exists (
      select from covers c join benefit_usage u on u.cover_id = c.id
      where c.policy_no = i.policy_no and c.start_date >= i.period_start
        and u.benefit_id = i.benefit_id and u.used > 0
    )`,
    'old_currency',
  ),
];

export const outcome = sql`
  select line, policy_no || ' / ' || name as name, benefit_id is null as is_new, fields from terms`;

export const apply = ctx =>
  runAll(
    ctx,
    `insert into benefits as stored (id, policy_no, key, category, category_ar, name, name_ar)
    select gen_random_uuid(), policy_no, key, min(category), min(category_ar), min(name), min(name_ar)
    from incoming group by policy_no, key order by min(line)
    on conflict (policy_no, key) do update set category = excluded.category, name = excluded.name,
      category_ar = coalesce(excluded.category_ar, stored.category_ar),
      name_ar = coalesce(excluded.name_ar, stored.name_ar)`,
    `insert into benefit_terms
      (benefit_id, period_start, limit_amount, currency, copay_pct, needs_pre_approval)
    select distinct on (b.id, since) b.id, since, limit_amount, currency, copay_pct, needs_pre_approval
    from terms join benefits b using (policy_no, key),
      unnest(array[period_start, case when every_period then ${EVERY_PERIOD} end]) since
    where since is not null
    on conflict (benefit_id, period_start) do update set limit_amount = excluded.limit_amount,
      currency = excluded.currency, copay_pct = excluded.copay_pct,
      needs_pre_approval = excluded.needs_pre_approval`,
  );
