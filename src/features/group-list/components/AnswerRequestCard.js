import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DateTile, Text, Touchable, useIsLargeText } from '../../../components/ui';
import { formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { RosterLabel } from '../../occurrences/components/RosterLabel';
import { RosterProgress } from '../../occurrences/components/RosterProgress';
import { formatRosterSummary, formatStartTime, joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';
import { formatDecisionHint } from '../../occurrences/shortfall';
import { SubstituteRequestButton } from './SubstituteRequestButton';

function Captions({ occurrence, dropoutNames = [], showGroupName }) {
  const { t } = useTranslation('shortfalls');
  const [name, ...otherNames] = dropoutNames;
  const lines = [
    showGroupName && occurrence.groupName,
    name ? t('dropouts', { name, count: otherNames.length }) : formatRosterSummary(occurrence),
    formatDecisionHint(occurrence),
  ];
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="caption" tone="secondary" className="text-left">
      {line}
    </Text>
  ));
}

/**
 * Asks for an answer to one occurrence, and shows the answer once it is given. With `shortfall`,
 * a `ShortfallView`, it also names the dropouts and offers the substitute request.
 */
export function AnswerRequestCard({ occurrence, shortfall, showAnswer, showGroupName }) {
  const isLargeText = useIsLargeText();
  const { id, title, localStartsAt } = occurrence;
  const captions = (
    <Captions
      occurrence={occurrence}
      dropoutNames={shortfall?.dropoutNames}
      showGroupName={showGroupName}
    />
  );

  return (
    <Card className="gap-3">
      <Touchable onPress={() => openOccurrence(id)}>
        <View className="flex-row items-center gap-2.5">
          <DateTile
            tone="soft"
            label={formatWeekday(localStartsAt, 'short')}
            day={getDayOfMonth(localStartsAt)}
          />
          <View className="flex-1">
            <Text variant="subheading">{joinParts([title, formatStartTime(occurrence)])}</Text>
            {!isLargeText && captions}
          </View>
          <RosterLabel occurrence={occurrence} />
        </View>
        {isLargeText && captions}
      </Touchable>
      <RosterProgress occurrence={occurrence} />
      {showAnswer && <AnswerControl occurrence={occurrence} />}
      {shortfall && (
        <SubstituteRequestButton occurrence={occurrence} request={shortfall.substituteRequest} />
      )}
    </Card>
  );
}
