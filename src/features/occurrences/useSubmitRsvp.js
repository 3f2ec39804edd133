import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { formatDay } from '../../lib/dates';
import { predictRsvp } from './pending-rsvps';
import { computeRosterSize } from './roster';
import { useRsvpQueue } from './rsvp-queue-context';
import { getListName } from './rsvp-rules';

/**
 * Returns `submitRsvp({ answer, guests?, note? })`, which also works offline. It asks for
 * confirmation if the freed capacity cannot be taken back: others wait, or the group is read-only.
 */
export function useSubmitRsvp(occurrence) {
  const { t } = useTranslation('occurrences');
  const queue = useRsvpQueue();
  const confirm = useConfirm();
  const { haptics } = useAdapters();
  const { id, title, localStartsAt, myRsvp, waitlistCount, isReadOnly } = occurrence;

  const confirmForfeit = ({ answer }) =>
    confirm({
      title: t(answer === 'in' ? 'forfeit.title.guest' : `forfeit.title.${getListName(myRsvp)}`),
      message: t(isReadOnly ? 'forfeit.readOnly' : 'forfeit.waitlist', { count: waitlistCount }),
      confirmLabel: t('forfeit.confirm'),
      cancelLabel: t('forfeit.cancel'),
      destructive: true,
    });

  return async function submitRsvp(rsvp) {
    const expectedRsvp = predictRsvp(occurrence, { rsvp, queuedAt: Date.now() });
    const freesCapacity = computeRosterSize(expectedRsvp) < computeRosterSize(myRsvp);
    const isIrreversible = isReadOnly || (freesCapacity && waitlistCount > 0);
    if (isIrreversible && !(await confirmForfeit(rsvp))) return;
    queue.enqueue(id, rsvp, {
      occurrenceName: `${title}, ${formatDay(localStartsAt)}`,
      isWaitlistExpected: expectedRsvp.waitlistPosition !== null,
    });
    haptics.playImpact();
  };
}
