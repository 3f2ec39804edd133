import { useTranslation } from 'react-i18next';

import { ProgressBar, Text } from '../../../components/ui';
import { UserRow } from '../../members/components/UserRow';

export function RateRow({ member }) {
  const { t } = useTranslation('attendance');
  const { attendedCount, occurrenceCount } = member.attendanceRate;
  const percentage = Math.round((100 * attendedCount) / occurrenceCount);

  return (
    <UserRow
      user={member}
      trailing={
        <Text variant="subheading" tabular className="min-w-12 text-right">
          {t('analytics.percentage', { percentage })}
        </Text>
      }
    >
      <ProgressBar
        // A recycled row must not animate from the previous member's value.
        key={member.userId}
        continuous
        value={attendedCount}
        max={occurrenceCount}
        label={t('members:attendanceRate', member.attendanceRate)}
        className="mt-1"
      />
    </UserRow>
  );
}
