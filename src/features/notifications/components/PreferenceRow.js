import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, Switch, Touchable, useIsLargeText } from '../../../components/ui';

/** Replaces a Switch, at the same size. */
function PremiumLock({ label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} className="h-11 w-12 justify-center">
      <View className="h-7 items-center justify-center rounded-full bg-accentSoft">
        <Icon name="lock" size={14} tone="accent" />
      </View>
    </Touchable>
  );
}

/** Renders `preference` with a switch for each of `channels`. */
export function PreferenceRow({ preference, channels, isPushLocked, onChange, onUnlock }) {
  const { t } = useTranslation('notifications');
  const isLargeText = useIsLargeText();
  const { type } = preference;
  const title = t(`types.${type}`);

  function getSubtitle() {
    if (isPushLocked) return t('preferences.premiumOnly');
    const isFallback = channels.includes('push') && preference.email && preference.isEmailFallback;
    return isFallback ? t('preferences.emailFallback') : null;
  }

  const renderControl = (channel) =>
    channel === 'push' && isPushLocked ? (
      <PremiumLock key={channel} label={t('preferences.unlock', { title })} onPress={onUnlock} />
    ) : (
      <Switch
        key={channel}
        label={t(`preferences.switchLabels.${channel}`, { title })}
        value={preference[channel]}
        onChange={(value) => onChange({ type, [channel]: value })}
      />
    );

  const controls = (
    <View className="flex-row justify-end gap-3">{channels.map(renderControl)}</View>
  );

  return (
    <ListRow
      title={title}
      subtitle={getSubtitle()}
      titleLines={3}
      trailing={!isLargeText && controls}
    >
      {isLargeText && controls}
    </ListRow>
  );
}
