import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../../api/useApiForm';
import { FormError } from '../../../components/FormError';
import { Button, Sheet, showToast, Text, useGuardedClose } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { changeEmail, requestEmailChange } from '../api';
import { emailChangeSchema, passwordlessEmailChangeSchema, verificationSchema } from '../schemas';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { VerificationCodeFields } from './VerificationCodeFields';

function AddressFields({ form }) {
  const { t } = useTranslation('auth');
  const { email, requiresCurrentPassword } = useSession().user;

  return (
    <>
      <Text tone="secondary">{t('emailChange.message', { email })}</Text>
      <EmailField
        control={form.control}
        label={t('fields.newEmail')}
        onSubmitEditing={
          requiresCurrentPassword ? () => form.setFocus('currentPassword') : form.submit
        }
      />
      {requiresCurrentPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          onSubmitEditing={form.submit}
        />
      )}
      <FormError control={form.control} />
    </>
  );
}

/** Asks for the new address, and then for the code that was sent to it. */
export function EmailChangeSheet({ visible, onClose }) {
  const { t } = useTranslation('auth');
  const { user, setUser } = useSession();
  // The `EmailChangeRequestInput` for which a code was sent.
  const [sentRequest, setSentRequest] = useState(null);

  const codeForm = useApiForm({
    schema: verificationSchema,
    defaultValues: { verificationCode: '' },
    async onSubmit({ verificationCode }) {
      const changedUser = await changeEmail({ email: sentRequest.email, verificationCode });
      setUser(changedUser);
      onClose();
      showToast(t('emailChange.done', { email: changedUser.email }), { tone: 'success' });
    },
  });
  const addressForm = useApiForm({
    schema: user.requiresCurrentPassword ? emailChangeSchema : passwordlessEmailChangeSchema,
    defaultValues: { email: '', currentPassword: '' },
    async onSubmit(values) {
      await requestEmailChange(values);
      codeForm.reset();
      setSentRequest(values);
    },
  });
  const form = sentRequest ? codeForm : addressForm;
  const requestClose = useGuardedClose(addressForm.formState.isDirty, onClose);

  function resetSheet() {
    addressForm.reset();
    setSentRequest(null);
  }

  return (
    <Sheet
      visible={visible}
      onClose={requestClose}
      onClosed={resetSheet}
      title={t('emailChange.title')}
      footer={
        <Button
          label={t(sentRequest ? 'verification.submit' : 'emailChange.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {sentRequest ? (
        <VerificationCodeFields
          form={codeForm}
          email={sentRequest.email}
          resendCode={() => requestEmailChange(sentRequest)}
          onChangeEmail={() => setSentRequest(null)}
        />
      ) : (
        <AddressFields form={addressForm} />
      )}
    </Sheet>
  );
}
