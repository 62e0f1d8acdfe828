import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { MINUTE } from '@rafiq/rules/common/calendar';
import { createDatabase, needsPostgres, startTestServer } from '../../testing/server.js';
import { advanceClock } from '../demo/index.js';
import { createServer } from '../server.js';

const ENV = { HOLIDAYS: '2026-03-08', CALLBACK_WINDOW_PLACES: '2' };
const server = await startTestServer({ env: ENV });
after(server.close);
afterEach(() => server.db.deleteFrom('callbacks').execute());
const { staff } = server;

/** A time in March 2026 in Riyadh. The 2nd is a Monday, and Sunday the 8th a holiday. */
const riyadh = text => new Date(`2026-03-${text}:00+03:00`).toISOString();
function setClock(text, { clock } = server.services) {
  clock.offset = Date.parse(riyadh(text)) - Date.now();
}
const advanceTo = text =>
  server.advance((Date.parse(riyadh(text)) - server.services.clock.now()) / MINUTE + 0.01);

const wish = (family, more) => ({ topic: 'other', phone: family.phone, ...more });
const book = (family, more) => family.post('/callbacks', wish(family, more));
const next = (agent = staff) => agent.request('POST', '/staff/callbacks/next', {});
const noAnswer = ({ id }) => staff.post(`/staff/callbacks/${id}/attempts`, { result: 'no_answer' });
async function notified({ userId }, db = server.db) {
  const rows = await db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();
  return rows.map(({ kind }) => kind).filter(kind => kind.startsWith('callback.'));
}

test('a booked call is reminded once, taken, made and closed, and the phone hears each step', async () => {
  setClock('02T10:00');
  const family = await server.family();
  const socket = await server.socket(family);
  const local = `\u202d٠${family.phone.slice(4)}\u202c`;
  const booked = await book(family, {
    phone: local,
    preferredAt: riyadh('02T14:10'),
    language: 'en',
  });
  assert.deepEqual(
    [booked.status, booked.phone, booked.identityCheck, booked.windowStart, booked.windowEnd],
    ['open', family.phone, false, riyadh('02T14:00'), riyadh('02T14:30')],
  );
  assert.equal((await next()).body.error.code, 'callbackQueueEmpty');
  await advanceTo('02T13:45');
  await advanceTo('02T14:00');
  assert.deepEqual(await notified(family), ['callback.reminder']);

  assert.match(await server.office('callbacks', 'next'), new RegExp(booked.reference));
  assert.equal((await family.get(`/callbacks/${booked.id}`)).stage, 'calling');
  const heard = socket.next('callback.updated');
  await server.office('callbacks', 'reached', booked.reference);
  assert.deepEqual(await heard, { id: booked.id, status: 'called', outcome: null });
  await staff.post(`/staff/callbacks/${booked.id}/status`, { status: 'closed' });
  const [closed] = (await family.get('/callbacks')).items;
  assert.deepEqual([closed.status, closed.outcome], ['closed', 'resolved']);
  assert.deepEqual(
    closed.timeline.map(({ event }) => event),
    ['booked', 'taken', 'called', 'resolved'],
  );
});

test('bad times, numbers and records each get their own error, and nothing is booked', async () => {
  setClock('02T10:00');
  const family = await server.family();
  const cases = [
    [{ preferredAt: riyadh('02T09:00') }, 'preferredAt', /has passed/],
    [{ preferredAt: riyadh('06T10:00') }, 'preferredAt', /closed on that day/],
    [{ preferredAt: riyadh('08T10:00') }, 'preferredAt', /closed on that day/],
    [{ preferredAt: riyadh('02T20:00') }, 'preferredAt', /between 08:00 and 20:00/],
    [{ preferredAt: riyadh('30T10:00') }, 'preferredAt', /up to 2026-03-17/],
    [{ preferredAt: '2026-03-02T14:00' }, 'preferredAt', /with its zone/],
    [{ phone: '05012' }, 'phone', /full phone number/],
    [{ topic: 'claim', recordId: randomUUID() }, 'recordId', /could not find/],
  ];
  for (const [input, name, message] of cases) {
    const { status, body } = await family.request('POST', '/callbacks', wish(family, input));
    assert.ok(status === 400 || name === 'recordId');
    assert.match(body.error.fields[name], message);
  }
  assert.deepEqual((await family.get('/callbacks')).items, []);
});

