import { expect, test } from './support/fixtures.js';

test('a task is ticked on Home offline, and guidance is acknowledged', async ({ app, server }) => {
  const family = await server.family();
  const memberId = family.principal.id;
  await app.signIn(family);
  await server.staff.post('/staff/programs', { memberId, template: 'diabetes' });
  await server.staff.post('/staff/interventions', { memberId, text: 'Measure before breakfast' });
  await app.see('To read: 1');

  await app.offline();
  const task = app.page.getByRole('checkbox', { name: 'Record your fasting glucose' }).last();
  await task.click();
  await expect(task).toBeChecked();
  await expect(task).toContainText('Not sent yet');
  await app.online();
  await expect.poll(async () => (await family.get('/home')).tasks[0].done).toBe(true);

  await app.tap('Care journey');
  await app.see('1 of 7 done');
  await app.tap('I have read this');
  await app.see('Earlier guidance');
  expect((await family.get('/home')).openInterventions).toBe(0);
});

test('the care chat is live, queues offline and fetches what it missed', async ({
  app,
  server,
}) => {
  const family = await server.family();
  const memberId = family.principal.id;
  const reply = body => server.staff.post('/staff/care-chat/messages', { memberId, body });
  const write = async body => {
    await app.fill('الرسالة', body);
    await app.tap('إرسال');
  };
  await app.signIn(family, 'ar');
  await app.open('care-chat');
  await write('صباح الخير');
  await expect
    .poll(async () => (await server.staff.get('/staff/care-chat/waiting')).items.length)
    .toBe(1);
  await reply('صباح النور');
  await app.see('صباح النور');

  await app.offline();
  await write('الأولى');
  await write('الثانية');
  await reply('فاتتك هذه');
  await app.restart();
  await app.online();
  await app.open('care-chat');
  await app.see('فاتتك هذه');
  const stored = async () =>
    (await server.staff.get(`/staff/care-chat/messages?memberId=${memberId}`)).items.map(
      ({ body }) => body,
    );
  await expect.poll(stored).toEqual(['الثانية', 'الأولى', 'فاتتك هذه', 'صباح النور', 'صباح الخير']);
  await expect.poll(async () => (await family.get('/home')).unreadCareMessages).toBe(0);
});
