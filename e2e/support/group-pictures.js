import { expect } from '@playwright/test';

import { PICTURE_PATH } from './chat.js';
import { pressButton } from './interactions.js';

export const openPictureSheet = (page) =>
  page.getByRole('button', { name: /Group picture/ }).click();

/** Uploads a photo in the group's form, without saving the form. */
export async function chooseGroupPhoto(page) {
  await openPictureSheet(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(PICTURE_PATH);
  await expect(page.getByText(/can see this photo/)).toBeVisible();
}
