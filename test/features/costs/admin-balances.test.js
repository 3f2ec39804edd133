import { screen, userEvent } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildId,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  respondInOrder,
} from '../../support';
import {
  buildBalance,
  buildBalanceItem,
  buildBalanceList,
  buildClaim,
  buildPayment,
  MEMBER_ID,
} from './builders';

const LIST_ROUTE = 'GET /groups/{id}/balances';
const BALANCE_PATH = '/groups/{id}/balances/{id}';
const PAYMENT_ROUTE = `POST ${BALANCE_PATH}/payments`;

const renderList = (overrides, handlers) =>
  renderApp({
    route: `/groups/${GROUP_ID}/balances`,
    handlers: { [LIST_ROUTE]: buildBalanceList(overrides), ...handlers },
  });

const renderBalance = (handlers, overrides) =>
  renderApp({
    route: `/groups/${GROUP_ID}/balances/${MEMBER_ID}`,
    handlers: {
      [`GET ${BALANCE_PATH}`]: buildBalance({ canManage: true, ...overrides }),
      ...handlers,
    },
  });

const listBodies = (server, route) => server.getRequests(route).map(({ body }) => body);

test('leaves credits out of the amount to collect', async () => {
  const owedAmounts = [1000, 550, 0, -300];
  await renderList({
    items: owedAmounts.map((owedMinor, index) =>
      buildBalanceItem({ userId: buildId(index), owedMinor }),
    ),
  });

  expect(await screen.findByText('£15.50')).toBeOnTheScreen();
  expect(screen.getByText('From 2 people · 1 is settled')).toBeOnTheScreen();
});

test.each([
  [1000, '£10.00 · Today'],
  [400, '£10.00 · Today · Owes only £4.00'],
  [0, '£10.00 · Today · Owes nothing'],
])('describes a claim of £10 against a balance of %d', async (owedMinor, expected) => {
  await renderList({ items: [buildBalanceItem({ owedMinor, claim: buildClaim() })] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('confirms the amount that it shows', async () => {
  const route = `POST ${BALANCE_PATH}/claims/{id}/confirm`;
  const items = [buildBalanceItem({ claim: buildClaim() })];
  const { server } = await renderList({ items }, { [route]: buildBalance() });

  await pressButton('Confirm £10.00 from Ana Ruiz');

  expect(listBodies(server, route)).toEqual([{ amountMinor: 1000 }]);
});

test('marks those whom a reminder cannot reach', async () => {
  await renderList({ items: [buildBalanceItem({ isUnreachable: true })] });

  expect(await screen.findByText('Gets no reminders')).toBeOnTheScreen();
});

test('offers no action in a read-only group', async () => {
  await renderList({ isReadOnly: true, items: [buildBalanceItem({ claim: buildClaim() })] });

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Confirm|Remind)/ })).not.toBeOnTheScreen();
});

test('hides the cached balances from a demoted admin', async () => {
  const app = await renderList();
  app.server.on(LIST_ROUTE, buildErrorResponse(403, 'admin_required', 'Only admins can do this'));

  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  expect(screen.queryByText('Ana Ruiz')).not.toBeOnTheScreen();
});

test('repeats the same request after a lost response, though the balance has changed', async () => {
  const { server } = await renderBalance({
    [PAYMENT_ROUTE]: respondInOrder(NETWORK_ERROR, buildBalance()),
  });
  await pressButton('Record a payment');
  server.on(`GET ${BALANCE_PATH}`, buildBalance({ canManage: true, owedMinor: 0 }));
  await pressButton('Save');

  await pressButton('Save');

  const body = { amountMinor: 1000, note: '', baseOwedMinor: 1000 };
  expect(listBodies(server, PAYMENT_ROUTE)).toEqual([body, body]);
  expect(server.listIdempotencyKeys(PAYMENT_ROUTE)).toHaveLength(1);
});

test('sends the newer balance only after a refusal has shown it', async () => {
  const refusal = buildErrorResponse(409, 'balance_changed', 'This balance has just changed');
  const app = await renderBalance({ [PAYMENT_ROUTE]: respondInOrder(refusal, buildBalance()) });
  await pressButton('Record a payment');
  app.server.on(`GET ${BALANCE_PATH}`, buildBalance({ canManage: true, owedMinor: 0 }));
  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  await pressButton('Save');
  await pressButton('Save');

  const baseAmounts = listBodies(app.server, PAYMENT_ROUTE).map((body) => body.baseOwedMinor);
  expect(baseAmounts).toEqual([1000, 0]);
});

test('voids a payment with a correction to zero', async () => {
  const route = `POST ${BALANCE_PATH}/payments/{id}/corrections`;
  const { server } = await renderBalance({ [route]: buildBalance() }, { items: [buildPayment()] });
  await pressButton(/^Payment/);
  await fillField('Amount', '0');

  await pressButton('Save');

  expect(listBodies(server, route)).toEqual([{ amountMinor: 0, note: '', baseOwedMinor: 1000 }]);
});

test('lowers a balance with a negative adjustment', async () => {
  const route = `POST ${BALANCE_PATH}/adjustments`;
  const { server } = await renderBalance({ [route]: buildBalance() });
  await pressButton('Adjust the balance');
  await userEvent.press(screen.getByRole('radio', { name: 'Owes less' }));
  await fillField('Amount', '4,5');
  await fillField('Note', 'Bought the ball');

  await pressButton('Save');

  expect(listBodies(server, route)).toMatchObject([{ amountMinor: -450 }]);
});
