import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { callRoute, operationsOf, sampleRequest } from '../../testing/samples.js';
import { startTestServer } from '../../testing/server.js';
import { createMemberClient } from '../demo/client.js';

const server = await startTestServer({ seeded: true });
after(server.close);
const family = await createMemberClient(server, 'M2002-1');
const socket = await server.socket(family);

// These would end the sign-in or the token that the test works with.
const SELF_ENDING = /sign-out|DELETE \/staff\/tokens/;
const operations = operationsOf(server).filter(({ name }) => !SELF_ENDING.test(name));
const clientFor = ({ access }) => (access.kind === 'staff' ? server.staff : family);

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; drop table x --%_\\",
  '9'.repeat(30),
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59Z',
  '0000-01-01T00:00:00Z',
  'constructor',
];
const VALUES = [...TEXTS, null, true, -1, 0.5, 2 ** 31, 1e308, [], [[]], {}, { toString: 1 }];

/** Copies of an input, each with one field, at any depth, replaced by one bad value. */
function* spoiled(input, keys, values) {
  for (const key of keys) {
    const withValue = value =>
      Object.assign(Array.isArray(input) ? [...input] : { ...input }, { [key]: value });
    yield* values.map(withValue);
    if (!input[key] || typeof input[key] !== 'object') continue;
    for (const inner of spoiled(input[key], Object.keys(input[key]), values))
      yield withValue(inner);
  }
}

function* badRequests(operation, sample) {
  for (const [part, values] of [
    ['params', TEXTS],
    ['query', TEXTS],
    ['body', operation.upload ? TEXTS : VALUES],
  ]) {
    const keys = Object.keys(operation[part]?.describe().keys ?? sample[part] ?? {});
    const sendable = part === 'params' ? values.map(text => text.toWellFormed()) : values;
    for (const input of spoiled(sample[part], keys, sendable)) yield { ...sample, [part]: input };
  }
}

test('no bad field of any route or socket event gives a 500', async () => {
  const failed = [];
  for (const operation of operations) {
    for (const request of badRequests(operation, await sampleRequest(server, operation, family))) {
      const { body } = operation.event
        ? { body: await socket.emitWithAck(operation.event, request.body) }
        : await callRoute(clientFor(operation), operation, request);
      if (['internal', 'unavailable'].includes(body?.error?.code)) {
        failed.push(`${operation.name} ${JSON.stringify(request)}`);
      }
    }
  }
  assert.deepEqual(failed, []);
});

const JSON_TYPE = 'application/json';
const BODIES = [
  [JSON_TYPE, '{"a":'],
  [JSON_TYPE, '"text"'],
  [JSON_TYPE, '[]'],
  [JSON_TYPE, '{"__proto__":{"a":1}}'],
  [JSON_TYPE, `{"id":${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
  [JSON_TYPE, JSON.stringify({ text: 'a'.repeat(3_000_000) })],
  ['text/plain', 'words'],
  ['text/csv', Buffer.from([0xff, 0xfe, 0, 0x22])],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="receipts"; filename="a"\r\n\r\ncut',
  ],
];

test('no broken, huge or deep body gives a 500', async () => {
  const failed = [];
  for (const operation of operations.filter(({ method }) => method && method !== 'GET')) {
    const { params } = await sampleRequest(server, operation, family);
    const url = operation.url.replace(/:(\w+)/g, (_, name) => params[name]);
    for (const [index, [type, payload]] of BODIES.entries()) {
      const headers = { 'content-type': type, 'idempotency-key': `${operation.name} ${index}` };
      const { status } = await clientFor(operation).request(
        operation.method,
        url,
        payload,
        headers,
      );
      if (status >= 500) failed.push(`${operation.name} body ${index}`);
    }
  }
  assert.deepEqual(failed, []);
});
