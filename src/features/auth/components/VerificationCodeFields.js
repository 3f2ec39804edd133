import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '../../../components/FormError';
import { showErrorToast } from '../../../components/show-error-toast';
import { Button, FormTextField, showToast, Text } from '../../../components/ui';

/** The content of a sheet that asks for the code sent to `email`. `form` is from `useApiForm`. */
export function VerificationCodeFields({ form, email, resendCode, onChangeEmail }) {
  const { t } = useTranslation('auth');
  const resend = useMutation({
    mutationFn: resendCode,
    onSuccess() {
      form.reset();
      showToast(t('verification.resent'), { tone: 'success' });
    },
    onError: showErrorToast,
  });

  return (
    <>
      <Text tone="secondary">{t('verification.sheetMessage', { email })}</Text>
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
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="link"
          label={t('verification.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="link" label={t('verification.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
