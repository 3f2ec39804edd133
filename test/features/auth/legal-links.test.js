import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../support';

const UNKNOWN_ADDRESS = { email: 'new@example.com', session: null };

describe.each(['/profile-setup', '/sign-in-link/abc'])('account creation at %s', (route) => {
  test.each([
    ['Terms of use', '/terms'],
    ['Privacy policy', '/privacy'],
  ])('links to the %s', async (name, expectedPath) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const handlers = { 'POST /auth/sign-in-links/redeem': UNKNOWN_ADDRESS };
    await renderApp({ route, user: null, handlers });

    await userEvent.press(screen.getByRole('link', { name }));

    expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(expectedPath));
  });
});
