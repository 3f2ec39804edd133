import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { getNewBreakPath, getNewSeriesPath } from '../../groups/routes';

/** Each action replaces the editor, which asks first if it has unsaved changes. */
export function SeriesActions({ series: { id, groupId } }) {
  const { t } = useTranslation('series', { keyPrefix: 'actions' });
  return (
    <ListCard>
      <ListRow
        icon="copy"
        title={t('duplicate')}
        subtitle={t('duplicateHint')}
        onPress={() => router.replace(`${getNewSeriesPath(groupId)}?sourceId=${id}`)}
      />
      <ListRow
        icon="pause"
        title={t('break')}
        subtitle={t('breakHint')}
        onPress={() => router.replace(`${getNewBreakPath(groupId)}?seriesId=${id}`)}
      />
    </ListCard>
  );
}
