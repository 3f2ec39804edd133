import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../support';
import { buildRedemption, REDEEM_ROUTE } from './builders';

describe.each(['/profile-setup', '/sign-in-link/abc'])('account creation at %s', (route) => {
  test.each([
    ['Terms of use', '/terms'],
    ['Privacy policy', '/privacy'],
  ])('links to the %s', async (name, expectedPath) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const handlers = { [REDEEM_ROUTE]: buildRedemption({ session: null }) };
    await renderApp({ route, user: null, handlers });

    await userEvent.press(screen.getByRole('link', { name }));

    expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(expectedPath));
  });
});
