import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import { showToast, Text } from '../../../components/ui';
import { formatDay } from '../../../lib/dates';
import { useCancelOccurrence } from '../../occurrences/admin-api';
import { TextSheet } from './TextSheet';

export function CancellationSheet({ occurrence, visible, onClose }) {
  const { t } = useTranslation('occurrences');
  const mutation = useCancelOccurrence(occurrence.id);

  async function cancelOccurrence(reason) {
    await mutation.mutateAsync(reason);
    showToast(t('cancellation.done'));
  }

  return (
    <TextSheet
      visible={visible}
      onClose={onClose}
      title={t('cancellation.title')}
      field={{
        name: 'reason',
        label: t('cancellation.reason'),
        placeholder: t('cancellation.placeholder'),
        maxLength: inputLimits.CancellationInput.reason.maxLength,
      }}
      submitButton={{ label: t('cancellation.action'), variant: 'danger' }}
      onSubmit={cancelOccurrence}
    >
      <Text tone="secondary" className="px-1">
        {t('cancellation.effect', {
          title: occurrence.title,
          day: formatDay(occurrence.localStartsAt),
        })}
      </Text>
    </TextSheet>
  );
}
