import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { MINUTE } from '@rafiq/rules/common/calendar';
import { io } from 'socket.io-client';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer({
  env: {
    STUN_URLS: 'stun:127.0.0.1:3478',
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'shared',
  },
});
const sockets = [];
after(() => {
  for (const socket of sockets) socket.close();
  return server.close();
});
const { staff } = server;
await staff.post('/staff/providers', {
  code: 'P',
  type: 'clinic',
  name: 'Clinic',
  lat: 24.7,
  lng: 46.7,
});

const slotIn = (minutes, mode = 'virtual', service = 'general') =>
  staff.post('/staff/slots', {
    providerId: 'P',
    mode,
    service,
    start: new Date(server.services.clock.now().getTime() + minutes * MINUTE),
  });
const booking = (member, { id, mode, service }) => ({
  memberId: member.id,
  slotId: id,
  mode,
  service,
});
const book = (family, slot) => family.post('/appointments', booking(family.principal, slot));
const codeOf = async (client, url, body) =>
  (await client.request('POST', url, body)).body.error?.code;
const isFree = async (family, slot) =>
  (await family.get('/slots?limit=200')).items.some(({ id }) => id === slot.id);

/** Opens a call URL as its page does. Gives the socket and its admission, or the refusal. */
function enter(url) {
  const socket = io(`${server.url}/call`, {
    transports: ['websocket'],
    auth: { ticket: new URL(url).hash.slice(1) },
    reconnection: false,
    forceNew: true,
  });
  sockets.push(socket);
  return new Promise(resolve => {
    socket.once('admitted', admission => resolve({ socket, ...admission }));
    socket.once('connect_error', ({ message }) => resolve({ refusal: message }));
  });
}

test('twenty members race for one slot, and one gets it', async () => {
  const slot = await slotIn(600);
  const families = [];
  while (families.length < 20) families.push(await server.family());
  const answers = await Promise.all(
    families.map(family =>
      family.request('POST', '/appointments', booking(family.principal, slot)),
    ),
  );
  assert.deepEqual(answers.map(({ body }) => body.status ?? body.error.code).sort(), [
    'booked',
    ...Array(19).fill('slotTaken'),
  ]);
  assert.equal(await isFree(families[0], slot), false);
});

test('a booking is refused for each reason that forbids it, and the slot stays free', async () => {
  const family = await server.family();
  const lapsed = await server.family({ startDate: '2025-01-01', endDate: '2025-12-31' });
  const slot = await slotIn(600, 'home', 'التطعيم');
  const visit = { ...booking(family.child, slot), address: '٧ طريق الواحة' };
  assert.equal(slot.service, 'vaccination');
  for (const [client, change, code] of [
    [family, { address: '  ' }, 'required'],
    [family, { mode: 'virtual' }, 'slotMismatch'],
    [family, { slotId: randomUUID() }, 'notFound'],
    [family, { memberId: family.son.id }, 'consentRequired'],
    [lapsed, {}, 'notFound'],
    [lapsed, { memberId: lapsed.child.id }, 'bookingNotCovered'],
  ]) {
    assert.equal(await codeOf(client, '/appointments', { ...visit, ...change }), code);
  }
  const offered = async () => (await family.get('/slots/services')).items;
  assert.deepEqual(await offered(), [{ mode: 'home', service: 'vaccination' }]);
  const id = randomUUID();
  const first = await family.post('/appointments', { ...visit, id });
  assert.deepEqual(await offered(), []);
  assert.equal(first.address, '٧ طريق الواحة');
  assert.deepEqual(await family.post('/appointments', { ...visit, id }), first);

  const sameTime = await staff.post('/staff/slots', {
    providerId: 'P',
    mode: 'virtual',
    service: 'ent',
    start: slot.start,
  });
  assert.equal(
    await codeOf(family, '/appointments', booking(family.child, sameTime)),
    'bookingClash',
  );
  assert.equal(await codeOf(family, `/appointments/${id}/join`), 'notVirtual');
  assert.equal(await codeOf(lapsed, `/appointments/${id}/cancel`), 'notFound');
});

test('cancelling frees the slot until 2 hours before, and is refused after', async () => {
  const family = await server.family();
  const slot = await slotIn(125);
  const first = await book(family, slot);
  assert.equal((await family.post(`/appointments/${first.id}/cancel`)).status, 'cancelled');
  const second = await book(family, slot);
  await family.post(`/appointments/${first.id}/cancel`);
  assert.equal(await isFree(family, slot), false, 'a repeated cancel must not free it again');
  await server.advance(6);
  assert.equal(await codeOf(family, `/appointments/${second.id}/cancel`), 'cancelTooLate');
  const listed = async when =>
    (await family.get(`/appointments?when=${when}`)).items.map(({ id }) => id);
  assert.deepEqual([await listed('upcoming'), await listed('past')], [[second.id], [first.id]]);
});

