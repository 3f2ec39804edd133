import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { Button, EmptyState, ScreenHeader, ScrollScreen } from '../../components/ui';
import { discardInvitation } from './acceptance';
import { useInvitationCard } from './api';
import { InvitationSignUp } from './components/InvitationSignUp';
import { InvitationSkeleton } from './components/InvitationSkeleton';

const openSignIn = () => router.dismissTo('/sign-in');

function closeInvitation() {
  discardInvitation();
  openSignIn();
}

function UnknownInvitation() {
  const { t } = useTranslation('invitations');

  useEffect(() => {
    discardInvitation();
  }, []);

  return (
    <EmptyState
      icon="link"
      title={t('invitation.unknownTitle')}
      message={t('invitation.unknownMessage')}
    >
      <Button label={t('signedOut.continue')} onPress={openSignIn} />
    </EmptyState>
  );
}

/** The link stays pending, so the invitation opens again after a sign-in or a restart. */
function UnloadedInvitation({ query }) {
  const { t } = useTranslation('invitations');

  return (
    <EmptyState
      icon={query.error.status === null ? 'wifi-off' : 'alert-circle'}
      title={t('signedOut.notLoaded')}
      message={getErrorMessage(query.error)}
    >
      <Button icon="refresh-cw" label={t('common:actions.retry')} onPress={() => query.refetch()} />
      <Button variant="secondary" label={t('signedOut.continue')} onPress={openSignIn} />
    </EmptyState>
  );
}

export function SignedOutInvitationScreen() {
  const { inviteCode } = useLocalSearchParams();
  const query = useInvitationCard(inviteCode);
  const isUnknown = query.error?.status === 404;

  if (query.data && !isUnknown) {
    return (
      <InvitationSignUp inviteCode={inviteCode} invitation={query.data} onClose={closeInvitation} />
    );
  }

  function renderStatus() {
    if (isUnknown) return <UnknownInvitation key={inviteCode} />;
    return query.isError ? <UnloadedInvitation query={query} /> : <InvitationSkeleton />;
  }

  return (
    <ScrollScreen header={<ScreenHeader backIcon="x" onBack={closeInvitation} />}>
      {renderStatus()}
    </ScrollScreen>
  );
}
