import { useQueryClient } from '@tanstack/react-query';
import { router, Stack, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '../../contexts/session';
import { SocketProvider } from '../../contexts/socket';
import { useLocaleSync } from '../account/useLocaleSync';
import { useImageRecovery } from '../account/usePickImage';
import { agendaShape } from '../agenda/api';
import { useLiveUnreadCounts } from '../chat/unread-counts';
import { groupListShape, groupOccurrencesShape, groupShape } from '../groups/query-shapes';
import { LocationSenderProvider } from '../location/location-sender';
import { PushNotifications } from '../notifications/PushNotifications';
import { occurrenceShape } from '../occurrences/api';
import { OccurrenceCache, OccurrenceCacheContext } from '../occurrences/cache';
import { RsvpNotice } from '../occurrences/components/RsvpNotice';
import { useRsvpQueueSync } from '../occurrences/rsvp-queue-context';
import { useLiveUpdates } from '../occurrences/useLiveUpdates';
import { useEntitlementSync } from '../premium/useEntitlementSync';
import { savePendingLink, usePendingLink } from './pending-link';
import { UserLoadingScreen } from './UserLoadingScreen';

/** Every kind of query that holds occurrences. */
const QUERY_SHAPES = [
  occurrenceShape,
  groupListShape,
  groupShape,
  groupOccurrencesShape,
  agendaShape,
];

function OccurrenceCacheProvider({ children }) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const [cache] = useState(() => new OccurrenceCache(queryClient, QUERY_SHAPES, user.id));
  return <OccurrenceCacheContext value={cache}>{children}</OccurrenceCacheContext>;
}

/** Mounted once per signed-in user. It calls the hooks that work across screens. */
function SignedInNavigator() {
  useLiveUpdates();
  useRsvpQueueSync();
  useLiveUnreadCounts();
  useImageRecovery();
  useEntitlementSync();
  useLocaleSync();
  usePendingLink(useIsFocused());

  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Redirects a signed-out user to Sign in, and saves the requested `href`. */
function useSignInRedirect(isSignedIn) {
  const href = useUnstableGlobalHref();
  const isFocused = useIsFocused();
  // After a sign-out, `href` is the previous screen rather than a deep link.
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
      <OccurrenceCacheProvider>
        <LocationSenderProvider>
          <SignedInNavigator />
          <PushNotifications />
          <RsvpNotice />
        </LocationSenderProvider>
      </OccurrenceCacheProvider>
    </SocketProvider>
  );
}
