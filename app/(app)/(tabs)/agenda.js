import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScrollScreen } from '../../../src/components/ui';

export default function AgendaScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen hasTabBar header={<ScreenHeader title={t('tabs.agenda')} showBack={false} />} />
  );
}
