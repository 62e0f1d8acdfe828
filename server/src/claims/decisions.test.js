import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@rafiq/rules/common/calendar';
import { claimant, move, newReceipt, tryMove } from '../../testing/claims.js';
import { startTestServer } from '../../testing/server.js';
import { formOf } from '../demo/client.js';

const server = await startTestServer();
after(server.close);
const { staff } = server;
const colleague = await server.staffWith('claims');

const DAY = 24 * 60;
const codeOf = async answer => (await answer).body.error?.code;
const tryAppeal = (family, { id }) =>
  family.request('POST', `/claims/${id}/appeal`, { text: 'It was not cosmetic.' });
const dentalUse = async family => {
  const { used, pending, remaining } = await family.benefit('Dental treatment');
  return { used, pending, remaining };
};

test('one office command approves a claim, and its phone hears at once', async () => {
  const family = await claimant(server);
  const claim = await family.file();
  assert.deepEqual(await dentalUse(family), { used: 0, pending: 800, remaining: 2000 });
  const socket = await server.socket(family);
  const heard = Promise.all([socket.next('claim.updated'), socket.next('notification')]);
  assert.match(await server.office('claims', 'approve', claim.reference), /payable: 800/);
  const [update, notification] = await heard;
  assert.deepEqual([update.id, update.status], [claim.id, 'approved']);
  assert.equal(notification.link, `rafiq://claims/${claim.id}?memberId=${claim.memberId}`);
  assert.doesNotMatch(JSON.stringify(notification), /Dental/);
  assert.deepEqual(await dentalUse(family), { used: 800, pending: 0, remaining: 1200 });
  assert.equal(await codeOf(tryAppeal(family, claim)), 'nothingToAppeal');
});

test('the status follows from the figures, and a correction releases the limit', async () => {
  const family = await claimant(server);
  const first = await move(staff, await family.file({ amount: 1900 }), 'approved');
  const cut = await move(staff, await family.file(), 'approved', { eligibleAmount: 800 });
  assert.equal(cut.status, 'partially_approved');
  assert.deepEqual(cut.breakdown, {
    claimed: 1000,
    ineligible: 200,
    copay: 160,
    overLimit: 160,
    payable: 480,
  });
  const late = await move(staff, await family.file(), 'approved', {
    eligibleAmount: 900,
    reason: 'cosmetic',
  });
  assert.equal(late.status, 'rejected');
  assert.match(late.rejectionReason, /limit is used up/);
  assert.equal((await family.claim(late)).ineligibleReason.code, 'cosmetic');
  const reopened = await move(staff, first, 'in_review');
  assert.deepEqual([reopened.approvedAmount, reopened.breakdown], [null, undefined]);
  assert.equal((await dentalUse(family)).used, 480);

  for (const language of ['en', 'ar']) {
    const headers = { 'accept-language': language };
    const pdf = await family.get(`/claims/${cut.id}/explanation`, undefined, headers);
    assert.equal(pdf.subarray(0, 5).toString(), '%PDF-');
  }
  assert.equal((await family.request('GET', `/claims/${first.id}/explanation`)).status, 409);
});

test('neither the benefit nor the rate is guessed', async () => {
  const family = await claimant(server);
  const claim = await family.file({ benefitId: undefined, currency: 'KWD', amount: '18.600' });
  const faultOf = async (status, more) =>
    Object.keys((await tryMove(staff, claim, status, more)).body.error.fields)[0];
  const benefitId = 'dental treatment';
  assert.equal(await faultOf('approved'), 'benefitId');
  assert.equal(await faultOf('approved', { benefitId }), 'rate');
  assert.equal(await faultOf('approved', { benefitId, eligibleAmount: 19 }), 'eligibleAmount');
  assert.equal(await faultOf('partially_approved', { benefitId, rate: 12 }), 'eligibleAmount');

  const publish = validFrom =>
    staff.put('/staff/exchange-rates', { currency: 'KWD', rate: '12.25', validFrom });
  await publish(addDays(claim.serviceDate, -1));
  assert.equal(await faultOf('approved', { benefitId }), 'rate');
  await publish(claim.serviceDate);
  const { amount, currency, breakdown } = await move(staff, claim, 'approved', { benefitId });
  assert.deepEqual([amount, currency, breakdown.claimed], [18.6, 'KWD', 227.85]);
});

test('twenty simultaneous approvals never pass a nearly spent limit', async () => {
  const family = await claimant(server);
  await move(staff, await family.file({ amount: 2250 }), 'approved');
  const claims = [];
  for (let count = 0; count < 20; count += 1) claims.push(await family.file({ amount: 100 }));
  const decided = await Promise.all(claims.map(claim => move(staff, claim, 'approved')));
  assert.deepEqual(
    decided
      .map(({ approvedAmount }) => approvedAmount)
      .filter(Boolean)
      .sort(),
    [40, 80, 80],
  );
  assert.deepEqual(await dentalUse(family), { used: 2000, pending: 0, remaining: 0 });
});

test('agents share work without overwriting each other, and notes stay internal', async () => {
  const family = await claimant(server);
  const claim = await family.file();
  const path = `/staff/claims/${claim.id}`;
  const { version } = await colleague.post(`${path}/assignee`, { version: claim.version });
  await colleague.post(`${path}/notes`, { text: 'Ring the clinic' });
  const stale = { version: claim.version };
  assert.equal(await codeOf(tryMove(staff, claim, 'approved', stale)), 'claimChanged');
  const mine = await colleague.get('/staff/claims?assignee=me');
  assert.deepEqual(
    mine.items.map(({ id }) => id),
    [claim.id],
  );
  assert.equal((await staff.get(path)).notes[0].text, 'Ring the clinic');
  assert.doesNotMatch(JSON.stringify(await family.claim(claim)), /Ring the clinic|assign/);
  await move(colleague, claim, 'approved', { version });
  assert.equal(await codeOf(tryMove(staff, claim, 'approved')), 'moveNotAllowed');
});

