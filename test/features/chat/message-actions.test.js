import { screen, userEvent } from '@testing-library/react-native';

import { BlockedUsersRow } from '../../../src/features/chat';
import {
  buildErrorResponse,
  buildPage,
  GROUP_ID,
  pressButton,
  renderInApp,
  settleApp,
} from '../../support';
import {
  ANA,
  buildMessage,
  buildMessagePage,
  buildQuote,
  buildReaction,
  LIST_MESSAGES,
  ME,
  openMenu,
  renderChat,
} from './builders';

const BLOCKED_ANA = { ...ANA, groupName: 'Book club' };

const SET_REACTION = 'PUT /messages/{id}/reactions';

const listButtonNames = (names) => names.filter((name) => screen.queryByRole('button', { name }));

async function pressCheckbox(name) {
  await userEvent.press(screen.getByRole('checkbox', { name }));
  await settleApp();
}

describe('reactions', () => {
  test('show before the response', async () => {
    await renderChat({ handlers: { [SET_REACTION]: () => new Promise(() => {}) } });
    await openMenu(/Message 1/);

    await pressCheckbox('React with 👍');

    expect(screen.getByRole('checkbox', { name: '👍, 1 reaction' })).toBeChecked();
  });

  test('are rolled back with the error message of a refusal', async () => {
    await renderChat({
      messages: [buildMessage({ reactions: [buildReaction('👍', [ANA.id])] })],
      handlers: { [SET_REACTION]: buildErrorResponse(409, 'message_deleted', 'It was deleted') },
    });

    await pressCheckbox('👍, 1 reaction');

    expect(screen.getByRole('checkbox', { name: '👍, 1 reaction' })).not.toBeChecked();
    expect(screen.getByText('It was deleted')).toBeOnTheScreen();
  });

  test('are removed by a second tap', async () => {
    const message = buildMessage({ reactions: [buildReaction('👍', [ME.id])] });
    const answer = { groupId: GROUP_ID, messageId: message.id, version: 2, reactions: [] };
    const app = await renderChat({ messages: [message], handlers: { [SET_REACTION]: answer } });

    await pressCheckbox('👍, 1 reaction');

    expect(app.server.getRequests(SET_REACTION)[0].body).toEqual({
      emoji: '👍',
      isSelected: false,
    });
  });

  test('of others arrive live', async () => {
    const app = await renderChat();
    const reactions = [buildReaction('🎉', [ANA.id])];

    await app.emitSocketEvent('reaction', {
      groupId: GROUP_ID,
      messageId: buildMessage().id,
      version: 2,
      reactions,
    });

    expect(screen.getByRole('checkbox', { name: '🎉, 1 reaction' })).toBeOnTheScreen();
  });
});

test.each([
  ['a member', {}, ANA, ['Reply', 'Report', 'Block Ana Ruiz']],
  ['an admin', { role: 'admin' }, ANA, ['Reply', 'Report', 'Block Ana Ruiz', 'Delete message']],
  ['the sender', {}, ME, ['Reply', 'Delete message']],
  ['a read-only admin', { role: 'admin', isReadOnly: true }, ANA, ['Report', 'Block Ana Ruiz']],
])('the menu offers %s what they may do', async (_, group, sender, expectedNames) => {
  await renderChat({ group, messages: [buildMessage({ sender })] });

  await openMenu(/Message 1/);

  const allNames = ['Reply', 'Report', 'Block Ana Ruiz', 'Delete message'];
  expect(listButtonNames(allNames)).toEqual(expectedNames);
});

test('Copy text fills the clipboard', async () => {
  const app = await renderChat();
  await openMenu(/Message 1/);

  await pressButton('Copy text');

  expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith('Message 1');
});

test('a message is deleted after a confirmation', async () => {
  const deleted = buildMessage({ sender: ME, version: 2, text: '', isDeleted: true });
  await renderChat({
    messages: [buildMessage({ sender: ME })],
    handlers: { 'DELETE /messages/{id}': deleted },
  });
  await openMenu(/Message 1/);
  await pressButton('Delete message');

  await pressButton('Delete');

  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
});

test('a report is acknowledged', async () => {
  await renderChat({ handlers: { 'POST /messages/{id}/reports': null } });
  await openMenu(/Message 1/);
  await pressButton('Report');

  await pressButton('Report');

  expect(screen.getByText('Thanks. The message has been reported.')).toBeOnTheScreen();
});

test('blocking hides the messages of the sender', async () => {
  const app = await renderChat({ handlers: { 'PUT /me/blocks/{id}': buildPage([BLOCKED_ANA]) } });
  await openMenu(/Message 1/);
  await pressButton('Block Ana Ruiz');
  app.server.on(LIST_MESSAGES, buildMessagePage([], { version: 1, blockedUserIds: [ANA.id] }));

  await pressButton('Block');

  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});

test('a quote of a blocked person is hidden', async () => {
  const replyTo = buildQuote(buildMessage({ text: 'Rude' }));

  await renderChat({
    messages: [buildMessage({ sequence: 2, sender: ME, replyTo })],
    page: { blockedUserIds: [ANA.id] },
  });

  expect(screen.getByText('Message from someone you blocked')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Rude/)).not.toBeOnTheScreen();
});

test('the block list names the group of a person', async () => {
  await renderInApp(<BlockedUsersRow />, {
    handlers: { 'GET /me/blocks': buildPage([BLOCKED_ANA]) },
  });

  await pressButton('Blocked people');

  expect(screen.getByText('Book club')).toBeOnTheScreen();
});

test('a blocked person is unblocked from Settings', async () => {
  await renderInApp(<BlockedUsersRow />, {
    handlers: {
      'GET /me/blocks': buildPage([BLOCKED_ANA]),
      'DELETE /me/blocks/{id}': buildPage([]),
    },
  });
  await pressButton('Blocked people');

  await pressButton('Unblock Ana Ruiz');

  expect(screen.getByRole('heading', { name: 'Nobody is blocked' })).toBeOnTheScreen();
});
