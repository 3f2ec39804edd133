/** Returns the props of `NextPageFooter` for an infinite `query`. */
export const getPagingState = (query) => ({
  isLoadingPage: query.isFetchingNextPage,
  hasPageError: query.isFetchNextPageError,
  loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  },
});
