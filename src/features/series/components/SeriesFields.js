import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ListCard } from '../../../components/ui';
import { DetailsCard } from './DetailsCard';
import { CapacityRow, EndDateRow, NumberRow, ReminderRow } from './RuleRows';
import { ScheduleCard } from './ScheduleCard';

export function SeriesFields({ groupId, timeZone, hasPreview = false }) {
  const { t } = useTranslation('series');
  const form = useFormContext();
  const [areOptionsVisible, setAreOptionsShown] = useState(() =>
    form.getValues(['capacity', 'endDate']).some((value) => value !== null),
  );

  return (
    <>
      <DetailsCard groupId={groupId} />
      <ScheduleCard groupId={groupId} timeZone={timeZone} hasPreview={hasPreview} />
      <ListCard>
        <NumberRow name="threshold" />
        <NumberRow name="rsvpLeadDays" />
        <ReminderRow />
      </ListCard>
      {areOptionsVisible ? (
        <ListCard>
          <CapacityRow />
          <EndDateRow />
        </ListCard>
      ) : (
        <Button
          variant="link"
          icon="plus"
          label={t('options.show')}
          onPress={() => setAreOptionsShown(true)}
        />
      )}
    </>
  );
}
