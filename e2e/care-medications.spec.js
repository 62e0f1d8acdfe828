import { expect, test } from './support/fixtures.js';

const prescribe = (server, member, terms) =>
  server.staff.post('/staff/medications', {
    memberId: member.id,
    name: 'Metformin',
    dose: '500 mg',
    times: ['08:00'],
    refillsLeft: 0,
    ...terms,
  });

/** What the pretend phone will fire, by the time that its own clock will then show. */
const remindersOf = app =>
  app.page.evaluate(() =>
    Object.values(globalThis.phone.settings.triggers ?? {})
      .map(({ trigger, notification }) => ({
        ...trigger,
        ...notification,
        time: new Date(trigger.timestamp).toTimeString().slice(0, 5),
      }))
      .sort((a, b) => a.time.localeCompare(b.time)),
  );
const remindsAt = (app, times) =>
  expect.poll(async () => (await remindersOf(app)).map(({ time }) => time)).toEqual(times);

test('acceptance 8: with no refills, Reorder is blocked and a booking is offered', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await prescribe(server, family.principal);
  await app.signIn(family);
  await app.tap('Open medications');
  await app.tap('Reorder');
  await app.see('Metformin cannot be reordered');
  await app.tap('Book a consultation');
  await expect(app.page.getByRole('heading', { name: 'Book a consultation' })).toBeVisible();
  expect((await family.get('/orders')).items).toEqual([]);
});

test('a reorder goes to payment, survives a declined card, and is followed to the door', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await prescribe(server, family.principal, { refillsLeft: 2, unitCopay: 1.15 });
  await app.signIn(family);
  await app.open('medications');
  await app.tap('Reorder');
  await app.fill('Quantity', '٣');
  await app.fill('Delivery address', '7 Oasis Road');
  await app.control('Place order').dblclick();
  const checkout = app.page.frameLocator('iframe[title="Payment"]');
  await checkout.getByRole('button', { name: 'Decline the card' }).click();
  await app.see('Your copay is not paid yet');
  await app.tap(/^Pay SAR\s3\.45/);
  await checkout.getByRole('button', { name: /^Pay/ }).click();
  await app.see('The pharmacy is preparing your order');

  const { items } = await family.get('/orders');
  expect(items).toMatchObject([{ status: 'paid', qty: 3 }]);
  await server.staff.post(`/staff/orders/${items[0].id}/status`, { status: 'dispatched' });
  await app.see('The courier is on the way');
  await app.tap('Back');
  await app.see('Refills left: 1');
});

test('offline, a dependent’s medications open, and changes move the reminders and are sent later', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await prescribe(server, family.child, { name: 'Budesonide' });
  await app.signIn(family);
  await remindsAt(app, ['08:00']);
  await app.offline();
  await app.restart();
  await app.open(`medications?memberId=${family.child.id}`);
  await app.see('Refills left: 0');
  await app.tap('Edit Budesonide');
  await app.pick('Dose 1', '09:00');
  await app.tap('Save');
  await app.tap('Add a medication');
  await app.fill('Name', 'Vitamin D');
  await app.fill('Dose', '1 drop');
  await app.pick('Dose 1', '13:30');
  await app.tap('Save');
  await app.page.getByRole('checkbox', { name: 'Vitamin D' }).click();
  await app.see('1 of 2');
  await remindsAt(app, ['09:00', '13:30']);
  expect(JSON.stringify(await remindersOf(app))).not.toMatch(/Budesonide|Vitamin|Lina/);

  await app.online();
  await expect
    .poll(async () => (await family.get('/medications')).items)
    .toMatchObject([
      { name: 'Budesonide', times: ['09:00'] },
      { name: 'Vitamin D', taken: [{ time: '13:30' }] },
    ]);
  await app.tap('Edit Vitamin D');
  await app.tap('Remove this medication');
  await app.tap('Delete');
  await remindsAt(app, ['09:00']);
  await app.open(`dependents/${family.child.id}`);
  await app.see('500 mg · 09:00');
});

test('a reminder that has drifted is put right at launch; reminders turn inexact when refused, and end at sign-out', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await prescribe(server, family.principal, { times: ['09:00'] });
  await app.signIn(family);
  await remindsAt(app, ['09:00']);
  expect(await remindersOf(app)).toMatchObject([{ repeatFrequency: 1, alarmManager: { type: 3 } }]);

  await app.page.evaluate(() => {
    const [reminder] = Object.values(globalThis.phone.settings.triggers);
    reminder.trigger.timestamp += 60 * 60_000;
    globalThis.phone.set({ denied: ['alarms'] });
  });
  await remindsAt(app, ['10:00']);
  await app.restart();
  await remindsAt(app, ['09:00']);
  expect(await remindersOf(app)).toMatchObject([{ alarmManager: { type: 1 } }]);
  await app.open('medications');
  await app.see('Reminders may come late');
  await app.tap('Open settings');
  expect(await app.events('settings')).toMatchObject([{ page: 'alarms' }]);

  await app.open('more');
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await remindsAt(app, []);
});
