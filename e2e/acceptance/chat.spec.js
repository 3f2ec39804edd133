import {
  attachPhoto,
  getBubble,
  getChatPath,
  openMenu,
  postMessage,
  sendText,
} from '../support/chat.js';
import { expect, test as base } from '../support/fixtures.js';
import { startSecondServer, switchServer } from '../support/second-server.js';

const test = base.extend({
  chat: async ({ api }, use) => {
    const ana = await api.createUser({ displayName: 'Ana' });
    const group = await api.createGroup(ana);
    const [leo] = await api.addMembers(group, 1, { displayName: 'Leo' });
    await use({ group, ana, leo });
  },
  secondServer: async ({}, use) => {
    const server = await startSecondServer();
    await use(server);
    await server.stop();
  },
});

const expectLoadedPicture = (bubble) =>
  expect
    .poll(() =>
      bubble
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);

async function postNumberedMessages(api, user, group, count) {
  for (let number = 1; number <= count; number += 1) {
    await postMessage(api, user, group, { text: `Number ${number}.` });
  }
}

test('two browsers on different workers exchange text, a photo, a GIF and reactions', async ({
  chat: { group, ana, leo },
  secondServer,
  openApp,
}) => {
  test.slow();
  const anaPage = await openApp(ana, getChatPath(group));
  const leoPage = await openApp(leo, getChatPath(group));
  const leoSocket = await switchServer(leoPage, secondServer.port);
  const leoFrames = [];
  leoSocket.on('framereceived', ({ payload }) => leoFrames.push(payload));
  await expect(leoPage.getByText('Leo joined')).toBeVisible();

  await sendText(leoPage, 'Which pitch?');
  await expect(getBubble(anaPage, /Leo, Which pitch\?/)).toBeVisible();

  await attachPhoto(anaPage);
  await sendText(anaPage, 'This one');
  await expectLoadedPicture(getBubble(leoPage, /Ana, Photo: This one/));

  await leoPage.getByRole('button', { name: 'Send a GIF' }).click();
  await leoPage.getByRole('searchbox').fill('thanks');
  await leoPage.getByRole('button', { name: /^Thank/ }).click();
  await expectLoadedPicture(getBubble(anaPage, /Leo, GIF, Thank/));

  await openMenu(anaPage, /Leo, GIF/);
  await anaPage.getByRole('checkbox', { name: 'React with 👍' }).click();
  await leoPage.getByRole('checkbox', { name: '👍, 1 reaction' }).click();
  await expect(anaPage.getByRole('checkbox', { name: '👍, 2 reactions' })).toBeChecked();

  // Ana's worker published both, so they crossed Redis rather than arriving by a refetch.
  expect(leoFrames).toContainEqual(expect.stringMatching(/^42\["message".*This one/));
  expect(leoFrames).toContainEqual(expect.stringMatching(/^42\["reaction".*"count":1/));
});

test('a reconnect fills the gap in order', async ({ chat: { group, ana, leo }, api, openApp }) => {
  const deleted = await postMessage(api, ana, group, { text: 'Wrong chat' });
  const page = await openApp(leo, getChatPath(group));
  await expect(page.getByText('Wrong chat')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('You can send when you’re back online')).toBeVisible();
  await postNumberedMessages(api, ana, group, 2);
  await api.delete(ana, `/messages/${deleted.id}`);

  await page.context().setOffline(false);

  await expect(getBubble(page, /Number 2/)).toBeVisible();
  const tops = [];
  for (const name of [/Message deleted/, /Number 1/, /Number 2/]) {
    tops.push((await getBubble(page, name).boundingBox()).y);
  }
  expect(tops).toEqual(tops.toSorted((first, second) => first - second));
});

test('a chat opens at its first unread message', async ({ chat, api, openApp }) => {
  await postNumberedMessages(api, chat.ana, chat.group, 45);
  await api.put(chat.leo, `/groups/${chat.group.id}/read-marker`, { sequence: 15 });

  const page = await openApp(chat.leo, getChatPath(chat.group));

  await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(page.getByText('Number 16.')).toBeInViewport();
});

test('scrolling up pages through the history', async ({ chat: { group, ana }, api, openApp }) => {
  await postNumberedMessages(api, ana, group, 110);
  const page = await openApp(ana, getChatPath(group));
  await expect(page.getByText('Number 110.')).toBeInViewport();
  await page.getByText('Number 105.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Number 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  expect(await page.getByRole('article').count()).toBeLessThan(80);
});

test('sending from far up the history shows the new message', async ({ chat, api, openApp }) => {
  await postNumberedMessages(api, chat.ana, chat.group, 45);
  const page = await openApp(chat.leo, getChatPath(chat.group));
  await expect(page.getByText('Number 1.')).toBeInViewport();

  await sendText(page, 'Caught up');

  await expect(getBubble(page, /Caught up/)).toBeInViewport({ ratio: 0.9 });
});

const getUnreadCount = async (api, user, group) =>
  (await api.get(user, `/groups/${group.id}`)).unreadCount;

async function expectFirstUnread(page, number) {
  await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(page.getByText(`Number ${number}.`)).toBeInViewport();
  await expect(page.getByRole('button', { name: /^\d+ new messages$/ })).toBeVisible();
}

const setVisibility = (page, value) =>
  page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('of 110 unread messages, only the first screenful is read', async ({
  chat: { group, ana, leo },
  api,
  openApp,
}) => {
  await postNumberedMessages(api, ana, group, 110);

  const page = await openApp(leo, getChatPath(group));

  await expectFirstUnread(page, 1);
  await expect.poll(() => getUnreadCount(api, leo, group)).toBeLessThan(100);
  expect(await getUnreadCount(api, leo, group)).toBeGreaterThan(90);
});

for (const [condition, leave, resume] of [
  [
    'in the background',
    (page) => setVisibility(page, 'hidden'),
    (page) => setVisibility(page, 'visible'),
  ],
  [
    'offline',
    (page) => page.context().setOffline(true),
    (page) => page.context().setOffline(false),
  ],
  ['on another tab', (page) => openTab(page, 'Members'), (page) => openTab(page, /^Chat/)],
]) {
  test(`after 30 messages missed ${condition}, the chat shows the first`, async ({
    chat: { group, ana, leo },
    api,
    openApp,
  }) => {
    await postMessage(api, ana, group, { text: 'Hello' });
    const page = await openApp(leo, getChatPath(group));
    await expect.poll(() => getUnreadCount(api, leo, group)).toBe(0);
    await leave(page);
    await postNumberedMessages(api, ana, group, 30);

    await resume(page);

    await expectFirstUnread(page, 1);
    await expect.poll(() => getUnreadCount(api, leo, group)).toBeLessThan(30);
    expect(await getUnreadCount(api, leo, group)).toBeGreaterThan(10);
  });
}

test('a reader at the end follows new messages', async ({ chat: { group, ana }, api, openApp }) => {
  await postNumberedMessages(api, ana, group, 30);
  const [kim] = await api.addMembers(group, 1);
  const page = await openApp(ana, getChatPath(group));
  await expect(page.getByText('Number 30.')).toBeInViewport();

  for (const text of ['First', 'Second', 'Third']) {
    await postMessage(api, kim, group, { text });
    await expect(getBubble(page, new RegExp(text))).toBeInViewport({ ratio: 0.9 });
  }

  await expect.poll(() => getUnreadCount(api, ana, group)).toBe(0);
});

test('a scrolled-up list keeps its offset and shows an unread count', async ({
  chat: { group, ana, leo },
  api,
  openApp,
}) => {
  await postNumberedMessages(api, ana, group, 40);
  const page = await openApp(ana, getChatPath(group));
  await page.getByText('Number 38.').hover();
  await page.mouse.wheel(0, -500);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();
  const { y } = await page.getByText('Number 25.').boundingBox();

  await postMessage(api, leo, group, { text: 'Below' });

  await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible();
  expect((await page.getByText('Number 25.').boundingBox()).y).toBeCloseTo(y, -1);
  expect(await getUnreadCount(api, ana, group)).toBe(1);
});

test('a quote jumps to an original that is not loaded', async ({
  chat: { group, ana },
  api,
  openApp,
}) => {
  const original = await postMessage(api, ana, group, { text: 'Which pitch?' });
  await postNumberedMessages(api, ana, group, 110);
  const reply = await postMessage(api, ana, group, { text: 'Pitch 2', replyToId: original.id });
  await api.put(ana, `/groups/${group.id}/read-marker`, { sequence: reply.sequence });
  const page = await openApp(ana, getChatPath(group));

  await page.getByText('Which pitch?').click();

  await expect(getBubble(page, /^You, Which pitch/)).toBeInViewport();
});

test('a photo that its sender deletes leaves the viewer', async ({
  chat: { group, ana, leo },
  openApp,
}) => {
  const anaPage = await openApp(ana, getChatPath(group));
  const leoPage = await openApp(leo, getChatPath(group));
  await attachPhoto(anaPage);
  await sendText(anaPage, 'Wrong one');
  await getBubble(leoPage, /Photo: Wrong one/).click();
  await expect(leoPage.getByRole('dialog')).toBeVisible();

  await openMenu(anaPage, /Photo: Wrong one/);
  await anaPage.getByRole('button', { name: 'Delete message' }).click();
  await anaPage.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(leoPage.getByRole('dialog')).toBeHidden();
});
