import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from './postgres.js';

const KEYS = { accessKey: 'rafiq-test', secretKey: 'rafiq-test-secret' };

export const hasSeaweed = () => spawnSync('weed', ['version']).status === 0;

/** Starts a throw-away SeaweedFS on loopback. `bucket(name)` makes one and gives Rafiq's settings. */
export async function startSeaweed() {
  const folder = mkdtempSync(join(tmpdir(), 'rafiq-seaweed-'));
  const identities = [
    { name: 'test', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const options = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    options[`${part}.port`] = await freePort();
    options[`${part}.port.grpc`] = await freePort();
  }
  const args = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');
  const client = new AwsClient({
    service: 's3',
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
    retries: 0,
  });

  return {
    async bucket(name) {
      const url = `http://127.0.0.1:${options['s3.port']}/${name}`;
      while (!(await client.fetch(url, { method: 'PUT' }).catch(() => undefined))?.ok) {
        if (weed.exitCode !== null) throw new Error('SeaweedFS did not start');
        await sleep(200);
      }
      return { S3_URL: url, S3_ACCESS_KEY: KEYS.accessKey, S3_SECRET_KEY: KEYS.secretKey };
    },
    async remove() {
      weed.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
