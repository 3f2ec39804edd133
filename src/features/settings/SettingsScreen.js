import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ListCard, ScrollScreen, SectionLabel } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { AccountSection } from '../account/components/AccountSection';
import { ProfileHeader } from '../account/components/ProfileHeader';
import { BlockedUsersRow } from '../chat';
import { preferencesQueryOptions, updatePreference } from '../notifications/api';
import { PreferencesSection } from '../notifications/components/PreferencesSection';
import { useNotificationSwitches } from '../notifications/useNotificationSwitches';
import { PremiumSection } from '../premium/components/PremiumSection';
import { AppearanceSection } from './components/AppearanceSection';
import { SignOutButton } from './components/SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { refreshUser } = useSession();
  const preferences = useNotificationSwitches(preferencesQueryOptions, updatePreference);
  useRefetchWhileVisible(preferences.query);

  const refreshScreen = () => Promise.all([refreshUser(), preferences.query.refetch()]);

  return (
    <ScrollScreen hasTabBar onRefresh={refreshScreen}>
      <ProfileHeader />
      <OfflineBanner query={preferences.query} />
      <AppearanceSection />
      <PreferencesSection preferences={preferences} />
      <PremiumSection />
      <SectionLabel>{t('chat')}</SectionLabel>
      <ListCard>
        <BlockedUsersRow />
      </ListCard>
      <AccountSection />
      <SignOutButton />
    </ScrollScreen>
  );
}