test('a full window is neither offered nor given, until a move or a cancellation frees it', async () => {
  setClock('02T10:00');
  const family = await server.family();
  const preferredAt = riyadh('03T09:00');
  const isOffered = async () =>
    (await family.get('/callbacks/slots')).items.some(({ start }) => start === preferredAt);
  const first = await book(family, { topic: 'cover', preferredAt });
  const second = await book(family, { topic: 'bank', preferredAt });
  assert.equal(await isOffered(), false);
  assert.equal(
    (await family.request('POST', '/callbacks', wish(family, { preferredAt }))).status,
    409,
  );
  await family.post(`/callbacks/${first.id}/move`, { preferredAt });
  await family.post(`/callbacks/${first.id}/move`, { preferredAt: riyadh('03T12:00') });
  await book(family, { preferredAt });
  assert.equal((await family.post(`/callbacks/${second.id}/cancel`)).outcome, 'cancelled');
  assert.equal(await isOffered(), true);
  assert.equal((await family.request('POST', `/callbacks/${second.id}/move`, {})).status, 409);
});

test('asking again gives the open request and keeps the new words; strangers see nothing', async () => {
  setClock('02T10:00');
  const [family, stranger] = [await server.family(), await server.family()];
  const { id: recordId, reference } = await staff.post('/staff/pre-approvals', {
    memberId: family.son.id,
    providerName: 'Clinic',
    lines: [{ service: 'MRI', requestedQty: 1 }],
  });
  const about = { topic: 'pre_approval', recordId };
  const first = await book(family, about);
  assert.deepEqual([first.recordReference, first.memberId], [reference, family.son.id]);
  const again = await book(family, { ...about, note: 'I am at the desk', phone: '0500000009' });
  assert.deepEqual([again.phone, again.identityCheck], ['+966500000009', true]);
  assert.deepEqual([again.id, again.alreadyOpen], [first.id, true]);
  assert.equal(
    (await staff.get(`/staff/callbacks/${first.id}`)).timeline[1].note,
    'I am at the desk',
  );
  assert.equal((await stranger.request('POST', '/callbacks', wish(stranger, about))).status, 404);
  assert.equal((await stranger.request('GET', `/callbacks/${first.id}`)).status, 404);
  assert.equal((await family.post(`/callbacks/${first.id}/cancel`)).status, 'closed');
});

test('no answer books two retries, across the weekend and the holiday, then closes', async () => {
  setClock('05T19:05');
  const family = await server.family();
  const booked = await book(family);
  assert.equal((await noAnswer(booked)).windowStart, riyadh('09T08:00'));
  await advanceTo('09T08:05');
  const second = await noAnswer(booked);
  assert.deepEqual(
    [second.status, second.stage, second.windowStart],
    ['open', 'retry', riyadh('09T09:00')],
  );
  await advanceTo('09T09:05');
  const third = await noAnswer(booked);
  assert.deepEqual([third.status, third.outcome], ['closed', 'unreachable']);
  assert.deepEqual(
    (await notified(family)).filter(kind => kind !== 'callback.reminder'),
    ['callback.noAnswer', 'callback.noAnswer', 'callback.unreachable'],
  );
  assert.notEqual((await book(family)).id, booked.id);
});

test('the queue puts care first, then a missed window; an abandoned request goes back', async () => {
  setClock('02T10:00');
  const family = await server.family();
  const [support, other, care] = await Promise.all(
    ['support', 'support', 'care'].map(role => server.staffWith(role)),
  );
  const missed = await book(family, { topic: 'cover', phone: '+44 20 7946 0958' });
  const later = await book(family, { topic: 'bank', preferredAt: riyadh('02T10:30') });
  await advanceTo('02T10:31');
  await server.advance(1);
  const alert = await book(family, { topic: 'alert', recordId: randomUUID() });
  const queueOf = async agent => (await agent.get('/staff/callbacks')).items.map(({ id }) => id);
  assert.deepEqual(await queueOf(staff), [alert.id, missed.id, later.id]);
  assert.deepEqual(await queueOf(care), [alert.id]);
  assert.equal((await support.request('GET', `/staff/callbacks/${alert.id}`)).status, 404);
  assert.equal((await notified(family)).filter(kind => kind === 'callback.missed').length, 1);

  const { body: taken } = await next(support);
  assert.deepEqual([taken.id, taken.missed, taken.identityCheck], [missed.id, true, true]);
  const called = { status: 'called' };
  assert.equal(
    (await other.request('POST', `/staff/callbacks/${missed.id}/status`, called)).status,
    409,
  );
  await server.advance(20);
  assert.equal((await next(other)).body.id, missed.id);
});

