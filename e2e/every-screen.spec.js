import axe from 'axe-core';
import { ACCOUNTS, demoTest as test, expect, LANGUAGES } from './support/fixtures.js';
import { tourLinks, visit } from './support/tour.js';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const FAILED =
  /could not be loaded|تعذّر التحميل|\bundefined\b|\bNaN\b|{{|\b[a-z][a-zA-Z]+\.[a-z][a-zA-Z_]{3,}\b/;

/** What is wrong with the screen in view. Runs in the page. */
async function faultsInView(tags) {
  const { violations } = await globalThis.axe.run('#app', {
    runOnly: tags,
    resultTypes: ['violations'],
    iframes: false,
  });
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(one => one.checkVisibility());
  const sticksOut = ({ left, right }) => left < -1 || right > innerWidth + 1;
  const isSmall = ({ width, height }) => Math.min(width, height) < 43.5;
  const breaksAWord = ({ firstChild: text }) =>
    [...(text?.data ?? '').matchAll(/[\p{L}\p{M}]+|[\d.,]+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  const isCut = one => one.scrollWidth > one.clientWidth + 1;
  const named = fault => element => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
    ),
    ...shown('#app [dir=auto]')
      .filter(one => sticksOut(one.getBoundingClientRect()))
      .map(named('off the screen')),
    ...shown('#app [dir=auto]').filter(breaksAWord).map(named('broken word')),
    ...shown('#app [dir=auto]:not(input)').filter(isCut).map(named('cut short')),
    ...shown('#app :is(button, [role=radio], [role=switch], [role=checkbox])')
      .filter(one => isSmall(one.getBoundingClientRect()))
      .map(named('small target')),
  ];
}

const VIEWS = LANGUAGES.flatMap(language => [1, 2].map(fontScale => ({ language, fontScale })));

for (const { language, fontScale } of VIEWS) {
  test(`every link opens its screen, which is accessible and fits 320 wide (${language}, text ×${fontScale})`, async ({
    app,
    page,
    server,
  }) => {
    test.setTimeout(10 * 60_000);
    await page.setViewportSize({ width: 320, height: 844 });
    await app.signIn(ACCOUNTS[1], language);
    await app.setPhone({ fontScale });
    await app.restart();
    await page.getByRole('tablist').waitFor();
    await page.evaluate(axe.source);
    const heading = page.getByRole('heading').first();
    const home = await heading.textContent();
    const faults = [];
    for (const link of await tourLinks(server)) {
      await visit(app, link);
      if (!['home', 'assistant'].includes(link)) await expect(heading, link).not.toHaveText(home);
      const broken = FAILED.exec(await page.locator('#app').innerText()) ?? [];
      const found = [...broken, ...(await page.evaluate(faultsInView, WCAG))];
      faults.push(...found.map(fault => `${link} ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
