import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, endOfDate, MINUTE } from '@rafiq/rules/common/calendar';
import { needsPostgres, startTestServer } from '../../testing/server.js';
import { familyRows, toCsv } from '../demo/insurer.js';

const server = await startTestServer();
after(server.close);
const { staff, services } = server;

const PHYSIO = { service: 'Physiotherapy', requestedQty: 10, unitPrice: '200' };
const MRI = { service: 'Knee MRI', requestedQty: 1, unitPrice: 1500 };
const PARTLY = [
  { service: 'Physiotherapy', approvedQty: 6 },
  { service: 'Knee MRI', approvedQty: 0, reason: 'not_necessary' },
];

const inDays = days => addDays(server.today(), days);
const create = (member, lines = [PHYSIO, MRI]) =>
  staff.post('/staff/pre-approvals', { memberId: member.id, providerName: 'Palm Clinic', lines });
const act = ({ id }, action, body = {}) =>
  staff.request('POST', `/staff/pre-approvals/${id}/${action}`, body);
const approve = async (member, validity) =>
  (await act(await create(member), 'decision', { lines: PARTLY, ...validity })).body;
const read = (family, { id }) => family.get(`/pre-approvals/${id}`);
const claimOn = ({ id, memberId }, more) =>
  staff.request('POST', '/staff/claims', {
    memberId,
    providerName: 'Palm Clinic',
    serviceDate: server.today(),
    amount: 200,
    currency: 'SAR',
    benefitId: 'Physiotherapy',
    preApprovalId: id,
    ...more,
  });
const sessions = qty => ({ preApprovalLines: [{ service: 'Physiotherapy', qty }] });
const setClaim = ({ id }, status, more) =>
  staff.request('POST', `/staff/claims/${id}/status`, { status, ...more });
const notified = async ({ userId }, kind) =>
  (
    await server.db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId)
      .where('kind', '=', `preApproval.${kind}`)
      .execute()
  ).length;

test('a partly granted request reaches the phone with its reasons and the member’s share', async () => {
  const family = await server.family();
  const pending = await create(family.child);
  assert.equal(Date.parse(pending.dueAt) - Date.parse(pending.createdAt), 60 * MINUTE);
  assert.deepEqual(pending.expected, { currency: 'SAR', cost: 3500, share: 550, overLimit: 0 });
  const heard = (await server.socket(family)).next('preApproval.updated');
  await server.office(
    'pre-approvals',
    'decide',
    pending.reference,
    '--lines',
    JSON.stringify(PARTLY),
  );
  assert.equal((await heard).status, 'approved');

  const decided = await read(family, pending);
  assert.deepEqual([decided.stage, decided.daysLeft, decided.expected.share], ['partly', 30, 240]);
  assert.deepEqual(
    decided.lines.map(line => line.reason),
    ['quantity_reduced', 'not_necessary'],
  );
  assert.match(decided.lines[1].explanation.action, /Ask your doctor/);
  assert.deepEqual(
    decided.timeline.map(({ event }) => event),
    ['received', 'partly'],
  );
  assert.equal((await act(pending, 'decision', { lines: PARTLY })).status, 409);
  assert.deepEqual((await family.get(`/pre-approvals?memberId=${family.principal.id}`)).items, []);

  const letter = `/pre-approvals/${pending.id}/letter`;
  assert.equal(
    (await family.get(letter, undefined, { 'accept-language': 'ar' })).toString('latin1', 0, 5),
    '%PDF-',
  );
  assert.equal((await (await server.family()).request('GET', letter)).status, 404);
});

test('a decision may name no reason, and may cover care that was already given', async () => {
  const { principal } = await server.family();
  const lines = PARTLY.map(({ service, approvedQty }) => ({ service, approvedQty }));
  const past = await approve(principal, { lines, validFrom: inDays(-5), validTo: inDays(-3) });
  assert.deepEqual(
    [past.status, ...past.lines.map(line => line.reason)],
    ['expired', 'quantity_reduced', 'not_accepted'],
  );
  assert.equal((await claimOn(past, { serviceDate: inDays(-4) })).status, 201);
  assert.equal(
    (await act(past, 'extend', { validTo: inDays(-1) })).body.error.code,
    'validityPast',
  );
});

