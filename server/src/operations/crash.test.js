import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { needsPostgres } from '../../testing/server.js';
import {
  assertNothingLost,
  killAll,
  killDuringWrites,
  ok,
  send,
  startRafiq,
  until,
} from './testing/processes.js';

describe('the demo on its data folder', { skip: !needsPostgres.skip && 'runs on PGlite' }, () => {
  let folder, env, server, token, bill;

  before(async () => {
    folder = await mkdtemp(join(tmpdir(), 'rafiq-'));
    env = {
      DATA_DIR: join(folder, 'data'),
      FULL_DISK: join(folder, 'full'),
      NODE_OPTIONS: `--import=${new URL('testing/full-disk.js', import.meta.url)}`,
    };
    server = await startRafiq(env, 'demo');
    const { staffToken, now } = await ok(server, null, 'GET', '/demo');
    token = staffToken;
    bill = { memberId: 'M2002-1', serviceDate: now.slice(0, 10), amount: 100, currency: 'SAR' };
  });
  after(async () => {
    await killAll();
    await rm(folder, { recursive: true });
  });

  test('a second process on the folder is refused by name', async () => {
    await assert.rejects(startRafiq(env, 'demo'), ({ message }) =>
      message.includes(`Another Rafiq process is using the data folder ${env.DATA_DIR}`),
    );
  });

  test('with the disk full it answers 503, and recovers by itself once there is room', async () => {
    const file = providerName =>
      send(server, token, 'POST', '/staff/claims', { ...bill, providerName });
    const { body: earlier } = await file('Before');
    await writeFile(env.FULL_DISK, '');
    const answers = [...(await Promise.all(['A', 'B', 'C'].map(file))), await file('D')];
    for (const { status, body } of answers)
      assert.deepEqual([status, body.error.code], [503, 'unavailable']);
    await rm(env.FULL_DISK);
    await until(async () => (await file('After')).status === 201);
    await ok(server, token, 'GET', `/staff/claims/${earlier.id}`);
  });

  test('kill -9 during writes loses nothing that was acknowledged', async () => {
    const writes = await killDuringWrites(server, token, { ...bill, providerName: 'Killed' });
    server = await startRafiq(env, 'demo');
    await assertNothingLost(server, token, writes);
    assert.equal(await server.stop('SIGTERM'), 0);
  });
});
