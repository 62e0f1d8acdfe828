import { randomUUID } from 'node:crypto';
import { check } from '@rafiq/rules/common/schema';
import { drawReceipt } from '../src/claims/demo-receipt.js';
import { formOf } from '../src/demo/client.js';

const TEXTS = [
  '1',
  'SAR',
  '+966500000009',
  'SA0380000000608010167519',
  '123456',
  '08:00',
  'words enough for any field',
  'https://rafiq.example/',
  'word',
];

const receipt = await drawReceipt(1);

function put(input, path, value) {
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], input);
  parent[keys.at(-1)] = value;
}

/**
 * Input that passes a schema, found by trying values where it reports a problem. `known` gives a
 * field's value by its name; fields that it has a value for are set even if optional.
 */
function sampleOf(schema, { known, today, config }) {
  const keys = Object.keys(schema.describe().keys ?? {});
  const input = Object.fromEntries(keys.filter(key => key in known).map(key => [key, known[key]]));
  const tried = {};
  for (let round = 0; round < 200; round += 1) {
    const { problems } = check(schema, input, config);
    if (!problems) return input;
    for (const [reported, { code, params }] of Object.entries(problems)) {
      // A rule of the whole object asks for one of its optional fields.
      const path =
        reported === 'body' && !keys.includes('body')
          ? keys.find(key => !(key in input))
          : reported;
      if (!path) break;
      const values = [
        known.anyId,
        ...TEXTS,
        today,
        `${today}T10:00:00+03:00`,
        1,
        100,
        true,
        [null],
        {},
      ];
      if (code === 'notAChoice') values.unshift(params.choices.split(', ')[0]);
      tried[path] =
        code === 'notAChoice' && !tried[path]?.chosen
          ? { at: 0, chosen: true }
          : { ...tried[path], at: (tried[path]?.at ?? -1) + 1 };
      put(input, path, values[tried[path].at % values.length]);
    }
  }
  throw new Error(`No sample passes: ${JSON.stringify(check(schema, input, config).problems)}`);
}

/** The tables that an id field names, where its name does not say. */
const TABLES = { recordId: 'claims', userId: 'users', receiptId: 'receipts' };

async function rowIdOf({ db }, table, family) {
  const rows = await db.selectFrom(table).selectAll().limit(2000).execute();
  const memberIds = family.members.map(({ id }) => id);
  const isTheirs = row =>
    row.memberId ? memberIds.includes(row.memberId) : row.userId === family.userId;
  return (rows.find(isTheirs) ?? rows[0])?.id;
}

/** A well-formed request for a route or a socket event, which names `family`'s own records. */
export async function sampleRequest(server, route, family) {
  const known = {
    memberId: family.members[0].id,
    userId: family.userId,
    anyId: randomUUID(),
    fields: [{ key: 'a', type: 'text', label: 'A' }],
  };
  const params = { month: server.today().slice(0, 7), source: 'healthkit' };
  const inPath = route.url?.match(/(?<=:)\w+/g) ?? [];
  const inSchemas = [route.query, route.body].flatMap(schema =>
    Object.keys(schema?.describe().keys ?? {}),
  );
  for (const name of [...inPath, ...inSchemas].filter(key => key.endsWith('Id'))) {
    const table = TABLES[name] ?? `${name.slice(0, -2)}s`;
    const id = known[name] ?? (await rowIdOf(server, table, family).catch(() => undefined));
    if (id) known[name] = id;
  }
  if (inPath.includes('id')) {
    const list = route.url.split('/:id')[0];
    params.id = route.access.table
      ? await rowIdOf(server, route.access.table, family)
      : (await family.request('GET', `${list}?kind=bp`.replace(/(?<!vitals)\?.*/, ''))).body
          .items?.[0]?.id;
  }
  const context = { known, today: server.today(), config: server.services.config };
  return {
    found: !inPath.includes('id') || Boolean(params.id),
    params: Object.fromEntries(
      inPath.map(name => [name, params[name] ?? known[name] ?? known.anyId]),
    ),
    query: route.query && sampleOf(route.query, context),
    body: route.body && sampleOf(route.body, context),
  };
}

/** Every route and socket event of the product, with a `name`. */
export const operationsOf = ({ services }) =>
  services.features
    .filter(feature => !feature.demoOnly)
    .flatMap(({ name: feature, routes = [], events = [] }) =>
      [...routes, ...events].map(one => ({
        ...one,
        feature,
        name: one.event ?? `${one.method} ${one.url}`,
      })),
    );

/** Calls a route with a query and a body, sent in the form that it takes. */
export async function callRoute(client, route, { params, query = {}, body }) {
  const path = route.url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const payload = route.upload ? formOf(body ?? {}, route.upload.field, [receipt]) : body;
  const headers = route.file && { 'content-type': route.file.types[0] };
  const url = `${path}?${new URLSearchParams(query)}`;
  return client.request(route.method, url, route.file ? Buffer.from('a,b') : payload, headers);
}
