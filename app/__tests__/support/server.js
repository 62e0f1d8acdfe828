import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const RAFIQ = join(__dirname, '../../../server/bin/rafiq.js');

/** The real demo server, in a process of its own, on a data folder that outlives it. */
export async function startServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'rafiq-app-'));
  let child;

  function launch(PORT) {
    const env = { PATH: process.env.PATH, PORT, DATA_DIR, RATE_LIMIT_USER: '1000000' };
    child = spawn(process.execPath, [RAFIQ, 'demo'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    return new Promise((resolve, reject) => {
      child.once('exit', code => reject(new Error(`The server ended with ${code}`)));
      child.stdout.on('data', text => {
        const address = /http:\/\/[\d.:]+/.exec(text);
        if (address) resolve(address[0]);
      });
    });
  }
  const kill = () => Promise.all([once(child, 'exit'), child.kill('SIGKILL')]);
  const url = await launch('0');

  async function call(path, body) {
    const post = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return (await fetch(url + path, post)).json();
  }

  return {
    url,
    call,
    /** Signs the demo's new member in, and gives their tokens. */
    async signIn() {
      const [{ identifier, phone }] = (await call('/demo')).accounts;
      await call('/auth/otp/request', { identifier });
      const { code } = await call(`/demo/sms?phone=${encodeURIComponent(phone)}`);
      return call('/auth/otp/verify', { identifier, code });
    },
    async crash() {
      await kill();
      await launch(new URL(url).port);
    },
    async stop() {
      await kill();
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
