import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { formatDay } from '../../../lib/dates';
import { joinParts } from '../../occurrences/occurrence-text';
import { needsAnswer } from '../../occurrences/roster';
import { AnswerRequestCard } from './AnswerRequestCard';

/** The result of `useFeaturedOccurrence` as a card, with a link to the next one to answer. */
export function AnswerRequestSection({ featured, shortfall, showGroupName }) {
  const { t } = useTranslation('groups');
  const { occurrence, isPinned, firstUnanswered, pinOccurrence } = featured;
  if (!occurrence) return null;

  return (
    <>
      <AnswerRequestCard
        key={occurrence.id}
        occurrence={occurrence}
        shortfall={shortfall}
        showAnswer={isPinned || !shortfall}
        showGroupName={showGroupName}
      />
      {firstUnanswered && !needsAnswer(occurrence) && (
        <ListCard>
          <ListRow
            icon="corner-down-right"
            title={t('list.nextRequest')}
            subtitle={joinParts([firstUnanswered.title, formatDay(firstUnanswered.localStartsAt)])}
            onPress={() => pinOccurrence(firstUnanswered.id)}
          />
        </ListCard>
      )}
    </>
  );
}
