import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays } from '@rafiq/rules/common/calendar';
import { reviewReadings } from '@rafiq/rules/vitals/episodes';
import { checkReading } from '@rafiq/rules/vitals/reading';
import { alertRecord } from '@rafiq/rules/vitals/records';
import { startTestServer } from '../../testing/server.js';
import { A_DAY, healthOf, named } from './testing/health.js';

const server = await startTestServer();
after(server.close);

const newMember = async () => healthOf(server, await server.family());
const queueOf = async ({ principal }) =>
  (await server.staff.get('/staff/alerts?limit=200')).items.filter(
    ({ memberId }) => memberId === principal.id,
  );

/** The alert that a phone without a connection, and with nothing cached, raises for a reading. */
function raisedOffline(family, input) {
  const now = Date.parse(input.takenAt);
  const { raised } = reviewReadings({ readings: [checkReading(input, now).reading], now, age: 48 });
  return alertRecord(family.principal.id, raised[0]);
}

test('185/95 raises an urgent alert that explains itself, reaches the phone and leads Home', async () => {
  const { family, manual, sync } = await newMember();
  await sync(Array.from({ length: 10 }, (_, day) => manual('bp', [120, 78], (day + 1) * A_DAY)));
  const socket = await server.socket(family);
  const heard = Promise.all([socket.next('alert.created'), socket.next('notification')]);
  const [alert] = (await sync([manual('bp', [185, 95], 1)])).alerts;
  assert.match(
    alert.message,
    /^Call emergency.*185\/95 mmHg\. Your usual range is 116\/74 to 124\/82.*not a diagnosis/,
  );
  const [created, { title, body }] = await heard;
  assert.equal(created.id, alert.id);
  assert.doesNotMatch(title + body, /\d|pressure/);

  await sync([manual('hr', 135)]);
  assert.equal((await family.get('/home')).latestAlert.id, alert.id);
  const { chart } = await family.get(`/alerts/${alert.id}`);
  assert.deepEqual([chart.items.length, chart.items.at(-1).max], [11, 185]);
});

test('an alert raised and acknowledged offline is the same one alert after syncing', async () => {
  const { family, manual, sync, alerts } = await newMember();
  const reading = manual('bp', [185, 95], 120);
  const { id } = raisedOffline(family, reading);
  await sync([reading]);
  await family.post(`/alerts/${id}/acknowledge`, { cause: 'exercise', at: reading.takenAt });
  await sync([reading]);
  await server.advance(20);
  assert.deepEqual(
    (await alerts()).map(alert => [alert.id, alert.acknowledgedAt, alert.cause]),
    [[id, reading.takenAt, 'exercise']],
  );
  assert.deepEqual(await queueOf(family), []);
});

test('an offline alert’s id finds the episode that the server already knew of', async () => {
  const { family, manual, sync } = await newMember();
  const [earlier] = (await sync([manual('glucose', 2.8, 10)])).alerts;
  const reading = manual('glucose', 2.7);
  const url = `/alerts/${raisedOffline(family, reading).id}`;
  assert.equal((await family.request('GET', url)).status, 404);
  assert.equal((await sync([reading])).alerts[0].id, earlier.id);
  assert.equal((await (await server.family()).request('POST', `${url}/acknowledge`)).status, 404);
  assert.equal((await family.post(`${url}/acknowledge`)).id, earlier.id);
  assert.deepEqual(
    (await family.get(url)).chart.items.map(({ min }) => min),
    [2.8, 2.7],
  );
});

test('after 15 minutes unacknowledged it goes to the care team, with an SMS that tells nothing', async () => {
  const { family, manual, sync, alerts } = await newMember();
  await sync([manual('spo2', 86), manual('bp', [150, 90])]);
  await server.advance(14);
  assert.deepEqual(await queueOf(family), []);
  await server.advance(1);
  const [waiting, ...others] = await queueOf(family);
  assert.deepEqual(
    [waiting.seen, waiting.phone, others],
    ['Blood oxygen was 86%.', family.phone, []],
  );
  const { body } = await server.latestSms(family.phone);
  assert.match(body, /997/);
  assert.doesNotMatch(body, /86|أكسجين/);

  const briefing = await server.office('health', 'show', '--member-id', waiting.memberNo);
  assert.match(briefing, /bp\W+150\/90 mmHg/);
  await server.office('alerts', 'close', waiting.id, '--note', 'Reached; cold hands');
  assert.deepEqual(await queueOf(family), []);
  assert.doesNotMatch(JSON.stringify([await alerts(), await family.get('/home')]), /cold hands/);
  assert.notEqual((await sync([manual('spo2', 86)])).alerts[0].id, waiting.id);
});

