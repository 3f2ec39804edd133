import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export const buildEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Creates an account from the Sign in screen. */
export async function signUp(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Nina Rossi');
  await pressButton(page, 'Create account');
}

/** Resolves once the screen shows a button and no skeleton. */
export async function waitForContent(page) {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
