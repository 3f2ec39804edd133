import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/ui';
import { getAddPeoplePath } from '../../groups/routes';
import { useMemberExport } from '../api';

export function MemberTools({ group }) {
  const { t } = useTranslation('members');
  const memberExport = useMemberExport(group.id);
  return (
    <View className="flex-row flex-wrap gap-2">
      {!group.isReadOnly && (
        <Button
          size="small"
          icon="user-plus"
          label={t('addPeople.title')}
          className="grow"
          onPress={() => router.push(getAddPeoplePath(group.id))}
        />
      )}
      <Button
        variant="surface"
        size="small"
        icon="download"
        label={t('export')}
        loading={memberExport.isPending}
        className="grow"
        onPress={() => memberExport.mutate()}
      />
    </View>
  );
}
