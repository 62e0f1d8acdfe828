import { rateField } from '@rafiq/rules/claims/schemas';
import { field, joi } from '@rafiq/rules/common/schema';
import { REASONS } from '@rafiq/rules/reasons/catalogue';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { ROLES, staff } from '../core/access.js';
import { badField } from '../core/errors.js';
import { listQuery, page, wholeList } from '../core/page.js';

export default [
  {
    method: 'GET',
    url: '/staff/reasons',
    summary: 'The catalogue of reasons, as members read them in both languages',
    office: { command: 'reasons list', columns: ['code', 'uses', 'text'] },
    access: staff(ROLES),
    audited: false,
    handler: () =>
      wholeList(
        Object.entries(REASONS).map(([code, { uses }]) => ({ ...explainReason(code), uses })),
      ),
  },
  {
    method: 'GET',
    url: '/staff/exchange-rates',
    summary: 'Published exchange rates, newest first',
    office: 'rates list',
    access: staff(['claims']),
    audited: false,
    query: listQuery({ currency: field.currency() }),
    handler: ({ db, query }) =>
      page(
        db
          .selectFrom('exchangeRates')
          .selectAll()
          .$if(Boolean(query.currency), select => select.where('currency', '=', query.currency)),
        query,
        { by: ['validFrom', 'currency', 'toCurrency'] },
      ),
  },
  {
    method: 'PUT',
    url: '/staff/exchange-rates',
    summary: 'Publish the rate for services on a day, or in a range of days',
    office: 'rates set',
    access: staff(['claims']),
    body: joi.object({
      currency: field.currency().required(),
      toCurrency: field.currency().description('The insurer’s currency, if left out'),
      rate: rateField().required().description('toCurrency per unit of currency'),
      validFrom: field.date().required(),
      validTo: field.date().description('The same day, if left out'),
    }),
    async handler({ db, body, config, audit }) {
      const rate = { toCurrency: config.currency, validTo: body.validFrom, ...body };
      if (rate.validTo < rate.validFrom)
        throw badField('validTo', 'tooSmall', { limit: rate.validFrom });
      if (rate.currency === rate.toCurrency) throw badField('currency', 'rateNeedless', rate);
      await db
        .insertInto('exchangeRates')
        .values(rate)
        .onConflict(found =>
          found.columns(['currency', 'toCurrency', 'validFrom']).doUpdateSet(rate),
        )
        .execute();
      audit('exchangeRate.set', { data: rate });
      return rate;
    },
  },
];
