import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Text } from './Text';
import { FILLS } from './tones';

export function DateTile({ label, day, tone = 'muted' }) {
  const fill = FILLS[tone];
  return (
    <View
      className={joinClassNames(
        'min-h-14 min-w-[52px] items-center justify-center rounded-2xl px-1.5 py-1',
        fill.className,
      )}
    >
      <Text
        variant="overline"
        tone={fill.tone}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 11, letterSpacing: 0.8 }}
      >
        {label}
      </Text>
      <Text
        variant="heading"
        tone={fill.tone}
        tabular
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 22 }}
      >
        {day}
      </Text>
    </View>
  );
}
