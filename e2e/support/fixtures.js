import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

import { Api } from './api.js';
import {
  buildSignedInState,
  emulateSafeArea,
  listenForErrors,
  setNotificationPermission,
} from './browser.js';
import { capturePage } from './capture.js';
import { Mailbox } from './mailbox.js';

export { expect };

/** The seeded accounts, which exist in the screenshots project only. */
export const LOGINS = JSON.parse(readFileSync(new URL('../../dev/logins.json', import.meta.url)));

export const test = base.extend({
  /** A pattern for a console error that the test causes on purpose. */
  expectedConsoleError: [null, { option: true }],

  mailbox: async ({ request }, use) => use(new Mailbox(request)),

  api: async ({ request, mailbox }, use) => use(new Api(request, mailbox)),

  openedPages: async ({}, use) => {
    const pages = [];
    await use(pages);
    await Promise.all(pages.map((page) => page.context().close()));
  },

  /**
   * Opens `path` in a browser context of its own, signed in unless `user` is null. With the default
   * `notificationPermission`, neither the permission prompt nor a push covers the screen.
   */
  openApp: async ({ browser, openedPages, expectedConsoleError }, use) => {
    const errors = [];
    await use(async (user, path = '/', options = {}) => {
      const { notificationPermission = 'denied', ...contextOptions } = options;
      const context = await browser.newContext({
        baseURL: process.env.E2E_APP_URL,
        storageState: user ? buildSignedInState(user) : undefined,
        ...contextOptions,
      });
      await setNotificationPermission(context, notificationPermission);
      listenForErrors(context, (error) => errors.push(error));
      const page = await context.newPage();
      openedPages.push(page);
      await emulateSafeArea(page);
      await page.goto(path);
      return page;
    });
    const unexpectedErrors = errors.filter((error) => !expectedConsoleError?.test(error));
    expect(unexpectedErrors, 'page errors and console errors').toEqual([]);
  },

  /** Saves screenshots of `page`, by default the last one opened. */
  capture: async ({ openedPages }, use) =>
    use((name, { page = openedPages.at(-1), ...options } = {}) => capturePage(page, name, options)),
});
