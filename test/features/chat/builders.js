import { screen, userEvent } from '@testing-library/react-native';
import range from 'lodash/range';

import { ChatTab } from '../../../src/features/chat';
import {
  advanceTime,
  buildGroupDetail,
  buildId,
  GROUP_ID,
  renderInApp,
  settleApp,
  USER_ID,
  validateSchema,
} from '../../support';

export const LIST_MESSAGES = 'GET /groups/{id}/messages';
export const SEND_MESSAGE = 'POST /groups/{id}/messages';
export const MOVE_READ_MARKER = 'PUT /groups/{id}/read-marker';

export const ME = { id: USER_ID, displayName: 'Sam Okafor', avatarUrl: null };
export const ANA = { id: buildId(501), displayName: 'Ana Ruiz', avatarUrl: null };

export const PHOTO = {
  id: buildId(601),
  url: 'https://regulars.test/media/photos/1.webp?signature=a',
  thumbnailUrl: 'https://regulars.test/media/thumbnails/1.webp?signature=b',
  width: 1600,
  height: 1200,
};

export const GIF = {
  id: 'goal',
  title: 'Goal',
  url: 'https://regulars.test/goal.gif',
  width: 4,
  height: 3,
};

export const buildMessage = ({ sequence = 1, ...fields } = {}) =>
  validateSchema('MessageView', {
    id: buildId(1000 + sequence),
    groupId: GROUP_ID,
    sequence,
    version: sequence,
    kind: 'text',
    clientId: null,
    sender: ANA,
    text: `Message ${sequence}`,
    photo: null,
    gif: null,
    poll: null,
    isAnnouncement: false,
    announcement: null,
    newMembers: null,
    replyTo: null,
    reactions: [],
    isDeleted: false,
    createdAt: '2027-01-10T17:00:00Z',
    ...fields,
  });

export const buildMessages = (...sequences) =>
  sequences.map((sequence) => buildMessage({ sequence }));

/** The messages with the sequences `first` to `last`. */
export const buildMessageRange = (first, last) => buildMessages(...range(first, last + 1));

export const buildQuote = ({ id, sequence, kind, sender, text, isDeleted }) =>
  validateSchema('QuoteView', { id, sequence, kind, sender, text, isDeleted });

/** `messages` are oldest first, and read unless `lastReadSequence` says otherwise. */
export const buildMessagePage = (messages, fields) =>
  validateSchema('MessagePageView', {
    items: messages.toReversed(),
    nextCursor: null,
    changes: null,
    version: Math.max(0, ...messages.map(({ version }) => version)),
    lastReadSequence: messages.at(-1)?.sequence ?? 0,
    blockedUserIds: [],
    reportedMessageCount: 0,
    ...fields,
  });

/** A handler that pages through `messages`, oldest first, as the server does. */
export const serveHistory =
  (messages, fields) =>
  ({ params: { cursor = Infinity, limit = 50 } }) => {
    const olderMessages = messages.filter(({ sequence }) => sequence < cursor);
    const items = olderMessages.slice(-limit);
    const nextCursor = olderMessages.length > limit ? String(items[0].sequence) : null;
    return buildMessagePage(items, { nextCursor, ...fields });
  };

export const buildMessageEvent = (fields) => ({ groupId: GROUP_ID, message: buildMessage(fields) });

export const buildReaction = (emoji, userIds) => ({ emoji, count: userIds.length, userIds });

/** A handler that stores a sent message as the second of the chat. */
export const confirmMessage = ({ body: { clientId, text } }) =>
  buildMessage({ sequence: 2, sender: ME, clientId, text });

export const renderChat = ({
  messages = buildMessages(1),
  page,
  group,
  handlers,
  ...options
} = {}) =>
  renderInApp(<ChatTab group={buildGroupDetail(group)} />, {
    handlers: {
      [LIST_MESSAGES]: buildMessagePage(messages, page),
      [SEND_MESSAGE]: confirmMessage,
      [MOVE_READ_MARKER]: { groupId: GROUP_ID, unreadCount: 0 },
      ...handlers,
    },
    ...options,
  });

export const getBubble = (name) => screen.getByRole('article', { name });

export async function openMenu(name) {
  await userEvent.longPress(getBubble(name));
  await settleApp();
}

/** React renders between the steps, and each render can start the list's next timer. */
export async function waitForScrolling() {
  for (let step = 0; step < 8; step += 1) await advanceTime(200);
}
