// Takes the README's pictures from the preview, on the demo's data.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import config from '../e2e/playwright.config.js';
import { driverOf } from '../e2e/support/driver.js';
import { PATHS, tourLinks, visit } from '../e2e/support/tour.js';
import { ACCOUNTS } from '../server/src/demo/insurer.js';
import { startTestServer } from '../server/testing/server.js';

const SHOWN = ['home', 'claims/:id', 'pre-approvals/:id', 'vitals/:kind', 'alerts/:id'];
const SCALE = 1.25;
const GAP = 16;

const server = await startTestServer({ seeded: true });
const links = await tourLinks(server);
const browser = await chromium.launch(config.use.launchOptions);

for (const language of ['en', 'ar']) {
  const { viewport, timezoneId } = config.use;
  const page = await browser.newPage({ viewport, timezoneId, deviceScaleFactor: SCALE });
  const app = driverOf(page, server);
  await app.signIn(ACCOUNTS[1], language);
  const pictures = [];
  for (const path of SHOWN) {
    await visit(app, links[PATHS.indexOf(path)]);
    await app.settled();
    pictures.push(await page.screenshot());
  }
  if (language === 'ar') pictures.reverse();
  await sharp(pictures, { join: { across: pictures.length, shim: GAP, background: 'lavender' } })
    .png({ palette: true })
    .toFile(`docs/screens-${language}.png`);
}
await browser.close();
await server.close();
