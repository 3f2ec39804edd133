import { View } from 'react-native';

import { joinClassNames } from '../lib/class-names';
import { Text, Touchable } from './ui';

// NativeWind rounds a sixth up to 16.67%, which would wrap the last cell of each row.
export const EMOJI_CELL_CLASS_NAME = 'h-12 w-[16.6%] items-center justify-center';

/** Rows of six `emojis`, each a control with `role`. `children` are further cells. */
export function EmojiGrid({ emojis, role, getLabel, isSelected, onSelect, children }) {
  return (
    <View className="flex-row flex-wrap rounded-card bg-surface p-2">
      {emojis.map((emoji) => (
        <Touchable
          key={emoji}
          role={role}
          aria-checked={isSelected(emoji)}
          aria-label={getLabel?.(emoji)}
          className={EMOJI_CELL_CLASS_NAME}
          onPress={() => onSelect(emoji)}
        >
          <View
            className={joinClassNames(
              'h-11 w-11 items-center justify-center rounded-full border',
              isSelected(emoji) ? 'border-accentText bg-accentSoft' : 'border-transparent',
            )}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </View>
        </Touchable>
      ))}
      {children}
    </View>
  );
}
