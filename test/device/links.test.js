import { screen } from '@testing-library/react-native';

import { buildRedemption, REDEEM_ROUTE } from '../features/auth/builders';
import { signIn } from '../features/navigation/support';
import { buildSession, pressButton, SESSION_TOKEN } from '../support';
import { createPhone } from './support/fake-phone';
import { GROUP_PATH, OCCURRENCE_PATH, OCCURRENCE_URL } from './support/screens';

const createSignedOutPhone = () =>
  createPhone({
    user: null,
    handlers: { 'POST /auth/sign-in': buildSession(), [REDEEM_ROUTE]: buildRedemption() },
  });

// The phone opens the https links in the app. The server's web pages offer the others.
test.each([
  [`${OCCURRENCE_URL}?utm_source=chat`, 'Five-a-side'],
  ['https://regulars.test/join/K7MQ4TXD', 'Tuesday Football'],
  ['regulars://join', 'Invite code'],
  ['regulars://settings', 'Sign out'],
  [`regulars:/${GROUP_PATH}?tab=chat`, 'Message 1'],
  [`regulars:/${GROUP_PATH}/balance`, 'You owe'],
  [`regulars:/${GROUP_PATH}/usual-answer`, 'Add away dates'],
])('a cold start from %s shows "%s"', async (url, expectedText) => {
  await createPhone().openLink(url);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a cold start from the link without a path opens Groups', async () => {
  const phone = createPhone();

  await phone.openLink('regulars://');

  expect(screen.getByRole('tab', { name: /Groups/ })).toBeSelected();
});

test('Back leads to Groups after a cold start from a link', async () => {
  const phone = createPhone();
  await phone.openLink(OCCURRENCE_URL);

  await pressButton('Back');

  expect(phone.getPathname()).toBe('/');
});

test('a link opens its screen in an app that is in the background', async () => {
  const phone = createPhone();
  await phone.openApp();
  await phone.leaveApp();

  await phone.openLink(`regulars:/${OCCURRENCE_PATH}`);

  expect(screen.getByText('Five-a-side')).toBeOnTheScreen();
});

describe('while signed out', () => {
  test('a cold start from a sign-in link stores the session in the keychain', async () => {
    const phone = createSignedOutPhone();

    await phone.openLink('https://regulars.test/sign-in-link/abc');

    expect([...phone.keychain.values()]).toEqual([SESSION_TOKEN]);
  });

  test('a cold start from an invitation link names the inviter', async () => {
    const phone = createSignedOutPhone();
    phone.server.on('GET /invitations/{code}/card', {
      groupName: 'Tuesday Football',
      picture: { emoji: '⚽', photo: null },
      inviterName: 'Ana Ruiz',
      memberCount: 24,
      scheduleLabels: [],
    });

    await phone.openLink('https://regulars.test/join/K7MQ4TXD');

    expect(screen.getByText(/Ana Ruiz/)).toBeOnTheScreen();
  });

  test('a link that arrives on Sign in opens after the sign-in', async () => {
    const phone = createSignedOutPhone();
    await phone.openApp();
    await phone.openLink(OCCURRENCE_URL);

    await signIn();

    expect(phone.getPathname()).toBe(OCCURRENCE_PATH);
  });

  test('a link survives the end of the app during a sign-in by email', async () => {
    const phone = createSignedOutPhone();
    await phone.openLink(`regulars:/${GROUP_PATH}?tab=chat`);
    await phone.killApp();

    await phone.openLink('https://regulars.test/sign-in-link/abc');
    await pressButton('Not now');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
});
