import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { setFormErrors } from '../../api/errors';
import { useApiForm } from '../../api/useApiForm';
import { FormError } from '../../components/FormError';
import { BrandMark, Button, Card, FormScreen, Text, Touchable } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { requestSignInLink, signIn } from './api';
import { EmailField } from './components/EmailField';
import { Headline } from './components/Headline';
import { LinkSentCard } from './components/LinkSentCard';
import { PasswordField } from './components/PasswordField';
import { signInSchema } from './schemas';
import { useUnknownCredentials } from './unknown-credentials';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { startSession } = useSession();
  const [, setUnknownCredentials] = useUnknownCredentials();

  function openProfileSetup(credentials) {
    setUnknownCredentials(credentials);
    router.push('/profile-setup');
  }

  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(credentials) {
      try {
        await startSession(await signIn(credentials));
      } catch (error) {
        if (error.code !== 'unknown_user') throw error;
        openProfileSetup(credentials);
      }
    },
  });

  const linkRequest = useMutation({
    mutationFn: requestSignInLink,
    onSuccess: () => Keyboard.dismiss(),
    onError: (error) => setFormErrors(form, error),
  });

  async function submitLinkRequest() {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) linkRequest.mutate({ email: form.getValues('email').trim() });
  }

  return (
    <FormScreen>
      <View className="mb-2 mt-12">
        <BrandMark size={64} />
      </View>
      <Headline title={t('common:appName')} subtitle={t('signIn.tagline')} />
      {linkRequest.isSuccess ? (
        <LinkSentCard email={linkRequest.variables.email} onBack={linkRequest.reset} />
      ) : (
        <>
          <Card className="gap-3">
            <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField control={form.control} onSubmitEditing={form.submit} />
            <FormError control={form.control} />
            <Button label={t('signIn.submit')} loading={form.isSubmitting} onPress={form.submit} />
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
            onPress={() => openProfileSetup(null)}
          >
            <Text variant="caption" tone="secondary">
              {t('signIn.newHere')}{' '}
              <Text variant="caption" tone="accent" weight="bold">
                {t('signIn.createAccount')}
              </Text>
            </Text>
          </Touchable>
        </>
      )}
    </FormScreen>
  );
}
