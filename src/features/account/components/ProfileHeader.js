import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, selectTitleVariant, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { AvatarEditor } from './AvatarEditor';

export function ProfileHeader() {
  const { t } = useTranslation('premium');
  const { user } = useSession();

  return (
    <View className="flex-row items-center gap-3.5 px-1 pt-3">
      <AvatarEditor />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          <Text
            role="heading"
            variant={selectTitleVariant(user.displayName)}
            className="text-left"
            numberOfLines={2}
          >
            {user.displayName}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {user.email}
          </Text>
        </View>
        {user.premium && <Badge tone="accent" label={t('badge')} />}
      </View>
    </View>
  );
}
