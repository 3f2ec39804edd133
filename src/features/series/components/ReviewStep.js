import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryContent } from '../../../components/QueryContent';
import { Banner, Button, ScreenHeader, ScrollScreen, SkeletonList } from '../../../components/ui';
import { updateSeries, useSeriesPlan } from '../api';
import { ChangeCard } from './ChangeCard';
import { PlanSections } from './PlanSections';

/** Shows what saving `values` does to each date of `series`, and saves exactly that. */
export function ReviewStep({ series, values, onBack, onSaved }) {
  const { t } = useTranslation('series');
  const [edit, setEdit] = useState(values);
  const query = useSeriesPlan(series.id, edit);
  const saving = useMutation({
    mutationFn: () => updateSeries(series.id, { ...edit, planDigest: query.data.planDigest }),
    onSuccess: onSaved,
    onError: (error) => {
      if (error.code === 'plan_outdated') query.refetch();
    },
  });

  // Another start pairs the dates differently, so an accepted move could become a cancellation.
  const selectFrom = (fromOccurrenceId) => setEdit({ ...values, fromOccurrenceId });

  return (
    <ScrollScreen
      header={<ScreenHeader overline={series.title} title={t('review.title')} onBack={onBack} />}
      onRefresh={query.refetch}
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
            <ChangeCard series={series} values={values} plan={plan} onSelectFrom={selectFrom} />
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
