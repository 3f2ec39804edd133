import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { setFormErrors } from '../../../api/errors';
import { useApiForm } from '../../../api/useApiForm';
import { FormError } from '../../../components/FormError';
import { Button, Card, Text, Touchable } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { requestSignInLink, signIn } from '../api';
import { signInSchema } from '../schemas';
import { EmailField } from './EmailField';
import { LinkSentCard } from './LinkSentCard';
import { PasswordField } from './PasswordField';

/**
 * `onRegister(credentials)` receives the credentials that matched no account, or null if the user
 * chose to create one. `onBeforeRequest` is awaited on each attempt, by password or by link.
 */
export function SignInForm({ submitLabel, defaultEmail = '', onRegister, onBeforeRequest }) {
  const { t } = useTranslation('auth');
  const { startSession } = useSession();

  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: defaultEmail, password: '' },
    async onSubmit(credentials) {
      await onBeforeRequest?.();
      try {
        await startSession(await signIn(credentials));
      } catch (error) {
        if (error.code !== 'unknown_user') throw error;
        onRegister(credentials);
      }
    },
  });

  const linkRequest = useMutation({
    mutationFn: requestSignInLink,
    onMutate: () => onBeforeRequest?.(),
    onSuccess: () => Keyboard.dismiss(),
    onError: (error) => setFormErrors(form, error),
  });

  async function submitLinkRequest() {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) linkRequest.mutate({ email: form.getValues('email').trim() });
  }

  if (linkRequest.isSuccess) {
    return <LinkSentCard email={linkRequest.variables.email} onBack={linkRequest.reset} />;
  }

  return (
    <>
      <Card className="gap-3">
        <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField control={form.control} onSubmitEditing={form.submit} />
        <FormError control={form.control} />
        <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
        <Button
          variant="secondary"
          icon="mail"
          label={t('signIn.requestLink')}
          loading={linkRequest.isPending}
          onPress={submitLinkRequest}
        />
      </Card>
      <Touchable
        aria-label={t('signIn.createAccount')}
        className="min-h-11 justify-center self-center px-4"
        onPress={() => onRegister(null)}
      >
        <Text variant="caption" tone="secondary">
          {t('signIn.newHere')}{' '}
          <Text variant="caption" tone="accent" weight="bold">
            {t('signIn.createAccount')}
          </Text>
        </Text>
      </Touchable>
    </>
  );
}
