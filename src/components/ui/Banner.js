import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { FILLS } from './tones';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const DEFAULT_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Banner({ message, tone = 'warning', icon, actionLabel, onAction, className }) {
  const isLargeText = useIsLargeText();
  const fill = tone === 'info' ? FILLS.soft : FILLS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={joinClassNames(
        'flex-row items-center gap-2 rounded-field px-3',
        fill.className,
        className,
      )}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={16} tone={fill.tone} />
      <View
        className={joinClassNames(
          'flex-1',
          isLargeText ? 'items-start' : 'flex-row items-center gap-2',
        )}
      >
        <Text
          variant="caption"
          weight="semibold"
          tone={fill.tone}
          className={joinClassNames('py-2', !isLargeText && 'flex-1')}
        >
          {message}
        </Text>
        {actionLabel ? (
          <Touchable onPress={onAction} className="min-h-11 min-w-11 items-center justify-center">
            <Text variant="caption" weight="bold" tone={fill.tone} className="underline">
              {actionLabel}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}
