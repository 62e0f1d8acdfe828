// Installs Rafiq into empty folders, from a tarball and from this repository's last commit, and uses it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { drawReceipt } from '../server/src/claims/demo-receipt.js';
import { formOf } from '../server/src/demo/client.js';
import {
  killAll,
  ok,
  rafiq,
  send,
  startRafiq,
} from '../server/src/operations/testing/processes.js';
import { startPostgres } from './postgres.js';

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: ['ignore', 'pipe', 'inherit'] });

/** The main job: a member signs in and files a claim, and the office approves it. */
async function useDemo(env) {
  const demo = await startRafiq(env, 'demo');
  const [, script] = /src="\.?(\/[^"]+\.js)"/.exec(await ok(demo, null, 'GET', '/'));
  await ok(demo, null, 'GET', script);

  const { accounts, now } = await ok(demo, null, 'GET', '/demo');
  const { identifier, phone } = accounts[1];
  await ok(demo, null, 'POST', '/auth/otp/request', { identifier });
  const { code } = await ok(demo, null, 'GET', `/demo/sms?phone=${encodeURIComponent(phone)}`);
  const { accessToken } = await ok(demo, null, 'POST', '/auth/otp/verify', { identifier, code });
  const member = (...request) => ok(demo, accessToken, ...request);

  const bill = {
    memberId: (await member('GET', '/members')).items[0].id,
    benefitId: (await member('GET', '/benefits')).items[0].id,
    serviceDate: now.slice(0, 10),
    providerName: 'Palm Clinic',
    amount: 100,
    currency: 'SAR',
  };
  const claim = await member('POST', '/claims', formOf(bill, 'receipts', [await drawReceipt(1)]));
  await rafiq(env, 'office', 'claims', 'approve', claim.reference, '--url', demo.url);
  assert.equal((await member('GET', `/claims/${claim.id}`)).approvedAmount, 80);
  const [{ fileUrl }] = (await member('GET', '/statements')).items;
  assert.match(String(await member('GET', fileUrl)), /^%PDF/);
  assert.equal(await demo.stop('SIGTERM'), 0);
}

async function useProduction(own) {
  const postgres = await startPostgres({ fsync: 'off' });
  const env = {
    ...own,
    DATABASE_URL: postgres.url,
    SECRET_KEY: 'a secret key of thirty-two characters',
    SMS_URL: 'http://127.0.0.1/unused',
    INSURER_NAME: 'Test Mutual',
    INSURER_NAME_AR: 'تعاونية الاختبار',
  };
  try {
    const server = await startRafiq(env, 'serve');
    assert.equal((await send(server, null, 'GET', '/demo')).status, 404);
    const office = {
      ...own,
      RAFIQ_URL: server.url,
      RAFIQ_TOKEN: await rafiq(env, 'admin-token', 'Huda'),
    };
    assert.match(await rafiq(office, 'office', 'tokens', 'list'), /Huda/);
    assert.equal(await server.stop('SIGTERM'), 0);
  } finally {
    postgres.remove();
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'rafiq-package-'));
try {
  const tarball = String(npm('.', 'pack', '--pack-destination', scratch))
    .trim()
    .split('\n')
    .at(-1);
  const sources = { tarball: join(scratch, tarball), git: `git+${pathToFileURL('.')}` };
  for (const [name, source] of Object.entries(sources)) {
    const folder = join(scratch, name);
    mkdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
    const installed = String(npm(folder, 'ls', '--all', '--parseable'));
    assert.doesNotMatch(installed, /react-native/);
    const RAFIQ_BIN = join(folder, 'node_modules', '.bin', 'rafiq');
    await useDemo({ RAFIQ_BIN, DATA_DIR: join(folder, 'demo') });
    await useProduction({ RAFIQ_BIN, DATA_DIR: join(folder, 'production') });
    console.log(`Installed from ${name}: demo, serve and office work.`);
  }
} finally {
  await killAll();
  rmSync(scratch, { recursive: true });
}
