import { HOUR } from '@rafiq/rules/common/calendar';
import { createMemberClient } from '../server/src/demo/client.js';
import { seed as seedProviders } from '../server/src/providers/demo.js';
import { ACCOUNTS, demoTest, expect, test } from './support/fixtures.js';

/** The heading of the screen that a link opens, by the link's first part. */
const HEADINGS = {
  alerts: /alert/i,
  appointments: 'My appointments',
  bank: 'Bank details',
  callbacks: 'Callback',
  'care-chat': 'Care team chat',
  claims: 'Claim',
  dependents: 'Family member',
  forms: /health check|declaration/,
  goals: 'Goals',
  journey: 'Care journey',
  orders: 'Medication order',
  'pre-approvals': 'Pre-approval',
  urgent: 'Urgent doctor',
};

/** Presses one notification of each screen, starting from someone else. Gives those screens. */
async function pressEachKind(app, family) {
  const { page } = app;
  const { items: members } = await family.get('/members');
  const { items } = await family.get('/notifications?limit=200');
  const screenOf = ({ link }) => new URL(link).host;
  const kinds = new Map(items.filter(one => one.link).map(one => [screenOf(one), one]));

  for (const [screen, { link, memberId }] of kinds) {
    const other = members.find(({ id }) => id !== memberId);
    await app.open(`home?memberId=${other.id}`);
    await app.control(`Showing ${other.fullName}`).waitFor();
    await page.evaluate(data => globalThis.phone.pressNotification({ data }), { link });
    await expect(page.getByRole('heading').first(), link).toHaveText(HEADINGS[screen]);
    await app.notSee('could not be loaded');
    await app.tap('Back');
    if (memberId) expect(link).toContain(memberId);
    // A dependent's own page names them in its path, and needs no switch.
    const shown = members.find(({ id }) => link.includes(`memberId=${id}`)) ?? other;
    await expect(app.control(`Showing ${shown.fullName}`), link).toBeVisible();
  }
  return [...kinds.keys()].sort();
}

demoTest(
  'each of the demo’s notifications opens its screen, on its person',
  async ({ app, server }) => {
    await app.signIn(ACCOUNTS[1]);
    const screens = await pressEachKind(app, await createMemberClient(server, 'M2002-1'));
    expect(screens).toEqual(
      expect.arrayContaining(['alerts', 'callbacks', 'claims', 'pre-approvals']),
    );
  },
);

test('so do those of an appointment, an urgent call and a consent', async ({ app, server }) => {
  const { staff } = server;
  const family = await server.family();
  const memberId = family.child.id;
  const visit = { mode: 'in_person', service: 'vaccination' };
  await seedProviders(server);
  const start = new Date(server.services.clock.now().getTime() + 5 * HOUR);
  const slot = await staff.post('/staff/slots', { ...visit, providerId: 'DEMO-2', start });
  const booked = await family.post('/appointments', { ...visit, memberId, slotId: slot.id });
  await staff.post(`/staff/appointments/${booked.id}/status`, { status: 'cancelled' });
  await family.post('/urgent-sessions', { memberId, reason: 'Fever' });
  await staff.post('/staff/urgent-sessions/next', {});
  await staff.post('/staff/consents', {
    memberId: family.son.id,
    status: 'given',
    document: 'F-1',
  });
  await app.signIn(family);
  expect(await pressEachKind(app, family)).toEqual(['appointments', 'dependents', 'urgent']);
});
