import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { needsPostgres, startTestServer } from '../../testing/server.js';
import { A_DAY, healthOf, named } from './testing/health.js';

const server = await startTestServer();
after(server.close);

const newMember = async () => healthOf(server, await server.family());

test('one bad reading does not refuse its batch, and is explained in the asked language', async () => {
  const { family, manual } = await newMember();
  const readings = [
    manual('hr', 70),
    manual('glucose', 110),
    null,
    manual('spo2', 0.97),
    manual('spo2', 97),
  ];
  const { stored, rejected } = await family.post(
    '/vitals',
    { readings },
    { 'accept-language': 'ar' },
  );
  assert.equal(stored, 2);
  assert.deepEqual(
    rejected.map(({ index, code }) => `${index} ${code}`),
    ['1 glucoseUnit', '2 required', '3 spo2Fraction'],
  );
  assert.match(rejected[0].message, /هل تقصد mg\/dL/);
});

test('5,000 readings arrive in one request, and 5,001 are refused', async () => {
  const { family, sensed, sync } = await newMember();
  const readings = Array.from({ length: 5001 }, (_, i) =>
    sensed('hr', 60 + (i % 30), i, { externalId: randomUUID() }),
  );
  assert.equal((await family.request('POST', '/vitals', { readings })).status, 400);
  assert.equal((await sync(readings.slice(0, 2500))).stored, 2500);
  const { stored, duplicates } = await sync(readings.slice(1));
  assert.deepEqual([stored, duplicates], [2501, 2499]);
});

test('one fast pulse delivered three times is stored once and is not three in a row', async () => {
  const { sensed, sync, alerts } = await newMember();
  const fast = sensed('hr', 112, 5, { resting: true });
  const answers = [await sync([fast, fast]), await sync([fast])];
  assert.deepEqual(
    answers.map(({ stored, duplicates }) => [stored, duplicates]),
    [
      [1, 1],
      [0, 1],
    ],
  );
  assert.deepEqual(await alerts(), []);
});

test('a late pulse is judged between the readings around it', async () => {
  const { sensed, sync } = await newMember();
  const pulse = (value, ago) => sensed('hr', value, ago, { resting: true });
  await sync([
    pulse(105, 90),
    pulse(106, 70),
    pulse(70, 50),
    pulse(70, 30),
    pulse(70, 20),
    pulse(70, 10),
  ]);
  assert.deepEqual((await sync([pulse(105, 45), pulse(105, 40), pulse(105, 25)])).alerts, []);
  assert.deepEqual(named((await sync([pulse(107, 80)])).alerts), ['hr_high warn']);
});

test('deleting a calm pulse from among fast ones makes them three in a row', async () => {
  const { family, manual, sync, alerts } = await newMember();
  const calm = manual('hr', 70, 30, { id: randomUUID() });
  await sync([manual('hr', 105, 6 * A_DAY), manual('hr', 106, 3 * A_DAY), calm, manual('hr', 107)]);
  assert.deepEqual(await alerts(), []);
  await family.delete(`/vitals/${calm.id}`);
  assert.deepEqual(named(await alerts()), ['hr_high warn']);
});

test('oxygen and glucose are judged in the unit that they came in', async () => {
  const { sensed, sync, series } = await newMember();
  const mg = (value, ago) => sensed('glucose', value, ago, { unit: 'mg/dL' });
  assert.deepEqual((await sync([sensed('spo2', 97, 60), mg(110, 60)])).alerts, []);
  assert.equal((await series('glucose'))[0].mean, 6.111);
  const { alerts } = await sync([sensed('spo2', 89), mg(50, 0)]);
  assert.deepEqual(named(alerts), ['glucose_low urgent', 'spo2_low urgent']);
});

test('a day’s step total is replaced, never added to, and an older total does not undo it', async () => {
  const { family, sensed, sync, series } = await newMember();
  await family.post('/goals', {
    metric: 'steps',
    target: 8000,
    direction: 'up',
    endDate: server.today(),
  });
  const goal = async () => (await family.get('/goals')).items[0];
  await sync([sensed('steps', 4100, 60), sensed('steps', 4200, 60)]);
  assert.equal((await sync([sensed('steps', 3000, 90)])).stored, 0);
  assert.deepEqual(
    (await series('steps')).map(({ max }) => max),
    [4200],
  );
  const { status, progress } = await goal();
  assert.deepEqual([status, progress], ['active', 4200 / 8000]);
  await sync([sensed('steps', 8200)]);
  assert.equal((await goal()).status, 'met');
  assert.equal((await family.get('/vitals?kind=steps')).items.length, 1);
});

