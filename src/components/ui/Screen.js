import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../theme';
import { useBottomInset, useContentPadding } from './insets';
import { useRefreshControl } from './useRefreshControl';

const CONTENT_STYLE = { flexGrow: 1, gap: 12 };
// Leaves the error under a focused field visible.
const FOCUSED_FIELD_MARGIN = 48;

export function Screen({ header, children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {header}
      {children}
    </View>
  );
}

export function ScreenFooter({ onLayout, children }) {
  const bottomInset = useBottomInset();
  return (
    <View
      onLayout={onLayout}
      className="gap-2 bg-background px-4 pt-3"
      style={{ paddingBottom: bottomInset }}
    >
      {children}
    </View>
  );
}

export function ScrollContent({ onRefresh, hasTabBar, ...scrollViewProps }) {
  const contentPadding = useContentPadding({ hasTabBar });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      refreshControl={refreshControl}
      contentContainerStyle={[CONTENT_STYLE, contentPadding]}
      {...scrollViewProps}
    />
  );
}

export function ScrollScreen({ header, footer, ...contentProps }) {
  return (
    <Screen header={header}>
      <ScrollContent {...contentProps} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}

/** Keeps `footer` on top of the keyboard, and the focused field above both. */
export function FormScreen({ header, footer, children }) {
  const contentPadding = useContentPadding();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer's inset slides under it.
  const coveredInset = footer ? bottomInset - GUTTER : 0;
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredInset + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT_STYLE, contentPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: coveredInset }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
