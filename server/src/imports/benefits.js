import { randomUUID } from 'node:crypto';
import { foldSearch } from '@rafiq/rules/common/input';
import { field, joi } from '@rafiq/rules/common/schema';

const EVERY_PERIOD = '1900-01-01';

export const row = joi.object({
  policyNo: field.text(64).required(),
  periodStart: field.date().default(EVERY_PERIOD),
  category: field.text().required(),
  categoryAr: field.text(),
  name: field.text().required(),
  nameAr: field.text(),
  limitAmount: field.money({ allowZero: true }).required(),
  currency: field.currency().required(),
  copayPct: joi.number().min(0).max(100).required(),
  needsPreApproval: joi.boolean().required(),
});

export const comesFirst = () => true;

/** Stores one row, and says whether its benefit is new. */
export async function apply(
  { db },
  { periodStart, limitAmount, currency, copayPct, needsPreApproval, ...names },
) {
  const id = randomUUID();
  const benefit = await db
    .insertInto('benefits')
    .values({ id, key: foldSearch(`${names.category}/${names.name}`), ...names })
    .onConflict(found => found.columns(['policyNo', 'key']).doUpdateSet(names))
    .returning('id')
    .executeTakeFirst();
  const terms = { limitAmount, currency, copayPct, needsPreApproval };
  await db
    .insertInto('benefitTerms')
    .values({ benefitId: benefit.id, periodStart, ...terms })
    .onConflict(found => found.columns(['benefitId', 'periodStart']).doUpdateSet(terms))
    .execute();
  return benefit.id === id;
}
