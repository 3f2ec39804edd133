import { View } from 'react-native';

import { Card, DateTile, Text, Touchable } from '../../../components/ui';
import { formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { RosterLabel } from '../../occurrences/components/RosterLabel';
import { RosterProgress } from '../../occurrences/components/RosterProgress';
import { formatRosterSummary, formatStartTime, joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';

/** Asks for an answer to one occurrence, and shows the answer once it is given. */
export function AnswerRequestCard({ occurrence, showGroupName = false }) {
  const { id, title, groupName, localStartsAt } = occurrence;
  return (
    <Card className="gap-3">
      <Touchable className="flex-row items-center gap-2.5" onPress={() => openOccurrence(id)}>
        <DateTile
          tone="soft"
          label={formatWeekday(localStartsAt, 'short')}
          day={getDayOfMonth(localStartsAt)}
        />
        <View className="flex-1">
          <Text variant="subheading">{joinParts([title, formatStartTime(occurrence)])}</Text>
          {showGroupName && (
            <Text variant="caption" tone="secondary" numberOfLines={1} className="text-left">
              {groupName}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {formatRosterSummary(occurrence)}
          </Text>
        </View>
        <RosterLabel occurrence={occurrence} />
      </Touchable>
      <RosterProgress occurrence={occurrence} />
      <AnswerControl occurrence={occurrence} />
    </Card>
  );
}
