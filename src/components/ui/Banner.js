import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { FILLS } from './tones';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Banner({ message, tone = 'warning', icon, actionLabel, onAction, className }) {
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
      <Text variant="caption" weight="semibold" tone={fill.tone} className="flex-1 py-2">
        {message}
      </Text>
      {actionLabel ? (
        <Touchable
          onPress={onAction}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center"
        >
          <Text variant="caption" weight="bold" tone={fill.tone} className="underline">
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
