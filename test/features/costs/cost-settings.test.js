import { screen } from '@testing-library/react-native';

import { fillField, GROUP_ID, pressButton, renderApp } from '../../support';
import { pressControl } from '../series/support';

const SAVE_ROUTE = 'PUT /groups/{id}/cost-settings';

function renderSettings(overrides) {
  const settings = {
    groupName: 'Tuesday Football',
    currencyCode: 'GBP',
    paymentInstructions: '',
    chargesNoShows: false,
    isCurrencyLocked: false,
    isReadOnly: false,
    currencies: [
      { code: 'GBP', symbol: '£', name: 'British Pound' },
      { code: 'EUR', symbol: '€', name: 'Euro' },
    ],
    ...overrides,
  };
  return renderApp({
    route: `/groups/${GROUP_ID}/cost-settings`,
    handlers: { 'GET /groups/{id}/cost-settings': settings, [SAVE_ROUTE]: settings },
  });
}

test('saves the settings with the values that it loaded', async () => {
  const { server } = await renderSettings();
  await fillField('How to pay', 'Cash on the night');
  await pressButton(/^Currency/);
  await pressControl('radio', /Euro/);
  await pressControl('switch', 'No-shows pay too');

  await pressButton('Save');

  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({
    currencyCode: 'EUR',
    paymentInstructions: 'Cash on the night',
    chargesNoShows: true,
    baseValues: { currencyCode: 'GBP', paymentInstructions: '', chargesNoShows: false },
  });
});

test('disables a locked currency', async () => {
  await renderSettings({ isCurrencyLocked: true });

  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
});

test('takes no input in a read-only group', async () => {
  await renderSettings({ isReadOnly: true });

  expect(screen.getByRole('switch', { name: 'No-shows pay too' })).toBeDisabled();
  expect(screen.getByLabelText('How to pay')).toHaveProp('readOnly', true);
});
