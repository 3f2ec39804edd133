import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildGroupDetail,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  respondInOrder,
} from '../../support';
import { buildPush, respondToPush } from '../notifications/builders';
import {
  ANA,
  buildMessage,
  buildMessagePage,
  LIST_MESSAGES,
  ME,
  renderChat,
  SEND_MESSAGE,
} from './builders';

const GET_GROUP = 'GET /groups/{id}';
const SEND_ANNOUNCEMENT = 'POST /groups/{id}/announcements';
const MARK_SEEN = 'PUT /announcements/{id}/receipt';
const RESEND = 'POST /announcements/{id}/resend';
const GROUP_PATH = `/groups/${GROUP_ID}`;

const buildGroup = (role, fields) =>
  buildGroupDetail({
    role,
    memberCount: 24,
    announcement: {
      id: buildMessage().id,
      text: 'New gate code',
      senderName: 'Sam',
      createdAt: '2027-01-10T09:12:00Z',
      isSeen: role === 'admin',
      seenCount: role === 'admin' ? 19 : null,
      isResent: false,
      ...fields,
    },
  });

const renderAnnouncement = (group, { handlers, ...options } = {}) =>
  renderApp({
    route: `${GROUP_PATH}/announcement`,
    handlers: {
      [GET_GROUP]: group,
      [MARK_SEEN]: null,
      'GET /announcements/{id}/receipts': {
        items: [{ ...ANA, isReachable: false }],
        nextCursor: null,
        resendRecipientCount: 4,
      },
      ...handlers,
    },
    ...options,
  });

const openComposerMenu = () => pressButton('Add a photo, a poll and more');

describe('the composer', () => {
  test('offers no announcement to a member', async () => {
    await renderChat({ group: { role: 'member' } });

    await openComposerMenu();

    expect(screen.queryByRole('button', { name: /Make an announcement/ })).toBeNull();
  });

  test('sends only the next message as an announcement', async () => {
    const confirmAnnouncement = ({ body: { clientId, text } }) =>
      buildMessage({ sequence: 2, sender: ME, clientId, text, isAnnouncement: true });
    const app = await renderChat({
      group: { role: 'admin' },
      handlers: { [SEND_ANNOUNCEMENT]: confirmAnnouncement },
    });
    await openComposerMenu();
    await pressButton(/Make an announcement/);

    for (const text of ['New gate code', 'Thanks']) {
      await fillField('Message', text);
      await pressButton('Send');
    }

    const listTexts = (route) => app.server.getRequests(route).map(({ body }) => body.text);
    expect(listTexts(SEND_ANNOUNCEMENT)).toEqual(['New gate code']);
    expect(listTexts(SEND_MESSAGE)).toEqual(['Thanks']);
  });
});

describe('the pinned row', () => {
  test('does not count as seen', async () => {
    const app = await renderAnnouncement(buildGroup('member'), { route: GROUP_PATH });

    expect(screen.getByText('New gate code')).toBeOnTheScreen();
    expect(app.server.getRequests(MARK_SEEN)).toEqual([]);
  });

  test('follows the receipts for an admin', async () => {
    const app = await renderAnnouncement(buildGroup('admin'), { route: GROUP_PATH });
    app.server.on(GET_GROUP, buildGroup('admin', { seenCount: 20 }));

    await app.emitSocketEvent('announcement.seen', { groupId: GROUP_ID });
    await advanceTime(2_000);

    expect(await screen.findByText('Sam · seen by 20 of 24')).toBeOnTheScreen();
  });

  test('loses its New badge when the chat is left right after it was read', async () => {
    const app = await renderAnnouncement(buildGroup('member'), {
      route: `${GROUP_PATH}?tab=chat`,
      handlers: { [LIST_MESSAGES]: buildMessagePage([]) },
    });
    app.server.on(GET_GROUP, buildGroup('member', { isSeen: true }));
    await app.emitSocketEvent('announcement.seen', { groupId: GROUP_ID });

    await userEvent.press(screen.getByRole('tab', { name: 'Upcoming' }));
    await advanceTime(2_000);

    expect(screen.getByText('New gate code')).toBeOnTheScreen();
    expect(screen.queryByText('New')).toBeNull();
  });
});

describe('the screen', () => {
  test('sends one receipt', async () => {
    const group = respondInOrder(buildGroup('member'), buildGroup('member', { isSeen: true }));

    const app = await renderAnnouncement(group);

    expect(app.server.getRequests(MARK_SEEN)).toHaveLength(1);
  });

  test('opens from a push', async () => {
    const app = await renderAnnouncement(buildGroup('admin'), { route: '/' });

    await respondToPush(app, null, buildPush({ type: 'announcement', groupId: GROUP_ID }));

    expect(app.getPathname()).toBe(`${GROUP_PATH}/announcement`);
  });

  test('tells an admin who cannot be notified', async () => {
    await renderAnnouncement(buildGroup('admin'));

    expect(screen.getByText('Gets no push or email for announcements')).toBeOnTheScreen();
  });

  test('repeats the key of a resend whose response was lost', async () => {
    const handlers = { [RESEND]: respondInOrder(NETWORK_ERROR, { recipientCount: 4 }) };
    const app = await renderAnnouncement(buildGroup('admin'), { handlers });

    for (const name of ['Resend to 4 people', 'Resend', 'Resend to 4 people', 'Resend']) {
      await pressButton(name);
    }

    expect(screen.getByText('Resending to 4 people')).toBeOnTheScreen();
    expect(app.server.listIdempotencyKeys(RESEND)).toHaveLength(1);
  });

  test('offers no second resend', async () => {
    await renderAnnouncement(buildGroup('admin', { isResent: true }));

    expect(screen.queryByRole('button', { name: /Resend/ })).toBeNull();
  });

  test('is empty after unpinning', async () => {
    const handlers = { 'DELETE /announcements/{id}/pin': null };
    const app = await renderAnnouncement(buildGroup('admin'), { handlers });
    await pressButton('Unpin');
    app.server.on(GET_GROUP, buildGroupDetail({ role: 'admin' }));

    await userEvent.press(screen.getAllByRole('button', { name: 'Unpin' }).at(-1));

    expect(await screen.findByText('Nothing is pinned')).toBeOnTheScreen();
  });
});
