import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { dateIn } from '@rafiq/rules/common/calendar';
import pg from 'pg';
import { io } from 'socket.io-client';
import { postgresProgram, startPostgres } from '../../../scripts/postgres.js';
import { hasSeaweed, startSeaweed } from '../../../scripts/seaweed.js';
import { needsPostgres } from '../../testing/server.js';
import { drawReceipt } from '../claims/demo-receipt.js';
import { formOf } from '../demo/client.js';
import { benefitRows, memberRows, toCsv } from '../demo/insurer.js';
import { createServer as createRafiq } from '../server.js';
import {
  assertNothingLost,
  killAll,
  killDuringWrites,
  ok,
  rafiq,
  send,
  startRafiq,
  until,
} from './testing/processes.js';

const IBAN = 'SA0799000000000000001234';
const METRICS_TOKEN = 'metrics-token-for-tests';
const today = dateIn(Date.now(), 'Asia/Riyadh');
const bill = { memberId: 'M2002-1', serviceDate: today, amount: 100, currency: 'SAR' };
const skip = needsPostgres.skip || (!hasSeaweed() && 'needs SeaweedFS’s weed on PATH');

describe('two production processes on PostgreSQL and an S3 store', { skip }, () => {
  let postgres, seaweed, folder, env, one, two, staff, member, receipt;
  const texts = [];
  let refusals = 0;
  const gateway = createServer(async (request, response) => {
    const text = { ...(await json(request)), headers: request.headers, sent: refusals-- <= 0 };
    texts.push(text);
    response.writeHead(text.sent ? 200 : 503).end();
  });

  async function emptyDatabase(name) {
    const admin = new pg.Client(postgres.url);
    await admin.connect();
    await admin.query(`create database ${name}`);
    await admin.end();
    return postgres.url.replace(/postgres$/, name);
  }
  const machine = (name, own) =>
    startRafiq({ ...env, DATA_DIR: join(folder, name), ...own }, 'serve');
  const refused = (own, message) => assert.rejects(machine('refused', own), message);

  async function phoneOn({ url }, context) {
    const socket = io(url, { transports: ['websocket'], auth: { token: member }, forceNew: true });
    context.after(() => socket.close());
    await once(socket, 'connect');
    return socket;
  }

  before(async () => {
    seaweed = await startSeaweed();
    postgres = await startPostgres({ fsync: 'off' });
    folder = await mkdtemp(join(tmpdir(), 'rafiq-'));
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    env = {
      ...(await seaweed.bucket('files')),
      PATH: dirname(postgresProgram('pg_dump')) + delimiter + process.env.PATH,
      DATABASE_URL: await emptyDatabase('rafiq'),
      SECRET_KEY: 'a secret key of thirty-two characters',
      SMS_URL: `http://127.0.0.1:${gateway.address().port}`,
      SMS_TOKEN: 'gateway-token',
      INSURER_NAME: 'Test Mutual',
      INSURER_NAME_AR: 'تعاونية الاختبار',
      METRICS_TOKEN,
    };
  });
  after(async () => {
    await killAll();
    gateway.close();
    await seaweed.remove();
    postgres.remove();
    await rm(folder, { recursive: true });
  });

  test('they migrate an empty database together, and have no demo', async () => {
    [one, two] = await Promise.all([machine('one'), machine('two')]);
    assert.equal((await send(one, null, 'GET', '/demo')).status, 404);
    const admin = await rafiq(env, 'admin-token', 'First admin');
    const roles = ['admin', 'claims'];
    ({ token: staff } = await ok(two, admin, 'POST', '/staff/tokens', { name: 'Ops', roles }));
    await ok(one, staff, 'POST', '/staff/imports/members', toCsv(memberRows(today)));
    await ok(two, staff, 'POST', '/staff/imports/benefits', toCsv(benefitRows('P-2001')));
  });

  test('a start is refused by name: secrets, a demo database, another key or store', async () => {
    const demo = await emptyDatabase('demo');
    await (await createRafiq({ mode: 'demo', env: { DATABASE_URL: demo } })).close();
    await Promise.all([
      refused({ SECRET_KEY: '', SMS_URL: '' }, /SECRET_KEY is missing; SMS_URL is missing/),
      refused({ DATABASE_URL: demo }, /This is a demo database/),
      refused({ DATABASE_URL: `${demo}_absent` }, /DATABASE_URL cannot be used/),
      refused({ SECRET_KEY: 'x'.repeat(32) }, /SECRET_KEY is not the key/),
      refused({ S3_URL: '' }, /does not hold this database's files/),
      refused({ S3_SECRET_KEY: 'wrong' }, /S3_URL failed: SignatureDoesNotMatch/),
    ]);
  });

  test('each SMS goes out once, and one that the gateway fails is sent again', async () => {
    refusals = 1;
    const request = (server, identifier) =>
      ok(server, null, 'POST', '/auth/otp/request', { identifier });
    await request(two, '1000000002');
    await until(() => texts.length);
    await Promise.all([one, two, one, two].map(server => request(server, '1000000001')));
    const { body, headers } = await until(() =>
      texts.find(({ to, sent }) => sent && to === '+966500000002'),
    );
    assert.equal(headers['idempotency-key'], texts[0].headers['idempotency-key']);
    assert.equal(headers.authorization, 'Bearer gateway-token');
    assert.equal(texts.length, 6);
    const code = /\d{6}/.exec(body)[0];
    const verify = { identifier: '1000000002', code };
    ({ accessToken: member } = await ok(one, null, 'POST', '/auth/otp/verify', verify));
  });

  test('a receipt sent to one is read from the other, and a decision crosses over', async context => {
    const account = { holderName: 'Khalid Al-Noor', bankName: 'Dunes Bank', iban: IBAN };
    await ok(one, member, 'PUT', '/bank-account', account);
    const [{ id: memberId }] = (await ok(two, member, 'GET', '/members')).items;
    const [{ id: benefitId }] = (await ok(two, member, 'GET', '/benefits')).items;
    const fields = { ...bill, memberId, benefitId, providerName: 'Palm Clinic' };
    const form = formOf(fields, 'receipts', [await drawReceipt(1)]);
    const { id } = await ok(one, member, 'POST', '/claims', form);
    const [path] = (await ok(two, member, 'GET', `/claims/${id}`)).attachments;
    receipt = { path, bytes: await ok(two, member, 'GET', path) };
    assert.deepEqual(receipt.bytes, await ok(one, member, 'GET', path));

    const updated = once(await phoneOn(two, context), 'claim.updated');
    await ok(one, staff, 'POST', `/staff/claims/${id}/status`, { status: 'approved' });
    assert.equal((await updated)[0].status, 'approved');
  });

  test('metrics need their token, and name routes without ids', async () => {
    assert.equal((await send(one, staff, 'GET', '/metrics')).status, 401);
    const metrics = String(await ok(one, METRICS_TOKEN, 'GET', '/metrics'));
    assert.match(
      metrics,
      /seconds_count{method="POST",route="\/staff\/claims\/:id\/status",status="200"} 1/,
    );
    assert.match(metrics, /rafiq_jobs_waiting{queue="sms"} 0/);
  });

  test('killing either during writes loses nothing', async () => {
    await assertNothingLost(
      two,
      staff,
      await killDuringWrites(one, staff, { ...bill, providerName: 'One' }),
    );
    one = await machine('one');
    await assertNothingLost(
      one,
      staff,
      await killDuringWrites(two, staff, { ...bill, providerName: 'Two' }),
    );
    two = await machine('two');
  });

  test('while PostgreSQL restarts they answer 503, then recover with their sockets', async context => {
    const phone = await phoneOn(two, context);
    const reconnected = new Promise(resolve => phone.once('connect', resolve));
    postgres.stop();
    for (const path of ['/health', '/cards']) {
      const { status, body } = await send(one, member, 'GET', path);
      assert.deepEqual([status, body.error.code], [503, 'unavailable']);
    }
    postgres.start();
    await reconnected;
    await until(async () => (await send(one, null, 'GET', '/health')).status === 200);
    const updated = once(phone, 'claim.updated');
    const { id } = await ok(one, staff, 'POST', '/staff/claims', {
      ...bill,
      providerName: 'After',
    });
    assert.equal((await updated)[0].id, id);
  });

  test('a backup restores the database, the files and the key somewhere else', async () => {
    const backup = join(folder, 'backup');
    const BACKUP_PASSPHRASE = 'a passphrase kept elsewhere';
    await rafiq({ ...env, BACKUP_PASSPHRASE }, 'backup', backup);
    assert.ok(!(await readFile(join(backup, 'secret-key.sealed'))).includes(env.SECRET_KEY));
    const elsewhere = {
      ...(await seaweed.bucket('restored')),
      DATABASE_URL: await emptyDatabase('restored'),
    };
    const restore = own =>
      rafiq({ ...env, BACKUP_PASSPHRASE, SECRET_KEY: '', ...own }, 'restore', backup);
    await Promise.all([
      assert.rejects(restore({}), /is not empty/),
      assert.rejects(
        restore({ ...elsewhere, BACKUP_PASSPHRASE: 'x'.repeat(16) }),
        /is not the one/,
      ),
    ]);
    const [, SECRET_KEY] = /SECRET_KEY=(.*)/.exec(await restore(elsewhere));
    const restored = await machine('restored', { ...elsewhere, SECRET_KEY });
    assert.deepEqual(await ok(restored, member, 'GET', receipt.path), receipt.bytes);
    assert.equal((await ok(restored, staff, 'GET', '/staff/bank-accounts')).items[0].iban, IBAN);
  });

  test('a process that is told to stop first answers the request in hand', async () => {
    const blocker = new pg.Client(env.DATABASE_URL);
    await blocker.connect();
    await blocker.query('begin; lock table staff_tokens in exclusive mode');
    const pending = send(one, staff, 'POST', '/staff/tokens', { name: 'Late', roles: ['care'] });
    await until(
      async () => (await blocker.query('select from pg_locks where not granted')).rowCount,
    );
    const exitCode = one.stop('SIGTERM');
    await until(() =>
      send(one, null, 'GET', '/health').then(
        ({ status }) => status === 503,
        () => true,
      ),
    );
    await blocker.end();
    assert.equal((await pending).status, 201);
    assert.equal(await exitCode, 0);
  });
});
