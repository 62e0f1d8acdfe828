import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { createMemberClient } from '../../server/src/demo/client.js';

const SCREENS = new URL('../../app/src/screens/', import.meta.url);

/** The path of every screen that a link can open, read from the features' manifests. */
export const PATHS = readdirSync(SCREENS, { recursive: true })
  .filter(file => file.endsWith('index.js'))
  .sort()
  .flatMap(file => [...readFileSync(new URL(file, SCREENS), 'utf8').matchAll(/path: '(.+?)'/g)])
  .map(([, path]) => path);

/** Where the id of a path's record comes from, if not from the list of the same name. */
const LISTS = { cards: 'members', dependents: 'members', profile: 'members' };
const FITTING = {
  'claims/:id': ({ status }) => status === 'partially_approved',
  'claims/:id/appeal': ({ status }) => status === 'rejected',
  'claims/:id/reply': ({ status }) => status === 'info_needed',
  'pre-approvals/:id': ({ status }) => status === 'approved',
  'pre-approvals/:id/desk': ({ status }) => status === 'approved',
};

/** Every path as a link to one of the demo family's records. */
export async function tourLinks(server) {
  const family = await createMemberClient(server, 'M2002-1');
  const linkTo = async path => {
    if (!path.includes(':id')) return path.replace(':kind', 'bp');
    const [list] = path.split('/');
    const whose = list === 'policies' ? `&memberId=${family.members[0].id}` : '';
    const { items } = await family.get(`/${LISTS[list] ?? list}?limit=100${whose}`);
    return path.replace(':id', items.find(FITTING[path] ?? Boolean).id);
  };
  return Promise.all(PATHS.map(linkTo));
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
