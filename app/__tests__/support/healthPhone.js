// Importing this starts the real server for the test file.
import { startApp } from './phone';
import { startServer } from './server';

const CHILDREN = 30;
const NATIVE_MODULES = ['HealthConnect', 'NitroModules'];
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
export async function phoneOn(os, { previous, lose, linked = true } = {}) {
  running?.kill();
  const app = await startApp(server, { tokens, lose });
  running = app;
  const { AppState, Platform, TurboModuleRegistry } = require('react-native');
  Platform.OS = os;
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => (NATIVE_MODULES.includes(name) ? linked && {} : get(name)));
  AppState.currentState = 'background';
  require('../../src/i18n').loadTexts([require('../../src/screens/health/devices/texts').default]);
  const { healthStandIn: store } = require('../../preview/health/store');
  const { useConnection } = require('../../src/api/connection');
  const { load } = require('../../src/api/queries');
  const { now } = require('../../src/api/clock');
  const { withUnsent } = require('../../src/services/healthRecord/unsent');
  const link = require('../../src/services/healthSync/link');
  const { syncNow } = require('../../src/services/healthSync/sync');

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
