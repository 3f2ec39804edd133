import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

const PICTURE_PATH = fileURLToPath(
  new URL('../../server/regulars/data/gifs/goal.gif', import.meta.url),
);

export const getChatPath = (group) => `/groups/${group.id}?tab=chat`;

export const getBubble = (page, name) => page.getByRole('article', { name });

export const postMessage = (api, user, group, fields) =>
  api.post(user, `/groups/${group.id}/messages`, { clientId: randomUUID(), ...fields });

export async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachPhoto(page) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(PICTURE_PATH);
}

export async function openMenu(page, name) {
  await getBubble(page, name).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
