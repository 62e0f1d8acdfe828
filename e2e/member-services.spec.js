import { readFile } from 'node:fs/promises';
import { CLIPS, fileOf } from '../server/src/reels/demo/clips.js';
import { ACCOUNTS, demoTest, expect, test } from './support/fixtures.js';

const [, DEMO_FAMILY] = ACCOUNTS;

demoTest('policies show benefits and history, and a statement is shared', async ({ app }) => {
  await app.signIn(DEMO_FAMILY);
  await app.tap('Insurance');
  await app.tap('Policies');
  await app.see('Expired');
  await app.tap('Active');
  await app.see('MRI and CT scans');
  await app.see('SAR 12,000.00');
  await app.see('Needs pre-approval');
  await app.tap('Insurance history');
  await app.see('Class changed from B to A');

  await app.open('statements');
  await app.tap('Paid to you');
  await app.tap('Share');
  await expect.poll(() => app.events('share')).toHaveLength(1);
  expect(JSON.stringify(await app.events('share'))).toMatch(/statement-\d{4}-\d\d\.pdf/);
});

test('benefits and a form open offline, and the form is sent once back online', async ({
  app,
  server,
}) => {
  const family = await server.family();
  const options = ['Good', 'Poor'].map(label => ({ value: label.toLowerCase(), label }));
  const template = await server.staff.post('/staff/form-templates', {
    title: 'Sleep diary',
    fields: [
      { key: 'quality', type: 'choice', label: 'Quality', options, required: true },
      { key: 'hours', type: 'number', label: 'Hours', max: 24, required: true },
      { key: 'snores', type: 'yesNo', label: 'Snoring', required: true },
      { key: 'since', type: 'date', label: 'Since' },
    ],
  });
  const { id } = await server.staff.post('/staff/forms', {
    memberId: family.principal.id,
    templateId: template.id,
  });
  await app.signIn(family);
  await app.open('forms');
  await app.tap('Sleep diary');
  await app.fill('Hours', '٣٠');
  await app.tap('Submit');
  await app.see('Enter 24 or less.');
  await expect(app.texts('This is required.')).toHaveCount(2);
  await app.tap('Save draft');
  await app.see('Draft saved');
  await app.tap('Back');
  await app.see('1 of 4');

  await app.settled();
  await app.offline();
  await app.restart();
  await app.page.getByRole('tablist').waitFor();
  await app.open(`benefits?memberId=${family.child.id}`);
  await app.see('Dental treatment');
  await app.open(`forms/${id}`);
  await expect(app.field('Hours')).toHaveValue('٣٠');
  await app.fill('Hours', '٧٫٥');
  await app.tap('Poor');
  await app.tap('No');
  await app.pick('Since (optional)', '2026-02-01');
  await app.tap('Submit');
  await app.see('Not sent yet');
  await app.see('1 February 2026');

  await app.online();
  await app.see('Sent on 2 March 2026');
  expect((await server.staff.get(`/staff/forms/${id}`)).answers).toEqual({
    quality: 'poor',
    hours: 7.5,
    snores: false,
    since: '2026-02-01',
  });
});

test('an adult dependent consents by code, and a withdrawal locks their profile again', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await app.signIn(family);
  await app.open('dependents');
  await app.tap('Omar Al-Noor');
  await app.see('Consent needed');
  await expect(app.control('Edit profile')).toHaveCount(0);
  await app.tap('Send the code');
  await app.field('SMS code').waitFor();
  await app.fill('SMS code', (await server.latestSms(family.sonPhone)).code);
  await app.see('Consent given on 2 March 2026');

  await app.tap('Edit profile');
  await app.tap('AB-');
  await app.fill('Height in centimetres', '1.8');
  await app.fill('Allergies', 'x'.repeat(81));
  await app.tap('Save');
  await app.see('Enter 30 or more.');
  await app.see('The most characters allowed is 80.');
  await app.fill('Height in centimetres', '١٨٠');
  await app.fill('Allergies', 'Latex، Sesame');
  await app.tap('Save');
  await app.see('180 cm');
  expect((await family.get('/members')).items[2]).toMatchObject({
    bloodType: 'AB-',
    allergies: ['Latex', 'Sesame'],
  });

  await server.staff.post('/staff/consents', { memberId: family.son.id, status: 'withdrawn' });
  await app.see('Consent needed');
  await app.open('notifications');
  await expect(app.control(/Consent withdrawn.*Omar Al-Noor/)).toBeVisible();
});

test('settings are stored, and a denied permission is explained', async ({ app, server }) => {
  const family = await server.family();
  await app.signIn(family);
  await app.setPhone({ denied: ['notifications'] });
  await app.open('settings');
  await app.see('Notifications are off on this phone');
  await app.tap('mg/dL');
  await app.tap('Pre-approvals');
  await app.tap('Forms');
  await expect
    .poll(async () => (await family.get('/me')).preferences)
    .toEqual({ units: { glucose: 'mg/dL' }, muted: ['approvals', 'forms'] });
  await expect(app.control('Forms')).not.toBeChecked();
  await app.tap('العربية');
  await app.see('الوحدات');
});

test('only the reel in view plays, and an offer’s code is copied', async ({
  app,
  server,
  page,
}) => {
  for (const clip of CLIPS) {
    const video = await readFile(fileOf(clip, 'ar'));
    await server.staff.post(`/staff/reels?language=ar&title=${clip.name}`, video, {
      'content-type': 'video/mp4',
    });
  }
  const offer = { title: 'Gym', titleAr: 'النادي', partner: 'Club', terms: 'Once a year' };
  await server.staff.post('/staff/offers', { ...offer, code: 'GYM-25', validTo: '2026-03-02' });
  const family = await server.family();
  const [first, second] = (await family.get('/reels?lang=ar')).items.map(reel => reel.videoUrl);
  const playing = () =>
    page.$$eval('video', videos =>
      videos.filter(v => !v.paused && v.currentTime > 0).map(v => new URL(v.src).pathname),
    );

  await app.signIn(family, 'ar');
  await app.open('reels');
  await expect.poll(playing).toEqual([first]);
  await app.tap('المقطع التالي');
  await expect.poll(playing).toEqual([second]);

  await app.open('offers');
  await expect.poll(playing).toEqual([]);
  await app.tap('النادي');
  await app.see('Once a year');
  await app.tap('انسخ الرمز');
  expect(await app.events('clipboard')).toMatchObject([{ text: 'GYM-25' }]);
});
