import { router, Stack, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSession } from '../../contexts/session';
import { SocketProvider } from '../../contexts/socket';
import { useLiveUnreadCounts } from '../chat/unread-counts';
import { LocationSenderProvider } from '../location/location-sender';
import { PushNotifications } from '../notifications/PushNotifications';
import { RsvpQueueProvider } from '../occurrences/rsvp-queue-context';
import { useLiveUpdates } from '../occurrences/useLiveUpdates';
import { useEntitlementSync } from '../premium/useEntitlementSync';
import { savePendingLink, usePendingLink } from './pending-link';
import { UserLoadingScreen } from './UserLoadingScreen';

/** Mounted once per signed-in user: the place for hooks that work across screens. */
function SignedInNavigator() {
  useLiveUpdates();
  useLiveUnreadCounts();
  useEntitlementSync();
  usePendingLink(useIsFocused());

  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Sends a signed-out user to Sign in, and remembers the link that they came for. */
function useSignInRedirect(isSignedIn) {
  const href = useUnstableGlobalHref();
  const isFocused = useIsFocused();
  // After a sign-out, `href` is merely the screen that was open.
  const shouldSaveLinkRef = useRef(!isSignedIn);

  useEffect(() => {
    if (isSignedIn || !isFocused) return;
    if (shouldSaveLinkRef.current && href !== '/') savePendingLink(href);
    shouldSaveLinkRef.current = false;
    router.dismissTo('/sign-in');
  }, [isSignedIn, isFocused, href]);
}

export function SignedInLayout() {
  const { isSignedIn, user } = useSession();
  useSignInRedirect(isSignedIn);

  if (!isSignedIn) return null;
  if (!user) return <UserLoadingScreen />;

  return (
    <SocketProvider key={user.id}>
      <RsvpQueueProvider>
        <LocationSenderProvider>
          <SignedInNavigator />
          <PushNotifications />
        </LocationSenderProvider>
      </RsvpQueueProvider>
    </SocketProvider>
  );
}
