import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

export const PICTURE_PATH = fileURLToPath(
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

/** Returns a PNG file of a black ring on a transparent background, for a file chooser. */
export async function buildTransparentPng(page) {
  const bytes = await page.evaluate(() => {
    const canvas = new OffscreenCanvas(400, 400);
    const context = canvas.getContext('2d');
    context.lineWidth = 50;
    context.arc(200, 200, 120, 0, 2 * Math.PI);
    context.stroke();
    return canvas
      .convertToBlob()
      .then(async (blob) => [...new Uint8Array(await blob.arrayBuffer())]);
  });
  return { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from(bytes) };
}

export async function attachPhoto(page, file = PICTURE_PATH) {
  await page.getByRole('button', { name: 'Add a photo, a poll and more' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(file);
}

export async function openMenu(page, name) {
  await getBubble(page, name).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
