import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);
const { anonymous } = server;

const ask = identifier => anonymous.request('POST', '/auth/otp/request', { identifier });
const verify = (identifier, code) =>
  anonymous.request('POST', '/auth/otp/verify', { identifier, code });
const refresh = ({ refreshToken }) => anonymous.request('POST', '/auth/refresh', { refreshToken });
const bearer = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });
const statusWith = async tokens =>
  (await anonymous.request('GET', '/members', undefined, bearer(tokens))).status;
const other = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(family, identifier = family.nationalId) {
  await ask(identifier);
  return (await server.latestSms(family.phone)).code;
}
const signIn = async family => (await verify(family.nationalId, await codeFor(family))).body;

test('a principal signs in by membership number, in Arabic digits, once per code', async () => {
  const family = await server.family();
  const arabic = text => text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const code = await codeFor(family, arabic(family.principal.memberNo).toLowerCase());
  const { body } = await verify(family.principal.memberNo, arabic(code));
  assert.equal(await statusWith(body), 200);
  assert.equal((await verify(family.principal.memberNo, code)).status, 401);
});

test('no answer tells a member from a stranger or a dependent', async () => {
  const family = await server.family();
  const answersFor = async identifier => {
    const answers = [];
    for (let i = 0; i < 6; i += 1) answers.push(await ask(identifier));
    answers.push(await verify(identifier, other((await server.latestSms(family.phone)).code)));
    return answers.map(({ status, body }) => [status, body]);
  };
  const member = await answersFor(family.nationalId);
  assert.deepEqual(
    member.map(([status]) => status),
    [202, 202, 202, 202, 202, 429, 401],
  );
  assert.deepEqual(await answersFor('9999999999'), member);
  assert.deepEqual(await answersFor(family.son.memberNo), member);
  await server.advance(15);
  assert.equal((await ask(family.nationalId)).status, 202);
});

test('a code allows five tries and five minutes', async () => {
  const family = await server.family();
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const code = await codeFor(family);
    await Promise.all(
      Array.from({ length: wrongTries }, () => verify(family.nationalId, other(code))),
    );
    assert.equal((await verify(family.nationalId, code)).status, status);
  }
  const late = await codeFor(family);
  await server.advance(5);
  assert.equal((await verify(family.nationalId, late)).status, 401);
});

test('a refresh whose answer was lost can be repeated hours later', async () => {
  const first = await signIn(await server.family());
  await refresh(first);
  await server.advance(180);
  assert.equal(await statusWith(first), 401);
  assert.equal(await statusWith((await refresh(first)).body), 200);
});

test('an old refresh token reused after its successor ends the sign-in', async () => {
  const first = await signIn(await server.family());
  const second = (await refresh(first)).body;
  assert.equal(await statusWith(second), 200);
  await server.advance(2);
  assert.equal((await refresh(first)).status, 401);
  assert.equal(await statusWith(second), 401);
  assert.equal((await refresh(second)).status, 401);
});

test('signing out ends the tokens and the socket', async () => {
  const tokens = await signIn(await server.family());
  const closed = (await server.socket({ token: () => tokens.accessToken })).next('disconnect');
  await anonymous.post('/auth/sign-out', { refreshToken: tokens.refreshToken });
  assert.equal(await closed, 'io server disconnect');
  assert.equal((await refresh(tokens)).status, 401);
});

test('the member or staff can sign a lost phone out', async () => {
  const family = await server.family();
  const [lost, own] = [await signIn(family), await signIn(family)];
  await anonymous.post('/auth/sign-out-others', undefined, bearer(own));
  assert.deepEqual([await statusWith(lost), await statusWith(own)], [401, 200]);
  await server.office('members', 'sign-out', family.userId);
  assert.equal(await statusWith(own), 401);
});
