import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getDatePart, toWallClock } from '../../lib/dates';
import { eraseDeletedQuote, findMessage } from './conversation';

const RUN_TIMEOUT_MINUTES = 5;

const getLocalDate = (message) => getDatePart(toWallClock(message.createdAt));

// A message keeps its key when the server confirms it.
const getMessageKey = ({ id, sender, clientId }) =>
  sender && clientId ? `${sender.id}:${clientId}` : id;

/** Gives an unsent message the shape of a confirmed one, with the original under `unsent`. */
function convertUnsentMessage(unsent, conversation, user) {
  const { clientId, text, image, gif, isAnnouncement, createdAt } = unsent;
  const replyTo = eraseDeletedQuote(unsent.replyTo, findMessage(conversation, unsent.replyTo?.id));
  const photo = image && { ...image, url: image.uri, thumbnailUrl: image.uri };
  const kind = (photo && 'photo') || (gif && 'gif') || 'text';
  const content = { kind, text, replyTo, photo, gif, isAnnouncement };
  return { ...content, id: clientId, clientId, sender: user, createdAt, reactions: [], unsent };
}

function listVisibleMessages(conversation, unsentMessages, user) {
  const messages = conversation.messages.filter(
    (message) => message.kind !== 'status' || message.announcement || message.newMembers,
  );
  const confirmedKeys = new Set(messages.map(getMessageKey));
  const pendingMessages = unsentMessages
    .map((unsent) => convertUnsentMessage(unsent, conversation, user))
    .filter((message) => !confirmedKeys.has(getMessageKey(message)));
  return [...messages, ...pendingMessages];
}

function getCardType({ isDeleted, isAnnouncement, poll }) {
  if (poll) return 'poll';
  return isAnnouncement && !isDeleted ? 'announcement' : null;
}

const isSameRun = (row, message) =>
  row?.type === 'message' &&
  getCardType(message) === null &&
  row.message.sender?.id === message.sender?.id &&
  differenceInMinutes(message.createdAt, row.message.createdAt) < RUN_TIMEOUT_MINUTES;

/**
 * Returns the list's rows, newest first, of the types `day`, `unread`, `status`, `newMembers`,
 * `poll`, `announcement` and `message`. Consecutive messages of one sender form a run, which shows
 * name and avatar once. The `unread` row is above the message with `markerSequence`.
 */
export function buildRows({ conversation, unsentMessages, markerSequence, user }) {
  const rows = [];
  let previousDate = null;

  for (const message of listVisibleMessages(conversation, unsentMessages, user)) {
    const key = getMessageKey(message);
    const date = getLocalDate(message);
    if (date !== previousDate) rows.push({ type: 'day', key: `day:${key}`, date });
    previousDate = date;
    if (message.sequence === markerSequence) rows.push({ type: 'unread', key: 'unread' });

    if (message.kind === 'status') {
      rows.push({ type: message.newMembers ? 'newMembers' : 'status', key, message });
      continue;
    }
    const isFirstOfRun = !isSameRun(rows.at(-1), message);
    if (!isFirstOfRun) rows.at(-1).isLastOfRun = false;
    rows.push({
      type: getCardType(message) ?? 'message',
      key,
      message,
      isOwn: message.sender?.id === user.id,
      isFirstOfRun,
      isLastOfRun: true,
      isQuoteHidden: conversation.blockedUserIds.includes(message.replyTo?.sender?.id),
    });
  }
  return rows.reverse();
}
