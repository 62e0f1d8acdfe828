import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { createMemberClient } from '../../server/src/demo/client.js';
import { linkTo } from './linkTo.js';

const SCREENS = new URL('../../app/src/screens/', import.meta.url);

/** The path of every screen that a link can open, read from the features' manifests. */
export const PATHS = readdirSync(SCREENS, { recursive: true })
  .filter(file => file.endsWith('index.js'))
  .sort()
  .flatMap(file => [...readFileSync(new URL(file, SCREENS), 'utf8').matchAll(/path: '(.+?)'/g)])
  .map(([, path]) => path);

/** Every path as a link to one of the demo family's records. */
export async function tourLinks(server) {
  const family = await createMemberClient(server, 'M2002-1');
  return Promise.all(PATHS.map(path => linkTo(path, family)));
}

/** Opens a link from Home, and waits until its screen has loaded. */
export async function visit(app, link) {
  await app.open('home');
  await app.page.getByRole('tab', { selected: true }).waitFor();
  await app.open(link);
  await app.page.evaluate(
    () => new Promise(resolve => setTimeout(requestAnimationFrame, 50, resolve)),
  );
  await expect(app.page.getByRole('progressbar', { name: /^(Loading|جارٍ التحميل)$/ })).toHaveCount(
    0,
  );
}
