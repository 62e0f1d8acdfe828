import { MODES, serviceField } from '@rafiq/rules/booking/appointment';
import { DAY } from '@rafiq/rules/common/calendar';
import { field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { signedIn, staff } from '../core/access.js';
import { badField, conflict } from '../core/errors.js';
import { listQuery, page, wholeList } from '../core/page.js';
import { providerNamed } from '../providers/queries.js';
import { setSlotState } from './service.js';

/** How far ahead members can see slots. */
const HORIZON = 60 * DAY;

const openSlots = ({ db, now, query }) =>
  db
    .selectFrom('slots')
    .innerJoin('providers', 'providers.id', 'slots.providerId')
    .where('state', '=', sql.lit('open'))
    .where(sql.ref('active'))
    .where('start', '>', now)
    .where('start', '<', new Date(now.getTime() + HORIZON))
    .where(eb => {
      const { providerId, mode, service } = query;
      return eb.and({ providerId, mode, service });
    });

/** Hops through the index from one pair to the next, so its cost does not grow with the slots. */
async function servicesOffered(ctx) {
  const free = openSlots(ctx)
    .select('slots.id')
    .where(sql`(mode, service) = (pair.mode, pair.service)`);
  const { rows } = await sql`
    with recursive pair as (
      (select mode, service from slots where state = 'open' order by mode, service limit 1)
      union all
      select later.* from pair, lateral (
        select mode, service from slots
        where state = 'open' and (mode, service) > (pair.mode, pair.service)
        order by mode, service limit 1
      ) later
    )
    select pair.* from pair, lateral ${free.limit(sql.lit(1))} free
  `.execute(ctx.db);
  return rows;
}

const filters = { providerId: field.id(), mode: field.oneOf(MODES), service: serviceField() };
const byStart = { by: ['start', 'slots.id'], order: 'asc' };

export default [
  {
    method: 'GET',
    url: '/slots/services',
    summary: 'Each mode and service that has a free slot in the next 60 days',
    access: signedIn,
    query: listQuery({ providerId: filters.providerId }),
    handler: async ctx => wholeList(await servicesOffered(ctx), ctx.query),
  },
  {
    method: 'GET',
    url: '/slots/providers',
    summary: 'The providers with a free slot, soonest first',
    access: signedIn,
    query: listQuery(filters),
    handler(ctx) {
      const offering = openSlots(ctx)
        .select(['providers.id', 'name', 'nameAr', 'city', 'cityAr', 'tier'])
        .select(eb => eb.fn.min('start').as('nextStart'))
        .groupBy('providers.id');
      return page(ctx.db.selectFrom(offering.as('offering')).selectAll(), ctx.query, {
        by: ['nextStart', 'id'],
        order: 'asc',
      });
    },
  },
  {
    method: 'GET',
    url: '/slots',
    summary: 'Free slots, soonest first',
    access: signedIn,
    query: listQuery(filters),
    handler: ctx => page(openSlots(ctx).selectAll('slots'), ctx.query, byStart),
  },
  {
    method: 'GET',
    url: '/staff/slots',
    summary: 'A provider’s coming slots',
    office: { command: 'slots list', columns: ['id', 'start', 'mode', 'service', 'state'] },
    access: staff(['care']),
    audited: false,
    query: listQuery({ providerId: field.text(100).required().description('Its id or code') }),
    async handler({ db, now, query }) {
      const { id } = await providerNamed(db, query.providerId);
      const slots = db
        .selectFrom('slots')
        .selectAll()
        .where('providerId', '=', id)
        .where('start', '>', now);
      return page(slots, query, byStart);
    },
  },
  {
    method: 'POST',
    url: '/staff/slots',
    summary: 'Open a slot for one patient. Two at the same time take two patients.',
    office: 'slots add',
    access: staff(['care']),
    creates: { table: 'slots', answer: (ctx, slot) => slot },
    body: joi.object({
      id: field.id(),
      providerId: field.text(100).required().description('Its id or code'),
      mode: filters.mode.required(),
      service: filters.service.required().description('A specialty, or vaccination'),
      start: field.instant().required(),
    }),
    async handler({ db, now, body, id }) {
      if (body.start <= now) throw badField('start', 'slotInPast');
      const provider = await providerNamed(db, body.providerId);
      return db
        .insertInto('slots')
        .values({ ...body, id, providerId: provider.id })
        .returningAll()
        .executeTakeFirst();
    },
  },
  {
    method: 'POST',
    url: '/staff/slots/:id/withdraw',
    summary: 'Take a free slot off the list',
    office: 'slots withdraw',
    access: staff(['care'], { table: 'slots' }),
    async handler({ db, record }) {
      if (record.state === 'booked') throw conflict('slotBooked');
      await setSlotState(db, record.id, 'withdrawn');
      return { ...record, state: 'withdrawn' };
    },
  },
];
