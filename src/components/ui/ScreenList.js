import { useContentPadding } from './insets';
import { useRefreshControl } from './useRefreshControl';
import { VirtualizedList } from './VirtualizedList';

/** The virtualized counterpart of `ScrollContent`. */
export function ScreenList({ onRefresh, hasTabBar, ...listProps }) {
  return (
    <VirtualizedList
      contentContainerStyle={useContentPadding({ hasTabBar })}
      refreshControl={useRefreshControl(onRefresh)}
      {...listProps}
    />
  );
}