test('dangers from days ago make one alert in the past tense, which does not escalate', async () => {
  const { family, sensed, sync, alerts } = await newMember();
  await sync([2, 5, 50].map(days => sensed('glucose', 2.5, days * A_DAY)));
  await server.advance(20);
  const [alert, ...others] = await alerts();
  assert.deepEqual(
    [alert.title, others, await queueOf(family)],
    ['Past reading: Very low glucose', [], []],
  );
});

test('deleting a mistaken reading withdraws its alert, its risk and its escalation', async () => {
  const { family, manual, sync, alerts } = await newMember();
  const score = async () => (await family.get('/risk-profile')).score;
  const id = randomUUID();
  await sync([manual('bp', [210, 80], 0, { id })]);
  assert.equal(await score(), 9 + 20);
  const heard = (await server.socket(family)).next('alert.updated');
  await family.delete(`/vitals/${id}`);
  assert.equal((await heard).status, 'withdrawn');
  await server.advance(20);
  assert.deepEqual([await alerts(), await score(), await queueOf(family)], [[], 9, []]);
});

test('conditions move the risk and its trend, and a clinician’s are read-only', async () => {
  const { family, manual, sync, alerts } = await newMember();
  const own = await family.post('/conditions', { name: 'Asthma', code: ' j459 ' });
  assert.deepEqual([own.origin, own.code, own.diagnosedAt], ['self', 'J45.9', server.today()]);
  await server.advance(8 * A_DAY);
  await sync([manual('weight', 80, A_DAY), manual('weight', 83)]);
  assert.deepEqual(await alerts(), []);

  const diagnosis = { memberId: family.principal.memberNo, name: 'Heart failure', code: 'I50' };
  const { id } = await server.staff.post('/staff/conditions', diagnosis);
  assert.deepEqual(named(await alerts()), ['weight_gain warn']);
  assert.equal((await family.request('POST', `/conditions/${id}/resolve`)).status, 409);
  await family.post(`/conditions/${own.id}/resolve`);
  const { score, trend, factors, history } = await family.get('/risk-profile');
  assert.deepEqual(factors, ['Heart failure', 'Age 48', 'Recent alert: Quick weight gain']);
  assert.deepEqual([score, trend, history.map(day => day.score)], [42, 'up', [15, 42]]);
});

test('a goal is missed after its last day, met by a reading taken in time, and reopened without it', async () => {
  const { family, manual, sync } = await newMember();
  await sync([manual('weight', 84, A_DAY)]);
  const aim = {
    metric: 'weight',
    target: '١٧٦',
    unit: 'lb',
    direction: 'down',
    endDate: server.today(),
  };
  await family.post('/goals', aim);
  const goal = async () => (await family.get('/goals')).items[0];
  await sync([manual('weight', 82, 1)]);
  assert.equal((await goal()).progress.toFixed(2), '0.48');
  const inTime = manual('weight', 176, 0, { unit: 'lb', id: randomUUID() });
  await server.advance(A_DAY);
  await sync([manual('weight', 70)]);
  assert.equal((await goal()).status, 'missed');
  await sync([inTime]);
  assert.equal((await goal()).status, 'met');
  await family.delete(`/vitals/${inTime.id}`);
  assert.equal((await goal()).status, 'missed');
});

test('a goal or a condition that cannot be is refused by its field', async () => {
  const family = await server.family();
  const refused = async (url, body) =>
    Object.keys((await family.request('POST', url, body)).body.error.fields);
  const aim = { metric: 'glucose', target: 7, direction: 'down', endDate: server.today() };
  assert.deepEqual(await refused('/goals', { ...aim, target: 110 }), ['target']);
  assert.deepEqual(await refused('/goals', { ...aim, unit: 'kg' }), ['unit']);
  assert.deepEqual(await refused('/goals', { ...aim, metric: 'toString' }), ['metric']);
  assert.deepEqual(await refused('/goals', { ...aim, endDate: addDays(aim.endDate, -1) }), [
    'endDate',
  ]);
  assert.deepEqual(
    await refused('/conditions', { name: 'Flu', diagnosedAt: addDays(aim.endDate, 1) }),
    ['diagnosedAt'],
  );
});
