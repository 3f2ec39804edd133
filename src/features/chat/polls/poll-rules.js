import xor from 'lodash/xor';

import { useHasPassed } from '../../../lib/useHasPassed';

export const isPollClosed = ({ result }) =>
  result.isClosed || Date.parse(result.closesAt) <= Date.now();

/** Like `isPollClosed`, and renders again at the deadline. */
export const useIsPollClosed = ({ result }) => useHasPassed(result.closesAt) || result.isClosed;

/** Returns the vote after a press on the option at `index`. A second press deselects it. */
export const toggleOption = (poll, selectedIndexes, index) =>
  poll.isMultipleChoice || selectedIndexes.includes(index)
    ? xor(selectedIndexes, [index])
    : [index];

/** Returns the counts, and the user's selection, as they will be once `pendingIndexes` is saved. */
export function computeTally({ result, myVote }, pendingIndexes) {
  const storedIndexes = myVote?.optionIndexes ?? [];
  const selectedIndexes = pendingIndexes ?? storedIndexes;
  return {
    selectedIndexes,
    voteCounts: result.voteCounts.map(
      (count, index) =>
        count + Number(selectedIndexes.includes(index)) - Number(storedIndexes.includes(index)),
    ),
    voterCount:
      result.voterCount + Math.sign(selectedIndexes.length) - Math.sign(storedIndexes.length),
  };
}

export const isUpcomingDate = ({ startsAt }) => Date.parse(startsAt) > Date.now();

/** Returns the indexes of the upcoming dates that have the most votes, and at least one. */
export function listLeadingDateIndexes(options, voteCounts) {
  const counts = options.map((option, index) => (isUpcomingDate(option) ? voteCounts[index] : 0));
  const maxCount = Math.max(1, ...counts);
  return counts.flatMap((count, index) => (count === maxCount ? [index] : []));
}
