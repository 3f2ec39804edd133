import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../components/ui';
import { useNotHeldChange } from './api';

/** Returns the ActionSheet action that marks an occurrence as not held, or undoes that. */
export function useNotHeldAction({ occurrenceId, groupId, isNotHeld }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'notHeld' });
  const confirm = useConfirm();
  const mutation = useNotHeldChange({ occurrenceId, groupId }, (sheet) =>
    showToast(t(sheet.isNotHeld ? 'marked' : 'undone'), { tone: 'success' }),
  );

  async function markNotHeld() {
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) mutation.mutate(true);
  }

  const action = isNotHeld
    ? { icon: 'rotate-ccw', label: t('undo'), onPress: () => mutation.mutate(false) }
    : { icon: 'slash', label: t('mark'), onPress: markNotHeld };
  return { ...action, disabled: mutation.isPending };
}
