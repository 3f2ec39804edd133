import { findLinks } from './mailbox.js';

/** Imports `items`, each `{ displayName, email }`, and returns the group's member list. */
export async function importPeople(api, admin, group, items) {
  await api.post(admin, `/groups/${group.id}/member-imports`, { items });
  return api.get(admin, `/groups/${group.id}/members`);
}

/** Returns the invitation email to `email` with its two links. */
export async function waitForInvitation(mailbox, email) {
  const message = await mailbox.waitForMessage(email, /invites you to/);
  const [invitationUrl, optOutUrl] = findLinks(message);
  return { message, invitationUrl, optOutUrl };
}

/** Chooses a file with the bytes `content` on the Add people screen. */
export async function chooseListFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: content });
}
