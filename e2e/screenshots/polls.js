import { NARROW_VIEWPORT } from '../support/browser.js';
import { getChatPath, openMenu, postMessage, sendText } from '../support/chat.js';
import { setPremium } from '../support/commands.js';
import { expect } from '../support/fixtures.js';
import { emulateFontScale } from '../support/font-scale.js';
import { pressButton, waitForContent } from '../support/interactions.js';
import {
  buildLocalDateTime,
  chooseComposerAction,
  openComposerMenu,
  postAnnouncement,
  postPoll,
  putVote,
} from '../support/polls.js';
import { fillDetails } from '../support/series-editor.js';
import { test as base } from '../support/web-capture.js';
import { findEmailedLink, signInOnPage } from '../support/web-pages.js';

const ANNOUNCEMENT = 'The gate code changes this week. Ask me at the pitch if you arrive first.';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Wharfend';
const NARROW = { includeNarrow: true };

const test = base.extend({
  /** A group of five with an announcement and a date poll. Only Omar has a verified address. */
  content: async ({ api }, use) => {
    const { admin, members, group } = await api.createOpenOccurrence({ memberCount: 3 });
    const [ana, leo, mia] = members;
    const [omar] = await api.addMembers(group, 1, { displayName: 'Omar Said', isVerified: true });
    const announcement = await postAnnouncement(api, admin, group, ANNOUNCEMENT);
    await api.put(ana, `/announcements/${announcement.id}/receipt`);
    await postMessage(api, ana, group, { text: 'Shall we do the team dinner soon?' });
    const poll = await postPoll(api, ana, group, {
      dateOptions: [11, 12, 18].map((dayCount) => buildLocalDateTime(dayCount)),
      isMultipleChoice: true,
      deadline: buildLocalDateTime(4, '18:00'),
    });
    await putVote(api, admin, poll, [0, 2]);
    await putVote(api, ana, poll, [0, 1]);
    await putVote(api, leo, poll, [0, 2]);
    await api.put(admin, `/groups/${group.id}/read-marker`, { sequence: poll.sequence });
    const announcementPath = `/groups/${group.id}/announcement`;
    await use({ admin, ana, mia, omar, group, announcement, announcementPath, poll });
  },
});

test('chosen date', async ({ api, content, mailbox, openApp, capture }) => {
  const { admin, omar, group, poll } = content;
  await putVote(api, omar, poll, [0]);
  const page = await openApp(admin, getChatPath(group));
  await page.getByRole('button', { name: /^Use / }).click();
  await page.getByText(/closes the poll/).waitFor();
  await capture('poll-one-off');

  await fillDetails(page, { title: 'Team dinner', venueName: 'Trattoria Roma' });
  await pressButton(page, 'Add event');
  await page.getByText('Event added').waitFor();
  await page.goto(getChatPath(group));
  await page.getByText(/^We have a date/).waitFor();
  await capture('poll-date-chosen');
  await mailbox.waitForMessage(omar.email, /Date chosen/);
});

