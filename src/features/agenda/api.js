import { queryKeys } from '../../api/query-keys';
import { useLivePages } from '../occurrences/api';

/** An infinite query of `OccurrencePage`, across the user's groups. */
export const useAgenda = (options) => useLivePages(queryKeys.agenda, '/agenda', {}, options);
