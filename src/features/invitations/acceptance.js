import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { clearPendingLink, savePendingLink } from '../auth/pending-link';

// The acceptance is stored rather than passed in the URL, so that no link can join a group by itself.
const STORAGE_KEY = 'acceptedInviteCode';

/** Makes the next sign-in join the group of `inviteCode`. */
export async function acceptInvitation(inviteCode) {
  await AsyncStorage.setItem(STORAGE_KEY, inviteCode);
  await savePendingLink(`/join/${encodeURIComponent(inviteCode)}`);
}

export const discardInvitation = () =>
  Promise.all([AsyncStorage.removeItem(STORAGE_KEY), clearPendingLink()]);

/** Returns whether the user accepted `inviteCode` before signing in. An acceptance is read once. */
export function useIsAccepted(inviteCode) {
  const [acceptedCode, setAcceptedCode] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then((storedCode) => {
      setAcceptedCode(storedCode);
      return AsyncStorage.removeItem(STORAGE_KEY);
    });
  }, []);

  return acceptedCode === inviteCode;
}
