import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { FILLS } from './tones';

const MAX_SHOWN_COUNT = 99;

export function Badge({ label, icon, tone = 'neutral', className }) {
  const fill = tone === 'neutral' ? FILLS.muted : FILLS[tone];
  return (
    <View
      className={joinClassNames(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        fill.className,
        className,
      )}
    >
      {icon ? <Icon name={icon} size={12} tone={fill.tone} /> : null}
      <Text variant="label" tone={fill.tone} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, tone = 'accent', className }) {
  if (!count) {
    return null;
  }
  const fill = FILLS[tone];
  return (
    <View
      className={joinClassNames(
        'min-w-5 items-center rounded-full px-1.5 py-0.5',
        fill.className,
        className,
      )}
    >
      <Text variant="label" tone={fill.tone} tabular maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