test('an appeal delays no payment, needs a colleague, and pays only the difference', async () => {
  const family = await claimant(server);
  const claim = await family.file();
  await move(staff, claim, 'approved', { eligibleAmount: 500, reason: 'cosmetic' });
  assert.equal((await tryAppeal(family, claim)).status, 201);
  assert.equal(await codeOf(tryAppeal(family, claim)), 'appealUsed');
  assert.equal(await codeOf(tryMove(colleague, claim, 'in_review')), 'moveNotAllowed');
  await move(staff, claim, 'paid');
  assert.equal(await codeOf(tryMove(staff, claim, 'approved')), 'secondReviewer');
  const worse = { eligibleAmount: 400 };
  assert.equal(await codeOf(tryMove(colleague, claim, 'approved', worse)), 'appealNotBetter');
  await colleague.post(`/staff/claims/${claim.id}/appeal`, { outcome: 'upheld' });
  await move(staff, claim, 'paid');
  const { status, appeal, payments, regulator } = await family.claim(claim);
  assert.deepEqual([status, appeal.status, regulator], ['paid', 'upheld', undefined]);
  assert.deepEqual(
    payments.map(({ amount }) => amount),
    [400, 400],
  );
  assert.equal((await dentalUse(family)).used, 800);
});

test('a transfer can come back while an appeal is open, and the appeal stays open', async () => {
  const family = await claimant(server);
  const claim = await move(staff, await family.file(), 'approved', { eligibleAmount: 500 });
  await move(staff, claim, 'paid');
  await tryAppeal(family, claim);
  const returned = await move(staff, claim, 'partially_approved', { reason: 'bank_fault' });
  assert.deepEqual([returned.paidAmount, returned.appealStatus], [0, 'open']);
  await move(staff, claim, 'paid');
  const upheld = await move(colleague, claim, 'partially_approved', { eligibleAmount: 600 });
  assert.deepEqual([upheld.paidAmount, upheld.approvedAmount], [400, 480]);
});

test('a refusal without a reason still tells the member what to do', async () => {
  const family = await claimant(server);
  const claim = await move(staff, await family.file(), 'rejected', { reason: null });
  const { reason } = await family.claim(claim);
  assert.equal(reason.code, 'not_accepted');
  assert.match(reason.action, /callback/);
});

test('a declined appeal keeps the decision and shows the regulator', async () => {
  const family = await claimant(server);
  const claim = await move(staff, await family.file(), 'rejected', { reason: 'Whitening <b>' });
  assert.equal((await family.claim(claim)).regulator, undefined);
  await tryAppeal(family, claim);
  await colleague.post(`/staff/claims/${claim.id}/appeal`, { outcome: 'declined' });
  const { status, rejectionReason, regulator, next } = await family.claim(claim);
  assert.deepEqual([status, rejectionReason, next], ['rejected', 'Whitening <b>', []]);
  assert.equal(regulator.name, 'Insurance Authority');
});

test('an appeal that needs documents reopens a refusal, and is settled by its next decision', async () => {
  const family = await claimant(server);
  const claim = await move(staff, await family.file(), 'rejected', { reason: 'not_necessary' });
  await tryAppeal(family, claim);
  await move(colleague, claim, 'in_review');
  assert.equal(await codeOf(tryMove(staff, claim, 'rejected', { reason: 'x' })), 'secondReviewer');
  assert.equal((await move(colleague, claim, 'approved')).appealStatus, 'upheld');
});

test('the clock stops while the member is asked, and a late decision is overdue', async () => {
  const family = await claimant(server);
  const claim = await family.file();
  assert.equal(claim.dueDate, '2026-03-16');
  await move(staff, claim, 'info_needed', { documents: ['dental_report'] });
  await server.advance(21 * DAY);
  const waiting = await family.claim(claim);
  assert.deepEqual(
    [waiting.dueDate, waiting.overdue, waiting.next[0].actor, waiting.request.documents[0].code],
    [null, false, 'member', 'dental_report'],
  );
  const files = formOf({}, 'receipts', [await newReceipt()]);
  assert.equal((await family.post(`/claims/${claim.id}/attachments`, files)).dueDate, '2026-04-06');
  const overdue = async () =>
    (await staff.get(`/staff/claims?overdue=true&memberId=${claim.memberId}`)).items.length;
  await server.advance(14 * DAY);
  assert.deepEqual([(await family.claim(claim)).overdue, await overdue()], [false, 0]);
  await server.advance(DAY);
  assert.deepEqual([(await family.claim(claim)).overdue, await overdue()], [true, 1]);
});

test('silence brings two reminders, then a refusal that can be appealed for 180 days', async () => {
  const family = await claimant(server);
  const claims = [await family.file(), await family.file()];
  for (const claim of claims) await move(staff, claim, 'info_needed');
  await server.advance(29 * DAY);
  assert.equal((await family.claim(claims[0])).status, 'info_needed');
  assert.match((await server.latestSms(family.phone)).body, /C-\d+/);
  await server.advance(DAY);
  const { timeline, reason } = await family.claim(claims[0]);
  assert.deepEqual(
    timeline.map(({ event }) => event),
    ['submitted', 'info_needed', 'reminded', 'reminded', 'rejected'],
  );
  assert.equal(reason.code, 'documents_missing');
  await server.advance(180 * DAY);
  assert.equal((await tryAppeal(family, claims[0])).status, 201);
  await server.advance(DAY);
  assert.equal(await codeOf(tryAppeal(family, claims[1])), 'appealTooLate');
});
