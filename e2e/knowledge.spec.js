import { expect, test } from './support/fixtures.js';

test('a mistyped search finds an article, whose only live links are safe ones', async ({
  app,
  server,
}) => {
  const publish = (kind, title, body) =>
    server.staff.post('/staff/articles', { kind, language: 'en', title, body });
  await publish('faq', 'What is a copay?', 'Your share.');
  await publish(
    'article',
    'Keeping receipts',
    '## First\n\nSee [your cards](rafiq://cards), [a guide](https://example.org) or [this](http://example.org). ![](https://example.org/a.png)',
  );
  await app.signIn(await server.family());
  await app.tap('More');
  await app.tap('Knowledge hub');
  await app.see('What is a copay?');

  await app.offline();
  await app.fill('Search the hub', 'recipts');
  await app.notSee('What is a copay?');
  await app.tap('Keeping receipts');
  await expect(app.page.getByRole('link')).toHaveText(['your cards', 'a guide']);
  await expect(app.page.locator('img[src*="example.org"]')).toHaveCount(0);
  await app.online();
  await app.tap('your cards');
  await app.see('Show full screen');
});
