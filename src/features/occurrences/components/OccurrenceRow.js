import { memo } from 'react';

import { DateTile, ListRow } from '../../../components/ui';
import { formatMonth, formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { formatRsvpOpening, formatStartTime, joinParts } from '../occurrence-text';
import { formatRosterLabel } from '../roster';
import { openOccurrence } from '../routes';
import { StatusChip } from './StatusChip';

function formatCaption(occurrence) {
  const rosterLabel = formatRosterLabel(occurrence);
  if (occurrence.status === 'scheduled') {
    return joinParts([occurrence.threshold > 0 && rosterLabel, formatRsvpOpening(occurrence)]);
  }
  const weekday = formatWeekday(occurrence.localStartsAt, 'short');
  return joinParts([`${weekday} ${formatStartTime(occurrence)}`, rosterLabel]);
}

/** A row for ListCard or ListItem. `trailing` replaces the status chip. */
export const OccurrenceRow = memo(function OccurrenceRow({ occurrence, trailing }) {
  const { id, title, status, localStartsAt } = occurrence;
  return (
    <ListRow
      title={title}
      subtitle={formatCaption(occurrence)}
      leading={
        <DateTile label={formatMonth(localStartsAt, 'short')} day={getDayOfMonth(localStartsAt)} />
      }
      // The key keeps a recycled row from animating between the statuses of two occurrences.
      badges={trailing ?? <StatusChip key={id} status={status} isNotHeld={occurrence.isNotHeld} />}
      onPress={() => openOccurrence(id)}
    />
  );
});
