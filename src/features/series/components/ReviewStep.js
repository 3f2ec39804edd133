import pick from 'lodash/pick';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listChangedFields } from '../../../api/base-values';
import { getErrorMessage } from '../../../api/errors';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryContent } from '../../../components/QueryContent';
import { Banner, Button, ScreenHeader, ScrollScreen, SkeletonList } from '../../../components/ui';
import { useSaveReviewedEdit, useSeries, useSeriesPlan } from '../api';
import { describeGap } from '../plan-text';
import { ChangeCard } from './ChangeCard';
import { PlanSections } from './PlanSections';

/** Shows what saving `values` does to each date of `series`, and saves exactly that. */
export function ReviewStep({ series, values, onBack, onSaved, onError }) {
  const { t } = useTranslation('series');
  const [edit, setEdit] = useState(values);
  const query = useSeriesPlan(series.id, edit);
  // Mounting refetches `series`, which another admin may have changed since the form opened.
  const seriesQuery = useSeries(series.id);
  const refetchQueries = () => Promise.all([query.refetch(), seriesQuery.refetch()]);
  const saveEdit = useSaveReviewedEdit(series.id);
  const saving = useMutation({
    mutationFn: () => saveEdit({ ...edit, planDigest: query.data.planDigest }),
    onSuccess: onSaved,
    onError: (error) => {
      if (error.code === 'plan_outdated') refetchQueries();
      onError(error);
    },
  });

  const reportPlanError = useEffectEvent(onError);
  useEffect(() => {
    if (query.error?.code === 'edit_conflict') reportPlanError(query.error);
  }, [query.error]);

  const mergedValues = {
    ...series,
    ...pick(values, listChangedFields(values.baseValues, values)),
  };

  const gapText = query.data && describeGap(query.data, series.frequency);

  // Another start pairs the dates differently, so an accepted move could become a cancellation.
  const selectFrom = (fromOccurrenceId) => setEdit({ ...values, fromOccurrenceId });

  return (
    <ScrollScreen
      header={<ScreenHeader overline={series.title} title={t('review.title')} onBack={onBack} />}
      onRefresh={refetchQueries}
      footer={
        <>
          {saving.isError && <Banner tone="danger" message={getErrorMessage(saving.error)} />}
          <Button
            label={t('editSeries.save')}
            loading={saving.isPending}
            disabled={query.isFetching || query.data === undefined}
            onPress={() => saving.mutate()}
          />
        </>
      }
    >
      <OfflineBanner />
      <QueryContent query={query} skeleton={<SkeletonList leading="tile" />}>
        {(plan) => (
          <>
            <ChangeCard
              series={series}
              values={mergedValues}
              plan={plan}
              onSelectFrom={selectFrom}
            />
            {gapText && <Banner icon="calendar" message={gapText} />}
            <PlanSections
              plan={plan}
              acceptedIds={edit.updatedOccurrenceIds ?? []}
              onChange={(updatedOccurrenceIds) => setEdit({ ...edit, updatedOccurrenceIds })}
            />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
