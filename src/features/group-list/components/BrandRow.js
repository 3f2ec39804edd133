import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, BrandMark, Text, Touchable } from '../../../components/ui';
import { useSession } from '../../../contexts/session';

export function BrandRow() {
  const { t } = useTranslation('groups');
  const { user } = useSession();

  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-2.5">
      <BrandMark />
      <Text variant="heading" numberOfLines={1} className="flex-1">
        {t('common:appName')}
      </Text>
      <Touchable aria-label={t('greeting.profile')} onPress={() => router.navigate('/settings')}>
        <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={44} tone="inverse" />
      </Touchable>
    </View>
  );
}
