// Generated from the route and socket-event tables, so that a new route cannot skip it.
import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, test } from 'node:test';
import { callRoute, operationsOf, sampleRequest } from '../../testing/samples.js';
import { startTestServer } from '../../testing/server.js';
import { ROLES } from '../core/access.js';
import { createMemberClient } from '../demo/client.js';

const outsideTheTable = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ url, config }) => config?.operation || outsideTheTable.add(url)),
);

const server = await startTestServer({ seeded: true });
after(server.close);
const victim = await createMemberClient(server, 'M2002-1');
await victim.post('/urgent-sessions', { memberId: victim.members[0].id, reason: 'Dizzy' });

const operations = [];
for (const operation of operationsOf(server)) {
  operations.push({ ...operation, sample: await sampleRequest(server, operation, victim) });
}
const ofKind = (...kinds) => operations.filter(({ access }) => kinds.includes(access.kind));
const names = list => list.map(({ name }) => name).sort();

async function call(client, operation, sample = operation.sample) {
  if (!operation.event) return callRoute(client, operation, sample);
  const body = await (await server.socket(client)).emitWithAck(operation.event, sample.body);
  return { body, status: { notFound: 404, consentRequired: 403 }[body?.error?.code] ?? 200 };
}

/** The operations that do not answer `status`, each with what it answered. */
async function notAnswering(status, client, list) {
  const wrong = [];
  for (const operation of list) {
    const answer = await call(client, operation);
    if (answer.status !== status) wrong.push(`${operation.name}: ${answer.status}`);
  }
  return wrong;
}

test('only these are open to anyone', () => {
  assert.deepEqual(names(ofKind('anyone')), [
    'POST /auth/otp/request',
    'POST /auth/otp/verify',
    'POST /auth/refresh',
    'POST /auth/sign-out',
    'POST /payments/callback',
  ]);
  assert.deepEqual([...outsideTheTable].filter(url => url !== '/*').sort(), [
    '/call',
    '/call/call.css',
    '/call/call.js',
    '/call/socket.js',
    '/demo/checkout/:orderId/:key',
    '/health',
    '/openapi.json',
    '/payments/return',
    '/reels/:id/video.mp4',
  ]);
});

test('every member’s record has a sample to try', () => {
  assert.deepEqual(names(ofKind('member', 'record').filter(({ sample }) => !sample.found)), []);
});

test('no token, or the other side’s token, opens nothing', async () => {
  const routes = (...kinds) => ofKind(...kinds).filter(({ event }) => !event);
  const members = routes('user', 'member', 'record');
  assert.deepEqual(await notAnswering(401, server.anonymous, [...members, ...routes('staff')]), []);
  assert.deepEqual(await notAnswering(401, server.staff, members), []);
  assert.deepEqual(await notAnswering(401, victim, routes('staff')), []);
  await assert.rejects(server.socket(server.anonymous), /signInRequired/);
  await assert.rejects(server.socket(server.staff), /signInRequired/);
});

for (const role of ROLES) {
  test(`the ${role} role is refused where it is not named`, async () => {
    const others = ofKind('staff').filter(({ access }) => !access.roles.includes(role));
    assert.deepEqual(await notAnswering(403, await server.staffWith(role), others), []);
  });
}

test('only the care team reaches vitals, alerts and conditions', () => {
  const clinical = ofKind('staff').filter(({ feature }) =>
    /vitals|twin|alerts|conditions/.test(feature),
  );
  assert.deepEqual([...new Set(clinical.flatMap(({ access }) => access.roles))], ['care']);
});

async function viewOf(family) {
  const view = {};
  for (const operation of ofKind('member', 'record').filter(({ method }) => method === 'GET')) {
    const { body } = await call(family, operation);
    // Figures that are worked out at the time of asking say when that was.
    if (!Buffer.isBuffer(body))
      view[operation.name] = JSON.stringify(body).replace(/T[\d:.]+Z/g, '');
  }
  return view;
}

for (const [who, policyNo] of [
  ['another family', 'OTHER'],
  ['another family on the same group policy', 'P-2001'],
]) {
  test(`${who} sees and changes nothing`, async () => {
    const stranger = await server.family({ policyNo });
    const before = await viewOf(victim);
    const namesVictim = ({ sample }) => JSON.stringify(sample).includes(victim.members[0].id);
    const aimed = [
      ...ofKind('record'),
      ...ofKind('member').filter(namesVictim),
      ...operations.filter(one => one.event),
    ];
    assert.deepEqual(await notAnswering(404, stranger, aimed), []);

    // Now as one of their own members, but naming the victim's records wherever an id can go.
    const secrets = [
      victim.userId,
      ...victim.members.flatMap(({ id, memberNo }) => [id, memberNo]),
    ];
    for (const operation of ofKind('user', 'member')) {
      const asOwn = JSON.stringify(operation.sample).replaceAll(
        victim.members[0].id,
        stranger.principal.id,
      );
      const { status, body } = await call(stranger, operation, JSON.parse(asOwn));
      assert(status < 500, operation.name);
      assert.deepEqual(
        secrets.filter(secret => JSON.stringify(body).includes(secret)),
        [],
        operation.name,
      );
    }
    assert.deepEqual(await viewOf(victim), before);
  });
}

test('a staff read is audited for each member that it shows', async () => {
  const agent = await server.staffWith('claims');
  const { items } = await agent.get('/staff/claims?limit=200');
  for (const memberId of new Set(items.map(claim => claim.memberId))) {
    const trail = await server.staff.get(`/staff/audit?memberId=${memberId}`);
    assert(trail.items.some(row => row.actorId === agent.id && row.action === 'GET /staff/claims'));
  }
  assert(items.length > 0);
});

test('an adult dependent without consent can be read but not changed', async () => {
  // Everyone in the family becomes one, so that each sample record is theirs.
  const adult = { relation: 'spouse', dateOfBirth: '1980-01-01', consentAt: null };
  await server.db.updateTable('members').set(adult).where('userId', '=', victim.userId).execute();
  // A callback belongs to the user who asked for it, whoever it is about.
  const personal = ofKind('member', 'record').filter(({ access }) => access.table !== 'callbacks');
  const reads = personal.filter(({ method, readOnly }) => method === 'GET' || readOnly);
  const writes = personal.filter(operation => !reads.includes(operation));
  const guarded = writes.filter(({ access }) => !access.consentFree);
  assert.deepEqual(await notAnswering(403, victim, guarded), []);
  for (const operation of reads)
    assert.notEqual((await call(victim, operation)).status, 403, operation.name);
  assert.deepEqual(names(writes.filter(({ access }) => access.consentFree)), [
    'POST /callbacks',
    'POST /members/:memberId/consent',
    'POST /members/:memberId/consent/code',
    'POST /threads/:id/messages',
    'POST /threads/:id/read',
    'POST /urgent-sessions',
    'POST /urgent-sessions/:id/end',
    'POST /urgent-sessions/:id/join',
  ]);
});
