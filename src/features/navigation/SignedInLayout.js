import { useQueryClient } from '@tanstack/react-query';
import { Stack, useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useSession } from '../../contexts/session';
import { SocketProvider } from '../../contexts/socket';
import { useLocaleSync } from '../account/useLocaleSync';
import { useImageRecovery } from '../../contexts/usePickImage';
import { agendaShape } from '../agenda/api';
import { usePendingLink } from '../auth/pending-link';
import { useLiveReceipts } from '../chat/announcements/api';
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
import { useAlwaysInOffer } from '../standing-answers/useAlwaysInOffer';
import { UserLoadingScreen } from './UserLoadingScreen';
import { useSignInRedirect } from './useSignInRedirect';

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
  useAlwaysInOffer();
  useLiveUnreadCounts();
  useLiveReceipts();
  useImageRecovery();
  useEntitlementSync();
  useLocaleSync();
  usePendingLink(useIsFocused());

  return <Stack screenOptions={{ headerShown: false }} />;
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
