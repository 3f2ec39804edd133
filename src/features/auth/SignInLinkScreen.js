import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useApiForm } from '../../api/useApiForm';
import {
  BrandMark,
  Button,
  EmptyState,
  hideToast,
  Screen,
  Spinner,
  Text,
} from '../../components/ui';
import { useSession } from '../../contexts/session';
import { redeemSignInLink } from './api';
import { DisplayNameField } from './components/DisplayNameField';
import { PasswordOffer } from './components/PasswordOffer';
import { ProfileForm } from './components/ProfileForm';
import { linkRegistrationSchema } from './schemas';

const openHome = () => router.dismissTo('/');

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

/** The link verifies `email`, so the registration needs only `displayName`. */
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

function AccountSwitchPrompt({ email, onSwitch }) {
  const { t } = useTranslation('auth', { keyPrefix: 'accountSwitch' });
  const { user } = useSession();

  return (
    <EmptyState
      icon="users"
      title={t('title')}
      message={t(user ? 'message' : 'shortMessage', { email, currentEmail: user?.email })}
    >
      <Button label={t('confirm')} onPress={onSwitch} />
      <Button variant="secondary" label={t('cancel')} onPress={openHome} />
    </EmptyState>
  );
}

function LinkRedemption({ token }) {
  const { startSession } = useSession();
  const [redemption, setRedemption] = useState(null);

  async function redeemLink(fields) {
    const result = await redeemSignInLink({ token, ...fields });
    if (result.session) {
      await startSession(result.session);
      // The end of a stored session can have been reported while the link was redeemed.
      hideToast();
    }
    setRedemption(result);
  }

  const { mutate, variables, error, isPending } = useMutation({ mutationFn: redeemLink });

  useEffect(() => {
    mutate({ keepAccount: true });
  }, [mutate]);

  if (redemption?.session) return <PasswordOffer redemption={redemption} onDone={openHome} />;
  if (redemption && !redemption.isOtherAccount) {
    return <LinkProfileSetup email={redemption.email} onSubmit={redeemLink} />;
  }

  function renderStatus() {
    if (error) return <LinkFailure error={error} onRetry={() => mutate(variables)} />;
    if (isPending || !redemption) return <LinkProgress />;
    return <AccountSwitchPrompt email={redemption.email} onSwitch={() => mutate({})} />;
  }

  return (
    <Screen>
      <View className="flex-1 justify-center p-4">{renderStatus()}</View>
    </Screen>
  );
}

export function SignInLinkScreen() {
  const { token } = useLocalSearchParams();
  return <LinkRedemption key={token} token={token} />;
}
