import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../../api/useApiForm';
import { FormError } from '../../../components/FormError';
import { showErrorToast } from '../../../components/show-error-toast';
import { Button, FormTextField, Sheet, showToast, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { resendVerificationCode, verifyEmail } from '../api';
import { verificationSchema } from '../schemas';

export function EmailVerificationSheet({ visible, onClose }) {
  const { t } = useTranslation('auth');
  const { user, setUser } = useSession();

  const form = useApiForm({
    schema: verificationSchema,
    defaultValues: { verificationCode: '' },
    async onSubmit(values) {
      setUser(await verifyEmail(values));
      onClose();
      showToast(t('verification.done'), { tone: 'success' });
    },
  });

  const resend = useMutation({
    mutationFn: resendVerificationCode,
    onSuccess() {
      form.reset();
      showToast(t('verification.resent'), { tone: 'success' });
    },
    onError: showErrorToast,
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('verification.cardTitle')}
      footer={
        <Button
          label={t('verification.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text tone="secondary">{t('verification.sheetMessage', { email: user.email })}</Text>
      <FormTextField
        control={form.control}
        name="verificationCode"
        label={t('fields.verificationCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormError control={form.control} />
      <Button
        variant="link"
        size="small"
        label={t('verification.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Sheet>
  );
}
