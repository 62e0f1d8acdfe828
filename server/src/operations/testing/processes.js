import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { RAFIQ } from '../../../testing/server.js';

const PATIENCE_MS = 90_000;
const environment = env => ({ PATH: process.env.PATH, PORT: '0', HOST: '127.0.0.1', ...env });
const running = new Set();

export const killAll = () => Promise.all([...running].map(stop => stop('SIGKILL')));

/** Runs a `rafiq` command to its end and gives what it printed. A failure has `stderr`. */
export const rafiq = async (env, ...args) =>
  (
    await promisify(execFile)(process.execPath, [env.RAFIQ_BIN ?? RAFIQ, ...args], {
      env: environment(env),
      timeout: PATIENCE_MS,
    })
  ).stdout.trim();

/** Starts `rafiq serve` or `rafiq demo` in a process of its own, and waits until it listens. */
export async function startRafiq(env, command) {
  const child = spawn(process.execPath, [env.RAFIQ_BIN ?? RAFIQ, command], {
    env: environment(env),
  });
  const exited = once(child, 'exit');
  const stop = async signal => {
    child.kill(signal);
    running.delete(stop);
    return (await exited)[0];
  };
  running.add(stop);
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', text => (output += text));
    child.stdout.on('data', text => {
      output += text;
      const address = / at (http:\S+)\n/.exec(output);
      if (address) resolve(address[1]);
    });
    exited.then(() => reject(new Error(output)));
  });
  return { url, stop, pid: child.pid };
}

/** Gives `{ status, body }`. A payload is JSON, a FormData or CSV text. */
export async function send({ url }, token, method, path, payload, headers) {
  const type = typeof payload === 'string' ? 'text/csv' : 'application/json';
  const body =
    payload === undefined || payload instanceof FormData
      ? payload
      : new Blob([type === 'text/csv' ? payload : JSON.stringify(payload)], { type });
  const response = await fetch(url + path, {
    method,
    body,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** Like `send`, for a request that must succeed. Gives its body. */
export async function ok(...request) {
  const { status, body } = await send(...request);
  assert.ok(status < 300, `${request[3]} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Waits for `check` to give something, and gives it. */
export async function until(check) {
  for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await sleep(100)) {
    const found = await check();
    if (found) return found;
  }
  throw new Error(`Never happened: ${check}`);
}

/**
 * Files provider claims from four connections and kills the server among them. Gives the ids that it
 * acknowledged, and the requests that got no answer.
 */
export async function killDuringWrites(server, token, claim) {
  const acknowledged = [];
  const unanswered = [];
  const writer = async () => {
    for (;;) {
      const body = { ...claim, id: randomUUID() };
      const answer = await send(server, token, 'POST', '/staff/claims', body).catch(
        () => undefined,
      );
      if (!answer) return unanswered.push(body);
      assert.equal(answer.status, 201);
      if (acknowledged.push(body.id) === 40) server.stop('SIGKILL');
    }
  };
  await Promise.all([writer(), writer(), writer(), writer()]);
  return { acknowledged, unanswered };
}

/** After `killDuringWrites`: what was acknowledged is there, and a repeat of the rest doubles nothing. */
export async function assertNothingLost(server, token, { acknowledged, unanswered }) {
  const { providerName } = unanswered[0];
  const stored = async () =>
    (await ok(server, token, 'GET', '/staff/claims?status=submitted&limit=200')).items
      .filter(claim => claim.providerName === providerName)
      .map(({ id }) => id);
  const before = await stored();
  assert.deepEqual(
    acknowledged.filter(id => !before.includes(id)),
    [],
  );
  for (const body of unanswered) await ok(server, token, 'POST', '/staff/claims', body);
  assert.deepEqual(
    (await stored()).sort(),
    [...acknowledged, ...unanswered.map(({ id }) => id)].sort(),
  );
}
