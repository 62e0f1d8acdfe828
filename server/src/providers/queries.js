import { randomUUID } from 'node:crypto';
import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { KM_PER_DEGREE } from '@rafiq/rules/providers/places';
import { providerRow, searchWords } from '@rafiq/rules/providers/provider';
import { sql } from 'kysely';
import { badField } from '../core/errors.js';
import { page } from '../core/page.js';

const EARTH_DIAMETER_KM = 12_742;

export function presentProvider({ searchText: _searchText, ...provider }) {
  return provider;
}

/** The great-circle distance from a point, to the nearest 10 metres. */
const distanceFrom = ({
  lat,
  lng,
}) => sql`round(100 * ${sql.lit(EARTH_DIAMETER_KM)} * asin(least(1, sqrt(
  sin(radians(lat - ${lat}) / 2) ^ 2 +
  cos(radians(lat)) * cos(radians(${lat})) * sin(radians(lng - ${lng}) / 2) ^ 2
)))) / 100`;

const anyCase = column => sql`lower(${sql.ref(column)})`;

/** A page of the network: nearest first when a position is given, else by name. */
export function searchProviders(db, query) {
  const { q = '', specialty, lat, lng, withinKm } = query;
  const located = lat !== undefined && lng !== undefined;
  if (!located && (lat ?? lng ?? withinKm) !== undefined) throw badField('lat', 'positionNeeded');

  let select = db.selectFrom('providers').selectAll().where(sql.ref('active'));
  for (const column of ['type', 'tier', 'city']) {
    if (query[column]) select = select.where(anyCase(column), '=', sql`lower(${query[column]})`);
  }
  for (const word of searchWords(q)) select = select.where('searchText', 'like', `%${word}%`);
  if (specialty) select = select.where(sql`${specialty} = any(specialties)`);
  if (!located)
    return page(select, query, { by: ['name', 'id'], order: 'asc', present: presentProvider });

  if (withinKm) {
    const band = withinKm / KM_PER_DEGREE;
    select = select
      .where('lat', '>=', lat - band)
      .where('lat', '<=', lat + band)
      .where(distanceFrom(query), '<=', withinKm);
  }
  const measured = select.select(distanceFrom(query).as('distanceKm')).as('measured');
  return page(db.selectFrom(measured).selectAll(), query, {
    by: ['distanceKm', 'id'],
    order: 'asc',
    present: presentProvider,
  });
}

/** The cities and tiers that the network has, for the search's filters. */
export async function filtersOf(db) {
  const listed = column =>
    db
      .selectFrom('providers')
      .where(sql.ref('active'))
      .where(column, 'is not', null)
      .groupBy(anyCase(column))
      .select(eb => eb.fn.min(column).as(column))
      .orderBy(anyCase(column));
  const [cities, tiers] = await Promise.all([
    listed('city')
      .select(eb => eb.fn.max('cityAr').as('cityAr'))
      .execute(),
    listed('tier').execute(),
  ]);
  return { cities, tiers: tiers.map(({ tier }) => tier) };
}

/** The provider in the network that a field names, by id or by code. */
export async function providerNamed(db, providerId, fieldName = 'providerId') {
  const provider = await db
    .selectFrom('providers')
    .selectAll()
    .where(eb =>
      eb.or({ code: providerId, ...(ID_PATTERN.test(providerId) && { id: providerId }) }),
    )
    .where(sql.ref('active'))
    .executeTakeFirst();
  if (!provider) throw badField(fieldName, 'providerUnknown', {}, 404);
  return provider;
}

/** Adds a provider, or replaces the one with its code. */
export function saveProvider(db, given) {
  const row = providerRow(given);
  return db
    .insertInto('providers')
    .values({ ...row, id: randomUUID() })
    .onConflict(existing => existing.column('code').doUpdateSet(row))
    .returningAll()
    .executeTakeFirst();
}

/** What a booking or an order shows of the provider whose id is in `column`. */
export const providerSummary = column => sql`(
  select json_build_object(
    'id', p.id, 'name', name, 'nameAr', name_ar, 'address', p.address, 'addressAr', address_ar, 'phone', phone
  ) from providers p where p.id = ${sql.ref(column)}
)`;
