import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import {
  advanceTime,
  buildGroupDetail,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
} from '../../support';
import { buildBalance, buildClaim } from './builders';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

beforeEach(() => getLocales.mockReturnValue([{ languageTag: 'en-GB', decimalSeparator: '.' }]));

const SHEET_DISMISSAL_MS = 500;
const BALANCE_ROUTE = 'GET /groups/{id}/balance';
const CLAIM_ROUTE = 'PUT /groups/{id}/balance/claim';

const renderBalance = (overrides) =>
  renderApp({
    route: `/groups/${GROUP_ID}/balance`,
    handlers: { [BALANCE_ROUTE]: buildBalance(overrides), [CLAIM_ROUTE]: buildBalance() },
  });

const renderGroup = (overrides) =>
  renderApp({
    route: `/groups/${GROUP_ID}`,
    handlers: { 'GET /groups/{id}': buildGroupDetail({ role: 'member', ...overrides }) },
  });

test.each([
  [1000, 'You owe'],
  [-1000, 'You’re in credit'],
  [0, 'You’re settled'],
])('labels a balance of %d', async (owedMinor, expected) => {
  await renderBalance({ owedMinor });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('reports the whole debt by default', async () => {
  const { server } = await renderBalance({ owedMinor: 1550 });
  await pressButton('I’ve paid');

  await pressButton('Tell the admins');

  expect(server.getRequests(CLAIM_ROUTE).map(({ body }) => body)).toEqual([{ amountMinor: 1550 }]);
});

test.each([
  ['€5', 'This group’s amounts are in GBP. Enter one like 5.50'],
  ['0', 'Enter an amount above zero'],
  ['5.555', 'Amounts in GBP have up to 2 decimals'],
  ['5.1234', 'Amounts in GBP have up to 2 decimals'],
  ['999999999999', 'Enter up to £99,999,999.99'],
])('names what is wrong with "%s"', async (text, expected) => {
  await renderBalance();
  await pressButton('I’ve paid');
  await fillField('Amount', text);

  await pressButton('Tell the admins');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('fills in the amount with the decimal separator of the keypad', async () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE', decimalSeparator: ',' }]);
  await renderBalance({ owedMinor: 1550 });

  await pressButton('I’ve paid');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('15,50');
});

test('offers no second report while one is pending', async () => {
  await renderBalance({ claim: buildClaim() });

  expect(await screen.findByText('You said you paid £10.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I’ve paid' })).not.toBeOnTheScreen();
});

test('shows a rejection live', async () => {
  const app = await renderBalance({ claim: buildClaim() });
  app.server.on(BALANCE_ROUTE, buildBalance({ claim: buildClaim({ isRejected: true }) }));

  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  expect(await screen.findByText(/couldn’t find your payment of £10.00/)).toBeOnTheScreen();
});

test('shows a debt on the group', async () => {
  await renderGroup({ owedMinor: 550 });

  expect(await screen.findByRole('button', { name: /You owe £5.50/ })).toBeOnTheScreen();
});

test('hides balances from a member of a group without a ledger', async () => {
  await renderGroup({ owedMinor: null });

  await pressButton('More options');

  expect(screen.queryByText(/balance/i)).not.toBeOnTheScreen();
});

test.each([
  ['Leave group', 550, /You owe £5.50. That stays in the group’s book/],
  ['Leave group', -550, /You’re £5.50 in credit. That stays in the group’s book/],
  ['Delete group', 0, /Everyone’s balances are deleted too/],
])('%s warns about a balance of %d', async (label, owedMinor, expected) => {
  await renderGroup({ role: 'admin', owedMinor });
  await pressButton('More options');

  await pressButton(label);
  await advanceTime(SHEET_DISMISSAL_MS);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
