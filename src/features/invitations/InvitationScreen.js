import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  EmptyState,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useInvitation } from './api';
import { InvitationActions } from './components/InvitationActions';
import { InvitationDetails } from './components/InvitationDetails';

function InvitationSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-56 rounded-header" />
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}

function UnknownInvitation() {
  const { t } = useTranslation('invitations', { keyPrefix: 'invitation' });
  return (
    <EmptyState icon="link" title={t('unknownTitle')} message={t('unknownMessage')}>
      <Button label={t('enterCode')} onPress={() => router.replace('/join')} />
    </EmptyState>
  );
}

export function InvitationScreen() {
  const { t } = useTranslation('invitations');
  const { inviteCode } = useLocalSearchParams();
  const query = useInvitation(inviteCode);
  const isUnknownCode = query.error?.code === 'unknown_invite_code';
  const invitation = isUnknownCode ? undefined : query.data;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('invitation.title')} />}
      footer={
        invitation && (
          <InvitationActions key={inviteCode} inviteCode={inviteCode} invitation={invitation} />
        )
      }
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      {isUnknownCode ? (
        <UnknownInvitation />
      ) : (
        <QueryContent query={query} skeleton={<InvitationSkeleton />}>
          {() => <InvitationDetails invitation={invitation} />}
        </QueryContent>
      )}
    </ScrollScreen>
  );
}
