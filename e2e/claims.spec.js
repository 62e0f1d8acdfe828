import { addDays } from '@rafiq/rules/common/calendar';
import { claimant, IBAN, move } from '../server/testing/claims.js';
import { claimForm, photos } from './support/claims.js';
import { expect, LANGUAGES, test } from './support/fixtures.js';

const pdf = (name, size) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(size, 'x'),
});

test('acceptance 1: a new account’s Home shows its card and “No claims yet”', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await app.signIn(family);
  await app.see(family.principal.memberNo);
  await app.see('No claims yet');
});

test('acceptance 2: a cash claim without bank details is blocked and routed to them', async ({
  app,
  server,
}) => {
  await app.signIn(await server.family());
  await app.tap('No claims yet – file a cash claim');
  await expect(app.field('IBAN')).toBeVisible();
  await app.notSee('Submit claim');
  await app.fill('Bank name', 'Dunes Bank');
  await app.fill('IBAN', IBAN);
  await app.tap('Save bank details');
  await app.see('Submit claim');
});

test('acceptance 4: a claim with two photos is submitted, then approved with a notification', async ({
  app,
  server,
}) => {
  const family = await claimant(server);
  const form = claimForm(app);
  await app.signIn(family);
  await app.open('claims/new');
  await app.choose('Patient', 'Lina');
  await form.fill();
  await app.see('SAR 800.00');
  await form.submit();
  await app.see(/^Submitted$/);
  await app.see('Decision due by Monday 16 March, in 10 working days');

  const [claim] = (await family.get('/claims?detail=true')).items;
  expect([claim.memberId, claim.attachments.length]).toEqual([family.child.id, 2]);
  expect(claim.serviceDate).toBe('2026-03-01');
  await move(server.staff, claim, 'approved');
  await app.see(/^Approved$/);
  await app.see('We transfer the money to your account');
  await app.see('Claim approved');
});

test('acceptance 11: a dependent’s list holds only their claims, and a notification switches person', async ({
  app,
  server,
}) => {
  const family = await claimant(server);
  const own = await family.file({ providerName: 'Dunes Clinic' });
  await family.file({ providerName: 'Little Palms', memberId: family.child.id });
  await app.signIn(family);
  await app.tap('Open claims');
  await app.see('Dunes Clinic');
  await app.switchTo('Lina');
  await app.see('Little Palms');
  await app.notSee('Dunes Clinic');

  await move(server.staff, own, 'rejected', { reason: 'out_of_network' });
  await app.tap('Claim not approved');
  await app.see('This provider is outside your network');
  await app.tap('Back');
  await app.see('Dunes Clinic');
  await app.notSee('Little Palms');
  await app.tap('Paid');
  await app.see('Nothing matches');
});

const JOURNEY = {
  en: {
    amount: '1,000',
    draft: 'Draft',
    submitted: 'The next step is ours',
    asked: 'Dentist’s report with tooth numbers',
    add: 'Add documents',
    send: 'Send documents',
    replied: 'You sent documents',
    reason: 'Cosmetic treatment and products are not covered',
    partial: 'SAR 400.00',
    pdf: 'Open and share as PDF',
    share: 'Share',
    back: 'Back',
    appeal: 'Appeal the decision',
    why: 'Why should the decision change?',
    sendAppeal: 'Send appeal',
    appealed: 'A different reviewer decides your appeal',
    paid: 'Paid to you',
    better: 'SAR 720.00',
    regulator: 'Insurance Authority',
  },
  ar: {
    amount: '١٬٠٠٠٫٠٠',
    draft: 'مسودة',
    submitted: 'الخطوة التالية علينا',
    asked: 'تقرير طبيب الأسنان بأرقام الأسنان',
    add: 'أضف المستندات',
    send: 'أرسل المستندات',
    replied: 'أرسلت المستندات',
    reason: 'العلاجات والمستحضرات التجميلية غير مغطاة',
    partial: '400.00 ر.س',
    pdf: 'افتح البيان بصيغة PDF',
    share: 'مشاركة',
    back: 'رجوع',
    appeal: 'اعترض على القرار',
    why: 'لماذا ترى تغيير القرار؟',
    sendAppeal: 'أرسل الاعتراض',
    appealed: 'يبتّ مختص آخر في اعتراضك',
    paid: 'دُفع لك',
    better: '720.00 ر.س',
    regulator: 'هيئة التأمين',
  },
};

