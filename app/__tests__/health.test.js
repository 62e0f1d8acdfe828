import { HOUR, MINUTE } from '@rafiq/rules/common/calendar';
import { startApp } from './support/phone';
import { startServer } from './support/server';

const CHILDREN = 30;
const PHONE = '+966551230000';

let server;
let tokens;
let taken = 0;
let running;

/** A family with a child for each test, so that no test sees another's readings. */
async function signInFamily() {
  const { staffToken, now } = await server.call('/demo');
  const year = Number(now.slice(0, 4));
  const policy = `H-1,A,gold,${year - 1}-01-01,${year + 1}-01-01`;
  const rows = Array.from(
    { length: CHILDREN },
    (_, index) =>
      `${policy},H1-${index + 1},${1200000001 + index},H1-0,child,Child,${year - 15}-01-01,female,`,
  );
  const imported = await fetch(`${server.url}/staff/imports/members`, {
    method: 'POST',
    headers: { authorization: `Bearer ${staffToken}`, 'content-type': 'text/csv' },
    body: [
      'policyNo,class,networkTier,startDate,endDate,memberNo,nationalId,principalMemberNo,relation,fullName,dateOfBirth,gender,phone',
      `${policy},H1-0,1200000000,,self,Parent,1980-01-01,female,${PHONE}`,
      ...rows,
    ].join('\n'),
  });
  expect(await imported.json()).toMatchObject({ errors: [] });
  await server.call('/auth/otp/request', { identifier: 'H1-0' });
  const { code } = await server.call(`/demo/sms?phone=${encodeURIComponent(PHONE)}`);
  return server.call('/auth/otp/verify', { identifier: 'H1-0', code });
}

beforeAll(async () => {
  server = await startServer();
  tokens = await signInFamily();
});
afterEach(() => running?.kill());
afterAll(() => server.stop());

/** Starts the app on a platform. With `previous`, it is the same phone after being killed. */
async function phoneOn(os, { previous, lose } = {}) {
  running?.kill();
  const app = await startApp(server, { tokens, lose });
  running = app;
  const { AppState, Platform } = require('react-native');
  Platform.OS = os;
  AppState.currentState = 'background';
  require('../src/i18n').loadTexts([require('../src/screens/health/devices/texts').default]);
  const { healthStandIn: store } = require('../preview/health/store');
  const { useConnection } = require('../src/api/connection');
  const { load } = require('../src/api/queries');
  const { now } = require('../src/api/clock');
  const { withUnsent } = require('../src/services/healthRecord/unsent');
  const link = require('../src/services/healthSync/link');
  const { syncNow } = require('../src/services/healthSync/sync');

  const { members } = await load('/me');
  const memberId =
    previous?.memberId ?? members.filter(one => one.relation === 'child')[taken++].id;
  store.reset(previous?.store.state ?? { invented: false, asked: true });
  if (!previous) await link.startLink(memberId, os === 'ios' ? 'healthkit' : 'health_connect');
  const list = async (path, params) => (await app.get(path, { memberId, ...params })).items;

  return {
    ...app,
    ...link,
    memberId,
    store,
    list,
    ago: span => now() - span,
    setOnline: linked => useConnection.setState({ linked, reachable: true }),
    localAlerts: () => withUnsent({ memberId, age: 15 }, app.unsent()).alerts,
    notifications: () => globalThis.phone.events.filter(({ kind }) => kind === 'notification'),
    async sync() {
      useConnection.setState({ reachable: true });
      await syncNow();
      return link.useSync.getState();
    },
    async drained() {
      app.wakeWrites();
      while (app.unsent().length) await new Promise(resolve => setImmediate(resolve));
    },
    async values(kind) {
      const values = [];
      for (let cursor; cursor !== null;) {
        const page = await app.get('/vitals', { memberId, kind, limit: 200, cursor });
        values.push(...page.items.map(({ value }) => value));
        cursor = page.nextCursor;
      }
      return values;
    },
    async alerts() {
      await this.drained();
      return (await list('/alerts')).map(({ kind, severity }) => `${kind} ${severity}`);
    },
  };
}

const pulses = (phone, count) =>
  Array.from({ length: count }, (_, index) => ({
    type: 'hr',
    at: phone.ago((index + 1) * MINUTE),
    value: 70,
  }));

