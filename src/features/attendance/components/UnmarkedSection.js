import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel, Text } from '../../../components/ui';
import { formatShortDate } from '../../../lib/dates';
import { openAttendance } from '../../occurrences/routes';

/** Links to the attendance sheets of `occurrences`, latest first. */
function SheetLinks({ occurrences, label, icon, subtitle, hint }) {
  const { t } = useTranslation('attendance');
  if (occurrences.length === 0) return null;

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListCard>
        {[...occurrences].reverse().map(({ id, title, localStartsAt }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t('titleWithDate', { title, date: formatShortDate(localStartsAt) })}
            subtitle={subtitle}
            onPress={() => openAttendance(id)}
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="secondary" className="px-1">
        {hint}
      </Text>
    </>
  );
}

/** Lists the `occurrences` that count as 0 in the average. */
export function UnmarkedSection({ occurrences }) {
  const { t } = useTranslation('attendance');
  const unmarked = occurrences.filter(({ isAttendanceMissing }) => isAttendanceMissing);
  const unattended = occurrences.filter(
    ({ isAttendanceMissing, attendedCount }) => !isAttendanceMissing && attendedCount === 0,
  );

  return (
    <>
      <SheetLinks
        occurrences={unmarked}
        label={t('analytics.unmarked')}
        icon="check-square"
        subtitle={t('markAttendance')}
        hint={t('analytics.unmarkedHint', { count: unmarked.length })}
      />
      <SheetLinks
        occurrences={unattended}
        label={t('analytics.unattended')}
        icon="help-circle"
        subtitle={t('analytics.unattendedQuestion')}
        hint={t('analytics.unattendedHint', { count: unattended.length })}
      />
    </>
  );
}
