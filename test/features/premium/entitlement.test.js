import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Text } from '../../../src/components/ui';
import { useGroup } from '../../../src/features/groups/api';
import { ReadOnlyBanner } from '../../../src/features/premium/components/ReadOnlyBanner';
import { computeYearlySavingPercent } from '../../../src/features/premium/plans';
import {
  buildErrorResponse,
  buildGroupDetail,
  buildUser,
  GROUP_ID,
  pressButton,
  renderInApp,
  settleApp,
} from '../../support';
import { createMemoryBilling } from '../../support/fakes/billing';
import { renderOccurrenceScreen, RSVP_ROUTE } from '../occurrences/render-occurrence';
import { createUpgradeHandlers, LAPSED_USER } from './fixtures';

function GroupState() {
  const { data: group } = useGroup(GROUP_ID);
  if (!group) return null;
  return group.isReadOnly ? <ReadOnlyBanner /> : <Text>Writable</Text>;
}

function renderLapsedGroup(billing = createMemoryBilling()) {
  const handlers = createUpgradeHandlers(LAPSED_USER);
  const getGroup = () => buildGroupDetail({ isReadOnly: !handlers['GET /me']().premium });
  return renderInApp(<GroupState />, {
    adapters: { billing },
    handlers: { ...handlers, 'GET /groups/{id}': getGroup },
  });
}

test('renewing from the read-only banner makes the group writable', async () => {
  await renderLapsedGroup();
  await pressButton('Renew');

  await pressButton(/^Continue/);

  expect(await screen.findByText('Writable')).toBeOnTheScreen();
});

test('syncs a renewal from the store at start', async () => {
  const billing = createMemoryBilling();
  await billing.purchase('monthly');

  await renderLapsedGroup(billing);

  expect(await screen.findByText('Writable')).toBeOnTheScreen();
});

test('syncs a renewal from the store on foreground', async () => {
  const app = await renderLapsedGroup();
  await act(async () => focusManager.setFocused(false));
  await app.adapters.billing.purchase('monthly');

  await act(async () => focusManager.setFocused(true));
  await settleApp();

  expect(await screen.findByText('Writable')).toBeOnTheScreen();
});

test('does not send the receipt again after a refused RSVP', async () => {
  const billing = createMemoryBilling();
  await billing.purchase('monthly');
  const refusal = buildErrorResponse(409, 'event_closed', 'This event is closed');
  const handlers = { 'POST /me/receipts': buildUser(), [RSVP_ROUTE]: refusal };
  const app = await renderOccurrenceScreen({}, { adapters: { billing }, handlers });

  await pressButton('Out');

  expect(app.server.getRequests('POST /me/receipts')).toHaveLength(1);
});

test('sends no receipt without an entitlement', async () => {
  const app = await renderLapsedGroup();

  expect(app.server.getRequests('POST /me/receipts')).toEqual([]);
});

test.each([
  [{ monthly: 2.49, yearly: 19.99 }, 33],
  [{ monthly: 1, yearly: 15 }, 0],
  [{ yearly: 19.99 }, 0],
])('the yearly plan of %j saves %i percent', (prices, expectedPercent) => {
  const plans = Object.entries(prices).map(([id, price]) => ({ id, price }));

  expect(computeYearlySavingPercent(plans)).toBe(expectedPercent);
});
