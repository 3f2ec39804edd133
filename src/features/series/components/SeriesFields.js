import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard } from '../../../components/ui';
import { DetailsCard } from './DetailsCard';
import { CapacityRow, EndDateRow, NumberRow, ReminderRow } from './RuleRows';
import { ScheduleCard } from './ScheduleCard';

export function SeriesFields({ form, groupId, timeZone, hasPreview = false }) {
  const { t } = useTranslation('series');
  const { control } = form;
  const [areOptionsVisible, setAreOptionsShown] = useState(() =>
    form.getValues(['capacity', 'endDate']).some((value) => value !== null),
  );

  return (
    <>
      <DetailsCard control={control} groupId={groupId} />
      <ScheduleCard
        control={control}
        groupId={groupId}
        timeZone={timeZone}
        hasPreview={hasPreview}
      />
      <ListCard>
        <NumberRow control={control} name="threshold" />
        <NumberRow control={control} name="rsvpLeadDays" />
        <ReminderRow control={control} />
      </ListCard>
      {areOptionsVisible ? (
        <ListCard>
          <CapacityRow control={control} />
          <EndDateRow control={control} />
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
