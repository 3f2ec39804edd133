import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getPageItems } from '../../api/paging';
import { useGroupOccurrences } from '../groups/api';

/** The first page comes with `group`. Further pages are requested by `loadNextPage`. */
export function useUpcomingOccurrences(group) {
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const isPaging = hasReachedEnd && group.nextCursor !== null;
  const pagesQuery = useGroupOccurrences(
    group.id,
    { cursor: group.nextCursor },
    { enabled: isPaging, placeholderData: keepPreviousData },
  );
  const laterPages = isPaging ? pagesQuery.data : undefined;

  const occurrences = useMemo(() => {
    // The two queries are refetched separately, so a row can briefly be in both.
    const firstPageIds = new Set(group.occurrences.map(({ id }) => id));
    const laterOccurrences = getPageItems(laterPages).filter(({ id }) => !firstPageIds.has(id));
    return [...group.occurrences, ...laterOccurrences].filter(
      ({ status }) => status !== 'completed',
    );
  }, [group.occurrences, laterPages]);

  function loadNextPage() {
    setHasReachedEnd(true);
    if (!isPaging || pagesQuery.isFetching) return;
    if (pagesQuery.isLoadingError || pagesQuery.hasNextPage) pagesQuery.fetchNextPage();
  }

  return {
    occurrences,
    loadNextPage,
    hasNextPage: laterPages ? pagesQuery.hasNextPage : group.nextCursor !== null,
    isLoadingPage: isPaging && (pagesQuery.isLoading || pagesQuery.isFetchingNextPage),
    hasPageError: isPaging && (pagesQuery.isLoadingError || pagesQuery.isFetchNextPageError),
  };
}
