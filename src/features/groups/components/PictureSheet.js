import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiGrid } from '../../../components/EmojiGrid';
import { ActionSheet, TextField } from '../../../components/ui';
import { findEmoji } from '../../../lib/initials';

// Fully qualified, as the server stores them.
const SUGGESTED_EMOJIS =
  '⚽ 🏀 🏐 🎾 🏸 🏓 🏉 🏏 🏃 🚴 🏊 🥾 🧘 💪 📚 🎲 🎮 🧠 🎤 🎸 🎨 🍝 🍷 🍻'.split(' ');

function EmojiInput({ onSelect }) {
  const { t } = useTranslation('groups', { keyPrefix: 'picture' });
  const [text, setText] = useState('');

  function handleChangeText(nextText) {
    const emoji = findEmoji(nextText);
    setText(emoji ?? nextText);
    if (emoji) onSelect(emoji);
  }

  return (
    <TextField
      aria-label={t('otherEmoji')}
      placeholder={t('otherEmoji')}
      icon="smile"
      autoCorrect={false}
      error={text && !findEmoji(text) ? t('notEmoji') : undefined}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}

/** `selectedEmoji` is null while the group has a photo. */
export function PictureSheet({ visible, selectedEmoji, onSelectEmoji, onPickPhoto, onClose }) {
  const { t } = useTranslation('groups', { keyPrefix: 'picture' });
  return (
    <ActionSheet
      visible={visible}
      title={t('label')}
      onClose={onClose}
      header={
        <>
          <EmojiGrid
            emojis={SUGGESTED_EMOJIS}
            role="radio"
            isSelected={(emoji) => emoji === selectedEmoji}
            onSelect={onSelectEmoji}
          />
          <EmojiInput onSelect={onSelectEmoji} />
        </>
      }
      actions={[
        { icon: 'image', label: t('library'), onPress: () => onPickPhoto('library') },
        { icon: 'camera', label: t('camera'), onPress: () => onPickPhoto('camera') },
      ]}
    />
  );
}
