import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { faultsInTexts } from '@rafiq/rules/common/translations';
import { startTestServer } from '../../testing/server.js';
import { createContext } from './context.js';
import { textsOf } from './i18n.js';
import { write } from './write.js';

const server = await startTestServer();
after(server.close);
const { services, staff } = server;
const routes = services.features.flatMap(feature => feature.routes ?? []);

test('every text is whole in both languages', () => {
  assert.deepEqual(faultsInTexts(textsOf(services.features)), []);
});

test('every route is in the OpenAPI document, with its schema', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  for (const { method, url, summary } of routes) {
    assert.equal(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary, summary);
  }
  const { schema } = paths['/bank-account'].put.requestBody.content['application/json'];
  assert.deepEqual(schema.required.sort(), ['bankName', 'holderName', 'iban']);
});

test('every staff route has an office command', async () => {
  const without = routes.filter(route => route.access.kind === 'staff' && !route.office);
  assert.deepEqual(
    without.map(route => route.url),
    [],
  );
  assert.match(await server.office('tokens', 'issue', '--help'), /--roles <a,b>\s+one of: claims/);
});

test('a write that fails leaves no audit row, timeline or notification', async () => {
  const { userId } = await server.family();
  const failing = write(createContext(services), ctx => {
    ctx.audit('test', { subjectId: userId });
    ctx.timeline(userId, 'test');
    ctx.notify({ userId, topic: 'claims', kind: 'bank.verified' });
    throw new Error('halfway');
  });
  await assert.rejects(failing, /halfway/);
  for (const [table, column] of [
    ['audit', 'subjectId'],
    ['timeline', 'subjectId'],
    ['notifications', 'userId'],
  ]) {
    assert.deepEqual(
      await server.db.selectFrom(table).selectAll().where(column, '=', userId).execute(),
      [],
    );
  }
});

test('families on one group policy see only their own members', async () => {
  const ours = await server.family({ policyNo: 'GROUP' });
  const theirs = await server.family({ policyNo: 'GROUP' });
  const { items } = await ours.get('/policies');
  assert.deepEqual(
    items.flatMap(policy => policy.memberIds).sort(),
    ours.members.map(({ id }) => id).sort(),
  );
  assert.equal((await ours.request('GET', `/cards?memberId=${theirs.child.id}`)).status, 404);
});

test('a staff token has only its roles, until it is revoked', async () => {
  const agent = await server.staffWith('claims');
  assert.equal((await agent.request('GET', '/staff/bank-accounts')).status, 200);
  assert.equal((await agent.request('GET', '/staff/tokens')).status, 403);
  await staff.delete(`/staff/tokens/${agent.id}`);
  assert.equal((await agent.request('GET', '/staff/bank-accounts')).status, 401);
});

test('pages hold every row once, and a made-up cursor is refused', async () => {
  await Promise.all([1, 2, 3, 4].map(() => server.staffWith('care')));
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await staff.get(
      `/staff/tokens?limit=2${cursor && `&cursor=${cursor}`}`,
    );
    paged.push(...items);
    cursor = nextCursor;
  }
  assert.deepEqual(paged, (await staff.get('/staff/tokens')).items);
  const madeUp = Buffer.from('["a","b"]').toString('base64url');
  assert.equal((await staff.request('GET', `/staff/tokens?cursor=${madeUp}`)).status, 400);
});

test('a short list comes whole or in the pages asked for, and a large limit is capped', async () => {
  const family = await server.family();
  for (const path of ['/members', '/cards', '/benefits', '/threads', '/callbacks/slots']) {
    const whole = await family.get(path);
    const first = await family.get(`${path}?limit=1`);
    const rest = await family.get(`${path}?limit=1000&cursor=${first.nextCursor}`);
    assert.equal(whole.nextCursor, null);
    assert.deepEqual([...first.items, ...rest.items], whole.items.slice(0, 201));
  }
});

test('the order of fields, the case of an id and a JSON type without a body change nothing', async () => {
  const family = await server.family();
  const key = { 'idempotency-key': 'reordered' };
  const booked = await family.post('/callbacks', { topic: 'other', phone: family.phone }, key);
  const again = await family.post('/callbacks', { phone: family.phone, topic: 'other' }, key);
  assert.deepEqual(again, booked);
  const path = `/callbacks/${booked.id.toUpperCase()}/cancel`;
  const cancelled = await family.post(path, undefined, { 'content-type': 'application/json' });
  assert.equal(cancelled.outcome, 'cancelled');
});

test('the demo’s error switch fails members’ routes and spares its own', async () => {
  const family = await server.family();
  await server.anonymous.post('/demo/faults', { errorRate: 1 });
  assert.equal((await family.request('GET', '/cards')).status, 503);
  await server.anonymous.post('/demo/faults', { errorRate: 0 });
  assert.equal((await family.get('/cards')).items.length, 4);
});

test('the office passes on a file as it is, even one that holds JSON', async () => {
  const { principal } = await server.family();
  const printed = await server.office('fhir', 'export', '--member-id', principal.id);
  assert.equal(JSON.parse(printed).resourceType, 'Bundle');
});
