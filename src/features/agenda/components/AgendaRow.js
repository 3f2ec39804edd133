import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListRow, Text } from '../../../components/ui';
import { formatEndTime, formatTime, formatZoneLabel, isSameDay } from '../../../lib/dates';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { StatusChip } from '../../occurrences/components/StatusChip';
import { joinParts } from '../../occurrences/occurrence-text';
import { formatRosterLabel } from '../../occurrences/roster';
import { openOccurrence } from '../../occurrences/routes';
import { getListName } from '../../occurrences/rsvp-rules';
import { useIsLive } from '../../occurrences/timing';

const ANSWER_TONES = { in: 'accent', waitlist: 'soft', out: 'neutral' };

/** Renders the user's answer, or the status if there is none or the row's buttons show it. */
function AnswerBadge({ occurrence, hasButtons }) {
  const { t } = useTranslation('agenda');
  const { id, status, isNotHeld, myRsvp } = occurrence;
  if (hasButtons || !myRsvp || status === 'cancelled' || isNotHeld) {
    return <StatusChip key={id} status={status} isNotHeld={isNotHeld} />;
  }

  const listName = getListName(myRsvp);
  const label = t(`badges.${listName}`);
  return myRsvp.isPending ? (
    <Badge tone="warning" icon="clock" label={t('badges.pending', { answer: label })} />
  ) : (
    <Badge tone={ANSWER_TONES[listName]} label={label} />
  );
}

export const AgendaRow = memo(function AgendaRow({ occurrence, isPinned }) {
  const { t } = useTranslation('occurrences');
  const isLive = useIsLive(occurrence);
  const { id, title, groupName, status, localStartsAt, localEndsAt } = occurrence;
  const hasButtons = isPinned && occurrence.canRsvp;
  const endsOnStartDay = isSameDay(localStartsAt, localEndsAt);
  const endTime = formatEndTime(localStartsAt, localEndsAt);

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinParts([
          groupName,
          formatRosterLabel(occurrence),
          formatZoneLabel(occurrence),
        ])}
        leading={
          <View className="min-w-12 py-1">
            <Text variant="subheading" tabular maxFontSizeMultiplier={1.3}>
              {formatTime(localStartsAt)}
            </Text>
            {endsOnStartDay && (
              <Text variant="caption" tone="secondary" tabular maxFontSizeMultiplier={1.3}>
                {endTime}
              </Text>
            )}
          </View>
        }
        badges={<AnswerBadge occurrence={occurrence} hasButtons={hasButtons} />}
        onPress={() => openOccurrence(id)}
      >
        {!endsOnStartDay && (
          <Text variant="caption" tone="secondary">
            {t('agenda:until', { time: endTime })}
          </Text>
        )}
        {(isLive || status === 'confirmed') && (
          <Text variant="caption" weight="bold" tone="success">
            {t(isLive ? 'live' : 'summary.confirmed')}
          </Text>
        )}
      </ListRow>
      {hasButtons && (
        <View className="pb-4">
          <AnswerControl occurrence={occurrence} size="small" />
        </View>
      )}
    </>
  );
});
