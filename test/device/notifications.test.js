import { screen } from '@testing-library/react-native';

import { buildPush, buildRedeemResult, RSVP_TOKEN } from '../features/notifications/builders';
import { buildMember } from '../features/members/builders';
import { createPhone, testOnAndroid } from './support/fake-phone';
import { GROUP_PATH, OCCURRENCE_PATH, REDEEM_ROUTE } from './support/screens';

const CHAT_PATH = `${GROUP_PATH}?tab=chat`;

const listRedeemBodies = (phone) => phone.server.getRequests(REDEEM_ROUTE).map(({ body }) => body);
const listNotificationTitles = (phone) =>
  [...phone.notificationById.values()].map(({ title }) => title);

async function createPhoneInBackground(options) {
  const phone = createPhone(options);
  await phone.openApp();
  await phone.leaveApp();
  return phone;
}

describe('a tap', () => {
  test.each([
    ['rsvp_opened', OCCURRENCE_PATH, 'Five-a-side'],
    ['poll', CHAT_PATH, 'Message 1'],
    ['announcement', CHAT_PATH, 'New gate code'],
    ['reminder', `${GROUP_PATH}/balance`, 'You owe'],
    ['event_status', `${GROUP_PATH}/usual-answer`, 'Add away dates'],
  ])(
    'on a notification of type %s starts the app at its screen',
    async (type, path, expectedText) => {
      await createPhone().tapNotification(buildPush({ type, path }));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('changes the tab of a group that is already open', async () => {
    const phone = createPhone();
    await phone.openLink(`regulars:/${GROUP_PATH}?tab=members`);
    expect(screen.getByText(buildMember().displayName)).toBeOnTheScreen();
    await phone.leaveApp();

    await phone.tapNotification(buildPush({ type: 'chat', path: CHAT_PATH }));

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  testOnAndroid('opens its screen after the activity was destroyed', async () => {
    const phone = await createPhoneInBackground();
    await phone.destroyActivity();

    await phone.tapNotification(buildPush());

    expect(phone.getPathname()).toBe(OCCURRENCE_PATH);
  });
});

describe('an action', () => {
  test('sends its answer once from the background, and leaves no notification', async () => {
    const phone = await createPhoneInBackground();

    await phone.pressNotificationAction(buildPush(), 'I’m in');

    expect(listRedeemBodies(phone)).toMatchObject([{ answer: 'in', token: RSVP_TOKEN }]);
    expect(listNotificationTitles(phone)).toEqual([]);
  });

  test('sends its answer once when the app is not running', async () => {
    const phone = await createPhoneInBackground();
    await phone.killApp();

    await phone.pressNotificationAction(buildPush(), 'Out');

    expect(listRedeemBodies(phone)).toMatchObject([{ answer: 'out', token: RSVP_TOKEN }]);
  });

  test('reports the waitlist position in a notification', async () => {
    const handlers = { [REDEEM_ROUTE]: buildRedeemResult({ waitlistPosition: 2 }) };
    const phone = await createPhoneInBackground({ handlers });

    await phone.pressNotificationAction(
      { ...buildPush(), categoryId: 'waitlist' },
      'Join the waitlist',
    );

    expect(listNotificationTitles(phone)).toEqual(['You’re on the waitlist']);
  });

  test('without a network is sent by the next start', async () => {
    const phone = await createPhoneInBackground();
    await phone.killApp();
    await phone.setConnected(false);
    await phone.pressNotificationAction(buildPush(), 'I’m in');
    expect(listNotificationTitles(phone)).toEqual(['Your answer hasn’t been sent yet']);
    await phone.killApp();

    await phone.setConnected(true);
    await phone.openApp();

    expect(listRedeemBodies(phone)).toMatchObject([{ answer: 'in' }]);
    expect(listNotificationTitles(phone)).toEqual(['You’re in']);
  });

  test('reports no delay if the network returned while the app was in the background', async () => {
    const phone = createPhone();
    await phone.openApp();
    await phone.setConnected(false);
    await phone.leaveApp();
    await phone.setConnected(true);

    await phone.pressNotificationAction(buildPush(), 'I’m in');

    expect(listRedeemBodies(phone)).toHaveLength(1);
    expect(listNotificationTitles(phone)).toEqual([]);
  });

  testOnAndroid('is sent if the network returned after the activity was destroyed', async () => {
    const phone = createPhone();
    await phone.openApp();
    await phone.setConnected(false);
    await phone.destroyActivity();
    await phone.setConnected(true);

    await phone.pressNotificationAction(buildPush(), 'I’m in');

    expect(listRedeemBodies(phone)).toHaveLength(1);
  });
});

test('an open chat suppresses the banner of its own messages only', async () => {
  const phone = createPhone();
  await phone.openLink(`regulars:/${CHAT_PATH}`);

  expect(await phone.receivePush(buildPush({ type: 'chat' }))).toBe(false);
  expect(await phone.receivePush(buildPush({ type: 'reminder' }))).toBe(true);
});
