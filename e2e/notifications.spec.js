import { createMemberClient } from '../server/src/demo/client.js';
import { ACCOUNTS, demoTest as test, expect } from './support/fixtures.js';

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

test('each kind of notification opens its screen, on its person', async ({ app, page, server }) => {
  const family = await createMemberClient(server, 'M2002-1');
  const { items } = await family.get('/notifications?limit=200');
  const screenOf = ({ link }) => new URL(link).host;
  const kinds = new Map(items.filter(one => one.link).map(one => [screenOf(one), one]));
  expect([...kinds.keys()]).toEqual(expect.arrayContaining(['claims', 'pre-approvals', 'alerts']));
  await app.signIn(ACCOUNTS[1]);

  for (const [screen, { link, memberId }] of kinds) {
    const other = family.members.find(({ id }) => id !== memberId);
    await app.open(`home?memberId=${other.id}`);
    await app.control(`Showing ${other.fullName}`).waitFor();
    await page.evaluate(data => globalThis.phone.pressNotification({ data }), { link });
    await expect(page.getByRole('heading').first(), link).toHaveText(HEADINGS[screen]);
    await app.notSee('could not be loaded');
    await app.tap('Back');
    const shown = family.members.find(({ id }) => id === memberId) ?? other;
    await expect(app.control(`Showing ${shown.fullName}`), link).toBeVisible();
  }
});
