import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { ApiError } from '../../api/errors';
import { useAdapters } from '../../contexts/adapters';
import { useSession, useSignOutCleanup } from '../../contexts/session';
import { useSocketEvent } from '../../contexts/socket';
import { stopShare, updateShare } from './api';

// Counted from the previous response, so that the server never sees two updates closer than this.
const UPDATE_INTERVAL_MS = 30_000;

const LocationSenderContext = createContext(null);

/** Updates the user's share until `endsAt`, while the app is in the foreground. */
function ShareUpdater({ occurrenceId, endsAt, onEnded }) {
  const { location } = useAdapters();
  const { user } = useSession();

  useSocketEvent('location.changed', (event) => {
    if (event.occurrenceId === occurrenceId && event.removedUserIds.includes(user.id)) {
      onEnded(occurrenceId);
    }
  });

  useEffect(() => {
    let isMounted = true;
    let timer = setTimeout(runUpdate, UPDATE_INTERVAL_MS);

    /** Resolves to false when the server refuses further updates. */
    async function sendPosition() {
      try {
        const position = await location.getPosition();
        if (isMounted) await updateShare(occurrenceId, position);
        return true;
      } catch (error) {
        return !(error instanceof ApiError) || error.isTransient;
      }
    }

    async function runUpdate() {
      const shouldContinue =
        Date.now() < Date.parse(endsAt) && (!focusManager.isFocused() || (await sendPosition()));
      if (!isMounted) return;
      if (shouldContinue) {
        timer = setTimeout(runUpdate, UPDATE_INTERVAL_MS);
      } else {
        onEnded(occurrenceId);
      }
    }

    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [location, occurrenceId, endsAt, onEnded]);

  return null;
}

/** Keeps the user's shares current on every screen, so that they can chat while sharing. */
export function LocationSenderProvider({ children }) {
  const [shares, setShares] = useState([]);
  const sender = useMemo(() => {
    const excludeShare = (list, occurrenceId) =>
      list.filter((share) => share.occurrenceId !== occurrenceId);
    return {
      startSending: (occurrenceId, endsAt) =>
        setShares((list) => [...excludeShare(list, occurrenceId), { occurrenceId, endsAt }]),
      stopSending: (occurrenceId) => setShares((list) => excludeShare(list, occurrenceId)),
    };
  }, []);

  useSignOutCleanup(() => Promise.allSettled(shares.map((share) => stopShare(share.occurrenceId))));

  return (
    <LocationSenderContext value={sender}>
      {children}
      {shares.map((share) => (
        <ShareUpdater key={share.occurrenceId} {...share} onEnded={sender.stopSending} />
      ))}
    </LocationSenderContext>
  );
}

/** Returns `{ startSending(occurrenceId, endsAt), stopSending(occurrenceId) }`. */
export const useLocationSender = () => useContext(LocationSenderContext);
