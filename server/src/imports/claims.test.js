import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { toCsv } from '../demo/insurer.js';

const server = await startTestServer();
after(server.close);
const { staff } = server;
const counts = ({ created, updated, unchanged, errors }) => [
  created,
  updated,
  unchanged,
  ...errors,
];

test('a file of provider claims is filed, then brought forward and never back', async () => {
  const { principal, ...family } = await server.family();
  const load = async (...rows) => staff.post('/staff/imports/claims', toCsv(rows));
  const bill = {
    externalId: 'E-1',
    memberNo: principal.memberNo,
    serviceDate: '25/02/2026',
    providerName: 'Pearl Dental',
    amount: '1,000.00',
    currency: 'SAR',
    benefit: 'dental treatment',
  };
  const refused = { ...bill, externalId: 'E-2', status: 'Rejected', reason: 'cosmetic' };
  assert.deepEqual(counts(await load(bill, refused)), [2, 0, 0]);
  const paid = {
    ...bill,
    status: 'Paid',
    eligibleAmount: 900,
    approvedAmount: 720,
    paymentRef: 'T1',
  };
  assert.deepEqual(counts(await load(paid, refused)), [0, 1, 1]);
  assert.deepEqual(counts(await load(paid, bill)), [0, 0, 2]);
  const { errors } = await load(
    { ...bill, amount: 5 },
    { ...refused, status: 'approved' },
    { ...bill, externalId: 'E-3', memberNo: 'NOBODY' },
    { ...bill, externalId: 'E-4' },
  );
  assert.deepEqual(
    errors.map(({ column }) => column),
    ['externalId', 'status', 'memberNo'],
  );
  const { items } = await family.get('/claims');
  assert.deepEqual(items.map(({ approvedAmount }) => approvedAmount).sort(), [0, 720]);

  const { id } = items.find(({ status }) => status === 'paid');
  await staff.post(`/staff/claims/${id}/status`, { status: 'partially_approved' });
  assert.deepEqual(counts(await load(paid)), [0, 0, 1], 'a returned transfer stays owed');
  assert.deepEqual(counts(await load({ ...paid, paymentRef: 'T2' })), [0, 1, 0]);
});
