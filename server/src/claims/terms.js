import { foldSearch } from '@rafiq/rules/common/input';
import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { benefitsOf } from '../benefits/queries.js';
import { badField } from '../core/errors.js';

/** Those of `benefits` with the category and name of one in another of the member's policies. */
async function namesakes(db, { memberId }, benefits, id) {
  const other = await db
    .selectFrom('benefits')
    .innerJoin('covers', 'covers.policyNo', 'benefits.policyNo')
    .select(['category', 'name'])
    .where('benefits.id', '=', id)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return benefits.filter(
    ({ category, name }) => category === other?.category && name === other.name,
  );
}

/**
 * The benefit of a cover with this id or name. This year's id also finds last year's benefit when
 * the renewal changed the policy number. Its refusal lists the choices.
 */
export async function benefitNamed(db, cover, named) {
  const benefits = await benefitsOf(db, cover);
  const wanted = foldSearch(named ?? '');
  let found = benefits.filter(({ id, name, nameAr }) =>
    [id, name, nameAr].some(text => text && foldSearch(text) === wanted),
  );
  if (!found.length && ID_PATTERN.test(named)) found = await namesakes(db, cover, benefits, named);
  if (found.length === 1) return found[0];
  const choices = found.length ? found.map(({ id }) => id) : benefits.map(({ name }) => name);
  throw badField('benefitId', named ? 'benefitUnknown' : 'benefitRequired', {
    choices: choices.join(', '),
  });
}

/** The rate that staff published for a day, if any. The newest start wins where two overlap. */
export async function publishedRate(db, currency, toCurrency, date) {
  const found = await db
    .selectFrom('exchangeRates')
    .select('rate')
    .where('currency', '=', currency)
    .where('toCurrency', '=', toCurrency)
    .where('validFrom', '<=', date)
    .where('validTo', '>=', date)
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
  return found?.rate ?? null;
}

/** The rate for a decision: staff's, the one that the claim had, or the published one. Never a guess. */
export async function rateFor(db, claim, benefit, given) {
  const { currency, serviceDate } = claim;
  if (currency === benefit.currency) {
    if (given && Number(given) !== 1) throw badField('rate', 'rateNeedless', { currency });
    return null;
  }
  const earlier = claim.payoutCurrency === benefit.currency ? claim.rate : null;
  const rate =
    given ?? earlier ?? (await publishedRate(db, currency, benefit.currency, serviceDate));
  if (!rate) throw badField('rate', 'rateRequired', { from: currency, to: benefit.currency });
  return rate;
}
