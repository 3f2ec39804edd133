import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { Button, useConfirm } from '../../components/ui';
import { useGroup } from '../groups/api';
import { applyToRetained, endSeries, updateSeries, useSeries } from './api';
import { EditorLoader, EditorScreen } from './components/EditorScreen';
import { SeriesFields } from './components/SeriesFields';
import { buildSeriesValues } from './form-values';
import { formatAllDates } from './schedule-text';
import { seriesSchema } from './schemas';
import { useEditorForm } from './useEditorForm';

function EditSeriesForm({ series }) {
  const { t } = useTranslation('series');
  const confirm = useConfirm();
  // Reads the cache only; without a cached group, the server's refusal says the same.
  const isReadOnly = useGroup(series.groupId, { enabled: false }).data?.isReadOnly;

  async function save(values) {
    const { differing } = await updateSeries(series.id, values);
    if (differing.length === 0) return;
    const count = differing.length;
    const shouldApply = await confirm({
      title: t('retained.title', { count }),
      message: t('retained.message', { count, dates: formatAllDates(differing) }),
      confirmLabel: t('retained.confirm', { count }),
      cancelLabel: t('retained.cancel', { count }),
    });
    if (shouldApply) await applyToRetained(series.id);
  }

  const form = useEditorForm({
    groupId: series.groupId,
    schema: seriesSchema,
    defaultValues: buildSeriesValues(series),
    save,
    savedMessage: t('editSeries.saved'),
    // The screen underneath may show an occurrence that the change has deleted.
    leave: () => router.dismissTo(`/groups/${series.groupId}`),
  });

  const ending = useMutation({
    mutationFn: () => endSeries(series.id),
    onSuccess: () => form.finish(t('end.done')),
    onError: showErrorToast,
  });

  async function confirmEnd() {
    const isConfirmed = await confirm({
      title: t('end.title', { title: series.title }),
      message: t('end.message'),
      confirmLabel: t('end.confirm'),
      cancelLabel: t('end.cancel'),
      destructive: true,
    });
    if (isConfirmed) ending.mutate();
  }

  return (
    <EditorScreen
      form={form}
      overline={series.groupName}
      title={t('editSeries.title')}
      saveLabel={t('editSeries.save')}
      isReadOnly={isReadOnly}
    >
      <SeriesFields
        form={form}
        groupId={series.groupId}
        seriesId={series.id}
        timeZone={series.timeZone}
      />
      <Button
        variant="danger"
        label={t('end.open')}
        loading={ending.isPending}
        disabled={isReadOnly}
        onPress={confirmEnd}
      />
    </EditorScreen>
  );
}

export function EditSeriesScreen() {
  const { t } = useTranslation('series');
  const query = useSeries(useLocalSearchParams().seriesId);
  return (
    <EditorLoader
      query={query}
      title={t('editSeries.title')}
      getRefusal={(series) => (series.active ? null : 'seriesEnded')}
    >
      {(series) => <EditSeriesForm series={series} />}
    </EditorLoader>
  );
}
