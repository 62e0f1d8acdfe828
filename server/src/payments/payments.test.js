import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { bankDetails, claimant, IBAN, move, tryMove } from '../../testing/claims.js';
import { needsPostgres, startTestServer } from '../../testing/server.js';
import { createContext } from '../core/context.js';
import { write } from '../core/write.js';

const server = await startTestServer();
after(server.close);
const { staff } = server;

const OTHER_IBAN = 'KW81CBKU0000000000001234560101';
const BATCHES = '/staff/payment-batches';
const approved = async (family, fields) => move(staff, await family.file(fields), 'approved');
const stepOf = async (family, claim) => (await family.claim(claim)).next[0]?.step;
const settle = (batch, status) => staff.post(`${BATCHES}/${batch.reference}/status`, { status });

async function follow(cursor = 0) {
  const { items, nextCursor } = await staff.get(`/staff/events?cursor=${cursor}&limit=7`);
  return nextCursor ? [...items, ...(await follow(nextCursor))] : items;
}

test('a bank change holds payment until it is verified', async () => {
  const family = await claimant(server);
  const claim = await approved(family);
  await family.put('/bank-account', bankDetails(OTHER_IBAN));
  assert.equal(await stepOf(family, claim), 'verifyBank');
  assert.equal((await tryMove(staff, claim, 'paid')).body.error.code, 'accountUnverified');
  assert.equal((await staff.request('POST', BATCHES, {})).body.error.code, 'nothingOwed');
  await family.verify(OTHER_IBAN);
  const hold = { status: 'pending', iban: OTHER_IBAN };
  await staff.post(`/staff/bank-accounts/${family.userId}/status`, hold);
  assert.equal((await tryMove(staff, claim, 'paid')).body.error.code, 'accountUnverified');
  await family.verify(OTHER_IBAN);
  await move(staff, claim, 'paid', { paymentRef: 'FT-1' });
  const detail = await family.claim(claim);
  const [{ paymentRef, maskedIban, amount }] = detail.payments;
  assert.deepEqual([paymentRef, maskedIban, amount], ['FT-1', 'KW•• •••• 0101', 800]);
  assert.ok(!JSON.stringify(detail).includes(OTHER_IBAN));
});

test('twenty simultaneous payments and batches pay a claim once', async () => {
  const family = await claimant(server);
  const claim = await approved(family);
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      index % 2 ? tryMove(staff, claim, 'paid') : staff.request('POST', BATCHES, {}),
    ),
  );
  const refused = answers.filter(({ status }) => status === 409);
  assert.equal(refused.length, 19);
  const batch = answers.find(({ status }) => status === 201)?.body;
  if (batch) await settle(batch, 'paid');
  const { status, payments, paidAmount } = await family.claim(claim);
  assert.deepEqual([status, payments.length, paidAmount], ['paid', 1, 800]);
});

test('a batch goes out as CSV, and a refused account is replaced before the next try', async () => {
  const family = await claimant(server);
  await family.put('/bank-account', { ...bankDetails(), holderName: '=خالد' });
  await family.verify();
  const claims = [await approved(family, { amount: 1.15 }), await approved(family)];
  const batch = JSON.parse(await server.office('--json', 'payments', 'batch'));
  assert.deepEqual(batch.totals, [{ currency: 'SAR', amount: 800.92 }]);
  assert.equal(await stepOf(family, claims[0]), 'transfer');
  assert.equal((await tryMove(staff, claims[0], 'in_review')).status, 409);
  const file = `${BATCHES}/${batch.id}/file`;
  const rows = parse(await staff.get(file), { columns: true, bom: true });
  assert.deepEqual(
    rows.map(({ claim, holderName, iban, amount }) => [claim, holderName, iban, amount]),
    [
      [claims[0].reference, "'=خالد", IBAN, '0.92'],
      [claims[1].reference, "'=خالد", IBAN, '800.00'],
    ],
  );
  await settle(batch, 'paid');
  assert.equal((await staff.request('GET', file)).status, 409);

  const giveBack = () =>
    staff.request('POST', `/staff/payments/${rows[1].reference}/return`, {
      reason: 'account_refused',
    });
  assert.equal((await giveBack()).body.status, 'approved');
  assert.equal((await giveBack()).status, 409);
  assert.equal(await stepOf(family, claims[1]), 'fixBank');
  await family.put('/bank-account', bankDetails(OTHER_IBAN));
  await family.verify(OTHER_IBAN);
  await settle(await staff.post(BATCHES, {}), 'paid');
  const { payments } = await family.claim(claims[1]);
  assert.deepEqual(
    payments.map(({ status }) => status),
    ['returned', 'paid'],
  );
});

