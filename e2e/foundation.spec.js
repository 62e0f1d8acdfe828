import { expect, test } from './support/fixtures.js';

const IBAN = 'SA03 8000 0000 6080 1016 7519';

async function fillBank(app, iban) {
  await app.open('bank');
  await app.fill('Bank name', 'Dunes Bank');
  await app.fill('IBAN', iban);
  await app.tap('Save bank details');
}

test('acceptance 3: an IBAN that fails mod-97 gets an inline error and is not saved', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await app.signIn(family);
  await fillBank(app, IBAN.replace('7519', '7518'));
  await app.see('This IBAN has a typing mistake');
  await expect(app.field('Bank name')).toHaveValue('Dunes Bank');
  expect((await family.request('GET', '/bank-account')).status).toBe(404);

  await app.fill('IBAN', '\u202dsa٠٣٨٠٠٠٠٠٠٠٦٠٨٠١٠١٦٧٥١٩\u202c');
  await expect(app.field('IBAN')).toHaveValue(IBAN);
  await app.tap('Save bank details');
  await app.see('Pending verification');
  await server.staff.post(`/staff/bank-accounts/${family.userId}/status`, {
    status: 'verified',
    iban: IBAN,
  });
  await app.see('Approved cash claims are paid into this account');
});

test('acceptance 9: offline, after a cold start, a card never opened shows under the banner', async ({
  app,
  server,
}) => {
  await app.signIn(await server.family());
  await app.settled();
  await app.offline();
  await server.advance(60);
  await app.restart();
  await app.tap('Cards');
  await app.see('Lina Al-Noor');
  await app.see(/You are offline\. Updated/);
  await app.online();
  await app.notSee('You are offline');
});

test('acceptance 10: switching to Arabic mirrors the layout and translates it at once', async ({
  app,
  server,
}) => {
  const tabsRunLeftToRight = async () => {
    const tabs = app.page.getByRole('tab');
    return (await tabs.first().boundingBox()).x < (await tabs.last().boundingBox()).x;
  };
  const family = await server.family();
  await app.signIn(family);
  await app.tap('More');
  await app.tap('العربية');
  await app.tap('الرئيسية');
  await app.see('خالد النور');
  expect(await tabsRunLeftToRight()).toBe(false);
  await expect.poll(async () => (await family.get('/me')).language).toBe('ar');

  await app.tap('المزيد');
  await app.tap('English');
  await app.see('Sign out');
  expect(await tabsRunLeftToRight()).toBe(true);
});

test('Arabic chosen at first launch takes Arabic digits, and refuses a wrong code', async ({
  app,
  server,
}) => {
  const inArabic = digits => digits.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const family = await server.family();
  await app.launch('ar');
  await expect(app.page.locator('#app [dir=rtl]').first()).toBeVisible();
  await app.fill('رقم الهوية أو رقم العضوية', inArabic(family.nationalId));
  await app.tap('أرسل الرمز');
  await app.field('رمز التحقق').waitFor();
  const { code } = await server.latestSms(family.phone);
  await app.fill('رمز التحقق', code === '000000' ? '111111' : '000000');
  await app.see('الرمز غير صحيح');
  await app.fill('رمز التحقق', inArabic(code));
  await app.see('مرحبًا، خالد');
});

test('a full-screen card raises the brightness and gives it back', async ({ app, server }) => {
  await app.signIn(await server.family());
  await app.tap('Cards');
  await app.tap('Show full screen: Lina');
  await app.see('Show at the desk');
  await app.tap('Back');
  await expect
    .poll(async () => (await app.events('brightness')).map(({ level }) => level))
    .toEqual([1, 0.5]);
});

test('typed text is not left behind without a question', async ({ app, server }) => {
  await app.signIn(await server.family());
  await app.open('bank');
  await app.fill('Bank name', 'Dunes');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Bank name')).toHaveValue('Dunes');
});

test('a queued write outlives an ended sign-in, and is never sent as another user', async ({
  app,
  server,
}) => {
  const [ours, theirs] = [await server.family(), await server.family()];
  await app.signIn(ours);
  await app.settled();
  await app.offline();
  await fillBank(app, IBAN);
  await app.see('Not sent yet');
  await server.staff.post(`/staff/users/${ours.userId}/sign-out`);
  await app.online();
  await app.see('Your sign-in has ended');

  await app.enterCode(theirs);
  await app.tap('More');
  await app.tap('Sign out');
  await app.tap('Sign out');
  expect((await theirs.request('GET', '/bank-account')).status).toBe(404);

  await app.enterCode(ours);
  await app.open('bank');
  await app.see('Pending verification');
});

test('signing out warns of unsent work, wipes the phone and ends the sign-in', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await server.staff.post(`/staff/users/${family.userId}/sign-out`);
  await app.signIn(family);
  await app.settled();
  await app.offline();
  await fillBank(app, IBAN);
  await app.see('Not sent yet');
  await app.open('more');
  await app.tap('Sign out');
  await app.see('One item has not been sent yet');
  await app.tap('Sign out');
  await app.see('Welcome to Rafiq');
  await app.online();

  const open = server.db.selectFrom('sessions').selectAll().where('userId', '=', family.userId);
  await expect.poll(() => open.where('endedAt', 'is', null).execute()).toEqual([]);
  await expect.poll(async () => JSON.stringify(await app.storage())).not.toContain(family.userId);
});

test('biometric unlock guards a restart, and falls back to an SMS code', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await app.signIn(family);
  await app.open('security');
  await app.tap('Unlock with face or fingerprint');
  await expect(app.page.getByRole('switch')).toBeChecked();
  await app.setPhone({ ownerRecognised: false });
  await app.restart();
  await app.see('Rafiq is locked');
  await app.notSee('Khalid');
  await app.tap('Use an SMS code instead');
  await app.enterCode(family);
  await app.setPhone({ ownerRecognised: true });
  await app.restart();
  await app.see('Hello, Khalid');
});
