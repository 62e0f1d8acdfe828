import { describeTemplates } from '@rafiq/rules/journey/templates';
import screenAnswers from '../server/src/assistant/screens.js';
import { ACCOUNTS, demoTest, expect, test } from './support/fixtures.js';

async function ask(app, question) {
  await app.fill('Message', question);
  await app.tap('Send');
}

demoTest('the companion floats on every tab, answers and opens the claim', async ({ app }) => {
  await app.signIn(ACCOUNTS[1]);
  for (const tab of await app.page.getByRole('tab').all()) {
    await tab.click();
    await expect(app.control('Ask Rafiq', { exact: true })).toBeVisible();
  }
  await app.tap('Ask Rafiq');
  await ask(app, 'كم باقي لي للنظارات');
  await app.see(/النظارات والعدسات: الحد 600.00/);
  await app.see('لا أشخّص');
  await ask(app, 'why was my dental claim refused');
  await app.tap('Open claim');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.see('Pearl Dental Centre');
});

test('offline, an emergency gets the number at once and the question waits', async ({
  app,
  server,
}) => {
  await app.signIn(await server.family());
  await app.open('assistant');
  await app.see('Is dental covered?');
  await app.offline();
  await ask(app, 'my father collapsed');
  await app.see('Do not wait for a reply');
  await app.see('Not sent yet');
  await app.online();
  await app.see('Do not wait for the app or for an approval');
  await expect(app.texts('my father collapsed')).toHaveCount(1);
});

test('each screen that the companion or a program points to opens', async ({ app, server }) => {
  const talk = {
    say: String,
    link: (key, path) => ({ path }),
    people: [],
    config: {},
    question: { concepts: new Set() },
  };
  const paths = new Set([
    ...Object.values(screenAnswers).flatMap(answer => answer(talk).links.map(({ path }) => path)),
    ...describeTemplates().flatMap(({ steps }) => steps.map(({ screen }) => screen)),
  ]);
  paths.delete(undefined);
  const home = app.page.getByRole('heading', { name: 'Hello, Khalid' });
  await app.signIn(await server.family());
  for (const path of paths) {
    await app.open(path);
    await expect(home, path).toBeHidden();
    await app.open('home');
    await expect(home).toBeVisible();
  }
});
