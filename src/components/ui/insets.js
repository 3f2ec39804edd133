import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../theme';

export const TAB_BAR_HEIGHT = 60;

/** Return the distance from the screen's bottom edge that a pinned control keeps clear. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** Return the `contentContainerStyle` that keeps a list clear of the edges and the tab bar. */
export function useContentPadding({ hasTabBar = false } = {}) {
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: GUTTER,
    paddingBottom: bottomInset + GUTTER + (hasTabBar ? TAB_BAR_HEIGHT : 0),
  };
}
