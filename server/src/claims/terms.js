import { foldSearch } from '@rafiq/rules/common/input';
import { benefitsOf } from '../benefits/queries.js';
import { badField } from '../core/errors.js';

/** The benefit of a cover with this id or name. Its refusal lists the choices. */
export async function benefitNamed(db, cover, named) {
  const benefits = await benefitsOf(db, cover);
  const wanted = foldSearch(named ?? '');
  const found = benefits.filter(({ id, name, nameAr }) =>
    [id, name, nameAr].some(text => text && foldSearch(text) === wanted),
  );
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
