import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const { CHROMIUM, PATH, CI } = process.env;

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)))
  .find(existsSync);

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: CI ? 2 : 1,
  retries: CI ? 1 : 0,
  forbidOnly: Boolean(CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM ?? onPath,
      args: [
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
});
