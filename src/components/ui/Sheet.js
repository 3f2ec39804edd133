import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinClassNames } from '../../lib/class-names';
import { GUTTER } from '../../theme';
import { IconButton } from './IconButton';
import { useBottomInset } from './insets';
import { ModalFrame } from './Overlay';
import { Text } from './Text';
import { Backdrop } from './ThemedModal';
import { useAnimatedTarget } from './useAnimatedTarget';

const SLIDE_DISTANCE = 160;

function SheetPanel({
  visible,
  title,
  footer,
  scrollable = true,
  fullHeight = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const offset = useAnimatedTarget(visible ? 0 : SLIDE_DISTANCE, SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const heightClassName = fullHeight ? 'flex-1' : 'shrink';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the panel's inset slides under it.
      keyboardVerticalOffset={GUTTER - bottomInset}
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + GUTTER }}
    >
      <Backdrop onPress={onClose} />
      <Animated.View style={[fullHeight ? { flex: 1 } : { flexShrink: 1 }, slideStyle]}>
        <View
          className={joinClassNames(
            '-mx-px rounded-t-header border-x border-t border-surfaceMuted bg-background',
            heightClassName,
          )}
          style={{ paddingBottom: bottomInset }}
        >
          <View className="flex-row items-center gap-3 pb-3 pl-5 pr-4 pt-4">
            <View className="flex-1">
              {title ? (
                <Text role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </Text>
              ) : null}
            </View>
            <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
          </View>
          {scrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-4"
            >
              {children}
            </ScrollView>
          ) : (
            <View className={joinClassNames('gap-3 px-4', heightClassName)}>{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. `onClose` asks to hide it; `onClosed` runs once it has been dismissed. */
export function Sheet({ onClosed, ...panelProps }) {
  const { visible, title, onClose } = panelProps;
  return (
    <ModalFrame visible={visible} label={title} onClose={onClose} onClosed={onClosed}>
      <SheetPanel {...panelProps} />
    </ModalFrame>
  );
}
