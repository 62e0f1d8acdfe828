import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { seed } from './demo.js';

const server = await startTestServer();
after(server.close);
await seed(server);
const family = await server.family();

const search = query => family.get(`/providers?${new URLSearchParams(query)}`);
const names = async query => (await search(query)).items.map(({ name }) => name);
const AL_AMAL = { lat: 24.7136, lng: 46.6753 };

test('search finds a name however its Arabic is spelled, and in either language', async () => {
  for (const q of ['مستشفي الامل', 'مُسْتَشْفَى الأَمَل', 'أمل', 'AMAL hosp', 'al-amal']) {
    assert.deepEqual(await names({ q }), ['Al Amal Hospital'], q);
  }
  assert.deepEqual(await names({ q: 'صيدليه' }), [
    'Basil Pharmacy',
    'Dew Pharmacy',
    'Harbour Pharmacy',
  ]);
  assert.deepEqual(await names({ q: 'اسنان الرياض' }), ['Pearl Dental Clinic']);
  assert.deepEqual(await names({ q: 'A_al' }), await names({ q: 'a al' }));
});

test('filters combine, and the network lists its cities and tiers', async () => {
  assert.deepEqual(await names({ city: 'Jeddah', type: 'clinic' }), [
    'Sail Skin and Wellness Clinic',
  ]);
  assert.deepEqual(await names({ specialty: 'pediatrics', tier: 'Gold' }), [
    'Coral Coast Hospital',
  ]);
  const { cities, tiers } = await family.get('/providers/filters');
  assert.deepEqual(
    cities.map(({ cityAr }) => cityAr),
    ['الدمام', 'جدة', 'الرياض'],
  );
  assert.deepEqual(tiers, ['Gold', 'Silver']);
});

test('a position sorts by true distance across pages, and a radius cuts the list', async () => {
  const found = [];
  for (let cursor; cursor !== null;) {
    const page = await search({ ...AL_AMAL, limit: 5, ...(cursor && { cursor }) });
    found.push(...page.items);
    cursor = page.nextCursor;
  }
  const distances = found.map(({ distanceKm }) => distanceKm);
  assert.equal(new Set(found.map(({ id }) => id)).size, 12);
  assert.deepEqual(
    distances,
    distances.toSorted((a, b) => a - b),
  );
  assert.equal(Math.round(distances.at(-1)), 844, 'Riyadh to Jeddah');
  assert.deepEqual(await names({ ...AL_AMAL, withinKm: 2 }), ['Al Amal Hospital', 'Dew Pharmacy']);
  for (const query of ['withinKm=5', 'lat=24', 'lat=91&lng=0']) {
    assert.equal((await family.request('GET', `/providers?${query}`)).status, 400, query);
  }
});

test('a provider with only an Arabic name gets its city, and can leave the network', async () => {
  const given = { code: 'X-1', type: 'Pharmacy', nameAr: 'صيدلية بدر', lat: 24.47, lng: 39.6 };
  const { id, name, city } = await server.staff.post('/staff/providers', given);
  assert.deepEqual({ name, city }, { name: 'صيدلية بدر', city: 'Madinah' });
  assert.match(await server.office('providers', 'list', '--q', 'بدر'), /X-1/);
  await server.staff.post('/staff/providers', { ...given, active: false });
  assert.deepEqual(await names({ q: 'بدر' }), []);
  assert.equal((await family.get(`/providers/${id}`)).active, false);
});
