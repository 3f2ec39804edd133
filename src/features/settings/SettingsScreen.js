import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { AccountSection } from '../account/components/AccountSection';
import { ProfileHeader } from '../account/components/ProfileHeader';
import { preferencesQueryOptions, updatePreference } from '../notifications/api';
import { PreferencesSection } from '../notifications/components/PreferencesSection';
import { useNotificationSwitches } from '../notifications/useNotificationSwitches';
import { PremiumSection } from '../premium/components/PremiumSection';
import { AppearanceSection } from './components/AppearanceSection';
import { SignOutButton } from './components/SignOutButton';

export function SettingsScreen() {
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
      <AccountSection />
      <SignOutButton />
    </ScrollScreen>
  );
}
