import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useApiForm } from '../../api/useApiForm';
import { BrandMark, Button, EmptyState, Screen, Spinner, Text } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { redeemSignInLink } from './api';
import { DisplayNameField } from './components/DisplayNameField';
import { ProfileForm } from './components/ProfileForm';
import { linkRegistrationSchema } from './schemas';

function LinkProgress() {
  const { t } = useTranslation('auth');

  return (
    <View className="items-center gap-4">
      <BrandMark size={64} />
      <Text variant="heading">{t('link.signingIn')}</Text>
      <Spinner tone="accent" />
    </View>
  );
}

function LinkFailure({ error, onRetry }) {
  const { t } = useTranslation('auth');
  const { isSignedIn } = useSession();
  const canRetry = error.isTransient;

  return (
    <EmptyState
      icon={canRetry ? 'wifi-off' : 'clock'}
      title={t(canRetry ? 'link.failedTitle' : 'link.refusedTitle')}
      message={canRetry ? getErrorMessage(error) : t('link.refusedMessage')}
    >
      {canRetry && <Button label={t('common:actions.retry')} onPress={onRetry} />}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t(isSignedIn ? 'app:notFound.action' : 'linkSent.back')}
        onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
      />
    </EmptyState>
  );
}

/** The link has proved the address, so a new account needs only a name. */
function LinkProfileSetup({ email, onSubmit }) {
  const form = useApiForm({
    schema: linkRegistrationSchema,
    defaultValues: { displayName: '' },
    onSubmit,
  });

  return (
    <ProfileForm form={form} unknownEmail={email}>
      <DisplayNameField control={form.control} returnKeyType="go" onSubmitEditing={form.submit} />
    </ProfileForm>
  );
}

export function SignInLinkScreen() {
  const { token } = useLocalSearchParams();
  const { startSession } = useSession();

  async function redeemLink(input) {
    const redemption = await redeemSignInLink(input);
    if (redemption.session) {
      await startSession(redemption.session);
      router.dismissTo('/');
    }
    return redemption;
  }

  const { mutate, data, error } = useMutation({ mutationFn: redeemLink });

  useEffect(() => {
    mutate({ token });
  }, [mutate, token]);

  if (data && !data.session) {
    return (
      <LinkProfileSetup
        email={data.email}
        onSubmit={(values) => redeemLink({ token, ...values })}
      />
    );
  }

  return (
    <Screen>
      <View className="flex-1 justify-center p-4">
        {error ? <LinkFailure error={error} onRetry={() => mutate({ token })} /> : <LinkProgress />}
      </View>
    </Screen>
  );
}