test('the member is reminded an hour before, and told when the provider cancels', async () => {
  const family = await server.family();
  const slot = await slotIn(90, 'in_person');
  const { reference } = await book(family, slot);
  const socket = await server.socket(family);
  const reminded = socket.next('notification');
  await server.advance(31);
  assert.equal((await reminded).kind, 'appointment.soon');
  assert.match(await server.office('appointments', 'list'), new RegExp(`${reference}.*Khalid`));
  const told = socket.next('notification');
  await server.office('appointments', 'close', reference, '--status', 'cancelled');
  assert.equal((await told).kind, 'appointment.cancelled');
  assert.equal(await isFree(family, slot), false);
});

test('a call opens 10 minutes before, to its two sides only, and closes with its appointment', async () => {
  const [family, neighbours] = [await server.family(), await server.family()];
  const { id } = await book(family, await slotIn(30));
  const nextDoor = await book(neighbours, await slotIn(30));
  assert.equal(await codeOf(family, `/appointments/${id}/join`), 'joinTooEarly');
  await server.advance(20);
  const { url } = await family.post(`/appointments/${id}/join`);
  const member = await enter(url);
  const clinician = await enter((await staff.post(`/staff/appointments/${id}/join`)).url);
  const neighbour = await enter((await neighbours.post(`/appointments/${nextDoor.id}/join`)).url);
  assert.deepEqual([member.side, clinician.side], ['member', 'clinician']);
  const [stun, turn] = member.iceServers;
  assert.deepEqual(stun.urls, ['stun:127.0.0.1:3478']);
  assert.equal(
    turn.credential,
    createHmac('sha1', 'shared').update(turn.username).digest('base64'),
  );

  const heard = once(clinician.socket, 'signal');
  const overheard = [];
  neighbour.socket.on('signal', signal => overheard.push(signal));
  member.socket.emit('signal', { hello: true });
  assert.deepEqual(await heard, [{ hello: true }]);

  assert.equal((await enter(`${url}x`)).refusal, 'refused');
  assert.equal((await enter(`${server.url}/call#${await family.token()}`)).refusal, 'refused');
  await server.advance(6);
  assert.equal((await enter(url)).refusal, 'refused', 'the URL lasts five minutes');
  const replaced = once(member.socket, 'disconnect');
  const returned = await enter(`${server.url}/call#${member.ticket}`);
  await replaced;

  const ended = once(returned.socket, 'disconnect');
  await staff.post(`/staff/appointments/${id}/status`, { status: 'completed' });
  await ended;
  assert.equal((await enter(`${server.url}/call#${member.ticket}`)).refusal, 'refused');
  assert.deepEqual(overheard, []);
});

test('the urgent queue tells each member their place, connects in turn and fails after 15 minutes', async () => {
  const [first, second] = [await server.family(), await server.family()];
  const queue = (family, member) =>
    family.post('/urgent-sessions', { memberId: member.id, reason: 'Dizzy' });
  const ahead = await queue(first, first.son);
  const behind = await queue(second, second.principal);
  assert.deepEqual([ahead.queuePos, behind.queuePos], [1, 2]);
  assert.deepEqual(await queue(first, first.son), ahead, 'asking again keeps the place');
  assert.equal(await codeOf(first, `/urgent-sessions/${ahead.id}/join`), 'urgentNotConnected');

  const [connected, moved] = [
    (await server.socket(first)).next('queue.update'),
    await server.socket(second),
  ];
  const movedUp = moved.next('queue.update');
  const taken = JSON.parse(await server.office('--json', 'urgent', 'next'));
  assert.deepEqual([taken.fullName, taken.phone], ['Omar Al-Noor', first.sonPhone]);
  assert.equal((await connected).roomId, taken.roomId);
  assert.equal((await movedUp).queuePos, 1);
  assert.equal(
    (await enter((await first.post(`/urgent-sessions/${ahead.id}/join`)).url)).side,
    'member',
  );

  await server.advance(14);
  assert.equal((await second.get(`/urgent-sessions/${behind.id}`)).status, 'queued');
  const failed = moved.next('queue.update');
  await server.advance(1);
  assert.equal((await failed).status, 'failed');
  assert.equal((await first.post(`/urgent-sessions/${ahead.id}/end`)).status, 'ended');

  const retry = await queue(second, second.principal);
  assert.notEqual(retry.id, behind.id);
  const answers = await Promise.all(
    [1, 2, 3].map(() => staff.request('POST', '/staff/urgent-sessions/next')),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
});
