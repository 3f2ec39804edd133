import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, selectTitleVariant, Text, Touchable } from '../../../components/ui';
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
  const isLive = useIsLive(occurrence);

  return (
    <Card variant="accent" className="gap-3">
      <Touchable className="gap-3" onPress={() => openOccurrence(occurrence.id)}>
        <View>
          <View className="mb-1.5 flex-row flex-wrap items-center justify-between gap-x-2.5 gap-y-1">
            <Text variant="overline" tone="accent" tabular className="shrink text-left">
              {joinParts([
                t(isLive ? 'live' : 'nextUp'),
                formatDay(occurrence.localStartsAt),
                formatStartTime(occurrence),
              ])}
            </Text>
            <StatusChip
              key={occurrence.id}
              status={occurrence.status}
              isNotHeld={occurrence.isNotHeld}
              isOnFilledCard
            />
          </View>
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
