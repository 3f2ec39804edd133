import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/show-error-toast';
import { Button, EmptyState, showToast } from '../../../components/ui';
import { requestSignInLink } from '../api';

export function LinkSentCard({ email, onBack }) {
  const { t } = useTranslation('auth');
  const resend = useMutation({
    mutationFn: () => requestSignInLink({ email }),
    onSuccess: () => showToast(t('linkSent.resent'), { tone: 'success' }),
    onError: showErrorToast,
  });

  return (
    <EmptyState icon="mail" title={t('linkSent.title')} message={t('linkSent.message', { email })}>
      <Button
        variant="secondary"
        label={t('linkSent.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button variant="link" label={t('linkSent.back')} onPress={onBack} />
    </EmptyState>
  );
}
