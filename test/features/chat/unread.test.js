import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../support';
import {
  buildMessageEvent,
  buildMessageRange,
  LIST_MESSAGES,
  MOVE_READ_MARKER,
  renderChat,
  serveHistory,
  waitForScrolling,
} from './builders';

const VIEWPORT_ROW_COUNT = 40;

const setAppFocused = (isFocused) => act(() => focusManager.setFocused(isFocused));

const getReadSequence = (app) => app.server.getRequests(MOVE_READ_MARKER).at(-1)?.body.sequence;

async function renderHistory(messageCount, lastReadSequence) {
  const listMessages = serveHistory(buildMessageRange(1, messageCount), { lastReadSequence });
  const app = await renderChat({ handlers: { [LIST_MESSAGES]: listMessages } });
  await waitForScrolling();
  return app;
}

async function scrollUp() {
  const [scrollView] = screen
    .getByTestId('message-list')
    .queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 0, y: 300 } } });
  await waitForScrolling();
}

afterEach(() => focusManager.setFocused(undefined));

test('a chat with 700 unread messages opens at the first', async () => {
  await renderHistory(720, 20);

  expect(screen.getByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
  expect(screen.getByText('Message 21')).toBeOnTheScreen();
});

test('only the messages on screen are marked as read', async () => {
  const app = await renderHistory(120, 20);

  expect(getReadSequence(app)).toBeGreaterThan(20);
  expect(getReadSequence(app)).toBeLessThan(20 + VIEWPORT_ROW_COUNT);
});

test('going to the latest message marks the rest as read', async () => {
  const app = await renderHistory(120, 20);

  await pressButton('Go to the latest message');
  await waitForScrolling();

  expect(getReadSequence(app)).toBe(120);
});

test('messages that arrived in the background get the marker', async () => {
  const app = await renderHistory(1, 1);
  await setAppFocused(false);
  await app.emitSocketEvent('message', buildMessageEvent({ sequence: 2 }));
  app.server.on(LIST_MESSAGES, serveHistory(buildMessageRange(1, 2), { lastReadSequence: 1 }));

  await setAppFocused(true);
  await waitForScrolling();

  expect(screen.getByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
});

test('a reconnect stops at the first missed message', async () => {
  const app = await renderHistory(10, 10);
  await app.setOnline(false);
  app.server.on(LIST_MESSAGES, serveHistory(buildMessageRange(1, 90), { lastReadSequence: 10 }));

  await app.setOnline(true);
  await waitForScrolling();

  expect(getReadSequence(app)).toBeGreaterThan(10);
  expect(getReadSequence(app)).toBeLessThan(10 + VIEWPORT_ROW_COUNT);
});

test('a message after a gap does not mark the missing ones as read', async () => {
  const app = await renderHistory(1, 1);
  app.server.on(LIST_MESSAGES, () => new Promise(() => {}));

  await app.emitSocketEvent('message', buildMessageEvent({ sequence: 9 }));
  await waitForScrolling();

  expect(getReadSequence(app)).toBeUndefined();
});

test('a message that arrives at the end is read', async () => {
  const app = await renderHistory(50, 50);

  await app.emitSocketEvent('message', buildMessageEvent({ sequence: 51 }));
  await waitForScrolling();

  expect(getReadSequence(app)).toBe(51);
});

test('messages that arrive below the view are counted and stay unread', async () => {
  const app = await renderHistory(50, 50);
  await scrollUp();

  await app.emitSocketEvent('message', buildMessageEvent({ sequence: 51 }));
  await app.emitSocketEvent('message', buildMessageEvent({ sequence: 52 }));
  await waitForScrolling();

  expect(screen.getByRole('button', { name: '2 new messages' })).toBeOnTheScreen();
  expect(getReadSequence(app)).toBeUndefined();
});

test('the offline copy of a long history is its newest page', async () => {
  const app = await renderHistory(120, 0);
  await advanceTime(2_000);
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('Message 120')).toBeOnTheScreen();
});
