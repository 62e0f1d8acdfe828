import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';

const env = { RATE_LIMIT_USER: '5', RATE_LIMIT_ADDRESS: '3', PROXY_HOPS: '1' };
const server = await startTestServer({ env });
after(server.close);

async function statusesOf(count, send) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await send(statuses.length)).status);
  return statuses;
}

test('one member’s excess does not touch another behind the same address', async () => {
  const [eager, other] = [await server.family(), await server.family()];
  assert.deepEqual(
    await statusesOf(5, () => eager.request('GET', '/cards')),
    [200, 200, 200, 200, 429],
  );
  assert((await eager.request('GET', '/cards')).headers['retry-after'] > 0);
  assert.equal((await other.request('GET', '/cards')).status, 200);
});

test('sign-in is limited by the address that the proxy saw, not one that the caller wrote', async () => {
  const ask = from => index =>
    server.anonymous.request(
      'POST',
      '/auth/otp/request',
      { identifier: `X${index}` },
      { 'x-forwarded-for': `192.0.2.${index}, ${from}` },
    );
  assert.deepEqual(await statusesOf(4, ask('198.51.100.1')), [202, 202, 202, 429]);
  assert.deepEqual(await statusesOf(1, ask('198.51.100.2')), [202]);
});

test('every answer carries the security headers', async () => {
  for (const url of ['/health', '/cards', '/nowhere/at/all']) {
    const { headers } = await server.anonymous.request('GET', url);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['cache-control'], 'no-store');
    assert.match(headers['strict-transport-security'], /max-age=\d{8}/);
    assert.match(headers['content-security-policy'], /frame-ancestors/);
  }
});
