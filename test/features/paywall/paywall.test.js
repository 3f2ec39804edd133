import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { unavailableBilling } from '../../../src/adapters/billing';
import { Button } from '../../../src/components/ui';
import { usePaywall } from '../../../src/features/premium/usePaywall';
import { buildErrorResponse, NETWORK_ERROR, pressButton, renderInApp } from '../../support';
import { createMemoryBilling } from '../../support/fakes/billing';
import { createUpgradeHandlers, LAPSED_USER, PREMIUM_USER } from '../premium/fixtures';

const CONTINUE = /^Continue/;

function PremiumAction({ action }) {
  const { requirePremium } = usePaywall();
  return <Button label="Start" onPress={() => requirePremium(action)} />;
}

async function startPremiumAction({ billing = createMemoryBilling(), handlers, ...options } = {}) {
  const action = jest.fn();
  const app = await renderInApp(<PremiumAction action={action} />, {
    adapters: { billing },
    handlers: { ...createUpgradeHandlers(options.user), ...handlers },
    ...options,
  });
  await pressButton('Start');
  return { ...app, action };
}

test('lists the three plans with their prices, and preselects the yearly one', async () => {
  await startPremiumAction();

  expect(screen.getByRole('radio', { name: /Yearly.*Save 33%.*£19\.99/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Monthly.*£2\.49/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /Lifetime.*£49\.99/ })).not.toBeChecked();
});

test('shows the renewal terms of the selected plan', async () => {
  await startPremiumAction();

  await userEvent.press(screen.getByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText(/^Renews at £2\.49 a month until you cancel/)).toBeOnTheScreen();
});

test('sends the receipt of the selected plan to the server', async () => {
  const app = await startPremiumAction();
  await userEvent.press(screen.getByRole('radio', { name: /Lifetime/ }));

  await pressButton('Continue · £49.99 once');

  const [{ body }] = app.server.getRequests('POST /me/receipts');
  expect(JSON.parse(body.receipt).plan).toBe('lifetime');
});

test('returns and resumes the action after a purchase', async () => {
  const app = await startPremiumAction();

  await pressButton(CONTINUE);

  expect(app.getPathname()).toBe('/subject');
  expect(app.action).toHaveBeenCalledTimes(1);
});

test('resumes the action after restoring a purchase from another device', async () => {
  const storeAccount = {};
  await createMemoryBilling(storeAccount).purchase('yearly');
  const app = await startPremiumAction({ billing: createMemoryBilling(storeAccount) });

  await pressButton('Restore purchases');

  expect(app.action).toHaveBeenCalledTimes(1);
});

test('discards the action when the Paywall is closed', async () => {
  const app = await startPremiumAction();
  await pressButton('Close');
  await app.navigate('/paywall');

  await pressButton(CONTINUE);

  expect(app.action).not.toHaveBeenCalled();
});

test('runs the action immediately for a Premium user', async () => {
  const app = await startPremiumAction({ user: PREMIUM_USER });

  expect(app.getPathname()).toBe('/subject');
  expect(app.action).toHaveBeenCalledTimes(1);
});

test('offers no plan to a Premium user', async () => {
  const app = await startPremiumAction({ user: PREMIUM_USER });

  await app.navigate('/paywall');

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['cancelled', /haven’t been charged/],
  ['pending', /waiting for approval/],
  ['failed', /store couldn’t finish/],
])('shows the notice of a %s purchase and sends no receipt', async (outcome, expectedText) => {
  const app = await startPremiumAction({ billing: createMemoryBilling({ outcome }) });

  await pressButton(CONTINUE);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(app.server.getRequests('POST /me/receipts')).toEqual([]);
});

test.each([
  ['reports an expired receipt', LAPSED_USER, /subscription has ended/],
  ['is unreachable', NETWORK_ERROR, /purchase is safe/],
  ['refuses the receipt', buildErrorResponse(409, 'receipt_in_use', 'Not yours'), 'Not yours'],
])('stays open after a purchase when the server %s', async (_case, result, expectedText) => {
  const app = await startPremiumAction({ handlers: { 'POST /me/receipts': result } });

  await pressButton(CONTINUE);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(app.action).not.toHaveBeenCalled();
});

test('shows a notice when restore finds no purchase', async () => {
  await startPremiumAction();

  await pressButton('Restore purchases');

  expect(screen.getByText(/No purchases found/)).toBeOnTheScreen();
});

test('shows a skeleton while the plans load', async () => {
  const getPlans = () => new Promise(() => {});

  await startPremiumAction({ billing: { ...unavailableBilling, getPlans } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('loads the plans on Retry after the store failed', async () => {
  const billing = createMemoryBilling();
  jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('No connection'));
  await startPremiumAction({ billing });

  await pressButton('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('disables the purchase button while offline', async () => {
  await startPremiumAction({ isOnline: false });

  expect(screen.getByRole('button', { name: CONTINUE })).toBeDisabled();
});

test.each([
  ['Terms', /\/terms$/],
  ['Privacy', /\/privacy$/],
])('opens the %s page of the server', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await startPremiumAction();

  await userEvent.press(screen.getByRole('link', { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
});
