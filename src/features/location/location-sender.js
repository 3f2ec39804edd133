/**
 * The shares that this phone maintains, by occurrence id: `{ groupId, endsAt, startedAtMs }`, with
 * `isStopping` from a switch-off until the server has deleted the share. They survive a restart.
 */
import { focusManager } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { userStorage } from '../../api/user-storage';
import { useSession } from '../../contexts/session';
import { useSocketEvent } from '../../contexts/socket';
import { ShareDeleter } from './ShareDeleter';
import { ShareUpdater } from './ShareUpdater';

const STORAGE_KEY = 'locationShares';

const LocationSenderContext = createContext(null);

const subscribeToFocus = (listener) => focusManager.subscribe(listener);

/** Returns `[shares, setShares]`. `shares` is null until the storage has been read. */
function useStoredShares() {
  const [shares, setShares] = useState(null);

  useEffect(() => {
    userStorage.getItem(STORAGE_KEY).then((json) => setShares(JSON.parse(json ?? '{}')));
  }, []);

  useEffect(() => {
    if (shares) userStorage.setItem(STORAGE_KEY, JSON.stringify(shares));
  }, [shares]);

  return [shares, setShares];
}

function createActions(setShares) {
  return {
    /** An existing entry keeps its `isStopping`, so that this cannot undo a switch-off. */
    startSending: ({ id, groupId, endsAt }) =>
      setShares((shares) => ({
        ...shares,
        [id]: { groupId, startedAtMs: Date.now(), ...shares[id], endsAt },
      })),
    stopSharing: ({ id, groupId }) =>
      setShares((shares) => ({ ...shares, [id]: { ...shares[id], groupId, isStopping: true } })),
    removeShare: (id) => setShares(({ [id]: removedShare, ...shares }) => shares),
  };
}

/** Keeps the user's shares current on every screen, while the app is in the foreground. */
export function LocationSenderProvider({ children }) {
  const { user } = useSession();
  const [shares, setShares] = useStoredShares();
  const actions = useMemo(() => createActions(setShares), [setShares]);
  const sender = useMemo(() => shares && { shares, ...actions }, [shares, actions]);
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useSocketEvent('location.changed', ({ occurrenceId, removedUserIds }) => {
    const share = shares?.[occurrenceId];
    if (share && !share.isStopping && removedUserIds.includes(user.id)) {
      actions.removeShare(occurrenceId);
    }
  });

  function renderWorker([id, { groupId, endsAt, startedAtMs, isStopping }]) {
    if (isStopping) {
      return (
        <ShareDeleter
          key={id}
          occurrenceId={id}
          groupId={groupId}
          onDeleted={actions.removeShare}
        />
      );
    }
    return (
      isForeground && (
        <ShareUpdater
          key={id}
          occurrenceId={id}
          groupId={groupId}
          endsAt={endsAt}
          startedAtMs={startedAtMs}
          onEnded={actions.stopSharing}
        />
      )
    );
  }

  return (
    <LocationSenderContext value={sender}>
      {children}
      {Object.entries(shares ?? {}).map(renderWorker)}
    </LocationSenderContext>
  );
}

/** Returns `{ shares, startSending(occurrence), stopSharing(occurrence) }`, or null at launch. */
export const useLocationSender = () => useContext(LocationSenderContext);
