import { queryKeys } from '../../api/query-keys';
import { mapOccurrencePages, useOccurrencePages } from '../occurrences/api';

export const agendaShape = {
  matchesKey: (queryKey) => queryKey[0] === 'agenda',
  mapOccurrences: mapOccurrencePages,
};

/** An infinite query of `OccurrencePage`, across the user's groups. */
export const useAgenda = () =>
  useOccurrencePages({ queryKey: queryKeys.agenda, shape: agendaShape, path: '/agenda' });
