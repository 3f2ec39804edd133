import { useContentPadding } from './insets';
import { useRefreshControl } from './useRefreshControl';
import { VirtualizedList } from './VirtualizedList';

// FlashList would otherwise scroll the header away when a row is inserted above the first one.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The virtualized counterpart of `ScrollContent`. */
export function ScreenList({ onRefresh, hasTabBar, ...listProps }) {
  return (
    <VirtualizedList
      contentContainerStyle={useContentPadding({ hasTabBar })}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
