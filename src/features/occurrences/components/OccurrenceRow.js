import { memo } from 'react';

import { DateTile, ListRow } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { formatMonth, formatShortDate, formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { formatInlineRosterLabel, formatStartTime, joinParts } from '../occurrence-text';
import { openOccurrence } from '../routes';
import { AnswerBadge, getAnswerState } from './AnswerBadge';

function formatCaption(occurrence, hasAnswerBadge) {
  const { status, localStartsAt, localRsvpOpensAt } = occurrence;
  const start = `${formatWeekday(localStartsAt, 'short')} ${formatStartTime(occurrence)}`;
  const summary = joinParts([start, formatInlineRosterLabel(occurrence)]);
  if (status !== 'scheduled') {
    return joinParts([summary, hasAnswerBadge && i18n.t(`occurrences:status.${status}`)]);
  }
  const opening = i18n.t('occurrences:opens', { date: formatShortDate(localRsvpOpensAt) });
  // Beside the wide Scheduled chip, a single line would wrap within the date.
  return hasAnswerBadge ? joinParts([summary, opening]) : `${summary}\n${opening}`;
}

/** A row for ListCard or ListItem. `trailing` replaces the badge with the user's answer. */
export const OccurrenceRow = memo(function OccurrenceRow({ occurrence, trailing }) {
  const { id, title, localStartsAt } = occurrence;
  return (
    <ListRow
      title={title}
      subtitle={formatCaption(occurrence, !trailing && getAnswerState(occurrence) !== null)}
      leading={
        <DateTile label={formatMonth(localStartsAt, 'short')} day={getDayOfMonth(localStartsAt)} />
      }
      badges={trailing ?? <AnswerBadge occurrence={occurrence} />}
      onPress={() => openOccurrence(id)}
    />
  );
});
