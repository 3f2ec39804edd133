import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';

// Fully qualified, as the server stores them.
const QUICK_EMOJIS = '👍 ❤️ 😂 🙌 😮'.split(' ');
const ALL_EMOJIS = [
  ...QUICK_EMOJIS,
  ...'😢 👎 👏 🙏 💪 🔥 🎉 😍 😅 🤔 👀 💯 ✅ ❌ ⏰ ☀️ 🌧️ ☕ 🍻 🍕 ⚽ 🏃 🎲 📚 🏆'.split(' '),
];

// NativeWind rounds a sixth up to 16.67%, which would wrap the last cell of each row.
const CELL_CLASS_NAME = 'h-12 w-[16.6%] items-center justify-center';

export function ReactionPicker({ isSelected, onSelect }) {
  const { t } = useTranslation('chat');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="flex-row flex-wrap rounded-card bg-surface p-2">
      {(isExpanded ? ALL_EMOJIS : QUICK_EMOJIS).map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={isSelected(emoji)}
          aria-label={t('menu.react', { emoji })}
          className={CELL_CLASS_NAME}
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
      {!isExpanded && (
        <Touchable
          aria-label={t('menu.moreReactions')}
          className={CELL_CLASS_NAME}
          onPress={() => setIsExpanded(true)}
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-surfaceMuted">
            <Icon name="plus" size={18} />
          </View>
        </Touchable>
      )}
    </View>
  );
}
