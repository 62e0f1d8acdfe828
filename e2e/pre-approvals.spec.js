import { addDays } from '@rafiq/rules/common/calendar';
import { expect, LANGUAGES, test } from './support/fixtures.js';

const LINES = [
  { service: 'Physiotherapy', serviceAr: 'جلسة علاج طبيعي', requestedQty: 10, unitPrice: 200 },
  { service: 'Knee MRI', serviceAr: 'رنين للركبة', requestedQty: 1, unitPrice: 1500 },
];
const PARTLY = [
  { service: 'Physiotherapy', approvedQty: 6 },
  { service: 'Knee MRI', approvedQty: 0, reason: 'not_necessary' },
];

async function requestFor({ staff }, member) {
  const body = { memberId: member.id, providerName: 'Palm Clinic', lines: LINES };
  const created = await staff.post('/staff/pre-approvals', body);
  return {
    ...created,
    act: (path, input) => staff.post(`/staff/pre-approvals/${created.id}/${path}`, input),
  };
}

for (const language of LANGUAGES) {
  const say = (en, ar) => ({ en, ar })[language];

  test(`a pre-approval goes live from pending to partly approved, used and expired (${language})`, async ({
    app,
    server,
  }) => {
    const family = await server.family();
    await app.signIn(family, language);
    await app.open('pre-approvals');
    await app.see(say('No active pre-approvals', 'لا توجد موافقات حالية'));
    const { id, act } = await requestFor(server, family.principal);
    await app.tap(say('Physiotherapy', 'جلسة علاج طبيعي'));
    await app.see(say('Answer by 11:00', 'الرد قبل 11:00'));
    await server.advance(61);
    await app.see(say('has been escalated', 'صعّدنا طلبك'));

    await act('decision', { lines: PARTLY, validTo: addDays(server.today(), 1) });
    await app.see(say('6 of 10 approved', 'المعتمد 6 من 10'));
    await app.see(say('2 days left', 'بقي يومان'));
    await app.see(say('Ask your doctor why', 'اسأل طبيبك عن سبب'));
    await app.see('240.00');

    const claim = await server.staff.post('/staff/claims', {
      memberId: family.principal.id,
      providerName: 'Palm Clinic',
      serviceDate: server.today(),
      amount: 800,
      currency: 'SAR',
      benefitId: 'Physiotherapy',
      preApprovalId: id,
      preApprovalLines: [{ service: 'Physiotherapy', qty: 4 }],
    });
    await server.staff.post(`/staff/claims/${claim.id}/status`, { status: 'approved' });
    await app.see(say('4 of 6 used', 'المستخدم 4 من 6'));
    await app.see(say('counted as used', 'محتسبة من الموافقة'));

    await server.advance(2 * 24 * 60);
    await app.see(say('Validity ended', 'انتهت الصلاحية'));
    await expect(app.control(say('Show at the desk', 'اعرضها للاستقبال'))).toHaveCount(0);
  });
}

test('offline after a cold start, a child’s code, the lookup and a reply all work', async ({
  app,
  server,
}) => {
  const family = await server.family();
  const granted = await requestFor(server, family.child);
  await granted.act('decision', { lines: PARTLY });
  const asked = await requestFor(server, family.principal);
  await asked.act('info-request', { from: 'member', question: 'Was it an accident?' });
  await app.signIn(family);
  await app.settled();
  await app.offline();
  await app.restart();

  await app.tap('Pre-approval for Palm Clinic');
  await app.fill('Your answer', 'No, it was not');
  await app.tap('Send the answer');
  await app.see('Not sent yet');
  await app.open(`pre-approvals?memberId=${family.child.id}`);
  await app.tap('Show at the desk');
  await expect(
    app.page.getByRole('img', { name: `QR code of ${granted.reference}` }),
  ).toBeVisible();

  await app.open('pre-approvals/check');
  for (const [words, answer] of [
    ['ضرسي', 'No pre-approval needed'],
    ['knee mri', 'Yes, you need one'],
    ['teeth whitening', 'We did not find that'],
  ]) {
    await app.fill('A service, like MRI or teeth', words);
    await app.see(answer);
  }
  await app.online();
  await expect
    .poll(async () => (await family.get(`/pre-approvals/${asked.id}`)).stage)
    .toBe('pending');
});
