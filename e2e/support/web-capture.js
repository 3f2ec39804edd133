import { test as base, expect } from './fixtures.js';

export const test = base.extend({
  /** Waits for `heading`, then saves the whole page in both themes, narrow and on a desktop. */
  captureWebPage: async ({ capture }, use) =>
    use(async (page, name, heading) => {
      await expect(page.getByRole('heading', { name: heading })).toBeVisible();
      const options = { page, fullPage: true, includeNarrow: true, includeDesktop: true };
      await capture(`page-${name}`, options);
    }),
});
