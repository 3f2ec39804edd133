import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';

export const LONG_PRESS_DELAY_MS = 300;

/** The frame of a message that has controls of its own, so its menu also has a button. */
export function MessageCard({ message, icon, overline, isAccented = false, onOpenMenu, children }) {
  const { t } = useTranslation('chat');
  const openMenu = () => onOpenMenu(message);
  return (
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={openMenu}
      className={joinClassNames(
        'flex-1 gap-3 rounded-card p-4',
        isAccented ? 'bg-accentSoft' : 'bg-surface',
      )}
    >
      <View className="-mb-4 -mr-3 -mt-3 flex-row items-center gap-2">
        <Icon name={icon} size={16} tone="accent" />
        <Text variant="overline" tone="accent" maxFontSizeMultiplier={1.4} className="flex-1">
          {overline}
        </Text>
        <IconButton
          icon="more-horizontal"
          variant="plain"
          size={40}
          label={t('menu.open')}
          onPress={openMenu}
        />
      </View>
      {children}
    </Pressable>
  );
}