describe.each(['android', 'ios'])('on %s', os => {
  test('a walk that phone and watch both counted is counted once, and each sync replaces it', async () => {
    const phone = await phoneOn(os);
    const at = phone.ago(24 * HOUR);
    phone.store.add([
      { type: 'steps', at, value: 4100, device: 'Phone' },
      { type: 'steps', at, value: 4200 },
    ]);
    await phone.sync();
    expect(await phone.values('steps')).toEqual([4200]);
    phone.store.add([{ type: 'steps', at, value: 4000 }]);
    await phone.sync();
    expect(await phone.values('steps')).toEqual([8200]);
  });

  test('each vital arrives in its own unit, and only one past a threshold alerts', async () => {
    const phone = await phoneOn(os);
    phone.store.add([
      { type: 'spo2', at: phone.ago(3 * HOUR), value: 97 },
      { type: 'spo2', at: phone.ago(2 * HOUR), value: 90 },
      { type: 'glucose', at: phone.ago(2 * HOUR), value: 110 },
      { type: 'bp', at: phone.ago(HOUR), value: 118, value2: 76 },
      { type: 'weight', at: phone.ago(HOUR), value: 52.5 },
    ]);
    expect(await phone.sync()).toMatchObject({ outcome: 'done', stored: 5, rejected: 0 });
    expect(await phone.values('spo2')).toEqual([90, 97]);
    expect((await phone.values('glucose'))[0]).toBeCloseTo(6.11, 2);
    expect(await phone.values('weight')).toEqual([52.5]);
    expect(await phone.list('/vitals', { kind: 'bp' })).toMatchObject([{ value: 118, value2: 76 }]);
    expect(await phone.alerts()).toEqual([]);

    phone.store.add([
      { type: 'spo2', at: phone.ago(MINUTE), value: 89 },
      { type: 'glucose', at: phone.ago(MINUTE), value: 50 },
    ]);
    await phone.sync();
    expect((await phone.alerts()).sort()).toEqual(['glucose_low urgent', 'spo2_low urgent']);
  });

  test('2,500 readings all arrive, and a failure on page 2 is resumed after a restart', async () => {
    let posts = 0;
    const lose = (what, { url }) => what === 'request' && url === '/vitals' && ++posts === 2;
    const first = await phoneOn(os, { lose });
    first.store.add(pulses(first, 2500));
    const { outcome, stored } = await first.sync();
    expect(outcome).toBe('offline');
    expect(stored).toBe(os === 'ios' ? 2000 : 1000);
    expect((await first.readLink()).lastSyncAt).toBeUndefined();
    expect(await first.list('/devices')).toEqual([]);

    const phone = await phoneOn(os, { previous: first });
    expect(await phone.sync()).toMatchObject({ outcome: 'done', stored: 2500 - stored });
    expect(phone.sent.filter(url => url === '/vitals')).toHaveLength(os === 'ios' ? 1 : 2);
    expect(await phone.values('hr')).toHaveLength(2500);
    expect(await phone.list('/devices')).toMatchObject([
      { origins: ['Demo watch'], lastSyncAt: expect.any(String) },
    ]);
    phone.sent.length = 0;
    await phone.sync();
    expect(phone.sent).not.toContain('/vitals');
  });

  test('one high pulse delivered three times is one reading, and no alert', async () => {
    const phone = await phoneOn(os);
    const record = { id: 'again', type: 'resting', at: phone.ago(HOUR), value: 110 };
    for (let time = 0; time < 3; time += 1) {
      phone.store.add([record]);
      await phone.sync();
      expect(phone.localAlerts()).toEqual([]);
    }
    expect(await phone.values('hr')).toEqual([110]);
    expect(await phone.alerts()).toEqual([]);
  });

  test('offline, a dangerous reading notifies without health detail, and is one alert later', async () => {
    const phone = await phoneOn(os);
    phone.setOnline(false);
    phone.store.add([{ id: 'low', type: 'glucose', at: phone.ago(MINUTE), value: 45 }]);
    expect((await phone.sync()).outcome).toBe('offline');
    await phone.sync();
    const [local, ...others] = phone.localAlerts();
    expect([local.severity, others, phone.unsent().length]).toEqual(['urgent', [], 1]);
    const [{ notification }, ...more] = phone.notifications();
    expect(more).toEqual([]);
    expect(notification.data.link).toBe(`rafiq://alerts/${local.id}`);
    expect(`${notification.title} ${notification.body}`).not.toMatch(/\d|glucose/i);

    phone.setOnline(true);
    await phone.drained();
    await phone.sync();
    expect(await phone.list('/alerts')).toMatchObject([{ id: local.id }]);

    phone.store.remove('low');
    await phone.sync();
    expect([await phone.values('glucose'), await phone.alerts()]).toEqual([[], []]);
  });

  test('a vital that fails or an impossible value hides no other reading', async () => {
    const phone = await phoneOn(os);
    phone.store.set({ failOnPage: 1 });
    phone.store.add([
      { type: 'spo2', at: phone.ago(HOUR), value: 0 },
      { type: 'spo2', at: phone.ago(MINUTE), value: 85 },
    ]);
    expect(await phone.sync()).toMatchObject({ outcome: expect.any(Error), rejected: 1 });
    expect(await phone.alerts()).toEqual(['spo2_low urgent']);
    expect((await phone.readLink()).lastSyncAt).toBeUndefined();
  });

  test('a vital that is allowed later brings its history', async () => {
    const phone = await phoneOn(os);
    phone.store.set({ refused: ['weight'] });
    phone.store.add([{ type: 'weight', at: phone.ago(48 * HOUR), value: 50 }]);
    expect(await phone.sync()).toMatchObject({ outcome: 'done', stored: 0 });
    phone.store.set({ refused: [] });
    expect(await phone.sync()).toMatchObject({ outcome: 'done', stored: 1 });
  });

  test('a missing health store or native module is reported, not thrown', async () => {
    const phone = await phoneOn(os);
    phone.store.set({ status: 'missing' });
    expect((await phone.sync()).outcome).toBe('missing');

    const name =
      os === 'ios' ? '@kingstinct/react-native-healthkit' : 'react-native-health-connect';
    jest.doMock(name, () => {
      throw new Error('The native module could not be found');
    });
    const outcome = (
      await (
        await phoneOn(os, { previous: { memberId: phone.memberId, store: { state: {} } } })
      ).sync()
    ).outcome;
    jest.dontMock(name);
    expect(outcome).toBe('missing');
  });
});

