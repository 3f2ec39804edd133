import { FlashList } from '@shopify/flash-list';

import { useContentPadding } from './insets';
import { useRefreshControl } from './useRefreshControl';

/** The virtualized counterpart of `ScrollContent`. */
export function ScreenList({ onRefresh, hasTabBar, ...listProps }) {
  return (
    <FlashList
      contentContainerStyle={useContentPadding({ hasTabBar })}
      refreshControl={useRefreshControl(onRefresh)}
      // FlashList does not call `renderItem` for an item whose index alone has changed, which
      // would leave a `ListItem` with the corners and divider of its previous index.
      extraData={listProps.data}
      {...listProps}
    />
  );
}
