import { execFileSync } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { startApp } from './support/phone';
import { startServer } from './support/server';

const WRITES = Number(process.env.FAULT_WRITES ?? 60);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const CRASH_EVERY = 200;
const LONG = 60 * 60_000;

let server;
beforeAll(async () => {
  server = await startServer();
}, LONG);
afterAll(() => server.stop());

function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

async function allOf(app, path) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await app.get(path, { limit: 200, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

test('five refused requests and a socket cause one refresh, and all succeed', async () => {
  const app = await startApp(server, { tokens: await server.signIn() });
  await server.call('/demo/clock', { advanceMinutes: 20 });
  const connected = new Promise(resolve => app.onSocket('connect', resolve));
  const closeSocket = app.openSocket(app.userId);
  const answers = await Promise.all(Array.from({ length: 5 }, () => app.get('/cards')));
  await connected;
  closeSocket();
  app.kill();
  expect(answers.map(({ items }) => items.length)).toEqual([1, 1, 1, 1, 1]);
  expect(app.sent.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test(
  `of ${WRITES} writes, none is lost or doubled by drops and kills`,
  async () => {
    const random = seededRandom(SEED);
    let dropRate = 0;
    const lose = () => random() < dropRate;
    let app = await startApp(server, { tokens: await server.signIn(), lose });
    const [{ id: memberId }] = (await app.get('/members')).items;
    const serviceDate = (await server.call('/demo')).now.slice(0, 10);
    const base64 = execFileSync(process.execPath, [
      '-e',
      `require('sharp')({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
        .jpeg().toBuffer().then(bytes => process.stdout.write(bytes.toString('base64')))`,
    ]).toString();

    // No write carries an id of its own, so only the queue's key keeps it from being doubled.
    async function writeOf(label, number) {
      if (number % 10)
        return {
          kind: 'condition',
          lane: `lane ${number % 7}`,
          path: '/conditions',
          body: { memberId, name: label },
        };
      const receipts = await Promise.all(
        [1, 2].map(() => app.keepFile({ base64, name: 'r.jpg', type: 'image/jpeg' })),
      );
      const body = { memberId, serviceDate, providerName: label, amount: '10', currency: 'SAR' };
      return { kind: 'claim', after: ['bank'], path: '/claims', body, files: { receipts } };
    }

    dropRate = 0.2;
    const bank = { holderName: 'Sara', bankName: 'Dunes', iban: 'SA0380000000608010167519' };
    await app.submit({
      kind: 'bank',
      method: 'PUT',
      path: '/bank-account',
      body: bank,
      wait: false,
    });
    const labels = Array.from({ length: WRITES }, (_, number) => `Write ${number}`);
    const waking = setInterval(() => app.wakeWrites(), 50);
    for (const [number, label] of labels.entries()) {
      await app.submit({ ...(await writeOf(label, number)), wait: false });
      await pause(random() * 30);
      if (random() < 0.1) {
        app.kill();
        app = await startApp(server, { lose });
      }
      if (number % CRASH_EVERY === 30) {
        await server.call('/demo/clock', { advanceMinutes: 20 });
        await server.crash();
      }
    }
    while (app.unsent().some(write => !write.refusal)) await pause(50);
    clearInterval(waking);
    dropRate = 0;

    expect(app.unsent()).toEqual([]);
    const [conditions, claims] = [await allOf(app, '/conditions'), await allOf(app, '/claims')];
    const stored = [...conditions.map(one => one.name), ...claims.map(one => one.providerName)];
    expect(stored.sort()).toEqual(labels.sort());
    for (const { id } of claims)
      expect((await app.get(`/claims/${id}`)).attachments).toHaveLength(2);
    app.kill();
  },
  LONG,
);
