import { HOUR, MINUTE } from '@rafiq/rules/common/calendar';
import { phoneOn } from './support/healthPhone';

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

    const unlinked = await phoneOn(os, { linked: false });
    expect((await unlinked.sync()).outcome).toBe('missing');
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
