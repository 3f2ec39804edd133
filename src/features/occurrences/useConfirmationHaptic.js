import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAdapters } from '../../contexts/adapters';

/** Plays the success haptic when the occurrence reaches its threshold on the visible screen. */
export function useConfirmationHaptic({ id, status }) {
  const { haptics } = useAdapters();
  const isFocused = useIsFocused();
  const previousRef = useRef({ id, status });

  useEffect(() => {
    const wasOpen = previousRef.current.id === id && previousRef.current.status === 'open';
    previousRef.current = { id, status };
    if (isFocused && wasOpen && status === 'confirmed') haptics.playSuccess();
  }, [haptics, id, isFocused, status]);
}
