import { getChatPath, sendText } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { chooseComposerAction } from '../support/polls.js';
import { findEmailedLink } from '../support/web-pages.js';

test('an announcement is pinned, seen in the app, and resent to a muted member by email', async ({
  api,
  openApp,
  mailbox,
}) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [ana, leo] = await api.addMembers(group, 2, { isVerified: true });
  await api.put(leo, `/groups/${group.id}/mute`, { isMuted: true });
  const anaPage = await openApp(ana, `/groups/${group.id}`);
  const adminPage = await openApp(admin, getChatPath(group));

  await chooseComposerAction(adminPage, /Make an announcement/);
  await expect(adminPage.getByText('Pinned, and sent at once by push or email')).toBeVisible();
  await sendText(adminPage, 'New gate code from this week');
  await expect(adminPage.getByText(/seen by 1 of 3/)).toBeVisible();
  await anaPage.getByRole('button', { name: /New gate code/ }).click();
  await adminPage.getByRole('button', { name: /seen by 2 of 3/ }).click();

  await mailbox.waitForMessage(leo.email, /^Announcement/);
  await pressButton(adminPage, 'Resend to 1 person');
  await pressButton(adminPage, 'Resend');
  await expect(adminPage.getByText(/Already resent/)).toBeVisible();
  const leoPage = await openApp(null, await findEmailedLink(mailbox, leo.email, /missed it/));
  await pressButton(leoPage, 'I’ve seen this');
  await expect(adminPage.getByText('Everyone has seen it')).toBeVisible();

  await pressButton(adminPage, 'Unpin');
  await adminPage.getByRole('alertdialog').getByRole('button', { name: 'Unpin' }).click();
  await expect(anaPage.getByText('Nothing is pinned')).toBeVisible();
});
