import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../../components/ui';

export function RosterProgress({ occurrence: { rosterCount, threshold } }) {
  const { t } = useTranslation('occurrences');
  return (
    <ProgressBar
      value={rosterCount}
      max={threshold}
      label={t('progress', { rosterCount, threshold })}
    />
  );
}
