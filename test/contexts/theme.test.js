import { render, screen } from '@testing-library/react-native';
import { Appearance, Text } from 'react-native';

import { ThemeProvider } from '../../src/contexts/theme';
import { useTheme } from '../../src/theme';

const SchemeName = () => <Text>{useTheme().scheme}</Text>;

const buildApp = () => (
  <ThemeProvider>
    <SchemeName />
  </ThemeProvider>
);

test('follows a system scheme that changed without an event before a render', async () => {
  const getColorScheme = jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('light');
  await render(buildApp());
  getColorScheme.mockReturnValue('dark');

  await screen.rerender(buildApp());

  expect(screen.getByText('dark')).toBeOnTheScreen();
});