test('poll in the chat', async ({ api, content, openApp, capture }) => {
  const { admin, mia, group, poll } = content;
  const page = await openApp(admin, getChatPath(group));
  await page.getByText('3 of 5 voted').waitFor();
  await capture('poll-chat', NARROW);

  await putVote(api, mia, poll, [2]);
  await page.getByRole('button', { name: /a tie/ }).waitFor();
  await capture('poll-tie');
  await page.getByRole('button', { name: /a tie/ }).click();
  await page.getByRole('dialog').getByText('Leo Kim').waitFor();
  await capture('poll-votes', NARROW);
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await page.getByText(/back online/).waitFor();
  await capture('poll-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'React, reply and more' }).first().click();
  await page.getByRole('dialog').waitFor();
  await capture('poll-menu');
  await pressButton(page, 'Close');
  await api.post(admin, `/polls/${poll.id}/close`);
  await page.getByText('Poll · closed').waitFor();
  await capture('poll-closed');
});

test('text poll without votes', async ({ api, content: { mia, group }, openApp, capture }) => {
  const textOptions = [{ text: 'Pizza' }, { text: 'Curry' }];
  await postPoll(api, mia, group, { question: 'Where shall we eat?', textOptions });
  const page = await openApp(mia, getChatPath(group));
  const status = page.getByRole('button', { name: /^0 of 5 voted/ });
  await status.scrollIntoViewIfNeeded();
  await capture('poll-text');
  await status.click();
  await page.getByText('Nobody has picked this option.').waitFor();
  await capture('poll-votes-empty');
});

test('poll editor', async ({ content: { ana, group }, openApp, capture }) => {
  const page = await openApp(ana, getChatPath(group));
  await chooseComposerAction(page, 'Start a poll');
  await page.getByRole('textbox', { name: 'Question' }).fill('Where shall we eat?');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Pizza');
  await capture('poll-editor');
  await pressButton(page, 'Post poll');
  await page.getByText('Give at least two options').waitFor();
  await capture('poll-editor-refused');
  await page.getByRole('radio', { name: 'Dates' }).click();
  await pressButton(page, 'Add a date');
  await page.getByRole('switch', { name: 'Set a deadline' }).click();
  await capture('poll-editor-dates', NARROW);
});

test('announcement for an admin', async ({ content: { admin, group }, openApp, capture }) => {
  const page = await openApp(admin, getChatPath(group));
  await openComposerMenu(page);
  await capture('announcement-composer-menu');
  await page.getByRole('button', { name: /Make an announcement/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Bring a white shirt');
  await capture('announcement-composer', NARROW);

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByText(/seen by 2 of 5/).waitFor();
  await capture('announcement-pinned', NARROW);
  await page.getByRole('button', { name: /The gate code/ }).click();
  await page.getByText('Omar Said').waitFor();
  await capture('announcement-receipts', NARROW);
  await pressButton(page, 'Resend to 1 person');
  await capture('announcement-resend');
  await pressButton(page, 'Resend');
  await page.getByText(/Already resent/).waitFor();
  await page.getByRole('tab', { name: /^Seen/ }).click();
  await page.getByText('Ana Ruiz').waitFor();
  await capture('announcement-resent');
});

test('announcement that everyone has seen', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  await postAnnouncement(api, admin, group, ANNOUNCEMENT);
  const page = await openApp(admin, `/groups/${group.id}/announcement`);
  await page.getByText('Everyone has seen it').waitFor();
  await capture('announcement-all-seen');
  await pressButton(page, 'Unpin');
  await capture('announcement-unpin');
});

test('announcement for a member', async ({ api, content, openApp, capture }) => {
  const page = await openApp(content.mia, `/groups/${content.group.id}`);
  await page.getByText('New', { exact: true }).waitFor();
  await capture('announcement-pinned-new');
  await page.getByRole('button', { name: /The gate code/ }).click();
  await page.getByText(/Admins can see/).waitFor();
  await capture('announcement-member');
  await api.delete(content.admin, `/announcements/${content.announcement.id}/pin`);
  await page.getByText('Nothing is pinned').waitFor();
  await capture('announcement-empty');
});

test('read-only poll', async ({ api, content: { group }, openApp, capture }) => {
  const user = await api.createUser({ displayName: 'Noor Haddad' });
  await setPremium(user, 'active');
  await api.createGroup(user, { name: 'Earlier group' });
  await api.joinGroup(user, group);
  await setPremium(user, 'lapsed');
  const page = await openApp(user, getChatPath(group));
  await page.getByText('3 of 6 voted').waitFor();
  await capture('poll-read-only');
});

test('large text and long names', async ({ api, content, openApp, capture }) => {
  const { admin, group, announcementPath } = content;
  const [user] = await api.addMembers(group, 1, { displayName: LONG_NAME });
  const textOptions = [{ text: LONG_NAME }, { text: 'Nobody' }];
  await postPoll(api, user, group, { question: 'Who should be our captain?', textOptions });
  const page = await openApp(admin, '/', { viewport: { ...NARROW_VIEWPORT, height: 1688 } });
  await emulateFontScale(page, 2);
  const pathByName = {
    chat: getChatPath(group),
    editor: `/groups/${group.id}/polls/new`,
    announcement: announcementPath,
  };
  for (const [name, path] of Object.entries(pathByName)) {
    await page.goto(path);
    await waitForContent(page);
    await capture(`poll-large-text-${name}`);
  }
});

test('a toast over one’s own messages', async ({ content: { ana, group }, openApp, capture }) => {
  const page = await openApp(ana, getChatPath(group));
  await sendText(page, 'I’ll book a table as soon as we know the date, so please vote this week');
  await openMenu(page, /book a table/);
  await pressButton(page, 'Copy text');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('chat-toast');
});

test('pages', async ({ api, content, openApp, mailbox, captureWebPage }) => {
  const { admin, omar, group, poll } = content;
  const page = await openApp(null, await findEmailedLink(mailbox, omar.email, /^Announcement/));
  await captureWebPage(page, 'announcement', 'Announcement');
  await pressButton(page, 'I’ve seen this');
  await captureWebPage(page, 'announcement-seen', 'Announcement');
  await postAnnouncement(api, admin, group, 'The old gate code works again.');
  await page.reload();
  await captureWebPage(page, 'announcement-replaced', 'Announcement');

  await page.goto(await findEmailedLink(mailbox, omar.email, /New poll/));
  await captureWebPage(page, 'poll', 'Team dinner');
  await pressButton(page, 'Vote');
  await captureWebPage(page, 'poll-refused', 'Team dinner');
  await page.getByRole('link', { name: /See who voted/ }).click();
  await signInOnPage(page, mailbox, omar);
  await page.getByRole('checkbox').first().check();
  await pressButton(page, 'Vote');
  await captureWebPage(page, 'poll-voted', 'Team dinner');
  await page.getByRole('link', { name: 'Your account' }).click();
  await captureWebPage(page, 'account-with-poll', 'Your account');
  await api.post(admin, `/polls/${poll.id}/close`);
  await page.getByRole('link', { name: /Team dinner/ }).click();
  await captureWebPage(page, 'poll-closed', 'Result');
  await api.delete(admin, `/messages/${poll.id}`);
  await page.reload();
  await captureWebPage(page, 'poll-deleted', 'This isn’t available');
});
