import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMOJI_CELL_CLASS_NAME, EmojiGrid } from '../../../components/EmojiGrid';
import { Icon, Touchable } from '../../../components/ui';

// Fully qualified, as the server stores them.
const QUICK_EMOJIS = '👍 ❤️ 😂 🙌 😮'.split(' ');
const ALL_EMOJIS = [
  ...QUICK_EMOJIS,
  ...'😢 👎 👏 🙏 💪 🔥 🎉 😍 😅 🤔 👀 💯 ✅ ❌ ⏰ ☀️ 🌧️ ☕ 🍻 🍕 ⚽ 🏃 🎲 📚 🏆'.split(' '),
];

export function ReactionPicker({ isSelected, onSelect }) {
  const { t } = useTranslation('chat');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <EmojiGrid
      emojis={isExpanded ? ALL_EMOJIS : QUICK_EMOJIS}
      role="checkbox"
      getLabel={(emoji) => t('menu.react', { emoji })}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      {!isExpanded && (
        <Touchable
          aria-label={t('menu.moreReactions')}
          className={EMOJI_CELL_CLASS_NAME}
          onPress={() => setIsExpanded(true)}
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-surfaceMuted">
            <Icon name="plus" size={18} />
          </View>
        </Touchable>
      )}
    </EmojiGrid>
  );
}
