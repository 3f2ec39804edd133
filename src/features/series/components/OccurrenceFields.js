import { useTranslation } from 'react-i18next';

import { Card, FormTextField, ListCard } from '../../../components/ui';
import { formatZoneName } from '../../../lib/dates';
import { DetailsCard } from './DetailsCard';
import { MoreOptions } from './MoreOptions';
import { NumberRow, ReminderRow } from './RuleRows';
import { StartFields } from './StartFields';

/** The fields of one date. Lead times can be set only when it is created. */
export function OccurrenceFields({ groupId, timeZone, currency, hasLeadTimes = false }) {
  const { t } = useTranslation('series');
  return (
    <>
      <DetailsCard groupId={groupId} />
      <Card className="gap-3">
        <StartFields
          dateName="localDate"
          timeZone={timeZone}
          hint={t('fields.zone', { zone: formatZoneName(timeZone) })}
        />
        <FormTextField
          name="note"
          label={t('fields.note')}
          placeholder={t('fields.notePlaceholder')}
          multiline
        />
      </Card>
      <ListCard>
        <NumberRow name="threshold" />
        {hasLeadTimes && <NumberRow name="rsvpLeadDays" />}
        {hasLeadTimes && <ReminderRow />}
      </ListCard>
      <MoreOptions currency={currency} />
    </>
  );
}
