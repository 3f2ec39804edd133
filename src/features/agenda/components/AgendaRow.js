import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Text } from '../../../components/ui';
import { formatEndTime, formatTime, formatZoneLabel, isSameDay } from '../../../lib/dates';
import { AnswerBadge } from '../../occurrences/components/AnswerBadge';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { StatusChip } from '../../occurrences/components/StatusChip';
import { formatInlineRosterLabel, joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';
import { useIsLive } from '../../occurrences/timing';

export const AgendaRow = memo(function AgendaRow({ occurrence, isPinned, isPrimary }) {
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
          formatInlineRosterLabel(occurrence),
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
        badges={
          hasButtons ? (
            <StatusChip key={id} status={status} />
          ) : (
            <AnswerBadge occurrence={occurrence} />
          )
        }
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
          <AnswerControl occurrence={occurrence} size="small" isPrimary={isPrimary} />
        </View>
      )}
    </>
  );
});
