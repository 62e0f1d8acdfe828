import { toMajor } from '@rafiq/rules/common/money';
import { sql } from 'kysely';

/**
 * A cover's Table of Benefits, with amounts in minor units. A benefit keeps its id from year to
 * year; its terms are the latest that began by the cover's start, and its use is counted per cover.
 */
export async function benefitsOf(db, cover) {
  const { rows } = await sql`
    select b.id, b.category, b.category_ar, b.name, b.name_ar,
      t.limit_amount, t.currency, t.copay_pct, t.needs_pre_approval, coalesce(u.used, 0) as used
    from benefits b
    cross join lateral (
      select * from benefit_terms where benefit_id = b.id and period_start <= ${cover.startDate}
      order by period_start desc limit 1
    ) t
    left join benefit_usage u on u.benefit_id = b.id and u.cover_id = ${cover.id}
    where b.policy_no = ${cover.policyNo}
    order by b.seq
  `.execute(db);
  return rows.map(row => ({
    ...row,
    policyId: cover.id,
    remaining: Math.max(0, row.limitAmount - row.used),
  }));
}

export const presentBenefit = benefit => ({
  ...benefit,
  limitAmount: toMajor(benefit.limitAmount, benefit.currency),
  used: toMajor(benefit.used, benefit.currency),
  remaining: toMajor(benefit.remaining, benefit.currency),
});
