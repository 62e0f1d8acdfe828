import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/testing/server.js';
import { driverOf } from './driver.js';

const serverFixture = options => [
  // eslint-disable-next-line no-empty-pattern
  async ({}, use) => {
    const server = await startTestServer(options);
    await use(server);
    await server.close();
  },
  { scope: 'worker', timeout: 120_000 },
];

const driving = async ({ page, server }, use) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    const reported = message.type() === 'error' && /^\w*Error\b/.test(message.text());
    if (reported) errors.push(message.text());
  });
  await use({ ...driverOf(page, server), errors });
  expect(errors, 'errors in the app').toEqual([]);
};

/**
 * `server` is the real server, shared by a worker's tests, with its clock started afresh for each.
 * A test imports a family of its own with `server.family()`. `app` drives the preview.
 */
export const test = base.extend({
  emptyServer: serverFixture(),
  demoServer: serverFixture({ seeded: true }),
  server: async ({ emptyServer }, use) => {
    emptyServer.resetClock();
    await use(emptyServer);
  },
  app: driving,
});

/** The same on the demo's data, for tests that only look and leave the clock alone. */
export const demoTest = test.extend({ server: ({ demoServer }, use) => use(demoServer) });

export { ACCOUNTS } from '../../server/src/demo/insurer.js';
export { LANGUAGES } from '@rafiq/rules/common/translations';
export { expect };