for (const language of LANGUAGES) {
  test(`a draft survives a kill, then goes through documents, a cut, appeal and payment (${language})`, async ({
    app,
    server,
  }) => {
    const words = JOURNEY[language];
    const family = await claimant(server);
    const form = claimForm(app, language);
    await app.signIn(family, language);
    await app.open('claims/new');
    await form.fill({ date: server.today(), amount: words.amount });
    await app.open('claims');
    await app.see(words.draft);
    await app.restart();
    await app.open('claims');
    await app.tap(words.draft);
    await form.submit();
    await app.see(words.submitted);

    const [claim] = (await family.get('/claims')).items;
    await move(server.staff, claim, 'info_needed', { documents: ['dental_report'] });
    await app.see(words.asked);
    await app.tap(words.add);
    await form.addPhotos(1);
    await app.tap(words.send);
    await app.see(words.replied);

    await move(server.staff, claim, 'approved', { eligibleAmount: 500, reason: 'cosmetic' });
    await app.see(words.reason);
    await app.see(words.partial);
    await app.tap(words.pdf);
    await app.page.getByTitle('PDF').waitFor();
    await app.tap(words.share);
    await expect.poll(() => app.events('share')).toMatchObject([{ type: 'application/pdf' }]);
    await app.tap(words.back);
    await app.tap(words.appeal);
    await app.fill(words.why, 'The crown was needed.');
    await app.tap(words.sendAppeal);
    await app.see(words.appealed);

    await move(await server.staffWith('claims'), claim, 'approved', { eligibleAmount: 900 });
    await move(server.staff, claim, 'paid', { paymentRef: 'FT-2041' });
    for (const text of [words.paid, words.better, 'FT-2041', '•••• 7519', words.regulator]) {
      await app.see(text);
    }
    expect((await family.claim(claim)).attachments).toHaveLength(3);
  });
}

test('each fault gets an inline error, keeps the form and stores nothing', async ({
  app,
  server,
}) => {
  const family = await claimant(server);
  const earlier = await family.file();
  const form = claimForm(app);
  const day = days => addDays(server.today(), days);
  await app.signIn(family);
  await app.open('claims/new');
  await app.tap('Pearl Dental');
  await app.choose('Benefit', 'MRI');
  await app.see('This benefit needs a pre-approval');
  await app.fill('Amount', '0');
  await form.submit();
  await app.see('The amount must be above 0');
  await app.see('Add at least one photo or PDF');
  for (const [days, message] of [
    [1, 'cannot be in the future'],
    [-366, 'within 365 days'],
    [-201, 'no cover on that date'],
  ]) {
    await app.pick('Service date', day(days));
    await app.see(message);
  }
  await app.pick('Service date', earlier.serviceDate);
  await app.fill('Amount', '1000');
  await app.see(`Claim \u2066${earlier.reference}\u2069 has the same patient`);

  await form.choose('PDF', [pdf('scan.pdf', 10 * 1024 * 1024 + 1), pdf('notes.pdf', 50)]);
  await app.see('“scan.pdf” is over 10 MB');
  await form.choose('PDF', await photos(10));
  await app.see('No more than 10 files');
  await form.submit();
  await app.see('File 1 is not a photo or a PDF');
  await expect(app.field('Provider')).toHaveValue('Pearl Dental');
  expect((await family.get('/claims')).items).toHaveLength(1);

  await app.tap('Remove file 1');
  await app.setPhone({ denied: ['camera'] });
  await app.tap('Camera');
  await app.see('Allow the camera');
  await form.submit();
  await app.see('The next step is ours');
});

test('a bill in dollars is estimated at the published rate, and linked to its pre-approval', async ({
  app,
  server,
}) => {
  const family = await claimant(server);
  const today = server.today();
  await server.staff.put('/staff/exchange-rates', {
    currency: 'USD',
    rate: 3.75,
    validFrom: today,
  });
  const { id } = await server.staff.post('/staff/pre-approvals', {
    memberId: family.principal.id,
    providerName: 'Harbour Imaging',
    lines: [{ service: 'Knee MRI', requestedQty: 1 }],
  });
  await server.staff.post(`/staff/pre-approvals/${id}/decision`, {
    lines: [{ service: 'Knee MRI', approvedQty: 1 }],
  });
  const form = claimForm(app);
  await app.signIn(family);
  await app.open('claims/new');
  await form.fill({ date: today, amount: '400' });
  await app.choose('Benefit', 'MRI');
  await app.choose('Currency', 'USD');
  await app.see('SAR 1,350.00');
  await app.choose('Pre-approval', 'Harbour Imaging');
  await app.notSee('This benefit needs a pre-approval');
  await form.submit();
  await app.see('The next step is ours');

  const [claim] = (await family.get('/claims')).items;
  expect(await move(server.staff, claim, 'approved')).toMatchObject({
    approvedAmount: 1350,
    preApprovalId: id,
  });
});
