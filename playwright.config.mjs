import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_VIEWPORT } from './e2e/support/browser.js';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.js',
  forbidOnly: Boolean(process.env.CI),
  // The server's processes and the browsers share the cores, and one check has a 2-second limit.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: './e2e/acceptance' },
    { name: 'seed', testDir: './e2e/support', testMatch: 'seed.setup.js' },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      testMatch: '*.js',
      dependencies: ['seed'],
      timeout: 180_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
