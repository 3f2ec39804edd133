import { FlashList } from '@shopify/flash-list';

import { useContentPadding } from './insets';
import { useRefreshControl } from './useRefreshControl';

/** The virtualized counterpart of `ScrollContent`. */
export function ScreenList({ onRefresh, hasTabBar, ...listProps }) {
  return (
    <FlashList
      contentContainerStyle={useContentPadding({ hasTabBar })}
      refreshControl={useRefreshControl(onRefresh)}
      {...listProps}
    />
  );
}
