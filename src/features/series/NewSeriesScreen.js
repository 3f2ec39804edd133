import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useGroup } from '../groups/api';
import { useCreateSeries } from './api';
import { EditorLoader, EditorScreen, getRoleRefusal } from './components/EditorScreen';
import { SeriesFields } from './components/SeriesFields';
import { buildDuplicateValues, buildNewSeriesValues } from './form-values';
import { describeSchedule } from './schedule-text';
import { seriesSchema } from './schemas';
import { useEditorForm } from './useEditorForm';

/** `source` is the series to duplicate, if any. */
function NewSeriesForm({ group, source }) {
  const { t } = useTranslation('series');
  // After Create group the Group screen is not in the stack, and then replaces this one.
  const openGroup = () => router.dismissTo(`/groups/${group.id}`);
  const form = useEditorForm({
    groupId: group.id,
    schema: seriesSchema,
    defaultValues: source ? buildDuplicateValues(group, source) : buildNewSeriesValues(group),
    save: useCreateSeries(group.id),
    savedMessage: t('newSeries.saved'),
    leave: openGroup,
  });

  return (
    <EditorScreen
      form={form}
      overline={group.name}
      title={t('newSeries.title')}
      saveLabel={t('newSeries.save')}
      isReadOnly={group.isReadOnly}
      onBack={openGroup}
    >
      {source && (
        <Banner
          tone="info"
          message={t('newSeries.duplicate', {
            title: source.title,
            schedule: describeSchedule(source),
          })}
        />
      )}
      <SeriesFields
        groupId={group.id}
        timeZone={group.timeZone}
        currency={group.currency}
        hasPreview
      />
    </EditorScreen>
  );
}

export function NewSeriesScreen() {
  const { t } = useTranslation('series');
  const { groupId, sourceId } = useLocalSearchParams();
  const query = useGroup(groupId);
  return (
    <EditorLoader query={query} title={t('newSeries.title')} getRefusal={getRoleRefusal}>
      {(group) => (
        <NewSeriesForm group={group} source={group.series.find(({ id }) => id === sourceId)} />
      )}
    </EditorLoader>
  );
}
