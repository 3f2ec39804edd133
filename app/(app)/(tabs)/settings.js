import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScrollScreen } from '../../../src/components/ui';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen hasTabBar header={<ScreenHeader title={t('tabs.settings')} showBack={false} />} />
  );
}
