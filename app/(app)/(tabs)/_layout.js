import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../../../src/components/ui';
import { useTotalUnreadCount } from '../../../src/features/chat/unread-counts';

export default function TabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useTotalUnreadCount();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="index"
        options={{ title: t('tabs.index'), tabBarIconName: 'users', tabBarBadge: unreadCount }}
      />
      <Tabs.Screen
        name="agenda"
        options={{ title: t('tabs.agenda'), tabBarIconName: 'calendar' }}
      />
      <Tabs.Screen
        name="settings"
        options={{ title: t('tabs.settings'), tabBarIconName: 'settings' }}
      />
    </Tabs>
  );
}
