import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../components/NotFoundState';
import { QueryContent } from '../../components/QueryContent';
import { ScreenHeader, ScrollScreen, showToast, SkeletonForm } from '../../components/ui';
import { updateGroup, useGroup } from './api';
import { GroupForm } from './components/GroupForm';
import { GroupNotFoundState } from './components/GroupNotFoundState';
import { isAdmin } from './permissions';
import { getNewSeriesPath } from './routes';

export function EditGroupScreen() {
  const { t } = useTranslation('groups');
  const { groupId } = useLocalSearchParams();
  const query = useGroup(groupId);
  const group = query.data;
  const header = <ScreenHeader overline={group?.name} title={t('form.editTitle')} />;

  function handleSaved({ series, occurrences }) {
    showToast(t('form.saved'), { tone: 'success' });
    if (series.length === 0 && occurrences.length === 0) {
      router.replace(getNewSeriesPath(groupId));
    } else {
      router.dismissTo(`/groups/${groupId}`);
    }
  }

  if (!group || !isAdmin(group)) {
    return (
      <ScrollScreen header={header} onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<SkeletonForm />} notFound={<GroupNotFoundState />}>
          {() => (
            <NotFoundState title={t('form.adminOnlyTitle')} message={t('form.adminOnlyMessage')} />
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }

  const { name, description, timeZone, defaultThreshold, picture } = group;
  const pictureValues = { emoji: picture.emoji, photoId: picture.photo?.id ?? null };
  return (
    <GroupForm
      header={header}
      group={group}
      loadedValues={{ name, description, timeZone, defaultThreshold, ...pictureValues }}
      submitLabel={t('common:actions.save')}
      sendRequest={(values) => updateGroup(groupId, values)}
      onSaved={handleSaved}
    />
  );
}
