import {
  applyMessage,
  applyNewestPage,
  applyOlderPage,
  applyReactions,
  PAGE_SIZE,
  trimToNewestPage,
} from '../../../src/features/chat/conversation';
import {
  ANA,
  buildMessage,
  buildMessagePage,
  buildMessages,
  buildQuote,
  buildReaction,
} from './builders';

const loadConversation = (messages, fields) =>
  applyNewestPage(undefined, buildMessagePage(messages, fields));

const listSequences = ({ messages }) => messages.map(({ sequence }) => sequence);

describe('events', () => {
  test('that arrive out of order are sorted and leave no gap', () => {
    const conversation = buildMessages(3, 2).reduce(
      applyMessage,
      loadConversation(buildMessages(1)),
    );

    expect(listSequences(conversation)).toEqual([1, 2, 3]);
    expect(conversation.version).toBe(3);
  });

  test('after a missed one do not advance the version', () => {
    const conversation = loadConversation(buildMessages(1));

    expect(applyMessage(conversation, buildMessage({ sequence: 3 })).version).toBe(1);
  });

  test('with an older version do not overwrite newer reactions', () => {
    const message = buildMessage({ version: 3, reactions: [buildReaction('👍', [ANA.id])] });
    const event = { messageId: message.id, version: 2, reactions: [] };

    expect(applyReactions(loadConversation([message]), event).messages).toEqual([message]);
  });

  test('of a deletion erase its quote, even if the original is not loaded', () => {
    const reply = buildMessage({ sequence: 9, replyTo: buildQuote(buildMessage()) });
    const deleted = buildMessage({ sequence: 1, version: 10, text: '', isDeleted: true });

    const { messages } = applyMessage(loadConversation([reply], { nextCursor: '9' }), deleted);

    expect(messages).toMatchObject([{ sequence: 9, replyTo: { text: '', isDeleted: true } }]);
  });

  test('of an account’s deletion erase its name from a quote that was erased before', () => {
    const deleted = buildMessage({ text: '', isDeleted: true });
    const reply = buildMessage({ sequence: 9, replyTo: buildQuote(deleted) });
    const conversation = loadConversation([reply], { nextCursor: '9' });

    const { messages } = applyMessage(conversation, { ...deleted, version: 10, sender: null });

    expect(messages[0].replyTo.sender).toBeNull();
  });
});

describe('the newest page', () => {
  const cached = loadConversation(buildMessages(1, 2));

  test('is merged with the cached history using its changes', () => {
    const page = buildMessagePage(buildMessages(5), {
      nextCursor: '5',
      changes: buildMessages(3, 4),
    });

    expect(listSequences(applyNewestPage(cached, page))).toEqual([1, 2, 3, 4, 5]);
  });

  test('replaces the history when the gap is too long to fill', () => {
    const page = buildMessagePage(buildMessages(500), { nextCursor: '500', changes: null });

    expect(applyNewestPage(cached, page)).toMatchObject({
      startSequence: 500,
      messages: page.items,
    });
  });

  test('replaces the history when blockedUserIds has changed', () => {
    const fields = { nextCursor: '3', changes: [], blockedUserIds: [ANA.id] };

    const conversation = applyNewestPage(cached, buildMessagePage(buildMessages(3), fields));

    expect(listSequences(conversation)).toEqual([3]);
  });

  test('keeps a message whose event arrived before the response', () => {
    const page = buildMessagePage(buildMessages(1), { changes: [] });

    expect(listSequences(applyNewestPage(cached, page))).toEqual([1, 2]);
  });
});

test('an older page with a stale cursor is ignored', () => {
  const conversation = loadConversation(buildMessages(500), { nextCursor: '500' });

  expect(applyOlderPage(conversation, buildMessagePage(buildMessages(1)), 2)).toBe(conversation);
});

test('trimming keeps one page and the cursor of the rest', () => {
  const sequences = Array.from({ length: PAGE_SIZE + 3 }, (_, index) => index + 1);

  const conversation = trimToNewestPage(loadConversation(buildMessages(...sequences)));

  expect([conversation.messages.length, conversation.startSequence]).toEqual([PAGE_SIZE, 4]);
});
