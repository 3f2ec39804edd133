import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components/ui';
import { needsAnswer } from '../../occurrences/roster';
import { useSubstituteRequest } from '../../occurrences/useSubstituteRequest';

/** "Ask 7 people", or the reason why nobody can be asked. */
export function SubstituteRequestButton({ occurrence, request }) {
  const { t } = useTranslation('shortfalls', { keyPrefix: 'request' });
  const { count, hint, isAvailable, isSending, sendRequest } = useSubstituteRequest(
    occurrence,
    request,
  );

  if (!isAvailable) {
    return (
      <Text variant="caption" tone="secondary" aria-live="polite" className="text-center">
        {hint}
      </Text>
    );
  }
  return (
    <Button
      icon="volume-2"
      variant={needsAnswer(occurrence) ? 'secondary' : 'primary'}
      label={t('button', { count })}
      loading={isSending}
      onPress={sendRequest}
    />
  );
}
