import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { Button, EmptyState, ScreenHeader, ScrollScreen } from '../../components/ui';
import { useIsAccepted } from './acceptance';
import { isUnknownCode, useInvitation } from './api';
import { InvitationActions } from './components/InvitationActions';
import { InvitationDetails } from './components/InvitationDetails';
import { InvitationSkeleton } from './components/InvitationSkeleton';

const REFUSAL_CODES = ['removed_from_group', 'limit_reached'];

function RefusedInvitation({ error }) {
  const { t } = useTranslation('invitations', { keyPrefix: 'invitation' });
  const message = isUnknownCode(error) ? t('unknownMessage') : getErrorMessage(error);
  return (
    <EmptyState icon="link" title={t('unknownTitle')} message={message}>
      <Button label={t('enterCode')} onPress={() => router.replace('/join')} />
    </EmptyState>
  );
}

export function InvitationScreen() {
  const { t } = useTranslation('invitations');
  const { inviteCode } = useLocalSearchParams();
  const query = useInvitation(inviteCode);
  const isAccepted = useIsAccepted(inviteCode);
  const isRefused = isUnknownCode(query.error) || REFUSAL_CODES.includes(query.error?.code);
  const invitation = isRefused ? undefined : query.data;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('invitation.title')} />}
      footer={
        invitation && (
          <InvitationActions
            key={inviteCode}
            inviteCode={inviteCode}
            invitation={invitation}
            isAccepted={isAccepted}
          />
        )
      }
      onRefresh={isUnknownCode(query.error) ? undefined : query.refetch}
    >
      <OfflineBanner />
      {isRefused ? (
        <RefusedInvitation error={query.error} />
      ) : (
        <QueryContent query={query} skeleton={<InvitationSkeleton />}>
          {() => <InvitationDetails invitation={invitation} />}
        </QueryContent>
      )}
    </ScrollScreen>
  );
}
