import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../../api/useApiForm';
import { Button, Sheet, showToast } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { resendVerificationCode, verifyEmail } from '../api';
import { verificationSchema } from '../schemas';
import { VerificationCodeFields } from './VerificationCodeFields';

/** `onChangeEmail` runs after the dismissal, so it may present another sheet on iOS. */
export function EmailVerificationSheet({ visible, onClose, onChangeEmail }) {
  const { t } = useTranslation('auth');
  const { user, setUser } = useSession();
  const isChangeRequestedRef = useRef(false);

  const form = useApiForm({
    schema: verificationSchema,
    defaultValues: { verificationCode: '' },
    async onSubmit(values) {
      setUser(await verifyEmail(values));
      onClose();
      showToast(t('verification.done'), { tone: 'success' });
    },
  });

  function requestChange() {
    isChangeRequestedRef.current = true;
    onClose();
  }

  function handleClosed() {
    if (isChangeRequestedRef.current) onChangeEmail();
    isChangeRequestedRef.current = false;
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={handleClosed}
      title={t('verification.cardTitle')}
      footer={
        <Button
          label={t('verification.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <VerificationCodeFields
        form={form}
        email={user.email}
        resendCode={resendVerificationCode}
        onChangeEmail={requestChange}
      />
    </Sheet>
  );
}
