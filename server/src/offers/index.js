import { field, joi } from '@rafiq/rules/common/schema';
import { signedIn, staff } from '../core/access.js';
import { badField } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { seed } from './demo.js';

const CATEGORIES = ['fitness', 'nutrition', 'optical', 'pharmacy', 'other'];

const currentOffers = ({ db, today, query }) =>
  page(db.selectFrom('offers').selectAll().where('validTo', '>=', today), query, {
    by: ['validTo', 'id'],
    order: 'asc',
  });

const routes = [
  {
    method: 'GET',
    url: '/offers',
    summary: 'Offers that are still valid, with their terms and codes, ending soonest first',
    access: signedIn,
    query: listQuery(),
    handler: currentOffers,
  },
  {
    method: 'GET',
    url: '/staff/offers',
    summary: 'The offers that members see',
    office: { command: 'offers list', columns: ['id', 'title', 'partner', 'code', 'validTo'] },
    access: staff(['admin']),
    audited: false,
    query: listQuery(),
    handler: currentOffers,
  },
  {
    method: 'POST',
    url: '/staff/offers',
    summary: 'Publish an offer',
    office: 'offers add',
    access: staff(['admin']),
    body: joi.object({
      id: field.id(),
      category: field.oneOf(CATEGORIES).default('other'),
      title: field.text().required(),
      titleAr: field.text(),
      partner: field.text().required(),
      partnerAr: field.text(),
      terms: field.text(2000).required(),
      termsAr: field.text(2000),
      code: field.text(40).required(),
      validTo: field.date().required().description('The last day on which it can be used'),
    }),
    creates: { table: 'offers', answer: (ctx, offer) => offer },
    handler({ db, id, body, today }) {
      if (body.validTo < today) throw badField('validTo', 'offerEnded');
      return db
        .insertInto('offers')
        .values({ ...body, id })
        .returningAll()
        .executeTakeFirst();
    },
  },
  {
    method: 'DELETE',
    url: '/staff/offers/:id',
    summary: 'Take an offer down before its last day',
    office: 'offers remove',
    access: staff(['admin'], { table: 'offers' }),
    handler: ({ db, record }) =>
      db.deleteFrom('offers').where('id', '=', record.id).returning('id').executeTakeFirst(),
  },
];

const texts = {
  errors: {
    offerEnded: {
      en: 'This date has passed, so no member would see the offer.',
      ar: 'مضى هذا التاريخ، فلن يظهر العرض لأي عضو.',
    },
  },
};

export default { routes, texts: [texts], demo: { order: 72, seed } };
