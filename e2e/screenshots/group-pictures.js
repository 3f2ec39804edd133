import { chooseGroupPhoto, openPictureSheet } from '../support/group-pictures.js';
import { expect } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { test } from '../support/web-capture.js';

test('the picture sheet', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}/edit`);
  await openPictureSheet(page);
  await capture('group-picture-sheet', { includeNarrow: true });
});

test('a group with a photo', async ({ api, mailbox, openApp, capture, captureWebPage }) => {
  const admin = await api.createUser({ isVerified: true });
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1, { isVerified: true });
  const page = await openApp(admin, `/groups/${group.id}/edit`);
  await chooseGroupPhoto(page);
  await capture('group-picture-form', { includeNarrow: true });

  await pressButton(page, 'Save');
  await expect(page.getByText('Group saved')).toBeVisible();
  await page.goto(group.inviteUrl);
  await captureWebPage(page, 'invitation-photo', group.name);

  await api.createSeries(admin, group, { rsvpLeadDays: 14, threshold: 4, capacity: 14 });
  const { html } = await mailbox.waitForMessage(member.email, /^Are you in/);
  // Chromium lets only a page on the loopback address load an image from it.
  await page.goto(new URL('/health', group.inviteUrl).href);
  await page.setContent(html);
  await capture('email-group-photo', { page, fullPage: true, includeNarrow: true });

  await page.setContent(html.replace(/ src=".*?"/, ''));
  await capture('email-group-photo-blocked', { page, fullPage: true });
});
