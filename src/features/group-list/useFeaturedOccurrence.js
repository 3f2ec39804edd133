import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useCurrentMinute } from '../../lib/useCurrentMinute';
import { needsAnswer } from '../occurrences/roster';
import { listCurrentOccurrences, startsToday } from './current-occurrences';

/**
 * Selects the occurrence at the top of Groups: the one of `shortfallItem`, today's, the first that
 * needs an answer, or the soonest. One that has asked for an answer stays pinned until the screen
 * loses focus, so that a second tap cannot answer a different occurrence.
 */
export function useFeaturedOccurrence(groupList, shortfallItem) {
  const isFocused = useIsFocused();
  const now = useCurrentMinute();
  const [pinnedId, setPinnedId] = useState(null);
  const occurrences = listCurrentOccurrences(groupList);
  const findById = (occurrenceId) => occurrences.find(({ id }) => id === occurrenceId);
  const firstUnanswered = occurrences.find(needsAnswer);

  const occurrence =
    findById(pinnedId) ??
    findById(shortfallItem?.occurrence.id) ??
    occurrences.find((item) => startsToday(item, now)) ??
    firstUnanswered ??
    occurrences[0];

  const isPinned = occurrence && (occurrence.id === pinnedId || needsAnswer(occurrence));
  const nextPinnedId = isFocused && isPinned ? occurrence.id : null;
  if (nextPinnedId !== pinnedId) setPinnedId(nextPinnedId);

  return { occurrence, isPinned, firstUnanswered, pinOccurrence: setPinnedId };
}
