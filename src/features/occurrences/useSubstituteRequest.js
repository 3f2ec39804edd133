import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateGroup } from '../../api/group-cache';
import { showErrorToast } from '../../components/show-error-toast';
import { showToast } from '../../components/ui';
import { formatTime, toWallClock } from '../../lib/dates';
import { useHasPassed } from '../../lib/useHasPassed';
import { useRequestSubstitutes } from './admin-api';

/** Members who have answered since the fetch are not asked. A listed occurrence has no `roster`. */
function countRecipients({ roster = [] }, recipientIds) {
  const answeredIds = new Set(roster.filter(({ answer }) => answer).map(({ userId }) => userId));
  return recipientIds.filter((userId) => !answeredIds.has(userId)).length;
}

/** Returns the state and the action of "Ask for players". `request` is a `SubstituteRequestView`. */
export function useSubstituteRequest(occurrence, request) {
  const { t } = useTranslation('shortfalls', { keyPrefix: 'request' });
  const queryClient = useQueryClient();
  const { recipientIds = [], nextAllowedAt = null } = request ?? {};
  const isRateLimited = !useHasPassed(nextAllowedAt) && nextAllowedAt !== null;
  const count = countRecipients(occurrence, recipientIds);
  const mutation = useRequestSubstitutes(occurrence.id, {
    onError: showErrorToast,
    // Also after an error: another admin may have asked, or the response may have been lost.
    onSettled: (response) => {
      const sentCount = response?.substituteRequest.recipientIds.length;
      if (response) showToast(t('sent', { count: sentCount }), { tone: 'success' });
      return invalidateGroup(queryClient, occurrence.groupId);
    },
  });

  return {
    count,
    hint: isRateLimited
      ? t('nextAllowed', { time: formatTime(toWallClock(nextAllowedAt)) })
      : t('recipients', { count }),
    isAvailable: count > 0 && !isRateLimited,
    isSending: mutation.isPending,
    sendRequest: () => mutation.mutate(),
  };
}
