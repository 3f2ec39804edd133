import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../components/ui';
import { computeShortfall } from '../occurrences/roster';
import { isShort } from '../occurrences/shortfall';
import { useSubstituteRequest } from '../occurrences/useSubstituteRequest';

/** Returns "Ask for players" as an ActionSheet action, or null unless the user can need it. */
export function useSubstituteAction(occurrence) {
  const { t } = useTranslation('shortfalls', { keyPrefix: 'request' });
  const confirm = useConfirm();
  const { substituteRequest } = occurrence;
  const request = useSubstituteRequest(occurrence, substituteRequest);
  const isAvailable = request.isAvailable && !request.isSending;

  async function confirmAndSend() {
    const isConfirmed = await confirm({
      title: t('confirmTitle', { count: request.count }),
      message: t('confirmMessage', { count: computeShortfall(occurrence) }),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) request.sendRequest();
  }

  if (!substituteRequest || !isShort(occurrence)) return null;
  return {
    icon: 'volume-2',
    label: t('action'),
    hint: request.hint,
    isAvailable,
    onPress: isAvailable ? confirmAndSend : () => showToast(request.hint),
  };
}
