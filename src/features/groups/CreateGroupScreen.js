import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/ui';
import { useCreateGroup } from './api';
import { GroupForm } from './components/GroupForm';
import { getNewSeriesPath } from './routes';

export function CreateGroupScreen() {
  const { t } = useTranslation('groups');
  const createGroup = useCreateGroup();
  const timeZone = getCalendars()[0].timeZone ?? '';

  return (
    <GroupForm
      header={<ScreenHeader title={t('form.createTitle')} />}
      defaultValues={{
        name: '',
        description: '',
        timeZone,
        defaultThreshold: 0,
        emoji: null,
        photoId: null,
      }}
      submitLabel={t('form.createSubmit')}
      sendRequest={createGroup}
      onSaved={(group) => router.replace(getNewSeriesPath(group.id))}
    />
  );
}