test('a batch is not exported once an account in it has changed', async () => {
  const family = await claimant(server);
  const claim = await approved(family);
  const batch = await staff.post(BATCHES, {});
  await family.put('/bank-account', bankDetails(OTHER_IBAN));
  const { body } = await staff.request('GET', `${BATCHES}/${batch.id}/file`);
  assert.equal(body.error.code, 'batchAccountChanged');
  await settle(batch, 'cancelled');
  assert.deepEqual((await family.claim(claim)).payments, []);
  assert.equal(await stepOf(family, claim), 'verifyBank');
});

test('a late approval is never taken for a returned transfer', async () => {
  const family = await claimant(server);
  const claim = await move(staff, await approved(family), 'paid');
  const late = await tryMove(staff, claim, 'approved', { eligibleAmount: 1000 });
  assert.equal(late.body.error.code, 'alreadyPaid');
  await assert.rejects(server.office('claims', 'approve', claim.reference), /This claim is paid/);
  assert.equal((await move(staff, claim, 'approved', { reason: 'bank_fault' })).paidAmount, 0);
  assert.equal((await move(staff, claim, 'paid')).paidAmount, 800);
});

test('a transfer returned without a reason is paid again only by hand', async () => {
  const family = await claimant(server);
  const claim = await move(staff, await approved(family), 'paid');
  assert.equal((await move(staff, claim, 'approved')).paidAmount, 0);
  assert.equal((await staff.request('POST', BATCHES, {})).body.error.code, 'nothingOwed');
  assert.equal((await move(staff, claim, 'paid')).paidAmount, 800);
});

test('a provider’s claim is filed once, needs no bank account, and shows the member’s share', async () => {
  const family = await server.family();
  const bill = {
    memberId: family.son.memberNo,
    providerName: 'Palm Grove',
    serviceDate: server.today(),
    amount: 500,
    currency: 'SAR',
    benefitId: 'التحاليل المخبرية',
    externalId: 'PG-77',
  };
  const claim = await staff.post('/staff/claims', bill);
  assert.equal((await staff.request('POST', '/staff/claims', bill)).status, 409);
  await move(staff, claim, 'approved');
  const { type, paidAmount, memberShare } = await move(staff, claim, 'paid');
  assert.deepEqual([type, paidAmount, memberShare], ['provider', 450, 50]);
});

test('the feed numbers every change without gaps, and reads the same twice', async () => {
  const [events, again] = await Promise.all([follow(), follow()]);
  assert.deepEqual(again, events);
  assert.ok(events.every(({ position }, index) => position === index + 1));
  const last = events.filter(({ subjectId }) => subjectId === events.at(-1).subjectId);
  assert.deepEqual(
    last.map(({ type }) => type),
    ['claim.submitted', 'claim.approved', 'claim.paid'],
  );
});

test('the feed keeps a change that commits after a later one', needsPostgres, async () => {
  const start = (await follow()).length;
  const slow = await server.db.startTransaction().execute();
  const row = { at: new Date(0), actorKind: 'system', action: 'claim.slow' };
  await slow.insertInto('audit').values(row).execute();
  await write(createContext(server.services), ({ audit }) => audit('claim.quick'));
  const [quick] = await follow(start);
  await slow.commit().execute();
  const [late] = await follow(quick.position);
  assert.deepEqual([quick.type, late.type], ['claim.quick', 'claim.slow']);
});
