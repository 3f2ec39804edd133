import { i18n } from '../../i18n';
import { formatTime, toWallClock } from '../../lib/dates';

export const getSenderName = ({ sender }) => sender?.displayName ?? i18n.t('chat:formerMember');

export const formatMessageTime = (message) => formatTime(toWallClock(message.createdAt));

/** Returns a one-line summary of a message or a quote of any `kind`. */
export function summarizeMessage({ kind, text, isDeleted }) {
  if (isDeleted) return i18n.t('chat:deleted');
  if (kind === 'text') return text;
  return [i18n.t(`chat:kinds.${kind}`), text].filter(Boolean).join(': ');
}

/** Returns the accessibility label of a message row. */
export function describeMessage({ message, isOwn, isQuoteHidden }) {
  const { replyTo, unsent, gif } = message;
  const quote = replyTo && { name: getSenderName(replyTo), text: summarizeMessage(replyTo) };
  return [
    isOwn ? i18n.t('chat:you') : getSenderName(message),
    quote && !isQuoteHidden && i18n.t('chat:inReplyTo', quote),
    summarizeMessage(message),
    gif?.title,
    unsent ? i18n.t(unsent.errorMessage ? 'chat:notSent' : 'chat:sending') : null,
    formatMessageTime(message),
  ]
    .filter(Boolean)
    .join(', ');
}