test('a chart keeps a spike and leaves a gap, and loses the spike when it is deleted', async () => {
  const { family, sensed, sync, series } = await newMember();
  const id = randomUUID();
  const steady = Array.from({ length: 90 * 24 }, (_, hour) =>
    sensed('bp', [120 + (hour % 7), 80], 60 * hour),
  );
  const worn = steady.filter((_, hour) => hour < 240 || hour > 400);
  await sync([...worn, sensed('bp', [175, 101], 3 * A_DAY + 7, { id })]);
  const highest = async (days, name) =>
    Math.max(...(await series('bp', days)).map(point => point[name]));
  for (const days of [7, 30, 90])
    assert.deepEqual([await highest(days, 'max'), await highest(days, 'max2')], [175, 101]);
  assert.equal((await series('bp', 30)).length, 24);
  await family.delete(`/vitals/${id}`);
  for (const days of [7, 90]) assert.equal(await highest(days, 'max'), 126);
});

test('the list pages through every reading once, newest first', async () => {
  const { family, sensed, manual, sync } = await newMember();
  await sync(
    [0, 1, 2, 3].flatMap(ago => [
      sensed('hr', 70, ago),
      manual('hr', 70, ago),
      manual('weight', 80.1, ago),
    ]),
  );
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const answer = await family.get(`/vitals?limit=5${cursor && `&cursor=${cursor}`}`);
    items.push(...answer.items);
    cursor = answer.nextCursor;
  }
  assert.equal(new Set(items.map(({ id }) => id)).size, 12);
  const times = items.map(({ takenAt }) => takenAt);
  assert.deepEqual(times, [...times].sort().reverse());
  assert.equal((await family.request('GET', '/vitals?cursor=nonsense')).status, 400);
});

test('a deleted device reading stays deleted when it is synced again; a manual one can be retyped', async () => {
  const { family, sensed, manual, sync, alerts } = await newMember();
  const readings = [sensed('spo2', 70, 5), manual('weight', 80)];
  await sync(readings);
  for (const { id } of (await family.get('/vitals')).items) await family.delete(`/vitals/${id}`);
  assert.equal((await sync(readings)).stored, 1);
  assert.deepEqual(await alerts(), []);
});

test('a deleted step total that syncs again does not replace the one typed in its place', async () => {
  const { family, sensed, manual, sync, series } = await newMember();
  const wrong = sensed('steps', 90_000, 0, { id: randomUUID() });
  await sync([wrong]);
  await family.delete(`/vitals/${wrong.id}`);
  await sync([manual('steps', 6000, 30)]);
  await sync([wrong]);
  assert.equal((await series('steps'))[0].max, 6000);
});

test('a health store’s corrections and deletions reach the readings and their alerts', async () => {
  const { family, sensed, sync, alerts } = await newMember();
  const samples = [3, 2, 1].map(ago => sensed('hr', 70 + ago, ago, { externalId: 'run "1"' }));
  await sync([sensed('bp', [195, 90], 9, { externalId: 'cuff' }), ...samples.slice(0, 2)]);
  await sync([sensed('bp', [145, 90], 8, { externalId: 'cuff' }), samples[2]]);
  assert.deepEqual(named(await alerts()), ['bp_high warn']);
  assert.equal((await family.get('/vitals')).items.length, 4);
  await sync([samples[0]], { deleted: ['cuff', 'run "1"'] });
  assert.deepEqual(
    (await family.get('/vitals')).items.map(({ value }) => value),
    [73],
  );
  assert.deepEqual(await alerts(), []);
});

