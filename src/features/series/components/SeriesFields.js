import { ListCard } from '../../../components/ui';
import { DetailsCard } from './DetailsCard';
import { MoreOptions } from './MoreOptions';
import { NumberRow, ReminderRow } from './RuleRows';
import { ScheduleCard } from './ScheduleCard';

export function SeriesFields({ groupId, timeZone, currency, hasPreview = false }) {
  return (
    <>
      <DetailsCard groupId={groupId} />
      <ScheduleCard groupId={groupId} timeZone={timeZone} hasPreview={hasPreview} />
      <ListCard>
        <NumberRow name="threshold" />
        <NumberRow name="rsvpLeadDays" />
        <ReminderRow />
      </ListCard>
      <MoreOptions currency={currency} />
    </>
  );
}
