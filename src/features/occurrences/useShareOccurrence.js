import { showErrorToast } from '../../components/show-error-toast';
import { useAdapters } from '../../contexts/adapters';
import { useOccurrence } from './api';
import { formatShareMessage, hasMatchingRoster } from './share-message';

/**
 * `shareOccurrence(options)` opens the share sheet with the `formatShareMessage` of `occurrence`,
 * and resolves with whether the message was shared. It first loads a missing roster, and omits the
 * names if the server is unavailable.
 */
export function useShareOccurrence(occurrence) {
  const { sharing } = useAdapters();
  const { refetch, isFetching } = useOccurrence(occurrence.id, { enabled: false });

  async function loadDetail() {
    const { data, error } = await refetch({ cancelRefetch: false });
    if (error && !error.isTransient) throw error;
    return error ? occurrence : data;
  }

  async function shareOccurrence(options) {
    try {
      const detail = hasMatchingRoster(occurrence) ? occurrence : await loadDetail();
      return await sharing.shareText(formatShareMessage(detail, options));
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { shareOccurrence, isLoadingRoster: isFetching && !hasMatchingRoster(occurrence) };
}
