import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

// About 100 m, so that a small drag of the map sends no request.
const POSITION_FRACTION_DIGITS = 3;

const TYPEAHEAD_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: 0,
  meta: { persist: false },
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PlaceSearchView']>} */
export const usePlaceSearch = (groupId, query) =>
  useQuery({
    queryKey: ['places', groupId, query],
    queryFn: ({ signal }) =>
      apiClient.get(`/groups/${groupId}/places`, { params: { query }, signal }),
    ...TYPEAHEAD_OPTIONS,
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PositionView']>} */
export function useNearestTown(point) {
  const [lat, lng] = [point.lat, point.lng].map((degrees) =>
    Number(degrees.toFixed(POSITION_FRACTION_DIGITS)),
  );
  return useQuery({
    queryKey: ['nearestTown', lat, lng],
    queryFn: ({ signal }) => apiClient.get('/places/nearest', { params: { lat, lng }, signal }),
    ...TYPEAHEAD_OPTIONS,
  });
}
