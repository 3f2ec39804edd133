import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { showToast, useConfirm } from '../../components/ui';
import { useHasPassed } from '../../lib/useHasPassed';
import { canManageGroup } from '../groups/permissions';
import { useRestoreOccurrence } from '../occurrences/admin-api';

/** Returns the undo as an ActionSheet action, or null when there is nothing the user can undo. */
export function useUndoCancellation(occurrence) {
  const { t } = useTranslation('occurrences');
  const confirm = useConfirm();
  const hasEnded = useHasPassed(occurrence.endsAt);
  const mutation = useRestoreOccurrence(occurrence.id, { onError: showErrorToast });

  async function undoCancellation() {
    const isConfirmed = await confirm({
      title: t('cancellation.undoTitle'),
      message: t('cancellation.undoMessage'),
      confirmLabel: t('cancellation.undoConfirm'),
      cancelLabel: t('cancellation.undoKeep'),
    });
    if (!isConfirmed) return;
    mutation.mutate(undefined, {
      onSuccess: () => showToast(t('cancellation.undone'), { tone: 'success' }),
    });
  }

  if (occurrence.status !== 'cancelled' || hasEnded || !canManageGroup(occurrence)) return null;
  return {
    icon: 'rotate-ccw',
    label: t('cancellation.undo'),
    disabled: mutation.isPending,
    onPress: undoCancellation,
  };
}
