import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';

export function FlakyBadge() {
  const { t } = useTranslation('members');
  return <Badge tone="warning" icon="flag" label={t('badges.flaky')} />;
}
