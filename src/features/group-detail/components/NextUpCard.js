import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, selectTitleVariant, Text, Touchable, useIsLargeText } from '../../../components/ui';
import { formatDay } from '../../../lib/dates';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { AttendeeStack } from '../../occurrences/components/AttendeeStack';
import { RosterLabel } from '../../occurrences/components/RosterLabel';
import { StatusChip } from '../../occurrences/components/StatusChip';
import { formatRosterSummary, formatStartTime, joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';
import { formatDecisionHint } from '../../occurrences/shortfall';
import { useIsLive } from '../../occurrences/timing';

/** A group's next occurrence. `attendees` is a subset of its In roster entries. */
export function NextUpCard({ occurrence, attendees = [] }) {
  const { t } = useTranslation('occurrences');
  const isLargeText = useIsLargeText();
  const isLive = useIsLive(occurrence);

  return (
    <Card variant="accent" className="gap-3">
      <Touchable className="gap-3" onPress={() => openOccurrence(occurrence.id)}>
        <View className="gap-1.5">
          <Text variant="overline" tone="accent" className="text-left">
            {joinParts([
              t(isLive ? 'live' : 'nextUp'),
              formatDay(occurrence.localStartsAt),
              formatStartTime(occurrence),
            ])}
          </Text>
          <View className={isLargeText ? 'items-start gap-1.5' : 'flex-row items-center gap-2.5'}>
            <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
              <Text
                variant={selectTitleVariant(occurrence.title)}
                numberOfLines={3}
                className="text-left"
              >
                {occurrence.title}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={2} className="text-left">
                {occurrence.venueName}
              </Text>
            </View>
            <StatusChip
              key={occurrence.id}
              status={occurrence.status}
              isNotHeld={occurrence.isNotHeld}
              isOnFilledCard
            />
          </View>
        </View>
        <View className="flex-row items-center gap-2.5">
          <AttendeeStack attendees={attendees} />
          <Text variant="caption" tone="secondary" className="flex-1">
            {joinParts([formatRosterSummary(occurrence), formatDecisionHint(occurrence)])}
          </Text>
          <RosterLabel occurrence={occurrence} />
        </View>
      </Touchable>
      <AnswerControl occurrence={occurrence} isOnAccent />
    </Card>
  );
}
