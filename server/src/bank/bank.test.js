import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { needsSamples, samplePath, startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const SAUDI = 'SA0380000000608010167519';
const KUWAITI = 'KW81CBKU0000000000001234560101';
const details = iban => ({ holderName: 'خالد النور', bankName: 'Dunes Bank', iban });

test('an IBAN that fails mod-97 is refused in the asked language, and nothing is saved', async () => {
  const family = await server.family();
  const { status, body } = await family.request(
    'PUT',
    '/bank-account',
    details('SA0380000000608010167518'),
    { 'accept-language': 'ar' },
  );
  assert.equal(status, 400);
  assert.match(body.error.fields.iban, /خطأ في الكتابة/);
  assert.equal((await family.request('GET', '/bank-account')).status, 404);
});

test('a pasted IBAN is stored clean, encrypted and pending, and the phone is warned', async () => {
  const family = await server.family();
  await family.put('/bank-account', details('\u202dsa٠٣ 8000 0000 6080 1016 7519\u202c'));
  const { iban, status } = await family.get('/bank-account');
  assert.deepEqual({ iban, status }, { iban: SAUDI, status: 'pending' });
  assert.match((await server.latestSms(family.phone)).body, /7519/);
  const rows = await server.db.selectFrom('bankAccounts').selectAll().execute();
  assert.ok(rows.flatMap(Object.values).every(value => !String(value).includes(SAUDI.slice(4))));
});

test('staff verify only the IBAN that they checked, and the member hears of it', async () => {
  const family = await server.family();
  await family.put('/bank-account', details(SAUDI));
  await family.put('/bank-account', details(KUWAITI));
  await assert.rejects(
    server.office('bank', 'verify', family.userId, '--iban', SAUDI),
    /not the one that you checked/,
  );
  const heard = (await server.socket(family)).next('notification');
  assert.match(
    await server.office('bank', 'verify', family.userId, '--iban', KUWAITI),
    /status\W+verified/,
  );
  assert.equal((await heard).title, 'Bank account verified');
  assert.equal((await family.put('/bank-account', details(KUWAITI))).status, 'verified');
  assert.equal((await family.put('/bank-account', details(SAUDI))).status, 'pending');
});

test('a repeated key gives the first answer, and is refused with other content', async () => {
  const family = await server.family();
  const key = { 'idempotency-key': 'one' };
  const answers = await Promise.all(
    [1, 2, 3].map(() => family.put('/bank-account', details(SAUDI), key)),
  );
  await family.put('/bank-account', details(KUWAITI));
  answers.push(await family.put('/bank-account', details(SAUDI), key));
  for (const answer of answers) assert.deepEqual(answer, answers[0]);
  assert.equal((await family.get('/bank-account')).iban, KUWAITI);
  assert.equal((await family.request('PUT', '/bank-account', details(KUWAITI), key)).status, 409);
});

test('every sample IBAN gets its verdict', needsSamples, async () => {
  const family = await server.family();
  const rows = parse(readFileSync(samplePath('data/iban.csv')), { columns: true });
  assert.equal(rows.length, 141);
  for (const { input, valid, note } of rows) {
    const { status } = await family.request('PUT', '/bank-account', details(input));
    assert.equal(status, valid === 'true' ? 200 : 400, note);
  }
});
