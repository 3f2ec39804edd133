import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useIdempotentCreate } from '../../api/idempotency';
import { getWeekday, listAnchorDates } from './weekdays';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseQueryResult<Schemas[Name]>} QueryOf
 */

// An editor must start from current data, so its queries are dropped on unmount.
const UNCACHED = { gcTime: 0, meta: { persist: false } };
const PLAN_GC_TIME_MS = 5000;

/** @returns {QueryOf<'SeriesDetailView'>} */
export const useSeries = (seriesId) =>
  useQuery({
    queryKey: ['series', seriesId],
    queryFn: () => apiClient.get(`/series/${encodeURIComponent(seriesId)}`),
    ...UNCACHED,
  });

/**
 * @param {Schemas['NewScheduleInput']} schedule
 * @returns {QueryOf<'SeriesPreviewView'>}
 */
export const useSeriesPreview = (groupId, schedule) =>
  useQuery({
    queryKey: ['seriesPreview', groupId, schedule],
    queryFn: () => apiClient.post(`/groups/${groupId}/series/preview`, schedule),
    placeholderData: keepPreviousData,
    ...UNCACHED,
  });

/** @param {Schemas['SeriesEditInput']} edit */
export const buildPlanQuery = (seriesId, edit) => ({
  queryKey: ['seriesPlan', seriesId, edit],
  queryFn: () => apiClient.post(`/series/${seriesId}/preview`, edit),
  ...UNCACHED,
  gcTime: PLAN_GC_TIME_MS,
});

/**
 * The form fetches the first plan before the review mounts.
 * @returns {QueryOf<'SeriesPlanView'>}
 */
export const useSeriesPlan = (seriesId, edit) =>
  useQuery({
    ...buildPlanQuery(seriesId, edit),
    placeholderData: keepPreviousData,
    refetchOnMount: false,
  });

/** @param {Schemas['SeriesEditInput']} edit */
const updateSeries = (seriesId, edit, options) =>
  apiClient.put(`/series/${seriesId}`, edit, options);

/**
 * Returns the function that saves one review. After an attempt whose response was lost, the series
 * has the edit's values, so a retry has nothing left to change even if its body differs.
 * @type {(seriesId: string) => (edit: Schemas['SeriesEditInput']) => Promise<unknown>}
 */
export const useSaveReviewedEdit = (seriesId) =>
  useIdempotentCreate(
    (edit, options) => updateSeries(seriesId, edit, options),
    (savedSeries) => savedSeries,
  );

export const endSeries = (seriesId) => apiClient.post(`/series/${seriesId}/end`);

/** @param {Schemas['OccurrenceEditInput']} occurrence */
export const updateOccurrence = (occurrenceId, occurrence) =>
  apiClient.put(`/occurrences/${occurrenceId}`, occurrence);

/** Applies `values` to every date of a series that was just created, answered or not. */
async function updateWholeSeries(seriesId, values) {
  const { occurrences } = await apiClient.post(`/series/${seriesId}/preview`, values);
  const ids = occurrences.map(({ id }) => id);
  return updateSeries(seriesId, {
    ...values,
    fromOccurrenceId: ids[0],
    updatedOccurrenceIds: ids,
  });
}

/**
 * The series that an attempt without a response has saved take the new values in order. Surplus
 * ones are ended, and missing ones created.
 * @type {(groupId: string) => (series: Schemas['NewSeriesInput']) => Promise<unknown>}
 */
export function useCreateSeries(groupId) {
  const postSeries = (values, options) =>
    apiClient.post(`/groups/${groupId}/series`, values, options);
  const createMissingSeries = useIdempotentCreate(postSeries);

  async function updateSavedSeries(saved, { additionalWeekdays, ...values }) {
    const seriesIds = [saved.id, ...saved.additionalSeriesIds];
    const anchorDates = listAnchorDates({ anchorDate: values.anchorDate, additionalWeekdays });
    for (const [index, seriesId] of seriesIds.entries()) {
      const anchorDate = anchorDates[index];
      await (anchorDate
        ? updateWholeSeries(seriesId, { ...values, anchorDate })
        : endSeries(seriesId));
    }
    const [anchorDate, ...laterDates] = anchorDates.slice(seriesIds.length);
    if (!anchorDate) return;
    await createMissingSeries({
      ...values,
      anchorDate,
      additionalWeekdays: laterDates.map(getWeekday),
    });
  }

  return useIdempotentCreate(postSeries, updateSavedSeries);
}

/** @type {(groupId: string) => (oneOff: Schemas['OneOffInput']) => Promise<unknown>} */
export const useCreateOneOff = (groupId, pollId) =>
  useIdempotentCreate(
    (oneOff, options) =>
      apiClient.post(`/groups/${groupId}/occurrences`, { ...oneOff, pollId }, options),
    (occurrence, oneOff) => updateOccurrence(occurrence.id, oneOff),
  );
