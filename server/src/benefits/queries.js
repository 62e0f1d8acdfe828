import { payout } from '@rafiq/rules/claims/payout';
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

/**
 * A benefit with what its undecided claims would pay if approved in full. Those in another currency
 * are counted in `pendingClaims` but add no amount, since their rate is not yet known.
 */
function withPending(benefit, undecided) {
  const own = undecided.filter(({ benefitId }) => benefitId === benefit.id);
  const pending = own
    .filter(({ currency }) => currency === benefit.currency)
    .reduce((sum, claim) => sum + payout(claim, benefit).payable, 0);
  return {
    ...presentBenefit(benefit),
    pending: toMajor(Math.min(pending, benefit.remaining), benefit.currency),
    pendingClaims: own.length,
  };
}

/** A cover's benefits as members see them, in major units. */
export async function remainingCover(db, cover) {
  const [benefits, undecided] = await Promise.all([
    benefitsOf(db, cover),
    db
      .selectFrom('claims')
      .select(['benefitId', 'amount', 'currency'])
      .where('memberId', '=', cover.memberId)
      .where('coverId', '=', cover.id)
      .where(sql`is_open and decision is null`)
      .execute(),
  ]);
  return benefits.map(benefit => withPending(benefit, undecided));
}

/** Holds these benefits' use until the write ends, and gives it by benefit. Falsy ids are skipped. */
export async function lockUsage(db, coverId, benefitIds) {
  const ids = [...new Set(benefitIds.filter(Boolean))].sort();
  const rows = await db
    .insertInto('benefitUsage')
    .values(ids.map(benefitId => ({ coverId, benefitId, used: 0 })))
    .onConflict(found =>
      found.columns(['coverId', 'benefitId']).doUpdateSet({ used: sql`benefit_usage.used` }),
    )
    .returning(['benefitId', 'used'])
    .execute();
  return Object.fromEntries(rows.map(({ benefitId, used }) => [benefitId, used]));
}

export const addUsage = (db, coverId, benefitId, amount) =>
  db
    .updateTable('benefitUsage')
    .set({ used: sql`used + ${amount}` })
    .where('coverId', '=', coverId)
    .where('benefitId', '=', benefitId)
    .execute();
