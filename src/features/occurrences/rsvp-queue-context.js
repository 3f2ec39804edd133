import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

import { apiClient } from '../../api/client';
import { getErrorMessage } from '../../api/errors';
import { queryKeys } from '../../api/query-keys';
import { userStorage } from '../../api/user-storage';
import { showToast } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { i18n } from '../../i18n';
import { publishChange } from './cache';
import { createChangeFromResponse } from './changes';
import { RsvpQueue } from './rsvp-queue';

const RsvpQueueContext = createContext(null);

/**
 * @param {string} occurrenceId
 * @param {import('../../api/schema').components['schemas']['RsvpInput']} body
 * @returns {Promise<import('../../api/schema').components['schemas']['OccurrenceView']>}
 */
const sendRsvp = (occurrenceId, body) => apiClient.put(`/occurrences/${occurrenceId}/rsvp`, body);

function createRsvpQueue(queryClient, userId) {
  return new RsvpQueue({
    userId,
    storage: userStorage,
    sendRsvp,
    onAccepted(occurrence) {
      const user = queryClient.getQueryData(queryKeys.currentUser);
      if (user) publishChange(queryClient, createChangeFromResponse(occurrence, user));
    },
    onRefused(error) {
      showToast(i18n.t('app:rsvpRefused', { reason: getErrorMessage(error) }), { tone: 'error' });
      // A refusal means that the screen offered an answer from outdated data.
      queryClient.invalidateQueries();
    },
  });
}

/** Runs the signed-in user's RSVP queue. */
export function RsvpQueueProvider({ children }) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const [queue] = useState(() => createRsvpQueue(queryClient, user.id));

  useEffect(() => {
    queue.start();
    return () => queue.stop();
  }, [queue]);

  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && queue.flush()), [queue]);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && queue.flush()), [queue]);

  return <RsvpQueueContext value={queue}>{children}</RsvpQueueContext>;
}

export const useRsvpQueue = () => useContext(RsvpQueueContext);
