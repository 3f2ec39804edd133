/** Returns the props of `NextPageFooter` for an infinite `query`. */
export const getPagingState = (query) => ({
  isLoadingPage: query.isFetchingNextPage,
  hasPageError: query.isFetchNextPageError,
  loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  },
});

/** Returns the items of all loaded pages of an infinite query's `data`. */
export const getPageItems = (data) => data?.pages.flatMap((page) => page.items) ?? [];
