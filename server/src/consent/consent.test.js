import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { splitAllergies } from '@rafiq/rules/profile/profile';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const refusal = async (client, ...request) => {
  const { status, body } = await client.request(...request);
  return [status, body.error?.code];
};
const editProfile = (family, { id }, change = { heightCm: 180 }) =>
  refusal(family, 'PATCH', `/members/${id}/profile`, change);

describe('consent', () => {
  test('a code from the dependent’s own phone opens their records to change', async () => {
    const family = await server.family();
    const url = `/members/${family.son.id}/consent`;
    assert.deepEqual(await editProfile(family, family.son), [403, 'consentRequired']);

    const sent = await family.post(`${url}/code`);
    assert.equal(sent.phoneEnding, family.sonPhone.slice(-3));
    const { code, body } = await server.latestSms(family.sonPhone);
    assert.match(body, /^Khalid Al-Noor asks/);
    await assert.rejects(server.latestSms(family.phone), /404/);

    const arabic = code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
    assert.equal((await family.post(url, { code: arabic })).status, 'given');
    assert.deepEqual(await editProfile(family, family.son), [200, undefined]);
    assert.deepEqual(await editProfile(family, family.spouse), [403, 'consentRequired']);
  });

  test('five wrong tries spend the code', async () => {
    const family = await server.family();
    const url = `/members/${family.son.id}/consent`;
    await family.post(`${url}/code`);
    const { code } = await server.latestSms(family.sonPhone);
    const wrong = code === '000000' ? '000001' : '000000';
    for (const typed of [...Array(5).fill(wrong), code]) {
      assert.deepEqual(await refusal(family, 'POST', url, { code: typed }), [400, 'codeWrong']);
    }
    assert.equal((await family.get(url)).status, 'missing');
  });

  test('no code goes to the principal’s number, to no number, or for a child', async () => {
    const family = await server.family({ phone: '+966551112233', sonPhone: '0551112233' });
    const ask = ({ id }) => refusal(family, 'POST', `/members/${id}/consent/code`);
    assert.deepEqual(await ask(family.son), [409, 'noOwnPhone']);
    assert.deepEqual(await ask(family.spouse), [409, 'noOwnPhone']);
    assert.deepEqual(await ask(family.child), [409, 'consentNotNeeded']);
    assert.deepEqual(await ask((await server.family()).son), [404, 'notFound']);
    await assert.rejects(server.latestSms(family.phone), /404/);
  });

  test('staff record a signed consent and its withdrawal, and both are audited', async () => {
    const family = await server.family();
    const { spouse, child } = family;
    const record = (memberId, more) =>
      refusal(server.staff, 'POST', '/staff/consents', { memberId, status: 'given', ...more });
    assert.deepEqual(await record(spouse.id), [400, 'required']);
    assert.deepEqual(await record(child.id, { document: 'D-1' }), [409, 'consentNotNeeded']);
    assert.deepEqual(await record(spouse.id, { document: 'D-2' }), [200, undefined]);
    assert.deepEqual(await editProfile(family, spouse), [200, undefined]);

    assert.match(
      await server.office('consent', 'withdraw', '--member-id', spouse.memberNo),
      /missing/,
    );
    assert.deepEqual(await editProfile(family, spouse), [403, 'consentRequired']);
    assert.equal((await family.get('/notifications')).items[0].kind, 'consent.withdrawn');
    const trail = await server.db
      .selectFrom('audit')
      .select(['action', 'data'])
      .where('subjectId', '=', spouse.id)
      .where('action', 'like', 'consent.%')
      .orderBy('id')
      .execute();
    assert.deepEqual(trail, [
      { action: 'consent.given', data: { by: 'staff', document: 'D-2' } },
      { action: 'consent.withdrawn', data: { by: 'staff' } },
    ]);
  });
});

describe('profile and preferences', () => {
  test('a change keeps the fields that it leaves out, and null clears one', async () => {
    const family = await server.family();
    const url = `/members/${family.child.id}/profile`;
    const allergies = splitAllergies('Peanuts، peanuts,\n فول ;');
    await family.patch(url, { bloodType: 'AB-', allergies, heightCm: '١٢٢٫٥' });
    const { bloodType, ...rest } = await family.patch(url, { bloodType: null });
    assert.deepEqual([bloodType, rest.allergies, rest.heightCm], [null, ['Peanuts', 'فول'], 122.5]);
    assert.deepEqual(await editProfile(family, family.child, { heightCm: 1.22 }), [
      400,
      'tooSmall',
    ]);
    const seen = await server.staff.get(`/staff/profile?memberId=${family.child.memberNo}`);
    assert.deepEqual(seen.allergies, ['Peanuts', 'فول']);
  });

  test('units and silenced topics reach /me, and alerts cannot be silenced', async () => {
    const family = await server.family();
    await family.patch('/me/preferences', { units: { glucose: 'mmol/L' }, muted: ['claims'] });
    await family.patch('/me/preferences', { units: { weight: 'lb' } });
    assert.deepEqual(await refusal(family, 'PATCH', '/me/preferences', { muted: ['alerts'] }), [
      400,
      'alertsAlwaysOn',
    ]);
    assert.deepEqual((await family.get('/me')).preferences, {
      units: { glucose: 'mmol/L', weight: 'lb' },
      muted: ['claims'],
    });
  });
});
