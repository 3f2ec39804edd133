import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { isConversationOpen } from '../../../src/features/chat';
import {
  advanceTime,
  buildErrorResponse,
  buildGroupCard,
  buildGroupList,
  buildId,
  GROUP_ID,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import {
  buildMessage,
  buildMessageEvent,
  buildMessagePage,
  buildMessages,
  getBubble,
  GIF,
  LIST_MESSAGES,
  ME,
  MOVE_READ_MARKER,
  PHOTO,
  renderChat,
  waitForScrolling,
} from './builders';

const STATUS_FIELDS = {
  kind: 'status',
  sender: null,
  text: '',
  announcement: {
    occurrenceId: OCCURRENCE_ID,
    title: 'Five-a-side',
    localStartsAt: '2027-01-12T19:00:00',
    status: 'confirmed',
  },
};

test('an empty chat shows the empty state', async () => {
  await renderChat({ messages: [] });

  expect(screen.getByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = await renderChat({
    handlers: { [LIST_MESSAGES]: buildErrorResponse(429, 'rate_limited', 'Too many attempts') },
  });
  app.server.on(LIST_MESSAGES, buildMessagePage(buildMessages(1)));

  await pressButton('Retry');

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('consecutive messages show their sender once', async () => {
  await renderChat({ messages: buildMessages(1, 2, 3) });

  expect(screen.getAllByText('Ana Ruiz')).toHaveLength(1);
});

test('each day has a separator', async () => {
  const messages = [buildMessage({ createdAt: '2027-01-09T17:00:00Z' }), ...buildMessages(2)];

  await renderChat({ messages });

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('reaching the top loads the older page', async () => {
  const newestPage = buildMessagePage(buildMessages(2), { nextCursor: '2' });
  const listMessages = ({ params }) =>
    params.cursor ? buildMessagePage(buildMessages(1)) : newestPage;

  await renderChat({ handlers: { [LIST_MESSAGES]: listMessages } });
  await advanceTime(500);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('a tapped link opens', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderChat({ messages: [buildMessage({ text: 'Map: example.com/pitch' })] });

  await userEvent.press(screen.getByText('example.com/pitch'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/pitch');
});

test('a tapped photo opens in the viewer', async () => {
  await renderChat({ messages: [buildMessage({ kind: 'photo', text: '', photo: PHOTO })] });

  await userEvent.press(getBubble(/Photo/));
  await settleApp();

  expect(screen.getByLabelText('Photo from Ana Ruiz')).toBeOnTheScreen();
});

test('a tapped GIF opens in the viewer', async () => {
  await renderChat({ messages: [buildMessage({ kind: 'gif', text: '', gif: GIF })] });

  await userEvent.press(getBubble(/GIF/));
  await settleApp();

  expect(screen.getByLabelText('GIF from Ana Ruiz: Goal')).toBeOnTheScreen();
});

test('a screen reader reaches the menu through an action', async () => {
  await renderChat();

  await fireEvent(getBubble(/Message 1/), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByRole('button', { name: 'Reply' })).toBeOnTheScreen();
});

test('saved messages show after a restart without a network', async () => {
  const app = await renderChat();
  await advanceTime(2_000);
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

describe('live updates', () => {
  test('show a new message without a request', async () => {
    const app = await renderChat();
    const requestCount = app.server.getRequests(LIST_MESSAGES).length;

    await app.emitSocketEvent('message', buildMessageEvent({ sequence: 2 }));
    await advanceTime(5_000);

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
    expect(app.server.getRequests(LIST_MESSAGES)).toHaveLength(requestCount);
  });

  test('ignore another group', async () => {
    const app = await renderChat();

    await app.emitSocketEvent('message', {
      ...buildMessageEvent({ sequence: 2 }),
      groupId: buildId(9),
    });

    expect(screen.queryByText('Message 2')).not.toBeOnTheScreen();
  });

  test('fetch a message whose event was lost', async () => {
    const app = await renderChat();
    app.server.on(LIST_MESSAGES, buildMessagePage(buildMessages(1, 2, 3)));

    await app.emitSocketEvent('message', buildMessageEvent({ sequence: 3 }));
    await advanceTime(2_000);

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  test('request the changes since the cached version after a reconnect', async () => {
    const app = await renderChat({ isOnline: false });
    const deleted = buildMessage({ version: 3, text: '', isDeleted: true });
    const fields = { nextCursor: '2', changes: [deleted], version: 3 };
    app.server.on(LIST_MESSAGES, buildMessagePage(buildMessages(2), fields));

    await app.setOnline(true);

    expect(app.server.getRequests(LIST_MESSAGES).at(-1).params).toEqual({ sinceVersion: 1 });
    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  });

  test('remove a deleted status message', async () => {
    const app = await renderChat({ messages: [buildMessage(STATUS_FIELDS)] });
    expect(screen.getByText(/Five-a-side on .* is confirmed/)).toBeOnTheScreen();
    const withdrawal = { ...STATUS_FIELDS, version: 2, announcement: null, isDeleted: true };

    await app.emitSocketEvent('message', buildMessageEvent(withdrawal));

    expect(screen.getByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  const renderGroups = () =>
    renderApp({
      handlers: { 'GET /groups': buildGroupList({ items: [buildGroupCard({ unreadCount: 2 })] }) },
    });

  test('are marked as read, and keep their marker', async () => {
    const app = await renderChat({ messages: buildMessages(1, 2), page: { lastReadSequence: 1 } });
    await waitForScrolling();

    expect(app.server.getRequests(MOVE_READ_MARKER)[0].body).toEqual({ sequence: 2 });
    expect(screen.getByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
  });

  test('get no marker when they arrive in the open chat', async () => {
    const app = await renderChat();

    await app.emitSocketEvent('message', buildMessageEvent({ sequence: 2 }));

    expect(screen.queryByText('New messages')).not.toBeOnTheScreen();
  });

  test('stay unread while another screen covers the chat', async () => {
    const app = await renderChat();
    await app.navigate('/paywall');

    await app.emitSocketEvent('message', buildMessageEvent({ sequence: 2 }));
    await waitForScrolling();

    expect(isConversationOpen(GROUP_ID)).toBe(false);
    expect(app.server.getRequests(MOVE_READ_MARKER)).toEqual([]);
  });

  test('send the read marker once after a server error', async () => {
    const app = await renderChat({
      page: { lastReadSequence: 0 },
      handlers: { [MOVE_READ_MARKER]: buildErrorResponse(500, 'server_error', 'Failed') },
    });
    await waitForScrolling();

    await advanceTime(10_000);

    expect(app.server.getRequests(MOVE_READ_MARKER)).toHaveLength(1);
  });

  test.each([
    ['message', buildMessageEvent(), 'Groups, 3 unread'],
    ['message', buildMessageEvent({ sender: ME }), 'Groups, 2 unread'],
    ['message', buildMessageEvent(STATUS_FIELDS), 'Groups, 2 unread'],
    ['chat.read', { groupId: GROUP_ID, unreadCount: 0 }, 'Groups'],
  ])('are counted on the Groups tab after a %s event (%#)', async (name, payload, expectedName) => {
    const app = await renderGroups();

    await app.emitSocketEvent(name, payload);

    expect(screen.getByRole('tab', { name: expectedName })).toBeOnTheScreen();
  });
});
