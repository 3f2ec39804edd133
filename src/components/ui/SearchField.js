import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-full bg-surface pl-4 pr-1">
      <Icon name="search" size={18} tone="secondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 flex-1 py-3"
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="muted"
          size={28}
          icon="x"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}