test('each bad decision gets its own error, and decides nothing', async () => {
  const family = await server.family();
  const pending = await create(family.principal);
  const [physio, mri] = PARTLY;
  const cases = [
    [
      { lines: [{ ...physio, approvedQty: 11 }, mri] },
      'lines.0.approvedQty',
      /more than the 10 requested/,
    ],
    [{ lines: [physio] }, 'lines', /Missing: Knee MRI/],
    [{ lines: [physio, mri, physio] }, 'lines', /each service once/],
    [
      { lines: [physio, mri, { ...mri, service: 'X-ray' }] },
      'lines.2.service',
      /not in the request/,
    ],
    [{ lines: [{ ...physio, unitPrice: '1.234' }, mri] }, 'lines.0.unitPrice', /2 decimal places/],
    [{ validFrom: inDays(5), validTo: inDays(4) }, 'validTo', /cannot end before it starts/],
    [{ validFrom: inDays(400) }, 'validFrom', /no cover in force/],
  ];
  for (const [input, name, message] of cases) {
    const { body } = await act(pending, 'decision', { lines: PARTLY, ...input });
    assert.match(body.error.fields[name], message);
  }
  assert.equal((await read(family, pending)).status, 'pending');
  assert.equal((await family.request('GET', `/pre-approvals/${pending.id}/letter`)).status, 409);
  const support = await server.staffWith('support');
  assert.equal(
    (await support.request('POST', `/staff/pre-approvals/${pending.id}/cancel`, { reason: 'x' }))
      .status,
    403,
  );
});

test('the deadline stops for a question, and a late answer is escalated once and reported', async () => {
  await server.advance(24 * 60);
  const family = await server.family();
  const pending = await create(family.principal);
  await server.advance(40);
  await act(pending, 'info-request', { from: 'member', question: 'Was it an accident?' });
  await server.advance(120);
  assert.equal((await read(family, pending)).stage, 'waiting');
  await family.post(`/pre-approvals/${pending.id}/reply`, { text: 'No' });
  await server.advance(19);
  assert.equal((await read(family, pending)).stage, 'pending');
  const fresh = await create(family.principal);
  await server.advance(2);
  await server.advance(2);
  assert.equal(await notified(family, 'overdue'), 1);
  const queue = await staff.get(
    `/staff/pre-approvals?status=pending&member=${family.principal.memberNo}`,
  );
  assert.deepEqual(
    queue.items.map(({ id, overdue }) => [id, overdue]),
    [
      [pending.id, true],
      [fresh.id, false],
    ],
  );

  await act(fresh, 'decision', { lines: PARTLY });
  const report = () => staff.get(`/staff/reports/pre-approvals?from=${server.today()}`);
  assert.equal((await report()).inTimePct, 50);
  await act(pending, 'decision', { lines: PARTLY });
  const { decided, inTimePct, medianMinutes } = await report();
  assert.deepEqual([decided, inTimePct, Math.floor(medianMinutes)], [2, 50, 33]);
});

test('the answer is due in an hour on a weekend too, and across midnight', async () => {
  const thursday = addDays(server.today(), (11 - new Date(server.today()).getUTCDay()) % 7);
  await server.advance((endOfDate(thursday, 'Asia/Riyadh') - services.clock.now()) / MINUTE - 30);
  const family = await server.family();
  const pending = await create(family.principal);
  services.clock.offset += 61 * MINUTE;
  assert.equal((await read(family, pending)).stage, 'overdue');
});

test('it is reminded of once, and expires at the insurer’s midnight though no job has run', async () => {
  const family = await server.family();
  const approval = await approve(family.principal, { validTo: inDays(5) });
  const midnight = endOfDate(approval.validTo, 'Asia/Riyadh');
  const minutesTo = offset => (midnight - services.clock.now()) / MINUTE + offset;
  await server.advance(minutesTo(-4 * 24 * 60 + 8 * 60));
  assert.equal(await notified(family, 'ending'), 0);
  await server.advance(61);
  assert.equal(await notified(family, 'ending'), 1);
  await server.advance(minutesTo(-2));
  assert.equal((await read(family, approval)).daysLeft, 1);

  services.clock.offset += 2 * MINUTE;
  const listed = async view =>
    (await family.get(`/pre-approvals?view=${view}`)).items.map(({ status }) => status);
  assert.deepEqual([await listed('active'), await listed('past')], [[], ['expired']]);
  await server.advance(1);
  assert.deepEqual([await notified(family, 'ending'), await notified(family, 'expired')], [1, 1]);
  assert.equal((await act(approval, 'extend', { validTo: inDays(10) })).body.status, 'approved');
});

