import {
  attachPhoto,
  buildTransparentPng,
  getBubble,
  getChatPath,
  openMenu,
  postMessage,
  sendText,
} from '../support/chat.js';
import { expect, LOGINS, test as base } from '../support/fixtures.js';

const MESSAGES_ROUTE = '**/api/v1/groups/*/messages*';
const RATE_LIMIT_ERROR = {
  code: 'rate_limited',
  message: 'Too many attempts. Try again.',
  fieldErrors: {},
};
const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondeley of Northumberland';

const test = base.extend({
  /** A new group with a short conversation and a confirmed occurrence. */
  chat: async ({ api }, use) => {
    const admin = await api.createUser({ displayName: 'Sam Okafor' });
    const group = await api.createGroup(admin, { name: 'Tuesday Football' });
    const [ana] = await api.addMembers(group, 1, { displayName: 'Ana Ruiz' });
    await api.createSeries(admin, group, { threshold: 1 });
    const [occurrence] = await api.listOccurrences(admin, group);
    await postMessage(api, ana, group, { text: 'We’re on pitch 2, the gate is by the café.' });
    await postMessage(api, admin, group, { text: 'In, and I’m bringing my brother 🙌' });
    await api.putRsvp(ana, occurrence);
    const last = await postMessage(api, ana, group, { text: 'That makes ten!' });
    await api.put(admin, `/groups/${group.id}/read-marker`, { sequence: last.sequence });
    await use({ admin, ana, group });
  },
  chatPage: async ({ chat, openApp }, use) => {
    const page = await openApp(chat.admin, getChatPath(chat.group));
    await expect(page.getByText('That makes ten!')).toBeVisible();
    await use(page);
  },
});

/** Keeps the seeded unread counts for the other screenshots. */
async function openSeededChat({ api, openApp }, login, groupName) {
  const user = await api.signIn(login);
  const group = await api.findGroup(user, groupName);
  const page = await openApp(user, '/agenda');
  await page.route('**/read-marker', (route) =>
    route.fulfill({ json: { groupId: group.id, unreadCount: 0 } }),
  );
  await page.goto(getChatPath(group));
  return page;
}

test('conversation and photo viewer', async ({ api, openApp, capture }) => {
  const page = await openSeededChat({ api, openApp }, LOGINS.admin, 'Tuesday Football');
  await expect(page.getByRole('heading', { name: 'New messages' })).toBeVisible();
  await capture('chat-unread', { includeNarrow: true });

  await page
    .getByText(/gate is by the café/)
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await capture('chat');

  await getBubble(page, /^Tom Berger, Photo/).click();
  await expect(page.getByRole('heading', { name: 'Tom Berger' })).toBeVisible();
  await capture('chat-photo-viewer', { isThemed: false });
});

test('read-only', async ({ api, openApp, capture }) => {
  const page = await openSeededChat({ api, openApp }, LOGINS.lapsed, 'Chapter One Book Club');
  await expect(page.getByText('You need Premium to write in this chat')).toBeVisible();
  await capture('chat-read-only');
});