test('late, repeated, corrected and deleted readings leave what an orderly sync leaves', async () => {
  const VALUES = { hr: 95, bp: [130, 80], glucose: 2.5, steps: 5000 };
  const anyReading = fc.record({
    kind: fc.constantFrom(...Object.keys(VALUES)),
    ago: fc.oneof(fc.nat(200), fc.nat(4 * A_DAY)),
    rise: fc.nat(15),
    fate: fc.constantFrom('kept', 'kept', 'repeated', 'corrected', 'deleted'),
  });
  const histories = fc.uniqueArray(anyReading, {
    selector: ({ ago }) => ago,
    minLength: 20,
    maxLength: 30,
  });
  const stateOf = async ({ family, series }) => ({
    twin: await server.db
      .selectFrom('twins')
      .select('state')
      .where('memberId', '=', family.principal.id)
      .execute(),
    charts: await Promise.all(
      Object.keys(VALUES).flatMap(kind => [series(kind, 7), series(kind, 30)]),
    ),
  });
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      const [orderly, untidy] = [await newMember(), await newMember()];
      const planned = history.map(({ kind, ago, rise, fate }) => {
        const [value, value2] = [VALUES[kind]].flat();
        const reading = orderly.sensed(kind, [value + rise, value2], ago, {
          id: randomUUID(),
          resting: true,
        });
        // Only a day's last total is kept, so there is no earlier one to fall back on.
        return { reading, fate: kind === 'steps' ? 'repeated' : fate };
      });
      for (const { reading, fate } of planned) {
        await untidy.sync([
          fate === 'corrected' ? { ...reading, value: reading.value + 9 } : reading,
        ]);
      }
      const withFate = (...fates) =>
        planned.filter(({ fate }) => fates.includes(fate)).map(({ reading }) => reading);
      await untidy.sync(withFate('corrected', 'repeated'));
      for (const { id } of withFate('deleted')) await untidy.family.delete(`/vitals/${id}`);
      await orderly.sync(withFate('kept', 'repeated', 'corrected'));
      assert.deepEqual(await stateOf(untidy), await stateOf(orderly));
    }),
    { seed: 1, numRuns: 4, endOnFailure: true },
  );
});

test('a twin of an older version is rebuilt from the readings', async () => {
  const { family, sensed, sync } = await newMember();
  await sync(Array.from({ length: 12 }, (_, day) => sensed('weight', 80 + day / 10, day * A_DAY)));
  const usual = async () => (await family.get('/twin')).vitals.map(vital => vital.usual);
  const before = await usual();
  await server.db
    .updateTable('twins')
    .set({ state: '{"version":0}' })
    .where('memberId', '=', family.principal.id)
    .execute();
  assert.ok(before.some(Boolean));
  assert.deepEqual(await usual(), before);
});

test('syncs that race lose nothing and raise one alert', needsPostgres, async () => {
  const { family, sensed, sync, alerts } = await newMember();
  const readings = Array.from({ length: 8 }, (_, ago) => sensed('spo2', 88, ago));
  await Promise.all([...readings, ...readings].map(reading => sync([reading])));
  assert.deepEqual(
    (await alerts()).map(({ facts }) => facts.count),
    [8],
  );
  assert.equal((await family.get('/twin')).known.length, 2);
});

test('a new member’s dashboard claims nothing, and a device is synced only when the phone says so', async () => {
  const { family, sensed, sync } = await newMember();
  const empty = await family.get('/twin');
  assert.ok(
    empty.vitals.every(({ latest, usual, daysToLearn }) => !latest && !usual && daysToLearn === 7),
  );
  assert.deepEqual([empty.lastDeviceAt, empty.glucose, empty.forecast], [null, null, null]);

  await family.put('/devices/healthkit', { origins: ['Watch'] });
  const reading = sensed('hr', 70, 30);
  await sync([reading]);
  const { devices, lastDeviceAt } = await family.get('/twin');
  assert.deepEqual([devices[0].lastSyncAt, lastDeviceAt], [null, reading.takenAt]);
  const { origins, lastSyncAt } = await family.put('/devices/healthkit', { synced: true });
  assert.ok(origins[0] === 'Watch' && lastSyncAt > lastDeviceAt);
  await family.delete('/devices/healthkit');
  assert.deepEqual((await family.get('/devices')).items, []);
});

test('readings are a family’s own, and only the care role sees them', async () => {
  const [{ family, manual, sync }, stranger] = [await newMember(), await server.family()];
  const id = randomUUID();
  await sync([manual('bp', [150, 90], 0, { id })], { memberId: family.child.id });
  const status = async (client, ...request) => (await client.request(...request)).status;
  assert.equal(await status(stranger, 'DELETE', `/vitals/${id}`), 404);
  assert.equal(await status(stranger, 'GET', `/twin?memberId=${family.child.id}`), 404);
  assert.equal(
    await status(family, 'POST', '/vitals', { memberId: family.son.id, readings: [] }),
    403,
  );
  const url = `/staff/twin/summary?memberId=${family.child.memberNo}`;
  assert.equal(await status(await server.staffWith('claims', 'support', 'admin'), 'GET', url), 403);
  const pdf = await (
    await server.staffWith('care')
  ).get(url, undefined, { 'accept-language': 'ar' });
  assert.equal(pdf.subarray(0, 5).toString(), '%PDF-');
});
