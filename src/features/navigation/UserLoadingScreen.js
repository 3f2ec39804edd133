import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { Button, ErrorState, ScrollScreen, SkeletonCard, SkeletonList } from '../../components/ui';
import { useSession } from '../../contexts/session';

/** Shown when a session token is stored but its user is not in the cache. */
export function UserLoadingScreen() {
  const { t } = useTranslation('app');
  const { userError, refreshUser, signOut } = useSession();

  return (
    <ScrollScreen>
      {userError ? (
        <>
          <ErrorState message={getErrorMessage(userError)} onRetry={() => refreshUser()} />
          <Button variant="link" label={t('signOut')} onPress={signOut} />
        </>
      ) : (
        <>
          <SkeletonCard />
          <SkeletonList />
        </>
      )}
    </ScrollScreen>
  );
}
