/**
 * Pure updates of a cached conversation:
 * - `messages`, oldest first, from `startSequence` on. That is 0 once the whole history is loaded,
 *   and otherwise the cursor of the next older page.
 * - `version`, up to which every change has been applied.
 * Pages, responses and events arrive in any order; a message's higher `version` is kept.
 */

export const PAGE_SIZE = 50;

export const getStartSequence = (page) => Number(page.nextCursor ?? 0);

/** Returns `quote` without the text, and the sender's name, that its deleted `original` has lost. */
export const eraseDeletedQuote = (quote, original) =>
  original?.isDeleted ? { ...quote, sender: original.sender, text: '', isDeleted: true } : quote;

/** Returns the newer message. A poll's `myVote` has its own version, as most events omit it. */
function selectNewerMessage(cached, incoming) {
  if (!cached) return incoming;
  const [older, newer] =
    incoming.version >= cached.version ? [cached, incoming] : [incoming, cached];
  const myVote = older.poll?.myVote;
  const hasNewerVote = newer.poll && myVote?.version > (newer.poll.myVote?.version ?? 0);
  return hasNewerVote ? { ...newer, poll: { ...newer.poll, myVote } } : newer;
}

function mergeMessages(conversation, incomingMessages) {
  const messagesById = new Map(conversation.messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    messagesById.set(message.id, selectNewerMessage(messagesById.get(message.id), message));
  }
  function updateQuote(message) {
    const replyTo = eraseDeletedQuote(message.replyTo, messagesById.get(message.replyTo?.id));
    return replyTo === message.replyTo ? message : { ...message, replyTo };
  }

  const messages = [...messagesById.values()]
    .filter((message) => message.sequence >= conversation.startSequence)
    .map(updateQuote)
    .sort((first, second) => first.sequence - second.sequence);
  return { ...conversation, messages };
}

function advanceVersion(conversation) {
  const knownVersions = new Set(conversation.messages.map((message) => message.version));
  let { version } = conversation;
  while (knownVersions.has(version + 1)) version += 1;
  return { ...conversation, version };
}

/** Older cached messages are kept only if `page.changes` is not null. */
export function applyNewestPage(conversation, page) {
  const pageStart = getStartSequence(page);
  const shouldKeepHistory =
    conversation !== undefined &&
    page.changes !== null &&
    conversation.startSequence <= pageStart &&
    String(conversation.blockedUserIds) === String(page.blockedUserIds);
  const retainedMessages = (conversation?.messages ?? []).filter((message) =>
    message.sequence < pageStart ? shouldKeepHistory : message.version > page.version,
  );

  return mergeMessages(
    {
      messages: retainedMessages,
      startSequence: shouldKeepHistory ? conversation.startSequence : pageStart,
      version: page.version,
      lastReadSequence: page.lastReadSequence,
      blockedUserIds: page.blockedUserIds,
    },
    [...page.items, ...(page.changes ?? [])],
  );
}

/** Ignores a page whose `cursor` is no longer `startSequence`. */
export function applyOlderPage(conversation, page, cursor) {
  if (cursor !== conversation.startSequence) return conversation;
  return mergeMessages({ ...conversation, startSequence: getStartSequence(page) }, page.items);
}

export const applyMessage = (conversation, message) =>
  advanceVersion(mergeMessages(conversation, [message]));

export function applyReactions(conversation, { messageId, version, reactions }) {
  const message = findMessage(conversation, messageId);
  return message ? applyMessage(conversation, { ...message, version, reactions }) : conversation;
}

/** The event's `vote` becomes `myVote` if it is that of `userId`. */
export function applyPollEvent(conversation, { messageId, version, result, vote }, userId) {
  const message = findMessage(conversation, messageId);
  if (!message?.poll) return conversation;
  const poll = { ...message.poll, result, myVote: vote?.userId === userId ? vote : null };
  return applyMessage(conversation, { ...message, version, poll });
}

/** Applies a reaction of `userId` optimistically. */
export function setOwnReaction(conversation, userId, { messageId, emoji, isSelected }) {
  const message = findMessage(conversation, messageId);
  if (!message) return conversation;

  const userIdsByEmoji = new Map(message.reactions.map((item) => [item.emoji, item.userIds]));
  const otherUserIds = (userIdsByEmoji.get(emoji) ?? []).filter((id) => id !== userId);
  userIdsByEmoji.set(emoji, isSelected ? [...otherUserIds, userId] : otherUserIds);
  const reactions = [...userIdsByEmoji]
    .map(([key, userIds]) => ({ emoji: key, count: userIds.length, userIds }))
    .filter(({ count }) => count > 0);
  return mergeMessages(conversation, [{ ...message, reactions }]);
}

export function trimToNewestPage(conversation) {
  if (conversation.messages.length <= PAGE_SIZE) return conversation;
  const messages = conversation.messages.slice(-PAGE_SIZE);
  return { ...conversation, messages, startSequence: messages[0].sequence };
}

export const findMessage = (conversation, messageId) =>
  conversation.messages.find(({ id }) => id === messageId);

/** Returns the sequence up to which no message can be missing. */
export const getSyncedSequence = ({ messages, version }) =>
  messages.findLast((message) => message.version <= version)?.sequence ?? 0;

/** Applies the server's rule for the unread count. */
export const listUnreadMessages = (conversation, readSequence, userId) =>
  conversation.messages.filter(
    ({ sequence, sender, isDeleted }) =>
      sequence > readSequence && sender && sender.id !== userId && !isDeleted,
  );

export const hasReacted = (message, userId, emoji) =>
  message.reactions.some((item) => item.emoji === emoji && item.userIds.includes(userId));
