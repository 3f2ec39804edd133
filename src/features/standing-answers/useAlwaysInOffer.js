import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast, useConfirm } from '../../components/ui';
import { i18n, translateDialog } from '../../i18n';
import { useRsvpQueue } from '../occurrences/rsvp-queue-context';
import { claimOffer, useStandingAnswerChange } from './api';

/** A change of the guests or the note is not a new In. */
const isNewIn = ({ push, rsvp }) =>
  !push && rsvp.answer === 'in' && rsvp.guests === undefined && rsvp.note === undefined;

/** After an In on any screen, offers Always in if the server says that it is the third in a row. */
export function useAlwaysInOffer() {
  const queue = useRsvpQueue();
  const confirm = useConfirm();
  const { mutate } = useStandingAnswerChange();

  useEffect(() => {
    async function offerAlwaysIn(occurrence) {
      const { groupId, seriesId, title } = occurrence;
      // If the request fails, the next In asks again.
      const isOffered = await claimOffer(occurrence).catch(() => false);
      if (!isOffered) return;
      const isAccepted = await confirm(translateDialog('standingAnswers:offer', { title }));
      if (!isAccepted) return;
      const message = i18n.t('standingAnswers:offer.success', { title });
      mutate(
        { groupId, seriesId, answer: 'in' },
        { onSuccess: () => showToast(message, { tone: 'success' }) },
      );
    }

    // The listener returns no promise, because the queue would wait for the dialog.
    return queue.subscribeToResults((entry, { response }) => {
      if (isNewIn(entry) && response?.seriesId && focusManager.isFocused()) offerAlwaysIn(response);
    });
  }, [confirm, mutate, queue]);
}
