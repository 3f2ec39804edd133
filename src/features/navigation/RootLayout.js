import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useContext, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useUpdateRequirement } from '../../api/app-version';
import { OverlayProvider } from '../../components/ui';
import { QueryProvider } from '../../contexts/query';
import { RootOverlayContext } from '../../contexts/root-overlay';
import { SessionProvider, useSession } from '../../contexts/session';
import { ThemeProvider } from '../../contexts/theme';
import { useAppFonts } from '../../theme/fonts';
import { SignedOutRsvpQueueSync } from '../occurrences/rsvp-queue-context';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

SplashScreen.preventAutoHideAsync();

function RootNavigator() {
  const rootOverlay = useContext(RootOverlayContext);
  const { isRestoring, isSignedIn, user } = useSession();
  const updateRequirement = useUpdateRequirement();
  const isReady = useAppFonts() && !isRestoring;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ThemeProvider preference={user?.theme}>
      <OverlayProvider>
        {updateRequirement ? (
          <UpdateRequiredScreen storeUrls={updateRequirement.storeUrls} />
        ) : (
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            {/* `SignedInLayout` guards this group, because it saves the rejected `href`. */}
            <Stack.Screen name="(app)" />
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        )}
        {!isSignedIn && <SignedOutRsvpQueueSync />}
        {rootOverlay}
      </OverlayProvider>
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
