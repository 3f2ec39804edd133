import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  pressButton,
  renderApp,
  settleApp,
  USER_ID,
} from '../../support';
import { createMemoryBilling } from '../../support/fakes/billing';
import { createUpgradeHandlers, LAPSED_USER, PREMIUM_USER } from '../premium/fixtures';

const CONTINUE = /^Continue/;
const RECEIPT_ROUTE = 'POST /me/receipts';
const OUTAGE = buildErrorResponse(503, 'unavailable', 'Regulars is briefly unavailable.');
const PERSIST_THROTTLE_MS = 1_000;

async function renderPaywall({ billing = createMemoryBilling(), handlers } = {}) {
  jest.spyOn(billing, 'purchase');
  const app = await renderApp({
    route: '/paywall',
    adapters: { billing },
    handlers: { ...createUpgradeHandlers(), ...handlers },
  });
  return { ...app, billing };
}

async function purchaseDuringOutage() {
  const app = await renderPaywall({ handlers: { [RECEIPT_ROUTE]: OUTAGE } });
  await pressButton(CONTINUE);
  return app;
}

test('a double tap on Continue makes one purchase', async () => {
  const app = await renderPaywall();
  app.billing.purchase.mockReturnValue(new Promise(() => {}));
  const button = screen.getByRole('button', { name: CONTINUE });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await settleApp();

  expect(app.billing.purchase).toHaveBeenCalledTimes(1);
});

test('the receipt identifies the buyer', async () => {
  const app = await renderPaywall();

  await pressButton(CONTINUE);

  const [{ body }] = app.server.getRequests(RECEIPT_ROUTE);
  expect(JSON.parse(body.receipt).buyer_id).toBe(USER_ID);
});

describe('a purchase that awaits approval', () => {
  async function requestApproval() {
    const app = await renderPaywall({ billing: createMemoryBilling({ outcome: 'pending' }) });
    await pressButton(CONTINUE);
    return app;
  }

  test('disables Continue', async () => {
    await requestApproval();

    expect(screen.getByRole('button', { name: CONTINUE })).toBeDisabled();
  });

  test('is still reported when the Paywall is reopened', async () => {
    const app = await requestApproval();
    await app.goBack();

    await app.navigate('/paywall');

    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CONTINUE })).toBeDisabled();
  });

  test('does not block a purchase after a restart, since it may have been declined', async () => {
    const app = await requestApproval();
    await advanceTime(PERSIST_THROTTLE_MS);

    await app.restart();

    expect(screen.getByRole('button', { name: CONTINUE })).toBeEnabled();
  });
});

describe('an unconfirmed purchase', () => {
  test('removes the plans and Continue', async () => {
    await purchaseDuringOutage();

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: CONTINUE })).toBeNull();
  });

  test('is still reported after a restart', async () => {
    const app = await purchaseDuringOutage();
    await advanceTime(PERSIST_THROTTLE_MS);

    await app.restart();

    expect(screen.getByText(/purchase is safe/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CONTINUE })).toBeNull();
  });

  test('is activated without a second purchase', async () => {
    const app = await purchaseDuringOutage();
    app.server.on(RECEIPT_ROUTE, PREMIUM_USER);

    await pressButton('Activate Premium');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    expect(app.billing.purchase).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['accepts', PREMIUM_USER, 0],
  ['cannot verify', OUTAGE, 0],
  ['reports as expired', LAPSED_USER, 1],
])('Continue with an existing receipt that the server %s', async (_case, result, expectedCount) => {
  const billing = createMemoryBilling();
  await billing.purchase('monthly');
  const app = await renderPaywall({ billing, handlers: { [RECEIPT_ROUTE]: OUTAGE } });
  app.server.on(RECEIPT_ROUTE, result);

  await pressButton(CONTINUE);

  expect(billing.purchase).toHaveBeenCalledTimes(expectedCount);
});
