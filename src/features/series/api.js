import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseQueryResult<Schemas[Name]>} QueryOf
 */

// An editor must start from current data, so nothing here outlives its screen.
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
 * @param {Schemas['ScheduleInput']} schedule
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

/** @type {(id: string, series: Schemas['SeriesInput']) => Promise<Schemas['SeriesDetailView']>} */
export const createSeries = (groupId, series) =>
  apiClient.post(`/groups/${groupId}/series`, series);

/** @type {(id: string, edit: Schemas['SeriesEditInput']) => Promise<Schemas['SeriesDetailView']>} */
export const updateSeries = (seriesId, edit) => apiClient.put(`/series/${seriesId}`, edit);

export const endSeries = (seriesId) => apiClient.post(`/series/${seriesId}/end`);

/** @param {Schemas['OneOffInput']} oneOff */
export const createOneOff = (groupId, oneOff) =>
  apiClient.post(`/groups/${groupId}/occurrences`, oneOff);

/** @param {Schemas['OccurrenceInput']} occurrence */
export const updateOccurrence = (occurrenceId, occurrence) =>
  apiClient.put(`/occurrences/${occurrenceId}`, occurrence);
