import { field, joi } from '@rafiq/rules/common/schema';
import {
  latitude,
  longitude,
  PROVIDER_TYPES,
  providerFields,
  SERVICES,
} from '@rafiq/rules/providers/provider';
import texts from '@rafiq/rules/providers/texts';
import { ROLES, signedIn, staff } from '../core/access.js';
import { notFound } from '../core/errors.js';
import { listQuery } from '../core/page.js';
import { seed } from './demo.js';
import { filtersOf, presentProvider, saveProvider, searchProviders } from './queries.js';

const search = {
  method: 'GET',
  summary: 'Search the network in either language; nearest first when given a position',
  query: listQuery({
    q: field.optionalText(100),
    type: field.oneOf(PROVIDER_TYPES),
    specialty: field.oneOf(SERVICES),
    tier: field.text(40),
    city: field.text(80),
    lat: latitude(),
    lng: longitude(),
    withinKm: joi.number().min(0.1).max(20_000),
  }),
  handler: ({ db, query }) => searchProviders(db, query),
};

const routes = [
  { ...search, url: '/providers', access: signedIn },
  {
    method: 'GET',
    url: '/providers/filters',
    summary: 'The cities and tiers that the network has',
    access: signedIn,
    handler: ({ db }) => filtersOf(db),
  },
  {
    method: 'GET',
    url: '/providers/:providerId',
    summary: 'One provider; `active` is false once it has left the network',
    access: signedIn,
    async handler({ db, params }) {
      const provider = await db
        .selectFrom('providers')
        .selectAll()
        .where('id', '=', params.providerId)
        .executeTakeFirst();
      if (!provider) throw notFound();
      return presentProvider(provider);
    },
  },
  {
    ...search,
    url: '/staff/providers',
    office: { command: 'providers list', columns: ['code', 'name', 'type', 'city', 'tier'] },
    access: staff(ROLES),
    audited: false,
  },
  {
    method: 'POST',
    url: '/staff/providers',
    summary: 'Add a provider, or replace the one with this code',
    office: 'providers save',
    access: staff(['admin']),
    body: joi.object(providerFields),
    handler: async ({ db, body }) => presentProvider(await saveProvider(db, body)),
  },
];

export default { routes, texts: [texts], demo: { order: 5, seed } };
