import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PremiumSection } from '../../../src/features/premium/components/PremiumSection';
import { buildUser, NETWORK_ERROR, pressButton, renderInApp } from '../../support';
import { createMemoryBilling } from '../../support/fakes/billing';
import { createUpgradeHandlers, LAPSED_USER, PREMIUM_USER } from './fixtures';

const FEED_URL = 'https://regulars.example/calendar/first.ics';
const NEW_FEED_URL = 'https://regulars.example/calendar/second.ics';
const FEED_HANDLERS = {
  'GET /me/calendar-feed': { url: FEED_URL },
  'POST /me/calendar-feed/rotate': { url: NEW_FEED_URL },
};

async function openFeedSheet(handlers = FEED_HANDLERS) {
  const app = await renderInApp(<PremiumSection />, { user: PREMIUM_USER, handlers });
  await pressButton(/Calendar feed/);
  return app;
}

test.each([
  ['free', buildUser(), /Get Premium/],
  ['subscribed', PREMIUM_USER, /Active until .*2028/],
  ['lifetime', buildUser({ premium: true }), /Yours for life/],
  ['lapsed', LAPSED_USER, /Renew Premium.*Ended on .*2027/],
])('describes the plan of a %s user', async (_kind, user, expectedName) => {
  await renderInApp(<PremiumSection />, { user });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('restores a purchase from another device', async () => {
  const storeAccount = {};
  await createMemoryBilling(storeAccount).purchase('yearly');
  await renderInApp(<PremiumSection />, {
    adapters: { billing: createMemoryBilling(storeAccount) },
    handlers: createUpgradeHandlers(),
  });

  await pressButton('Restore purchases');

  expect(screen.getByText(/Active until/)).toBeOnTheScreen();
});

test('shows the feed to a free user after the purchase', async () => {
  await renderInApp(<PremiumSection />, {
    handlers: { ...FEED_HANDLERS, ...createUpgradeHandlers() },
  });
  await pressButton(/Calendar feed/);

  await pressButton(/^Continue/);

  expect(await screen.findByText(FEED_URL)).toBeOnTheScreen();
});

test('copies the feed URL', async () => {
  const app = await openFeedSheet();

  await pressButton('Copy link');

  expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith(FEED_URL);
});

test('subscribes through the webcal scheme', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openFeedSheet();

  await pressButton('Subscribe in my calendar');

  expect(openUrl).toHaveBeenLastCalledWith('webcal://regulars.example/calendar/first.ics');
});

test('copies the feed URL when no app handles webcal', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  const app = await openFeedSheet();

  await pressButton('Subscribe in my calendar');

  expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith(FEED_URL);
});

test('shows the new URL after a confirmed rotation', async () => {
  await openFeedSheet();
  await pressButton(/Get a new link/);

  await pressButton('Replace link');

  expect(screen.getByText(NEW_FEED_URL)).toBeOnTheScreen();
});

test('keeps the URL when the rotation is cancelled', async () => {
  const app = await openFeedSheet();
  await pressButton(/Get a new link/);

  await pressButton('Cancel');

  expect(app.server.getRequests('POST /me/calendar-feed/rotate')).toEqual([]);
});

test('offers Retry when the feed URL does not load', async () => {
  await openFeedSheet({ 'GET /me/calendar-feed': NETWORK_ERROR });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