test('empty, loading and error', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}`);
  const request = new Promise((resolve) => page.route(MESSAGES_ROUTE, resolve));
  await page.getByRole('tab', { name: 'Chat' }).click();
  await capture('chat-loading');

  await (await request).fulfill({ status: 429, json: { error: RATE_LIMIT_ERROR } });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('chat-error');

  await page.unroute(MESSAGES_ROUTE);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture('chat-empty');
});

test('menu and reply', async ({ chatPage: page, capture }) => {
  await openMenu(page, /That makes ten/);
  await capture('chat-menu', { includeNarrow: true });

  await page.getByRole('button', { name: 'More reactions' }).click();
  await capture('chat-reactions');

  await page.getByRole('button', { name: 'Reply' }).click();
  await page.getByRole('textbox').fill('Brilliant. I’ll bring the ball, can someone bring bibs?');
  await expect(page.getByText('Replying to Ana Ruiz')).toBeVisible();
  await capture('chat-reply');
});

test('GIF search', async ({ chatPage: page, capture }) => {
  await page.getByRole('button', { name: 'Send a GIF' }).click();
  await expect(page.getByRole('button', { name: /m in/ })).toBeVisible();
  await capture('chat-gifs');

  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No GIFs found')).toBeVisible();
  await capture('chat-gifs-empty');
});

test('photo upload', async ({ chatPage: page, capture }) => {
  await page.route('**/photos', () => {});
  await attachPhoto(page);
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await capture('chat-photo-attached');

  await sendText(page, 'The pitch tonight');
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();
  await capture('chat-photo-uploading');
});

test('transparent picture', async ({ chatPage: page, capture }) => {
  const file = await buildTransparentPng(page);
  await attachPhoto(page, file);
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await sendText(page, 'Our badge');
  await expect(getBubble(page, /Our badge/).locator('img[src*="/media/"]')).toBeVisible();
  await attachPhoto(page, file);
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await capture('chat-photo-transparent');
});

test('failed message while offline', async ({ chatPage: page, capture }) => {
  await page.route(MESSAGES_ROUTE, async (route) => {
    await page.context().setOffline(true);
    await route.abort('internetdisconnected');
  });
  await sendText(page, 'Running five minutes late');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.getByRole('textbox').fill('Start without me');
  await capture('chat-offline', { includeNarrow: true });
});

test('long content and reports', async ({ chat: { admin, ana, group }, api, openApp, capture }) => {
  const [sender] = await api.addMembers(group, 1, { displayName: LONG_NAME });
  const deleted = await postMessage(api, sender, group, { text: 'Wrong chat' });
  await api.delete(sender, `/messages/${deleted.id}`);
  const text = `Cheap boots at https://shop.example/${'boots'.repeat(14)} today only`;
  const message = await postMessage(api, sender, group, { text });
  await api.post(ana, `/messages/${message.id}/reports`);
  for (const emoji of ['👎', '👀', '🤔', '😅', '❌', '😮', '😢']) {
    await api.put(ana, `/messages/${message.id}/reactions`, { emoji, isSelected: true });
  }
  const page = await openApp(admin, getChatPath(group));
  await expect(page.getByText('1 message was reported')).toBeVisible();
  await capture('chat-long-content', { includeNarrow: true });

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeVisible();
  await capture('chat-reports');
});

test('reports and a failed message outside the chat', async ({
  chat: { admin, ana, group },
  api,
  openApp,
  capture,
}) => {
  const message = await postMessage(api, ana, group, { text: 'Cheap boots' });
  const [reporter] = await api.addMembers(group, 1);
  await api.post(reporter, `/messages/${message.id}/reports`);
  const page = await openApp(admin, getChatPath(group));
  await page.route(MESSAGES_ROUTE, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 429, json: { error: RATE_LIMIT_ERROR } })
      : route.continue(),
  );
  await sendText(page, 'Running late');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByText('1 message wasn’t sent')).toBeVisible();
  await capture('group-chat-banners', { includeNarrow: true });

  await page.goto('/');
  await expect(page.getByText('1 reported')).toBeVisible();
  await capture('groups-chat-badges', { includeNarrow: true });
});

test('unread count, quote and reactors', async ({
  chat: { admin, ana, group },
  api,
  openApp,
  capture,
}) => {
  const original = await postMessage(api, ana, group, {
    text: 'Who has the bibs? See example.com/kit',
  });
  for (const [user, emoji] of [
    [ana, '🙏'],
    [admin, '👍'],
    [admin, '🎉'],
  ]) {
    await api.put(user, `/messages/${original.id}/reactions`, { emoji, isSelected: true });
  }
  await postMessage(api, admin, group, { text: 'I do', replyToId: original.id });
  for (const text of ['Great', 'Thanks!', 'See you there', 'I’m parking', 'Two minutes']) {
    await postMessage(api, ana, group, { text });
    await postMessage(api, admin, group, { text: 'OK' });
  }
  const page = await openApp(admin, getChatPath(group));
  await expect(page.getByRole('button', { name: /new messages$/ })).toBeVisible();
  await capture('chat-unread-below', { includeNarrow: true });

  await openMenu(page, /^Ana Ruiz, Who has the bibs/);
  await page.getByRole('button', { name: 'See who reacted' }).click();
  await expect(page.getByText('👍 🎉')).toBeVisible();
  await capture('chat-reactors');
});

test('blocked people', async ({ chat: { admin, ana }, api, openApp, capture }) => {
  await api.put(admin, `/me/blocks/${ana.id}`);
  const page = await openApp(admin, '/settings');
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await expect(page.getByRole('button', { name: 'Unblock Ana Ruiz' })).toBeVisible();
  await capture('chat-blocked-people');
});