test('validity never passes the end of the policy, even when that end is brought forward', async () => {
  const policy = { startDate: inDays(-100), endDate: inDays(20) };
  const family = await server.family(policy);
  const approval = await approve(family.principal, { validTo: inDays(60) });
  assert.equal(approval.validTo, inDays(20));
  assert.equal((await act(approval, 'extend', { validTo: inDays(30) })).status, 409);
  const { policyNo, nationalId, phone, principal } = family;
  const number = principal.memberNo.replace(/-1$/, '');
  const leavers = {
    ...policy,
    endDate: inDays(7),
    today: server.today(),
    number,
    policyNo,
    nationalId,
    phone,
  };
  await staff.post('/staff/imports/members', toCsv(familyRows(leavers).slice(0, 1)));
  assert.equal((await read(family, approval)).validTo, inDays(7));
});

test('a granted claim draws quantities down, a correction gives them back, and both sides link', async () => {
  const family = await server.family();
  const approval = await approve(family.principal);
  const used = async () => (await read(family, approval)).lines[0].usedQty;
  const { body: claim } = await claimOn(approval, sessions(5));
  assert.equal(await used(), 0);
  await setClaim(claim, 'approved');
  assert.equal(await used(), 5);
  await setClaim(claim, 'in_review');
  assert.equal(await used(), 0);
  await setClaim(claim, 'approved');
  await setClaim(claim, 'paid');
  assert.equal((await family.get(`/claims/${claim.id}`)).preApproval.lines[0].qty, 5);

  const { body: greedy } = await claimOn(approval, sessions(2));
  assert.match((await setClaim(greedy, 'approved')).body.error.message, /1 left of Physiotherapy/);
  await setClaim((await claimOn(approval)).body, 'approved');
  const spent = await read(family, approval);
  assert.deepEqual([spent.stage, spent.claims.length], ['used', 3]);
  assert.deepEqual((await family.get('/pre-approvals?view=active')).items, []);
  assert.equal((await claimOn(approval, { memberId: family.child.id })).status, 404);
  assert.equal((await claimOn(approval, { serviceDate: inDays(-1) })).status, 409);
});

test('a cancelled request is expired with its reason, and an unanswered one ends by itself', async () => {
  const family = await server.family();
  const approval = await approve(family.principal);
  const { body: cancelled } = await act(approval, 'cancel', { reason: 'duplicate' });
  assert.deepEqual([cancelled.status, cancelled.cancellation.code], ['expired', 'duplicate']);
  assert.equal((await claimOn(approval)).status, 409);
  assert.equal((await act(approval, 'extend', { validTo: inDays(90) })).status, 409);

  const asked = await create(family.principal);
  await act(asked, 'info-request', { question: 'Send the report', documents: ['medical_report'] });
  assert.equal(
    (await family.request('POST', `/pre-approvals/${asked.id}/reply`, { text: 'x' })).status,
    409,
  );
  await server.advance(14 * 24 * 60);
  assert.equal((await read(family, asked)).cancellation.code, 'documents_missing');
  assert.equal((await act(asked, 'reopen')).body.stage, 'pending');
});

test('claims approved together never use more than was granted', needsPostgres, async () => {
  const family = await server.family();
  const approval = await approve(family.principal);
  const claims = await Promise.all(Array.from({ length: 9 }, () => claimOn(approval)));
  const answers = await Promise.all(claims.map(({ body }) => setClaim(body, 'approved')));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [
    ...Array(6).fill(200),
    409,
    409,
    409,
  ]);
  assert.equal((await read(family, approval)).lines[0].usedQty, 6);
});
