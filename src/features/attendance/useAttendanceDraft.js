import { useState } from 'react';

// An unsaved sheet starts as attended, so that a careless save flags nobody.
const getInitialValue = (entry) => entry.attended ?? true;

/** Keeps the admin's marks apart from `entries`, so that a refetch does not discard them. */
export function useAttendanceDraft(entries) {
  const [attendedByUserId, setAttendedByUserId] = useState({});
  const isAttended = (entry) => attendedByUserId[entry.userId] ?? getInitialValue(entry);

  return {
    isAttended,
    attendedCount: entries.filter(isAttended).length,
    isDirty: entries.some((entry) => isAttended(entry) !== getInitialValue(entry)),
    getRecords: () =>
      entries.map((entry) => ({ userId: entry.userId, attended: isAttended(entry) })),
    toggleEntry: (entry) =>
      setAttendedByUserId((values) => ({ ...values, [entry.userId]: !isAttended(entry) })),
    markAll: (attended) =>
      setAttendedByUserId(Object.fromEntries(entries.map(({ userId }) => [userId, attended]))),
  };
}
