import { claimant, move } from '../server/testing/claims.js';
import { claimForm } from './support/claims.js';
import { expect, test } from './support/fixtures.js';

const receiptCounts = async family =>
  (await family.get('/claims?detail=true')).items.map(({ attachments }) => attachments.length);
const keptFiles = async app => (await app.storage()).filter(([key]) => /kept\/.+\/./.test(key));

test('offline, claims and cover open for a dependent, and a claim filed there is sent once', async ({
  app,
  server,
}) => {
  const family = await claimant(server);
  const old = await family.file({ memberId: family.child.id, providerName: 'Little Palms' });
  await move(server.staff, old, 'approved', { eligibleAmount: 500, reason: 'cosmetic' });
  const form = claimForm(app);
  await app.signIn(family);
  await app.settled();
  await app.offline();
  await app.restart();
  await app.switchTo('Lina');
  await app.open('cover');
  await app.see('SAR 1,600.00 left');
  await app.open('claims');
  await app.tap('Little Palms');
  await app.see('Cosmetic treatment and products are not covered');

  await app.open('claims/new');
  await form.fill({ date: server.today(), provider: 'Basement Clinic', amount: '100' });
  await app.see('SAR 80.00');
  await form.submit();
  await app.see('Not sent yet');
  for (let restarts = 0; restarts < 2; restarts += 1) {
    await app.restart();
    await app.open(`claims?memberId=${family.child.id}`);
    await expect(app.texts('Basement Clinic')).toHaveCount(1);
  }
  expect(JSON.stringify(await app.storage())).not.toMatch(/Basement|JFIF|Little Palms/);
  await app.online();
  await app.see(/^Submitted$/);
  await app.notSee('Not sent yet');
  expect(await receiptCounts(family)).toEqual([2, 1]);
  await expect.poll(() => keptFiles(app)).toEqual([]);
});

for (const arrived of [true, false]) {
  test(`killed while uploading, with the first try ${arrived ? 'stored' : 'lost'}: one whole claim`, async ({
    app,
    server,
    page,
  }) => {
    const family = await claimant(server);
    const form = claimForm(app);
    await app.signIn(family);
    await app.open('claims/new');
    await form.fill({ date: server.today() });
    // The app never hears the answer to its upload.
    await page.evaluate(reaches => {
      const { send } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.send = function (body) {
        if (!(body instanceof FormData)) return send.call(this, body);
        this.onloadend = null;
        globalThis.uploadBegan = true;
        if (reaches) send.call(this, body);
      };
    }, arrived);
    await form.submit();
    await page.waitForFunction(() => globalThis.uploadBegan);
    await expect.poll(() => receiptCounts(family)).toEqual(arrived ? [2] : []);
    if (arrived) await app.see('100%');

    await app.restart();
    await app.open('claims');
    await app.see(/^Submitted$/);
    await expect.poll(() => keptFiles(app)).toEqual([]);
    await expect(app.texts('Pearl Dental')).toHaveCount(1);
    expect(await receiptCounts(family)).toEqual([2]);
  });
}

test('a queued claim that is refused keeps its receipts, can be mended, and blocks no other', async ({
  app,
  server,
}) => {
  const family = await claimant(server);
  const form = claimForm(app);
  await app.signIn(family);
  await app.settled();
  await app.offline();
  await app.open('claims/new');
  await form.fill({ date: server.today(), provider: 'First Clinic' });
  await form.choose('PDF', {
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('no'),
  });
  await app.control('View file 3').waitFor();
  await form.submit();
  await app.tap('New cash claim');
  await form.fill({ date: server.today(), provider: 'Second Clinic' });
  await form.submit();
  await expect(app.texts('Not sent yet')).toHaveCount(2);

  await app.online();
  await app.see('Not accepted');
  await app.see(/^Submitted$/);
  await app.tap('Edit');
  await expect(app.field('Provider')).toHaveValue('First Clinic');
  await app.see('File 3 is not a photo or a PDF');
  await app.tap('Remove file 3');
  await form.submit();
  await app.see('The next step is ours');
  expect(await receiptCounts(family)).toEqual([2, 2]);
});