test('after Health Connect’s change token expires, nothing is missed or doubled', async () => {
  const phone = await phoneOn('android');
  const [earlier, later] = pulses(phone, 2);
  phone.store.add([earlier]);
  await phone.sync();
  phone.store.add([later]);
  phone.store.set({ expireTokens: true });
  expect(await phone.sync()).toMatchObject({ outcome: 'done', stored: 1 });
  expect(await phone.values('hr')).toHaveLength(2);
});

test('a store that is disconnected during a sync sends no more', async () => {
  let phone = null;
  const lose = (what, { url }) => {
    if (what === 'answer' && url === '/vitals') phone.saveLink(null);
  };
  phone = await phoneOn('android', { lose });
  phone.store.add(pulses(phone, 1500));
  expect(await phone.sync()).toMatchObject({ outcome: null, stored: 1000 });
  expect(await phone.readLink()).toBeNull();
});

test('typed readings raise the same alerts offline as the server then does', async () => {
  const phone = await phoneOn('android');
  const {
    acknowledgeAlert,
    deleteReading,
    submitReadings,
  } = require('../src/services/healthRecord');
  const { withUnsent } = require('../src/services/healthRecord/unsent');
  const subject = { memberId: phone.memberId, age: 15 };
  const type = (minutes, reading) =>
    submitReadings(phone.memberId, [
      {
        source: 'manual',
        takenAt: new Date(phone.ago(minutes * MINUTE)).toISOString(),
        ...reading,
      },
    ]);
  const pressure = (minutes, value) =>
    type(minutes, { kind: 'bp', unit: 'mmHg', value, value2: 80 });
  phone.setOnline(false);

  await type(90, { kind: 'spo2', unit: '%', value: 79 });
  await acknowledgeAlert(phone.localAlerts()[0], 'wrong_reading');
  await deleteReading(subject, withUnsent(subject, phone.unsent()).readings[0]);
  expect(phone.unsent()).toEqual([]);

  for (const minutes of [80, 70, 60]) await type(minutes, { kind: 'hr', unit: 'bpm', value: 112 });
  await pressure(50, 150);
  await pressure(40, 190);
  await pressure(30, 120);
  await pressure(20, 185);
  const facts = alerts =>
    alerts
      .map(({ id, kind, severity, endedAt }) => ({ id, kind, severity, endedAt }))
      .sort((a, b) => a.id.localeCompare(b.id));
  const local = facts(phone.localAlerts());
  expect(local.map(({ severity }) => severity)).toEqual(['warn', 'warn', 'urgent', 'urgent']);

  phone.setOnline(true);
  await phone.drained();
  expect(facts(await phone.list('/alerts'))).toEqual(local);
});
