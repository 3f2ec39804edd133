import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Appearance, View } from 'react-native';

import { ThemeContext, themes } from '../theme';

function subscribeToAppearance(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

// Reads the scheme on every render. react-native-web's `useColorScheme` relies on the change event
// alone, which Chromium drops if a render queries the new scheme before the event is dispatched.
const useSystemScheme = () =>
  useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);

function buildNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** @param {{ preference?: 'system' | 'light' | 'dark', children: React.ReactNode }} props */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useSystemScheme();
  const theme = themes[preference === 'system' ? systemScheme : preference] ?? themes.light;
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  // The keyboard, pickers and share sheet follow the platform's scheme, where it can be set.
  useEffect(() => {
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-background" style={theme.variables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
