import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

const REFETCH_INTERVAL_MS = 30_000;

/** Refetches a query when the user returns to its screen, and every 30 s while it is visible. */
export function useRefetchWhileVisible({ refetch }) {
  const wasFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const refetchInForeground = () => {
        if (focusManager.isFocused()) refetch({ cancelRefetch: false });
      };
      // The first focus coincides with the query's own fetch on mount.
      if (wasFocusedRef.current) refetchInForeground();
      wasFocusedRef.current = true;
      const timer = setInterval(refetchInForeground, REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
}
