import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DateTile, Text, Touchable } from '../../../components/ui';
import { formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { RosterLabel } from '../../occurrences/components/RosterLabel';
import { RosterProgress } from '../../occurrences/components/RosterProgress';
import { formatRosterSummary, formatStartTime, joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';
import { formatDecisionHint } from '../../occurrences/shortfall';
import { SubstituteRequestButton } from './SubstituteRequestButton';

/**
 * Asks for an answer to one occurrence, and shows the answer once it is given. With `shortfall`,
 * a `ShortfallView`, it also names the dropouts and offers the substitute request.
 */
export function AnswerRequestCard({ occurrence, shortfall, showAnswer, showGroupName }) {
  const { t } = useTranslation('shortfalls');
  const [dropoutName, ...otherDropoutNames] = shortfall?.dropoutNames ?? [];
  const summary = dropoutName
    ? t('dropouts', { name: dropoutName, count: otherDropoutNames.length })
    : formatRosterSummary(occurrence);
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
            {joinParts([summary, formatDecisionHint(occurrence)])}
          </Text>
        </View>
        <RosterLabel occurrence={occurrence} />
      </Touchable>
      <RosterProgress occurrence={occurrence} />
      {showAnswer && <AnswerControl occurrence={occurrence} />}
      {shortfall && (
        <SubstituteRequestButton occurrence={occurrence} request={shortfall.substituteRequest} />
      )}
    </Card>
  );
}
