import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel, Text } from '../../../components/ui';
import { formatShortDate } from '../../../lib/dates';
import { openAttendance } from '../../occurrences/routes';

/** Links to the attendance sheets of those `occurrences` that have none saved, latest first. */
export function UnmarkedSection({ occurrences }) {
  const { t } = useTranslation('attendance');
  const unmarked = occurrences.filter(({ isAttendanceMissing }) => isAttendanceMissing).reverse();
  if (unmarked.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('analytics.unmarked')}</SectionLabel>
      <ListCard>
        {unmarked.map(({ id, title, localStartsAt }) => (
          <ListRow
            key={id}
            icon="check-square"
            title={t('titleWithDate', { title, date: formatShortDate(localStartsAt) })}
            subtitle={t('markAttendance')}
            onPress={() => openAttendance(id)}
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="secondary" className="px-1">
        {t('analytics.unmarkedHint', { count: unmarked.length })}
      </Text>
    </>
  );
}
