import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildPage,
  GROUP_ID,
  pressButton,
  settleApp,
} from '../../support';
import {
  ANA,
  buildMessage,
  buildMessageEvent,
  buildMessageRange,
  buildQuote,
  buildReaction,
  getBubble,
  LIST_MESSAGES,
  ME,
  openMenu,
  PHOTO,
  renderChat,
  serveHistory,
} from './builders';

const DELETION_EVENT = buildMessageEvent({ version: 2, text: '', isDeleted: true });

describe('pressing the quote of a message that is not loaded', () => {
  const reply = buildMessage({ sequence: 200, replyTo: buildQuote(buildMessage({ sequence: 5 })) });
  const renderHistory = () =>
    renderChat({
      handlers: { [LIST_MESSAGES]: serveHistory([...buildMessageRange(1, 199), reply]) },
    });

  async function pressQuote() {
    await userEvent.press(screen.getByText('Message 5'));
    await settleApp();
    await advanceTime(500);
  }

  test('scrolls to it', async () => {
    await renderHistory();

    await pressQuote();

    expect(getBubble(/^Ana Ruiz, Message 5,/)).toBeOnTheScreen();
    expect(screen.getByTestId('message-highlight')).toBeOnTheScreen();
  });

  test('shows a failed request', async () => {
    const app = await renderHistory();
    app.server.on(LIST_MESSAGES, buildErrorResponse(429, 'rate_limited', 'Too many attempts'));

    await pressQuote();

    expect(screen.getByText('Too many attempts')).toBeOnTheScreen();
  });
});

describe('a deleted message', () => {
  test('is erased from the reply being written', async () => {
    const app = await renderChat();
    await openMenu(/Message 1/);
    await pressButton('Reply');

    await app.emitSocketEvent('message', DELETION_EVENT);

    expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
  });

  test('is erased from the stored draft', async () => {
    const app = await renderChat();
    await openMenu(/Message 1/);
    await pressButton('Reply');

    await app.emitSocketEvent('message', DELETION_EVENT);

    const { replyTo } = JSON.parse(await AsyncStorage.getItem(`user:chatDraft:${GROUP_ID}`));
    expect(replyTo).toMatchObject({ text: '', isDeleted: true });
  });

  test('closes its menu', async () => {
    const app = await renderChat();
    await openMenu(/Message 1/);

    await app.emitSocketEvent('message', DELETION_EVENT);

    expect(screen.queryByRole('button', { name: 'Copy text' })).not.toBeOnTheScreen();
  });

  test('closes the viewer', async () => {
    const app = await renderChat({ messages: [buildMessage({ kind: 'photo', photo: PHOTO })] });
    await userEvent.press(getBubble(/Photo/));

    await app.emitSocketEvent('message', DELETION_EVENT);

    expect(screen.queryByLabelText('Photo from Ana Ruiz')).not.toBeOnTheScreen();
  });
});

test.each([
  [
    'the menu',
    async () => {
      await openMenu(/Message 1/);
      await pressButton('See who reacted');
    },
  ],
  ['a long press on a reaction', () => userEvent.longPress(screen.getByRole('checkbox'))],
])('%s shows who reacted', async (_, openReactors) => {
  const reactions = [buildReaction('👍', [ANA.id])];
  await renderChat({
    messages: [buildMessage({ sender: ME, reactions })],
    handlers: { 'GET /messages/{id}/reactions': buildPage([{ user: ANA, emojis: ['👍'] }]) },
  });

  await openReactors();
  await settleApp();

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});