test('the care team calls at any hour, and a request that synced late gets a new window', async () => {
  setClock('06T03:00');
  const family = await server.family();
  const urgent = await book(family, { topic: 'urgent_call' });
  assert.equal(Date.parse(urgent.windowEnd) - Date.parse(urgent.windowStart), 15 * MINUTE);
  const late = {
    id: randomUUID(),
    preferredAt: riyadh('05T16:00'),
    requestedAt: riyadh('05T12:00'),
  };
  const synced = await book(family, late);
  assert.deepEqual([synced.movedFrom, synced.windowStart], [late.preferredAt, riyadh('09T08:00')]);
  assert.equal((await book(family, late)).reference, synced.reference);
  assert.deepEqual(await notified(family), ['callback.rescheduled']);
});

test('the report counts a call from when it was taken, and a missed window as late', async () => {
  setClock('03T10:00');
  const family = await server.family();
  const kept = await book(family, { topic: 'cover' });
  await book(family, { topic: 'bank' });
  await book(family, { preferredAt: riyadh('04T10:00') });
  await advanceTo('03T10:25');
  await staff.post(`/staff/callbacks/${kept.id}/take`);
  await advanceTo('03T10:35');
  await staff.post(`/staff/callbacks/${kept.id}/status`, { status: 'called' });
  const { items } = await staff.get('/staff/reports/callbacks?from=2026-03-03&to=2026-03-03');
  const { team, requests, inWindow, late, inWindowPct } = items[0];
  assert.deepEqual([team, requests, inWindow, late, inWindowPct], ['support', 3, 1, 1, 50]);
});

test('20 members racing for a window’s last place have one winner', needsPostgres, async () => {
  setClock('02T10:00');
  const preferredAt = riyadh('02T15:00');
  const families = [];
  while (families.length < 21) families.push(await server.family());
  await book(families.pop(), { preferredAt });
  const answers = await Promise.all(
    families.map(family => family.request('POST', '/callbacks', wish(family, { preferredAt }))),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, ...Array(19).fill(409)]);
});

test('20 taps make one request, and of 20 agents one gets it', needsPostgres, async () => {
  setClock('02T10:00');
  const family = await server.family();
  const twenty = make => Promise.all(Array.from({ length: 20 }, make));
  const requests = await twenty(() => book(family));
  assert.equal(new Set(requests.map(({ id }) => id)).size, 1);
  const agents = await twenty(() => server.staffWith('support'));
  const take = agent => agent.request('POST', `/staff/callbacks/${requests[0].id}/take`);
  const answers = await twenty((_, index) => (index % 2 ? next : take)(agents[index]));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
});

test(
  'reminders and deadlines outlive a restart, and two processes send each once',
  needsPostgres,
  async t => {
    const env = { ...ENV, DATABASE_URL: await createDatabase() };
    const first = await startTestServer({ now: riyadh('05T19:00'), env });
    const family = await first.family();
    await book(family, { preferredAt: riyadh('09T09:00') });
    const request = {
      memberId: family.child.id,
      providerName: 'Clinic',
      lines: [{ service: 'MRI', requestedQty: 1 }],
    };
    await first.staff.post('/staff/pre-approvals', request);
    const { id } = await first.staff.post('/staff/pre-approvals', request);
    await first.staff.post(`/staff/pre-approvals/${id}/decision`, {
      lines: [{ service: 'MRI', approvedQty: 1 }],
      validTo: '2026-03-11',
    });
    await first.close();

    const restarted = await Promise.all([1, 2].map(() => createServer({ mode: 'demo', env })));
    t.after(() => Promise.all(restarted.map(one => one.close())));
    for (const { services } of restarted) setClock('09T08:45', services);
    for (const minutes of [1, 1]) {
      await Promise.all(restarted.map(({ services }) => advanceClock(services, minutes)));
    }
    const sent = await restarted[0].services.db
      .selectFrom('notifications')
      .select('kind')
      .where('createdAt', '>', riyadh('09T08:00'))
      .execute();
    assert.deepEqual(sent.map(({ kind }) => kind).sort(), [
      'callback.reminder',
      'preApproval.ending',
      'preApproval.overdue',
    ]);
  },
);

test('an outcome sent with a status is never ignored', async () => {
  setClock('02T10:00');
  const { id } = await book(await server.family());
  const set = async (status, outcome) =>
    (await staff.request('POST', `/staff/callbacks/${id}/status`, { status, outcome })).body;
  assert.ok((await set('called', 'unreachable')).error.fields.outcome);
  const unanswered = await set('open', 'unreachable');
  assert.deepEqual([unanswered.status, unanswered.attempts], ['open', 1]);
  await set('called');
  assert.equal((await set('closed', 'unreachable')).error.code, 'callbackReached');
  assert.equal((await set('closed', 'cancelled')).outcome, 'cancelled');
});
