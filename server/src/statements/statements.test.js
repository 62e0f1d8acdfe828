import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { drawReceipt } from '../claims/demo-receipt.js';
import { createContext } from '../core/context.js';
import { formOf } from '../demo/client.js';
import { familyRows, toCsv } from '../demo/insurer.js';
import { statementOf } from './document.js';

let server;
before(async () => {
  // 23:00 on the last day of February in Riyadh.
  server = await startTestServer({ now: '2026-02-28T20:00:00Z' });
});
after(() => server.close());

describe('statements', () => {
  const IBAN = 'SA0799000000000000001234';
  const decide = ({ id }, decision) => server.staff.post(`/staff/claims/${id}/status`, decision);

  async function fileClaim(family, member, amount, currency = 'SAR') {
    const receipt = await drawReceipt(Math.round(amount));
    const { items } = await family.get('/benefits');
    const claim = { memberId: member.id, serviceDate: '2026-02-20', providerName: 'عيادة Noor' };
    return family.post(
      '/claims',
      formOf({ ...claim, amount, currency, benefitId: items[0].id }, 'receipts', [receipt]),
    );
  }

  async function totalsIn(family, month) {
    const { blocks } = await statementOf(createContext(server.services), family.members, month);
    return blocks
      .flat()
      .filter(block => block.total)
      .map(({ total }) => total.slice(3).map(text => text.replaceAll('\u00a0', ' ')));
  }

  test('totals agree with the claims, by the insurer’s month and within each currency', async () => {
    const family = await server.family();
    await family.put('/bank-account', { holderName: 'Khalid', bankName: 'Bank', iban: IBAN });
    await server.staff.post(`/staff/bank-accounts/${family.userId}/status`, {
      status: 'verified',
      iban: IBAN,
    });
    const first = await fileClaim(family, family.principal, 1250.5);
    const second = await fileClaim(family, family.child, 100);
    await fileClaim(family, family.child, 18.6, 'KWD');
    for (const claim of [first, second]) await decide(claim, { status: 'approved' });
    await decide(second, { status: 'paid', paymentRef: 'T-1' });
    await server.advance(90);
    await decide(first, { status: 'paid', paymentRef: 'T-2' });
    await decide(second, { status: 'approved', reason: 'Account closed' });

    const { items } = await family.get('/statements');
    assert.deepEqual(
      items.map(({ month, claimCount, paid }) => [month, claimCount, paid]),
      [
        ['2026-03', 0, [{ amount: 920.4, currency: 'SAR' }]],
        ['2026-02', 3, [{ amount: 80, currency: 'SAR' }]],
      ],
    );
    assert.deepEqual(await totalsIn(family, '2026-02'), [
      ['SAR 1,350.50\nKWD 18.600', 'SAR 1,080.40'],
      ['SAR 80.00'],
    ]);
    assert.deepEqual(await totalsIn(family, '2026-03'), [['SAR 920.40']]);

    const { nextCursor } = await family.get('/statements?limit=1');
    const [older] = (await family.get(`/statements?cursor=${nextCursor}`)).items;
    const pdf = await family.request('GET', older.fileUrl, undefined, { 'accept-language': 'ar' });
    assert.equal(pdf.headers['content-type'], 'application/pdf');
    const copy = await server.staff.get(`/staff/statements/2026-02?memberId=${family.child.id}`);
    assert.equal(copy.subarray(0, 5).toString(), '%PDF-');
  });

  test('a family with no claims has no statements, whatever month it asks for', async () => {
    const family = await server.family();
    assert.deepEqual((await family.get('/statements')).items, []);
    for (const month of ['2026-02', '2026-13', 'latest']) {
      assert.equal((await family.request('GET', `/statements/${month}`)).status, 404);
    }
  });
});

describe('insurance history', () => {
  test('each change that an import makes is written once, for this family only', async () => {
    const year = { policyNo: 'GROUP', startDate: '2026-01-01', endDate: '2026-12-31' };
    const [family] = [await server.family(year), await server.family(year)];
    const { policyNo, nationalId, phone, sonPhone } = family;
    const number = family.principal.memberNo.slice(0, -2);
    const rows = change =>
      familyRows({
        today: server.today(),
        number,
        nationalId,
        phone,
        sonPhone,
        ...year,
        ...change,
      });
    const send = list => server.staff.post('/staff/imports/members', toCsv(list));

    await send(rows());
    await send(rows({ class: 'VIP' }));
    await send([rows({ class: 'VIP', endDate: '2026-06-30' })[2]]);
    await send([rows({ class: 'VIP', status: 'suspended' })[1]]);
    const next = { class: 'VIP', networkTier: 'Silver', startDate: '2027-01-01' };
    await send([rows({ ...next, endDate: '2027-12-31' })[0]]);

    const [policy] = (await family.get('/policies')).items;
    const { items } = await family.get(`/policies/${policy.id}/history`);
    assert.equal(items[0].changeAr, 'تغيير الشبكة من Gold إلى Silver');
    assert.ok(items.every(entry => entry.policyNo === policyNo));
    assert.deepEqual(
      items.map(({ date, change, memberIds }) => [date, change, memberIds.length]),
      [
        ['2027-01-01', 'Network changed from Gold to Silver', 1],
        ['2027-01-01', 'Cover renewed until 31 December 2027', 1],
        [server.today(), 'Cover suspended', 1],
        [server.today(), 'End of cover brought forward to 30 June 2026', 1],
        [server.today(), 'Class changed from A to VIP', 4],
        ['2026-01-01', 'Joined the policy, until 31 December 2026', 4],
      ],
    );
  });
});
