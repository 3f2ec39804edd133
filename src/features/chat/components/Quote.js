import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { getSenderName, summarizeMessage } from '../message-text';

/** Renders a reply's `replyTo`. `isHidden` is true if the user has blocked its sender. */
export function Quote({ message, title, isOnInverse = false, isHidden = false }) {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row gap-2">
      <View
        className={joinClassNames(
          'w-[3px] rounded-full',
          isOnInverse ? 'bg-accent' : 'bg-accentText',
        )}
      />
      <View className="shrink py-0.5">
        <Text variant="label" tone={isOnInverse ? 'onInverse' : 'primary'} numberOfLines={1}>
          {title ?? getSenderName(message)}
        </Text>
        <Text
          variant="caption"
          tone={isOnInverse ? 'onInverseSecondary' : 'secondary'}
          numberOfLines={2}
        >
          {isHidden ? t('blockedQuote') : summarizeMessage(message)}
        </Text>
      </View>
    </View>
  );
}
