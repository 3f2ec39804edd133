import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { canManageGroup } from '../groups/permissions';
import { isShort } from '../occurrences/shortfall';

const REFETCH_DELAY_MS = 1000;

/**
 * Refetches the group list after a live update to a short occurrence that the user manages. The
 * update has the roster count, but neither the dropouts nor the members who can still be asked.
 */
export function useShortfallRefetch({ data, refetch }) {
  const isFocused = useIsFocused();
  const managedIds = new Set(data?.items.filter(canManageGroup).map(({ id }) => id));
  const versions = data?.openOccurrences
    .filter((occurrence) => managedIds.has(occurrence.groupId) && isShort(occurrence))
    .map(({ id, version }) => `${id}:${version}`)
    .join();
  const previousVersionsRef = useRef(versions);

  useEffect(() => {
    const hasChanged = ![undefined, versions].includes(previousVersionsRef.current);
    previousVersionsRef.current = versions;
    if (!hasChanged || !isFocused) return undefined;
    const timer = setTimeout(refetch, REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, refetch, versions]);
}
