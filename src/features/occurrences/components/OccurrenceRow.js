import { memo } from 'react';

import { DateTile, ListRow } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { formatMonth, formatShortDate, formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { formatInlineRosterLabel, formatStartTime, joinParts } from '../occurrence-text';
import { openOccurrence } from '../routes';
import { AnswerBadge, getAnswerState } from './AnswerBadge';

/** The caption has the status only if `showsAnswer` and an answer occupies the badge. */
function formatStatus(occurrence, showsAnswer) {
  const { status, localRsvpOpensAt } = occurrence;
  if (status === 'scheduled') {
    return i18n.t('occurrences:opens', { date: formatShortDate(localRsvpOpensAt) });
  }
  return showsAnswer && getAnswerState(occurrence) && i18n.t(`occurrences:status.${status}`);
}

const formatCaption = (occurrence, showsAnswer) =>
  joinParts([
    `${formatWeekday(occurrence.localStartsAt, 'short')} ${formatStartTime(occurrence)}`,
    formatInlineRosterLabel(occurrence),
    formatStatus(occurrence, showsAnswer),
  ]);

/** A row for ListCard or ListItem. `trailing` replaces the badge with the user's answer. */
export const OccurrenceRow = memo(function OccurrenceRow({ occurrence, trailing }) {
  const { id, title, localStartsAt } = occurrence;
  return (
    <ListRow
      title={title}
      subtitle={formatCaption(occurrence, !trailing)}
      leading={
        <DateTile label={formatMonth(localStartsAt, 'short')} day={getDayOfMonth(localStartsAt)} />
      }
      badges={trailing ?? <AnswerBadge occurrence={occurrence} />}
      onPress={() => openOccurrence(id)}
    />
  );
});
