import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ui';
import { useOutAnswers } from './api';
import { formatInOccurrences } from './away-text';

/** Returns `offerOut(period)`, which asks whether to change the period's In answers to Out. */
export function useOutOffer(periodsPath) {
  const { t } = useTranslation('standingAnswers');
  const confirm = useConfirm();
  const outAnswers = useOutAnswers(periodsPath);

  return async function offerOut({ id, displayName, inOccurrences }) {
    if (inOccurrences.length === 0) return;
    const context = displayName && 'member';
    const isConfirmed = await confirm({
      title: t('outOffer.title', { context, name: displayName, count: inOccurrences.length }),
      message: formatInOccurrences(inOccurrences),
      confirmLabel: t('away.changeToOut'),
      cancelLabel: t('outOffer.cancel', { context }),
    });
    if (isConfirmed) outAnswers.mutate(id);
  };
}
