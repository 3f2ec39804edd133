import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { Button, useConfirm } from '../../components/ui';
import { translateDialog } from '../../i18n';
import { useGroup } from '../groups/api';
import { buildPlanQuery, endSeries, useSeries } from './api';
import { EditorLoader, EditorScreen } from './components/EditorScreen';
import { ReviewStep } from './components/ReviewStep';
import { SeriesActions } from './components/SeriesActions';
import { SeriesFields } from './components/SeriesFields';
import { buildSeriesValues } from './form-values';
import { seriesSchema } from './schemas';
import { useEditorForm } from './useEditorForm';

function EditSeriesForm({ series }) {
  const { t } = useTranslation('series');
  const confirm = useConfirm();
  // Reads the cache only; without a cached group, the server's refusal says the same.
  const isReadOnly = useGroup(series.groupId, { enabled: false }).data?.isReadOnly;

  const queryClient = useQueryClient();
  const [reviewedValues, setReviewedValues] = useState(null);
  const closeReview = () => setReviewedValues(null);

  // The plan is fetched first, so that a value that the server refuses is shown on its field.
  async function openReview(values) {
    await queryClient.fetchQuery(buildPlanQuery(series.id, values));
    setReviewedValues(values);
  }

  // `loadedValues` ignores refetches, because merging by field could mix two schedules.
  const [loadedValues] = useState(() => buildSeriesValues(series));
  const form = useEditorForm({
    groupId: series.groupId,
    schema: seriesSchema,
    loadedValues,
    onSubmit: openReview,
    onBack: reviewedValues && closeReview,
    // The previous screen in the stack may show an occurrence that the change has deleted.
    leave: () => router.dismissTo(`/groups/${series.groupId}`),
  });

  function handleReviewError(error) {
    const isConflict = form.handleSaveError(error, reviewedValues);
    if (isConflict) closeReview();
  }

  const ending = useMutation({
    mutationFn: () => endSeries(series.id),
    onSuccess: () => form.finish(t('end.done')),
    onError: showErrorToast,
  });

  async function confirmEnd() {
    const texts = translateDialog('series:end', { title: series.title });
    if (await confirm({ ...texts, destructive: true })) ending.mutate();
  }

  if (reviewedValues) {
    return (
      <ReviewStep
        series={series}
        values={reviewedValues}
        onBack={closeReview}
        onError={handleReviewError}
        onSaved={() => form.finish(t('editSeries.saved'))}
      />
    );
  }

  return (
    <EditorScreen
      form={form}
      currency={series.currency}
      overline={series.groupName}
      title={t('editSeries.title')}
      saveLabel={t('editSeries.review')}
      isReadOnly={isReadOnly}
    >
      <SeriesFields
        groupId={series.groupId}
        timeZone={series.timeZone}
        currency={series.currency}
      />
      <SeriesActions series={series} />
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
