import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { formatDay } from '../../../lib/dates';
import { joinParts } from '../../occurrences/occurrence-text';
import { needsAnswer } from '../../occurrences/roster';
import { AnswerRequestCard } from './AnswerRequestCard';

/**
 * Shows the first of the open `occurrences` that needs an answer, or else the soonest. The card
 * stays pinned after the tap, so that a second tap cannot answer a different occurrence.
 */
export function AnswerRequestSection({ occurrences, showGroupName }) {
  const { t } = useTranslation('groups');
  const isFocused = useIsFocused();
  const [pinnedId, setPinnedId] = useState(null);
  const firstUnanswered = occurrences.find(needsAnswer);
  const pinnedOccurrence = occurrences.find(({ id }) => id === pinnedId) ?? firstUnanswered;

  const nextPinnedId = isFocused && pinnedOccurrence ? pinnedOccurrence.id : null;
  if (nextPinnedId !== pinnedId) setPinnedId(nextPinnedId);

  const occurrence = pinnedOccurrence ?? occurrences[0];
  if (!occurrence) return null;

  return (
    <>
      <AnswerRequestCard
        key={occurrence.id}
        occurrence={occurrence}
        showGroupName={showGroupName}
      />
      {firstUnanswered && !needsAnswer(occurrence) && (
        <ListCard>
          <ListRow
            icon="corner-down-right"
            title={t('list.nextRequest')}
            subtitle={joinParts([firstUnanswered.title, formatDay(firstUnanswered.localStartsAt)])}
            onPress={() => setPinnedId(firstUnanswered.id)}
          />
        </ListCard>
      )}
    </>
  );
}
