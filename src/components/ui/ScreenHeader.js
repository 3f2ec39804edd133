import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { IconButton } from './IconButton';
import { selectTitleVariant, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** Return a function that goes back, or to `/` when a deep link left no history. */
export function useGoBack() {
  const router = useRouter();
  return function goBack() {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}

/**
 * `leading` is a picture before the title. With large text, the picture is omitted and the title
 * has its own row under the buttons, because a long word does not fit between them.
 */
export function ScreenHeader({
  title,
  overline,
  leading,
  actions,
  showBack = true,
  backIcon = 'chevron-left',
  onBack,
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isLargeText = useIsLargeText();
  const hasTitleRow = isLargeText && showBack;
  const heading = title ? (
    <Text
      role="heading"
      variant={leading ? 'heading' : selectTitleVariant(title)}
      numberOfLines={2}
      className="text-left"
    >
      {title}
    </Text>
  ) : null;

  return (
    <View className="gap-1 px-4 pb-3 pt-2.5">
      <View className="flex-row items-center gap-2.5">
        {showBack && (
          <IconButton
            icon={backIcon}
            label={t(backIcon === 'x' ? 'actions.close' : 'actions.back')}
            onPress={onBack ?? goBack}
          />
        )}
        {!isLargeText && leading}
        <View className={joinClassNames('flex-1', !showBack && 'pl-1')}>
          {overline ? (
            <Text
              variant="overline"
              tone="accent"
              numberOfLines={hasTitleRow ? 2 : 1}
              maxFontSizeMultiplier={1.4}
              className="text-left"
            >
              {overline}
            </Text>
          ) : null}
          {!hasTitleRow && heading}
        </View>
        {actions ? <View className="flex-row items-center gap-2.5">{actions}</View> : null}
      </View>
      {hasTitleRow && heading}
    </View>
  );
}
