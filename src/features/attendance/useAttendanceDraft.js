import pick from 'lodash/pick';
import { useState } from 'react';

import { buildBaseValues } from '../../api/base-values';

// An unsaved entry defaults to attended, so that an unedited save flags no member.
const getInitialValue = (entry) => entry.attended ?? true;

const mapByUserId = (entries, getValue) =>
  Object.fromEntries(entries.map((entry) => [entry.userId, getValue(entry)]));

/** Keeps the admin's marks apart from `entries`, so that a refetch does not discard them. */
export function useAttendanceDraft(entries) {
  const [attendedByUserId, setAttendedByUserId] = useState({});
  // The stored value of each marked entry when the admin last saw it.
  const [baseByUserId, setBaseByUserId] = useState({});
  const [unacknowledgedValues, setUnacknowledgedValues] = useState({});
  const [conflictingUserIds, setConflictingUserIds] = useState([]);
  const isAttended = (entry) => attendedByUserId[entry.userId] ?? getInitialValue(entry);
  const conflictingEntries = entries.filter(({ userId }) => conflictingUserIds.includes(userId));

  function markEntries(markedEntries, attended) {
    setAttendedByUserId((values) => ({ ...values, ...mapByUserId(markedEntries, () => attended) }));
    setBaseByUserId((values) => ({
      ...mapByUserId(markedEntries, (entry) => entry.attended),
      ...values,
    }));
  }

  function buildRequest() {
    const baseValues = { ...mapByUserId(entries, (entry) => entry.attended), ...baseByUserId };
    return {
      records: entries.map((entry) => ({ userId: entry.userId, attended: isAttended(entry) })),
      baseValues: buildBaseValues(baseValues, attendedByUserId, unacknowledgedValues),
    };
  }

  function handleSaveError(error) {
    if (error.isTransient) setUnacknowledgedValues(attendedByUserId);
    if (error.code !== 'edit_conflict') return;
    const { currentValues, conflictingFields } = error.details;
    setBaseByUserId((values) => ({ ...values, ...pick(currentValues, conflictingFields) }));
    setUnacknowledgedValues({});
    setConflictingUserIds(conflictingFields);
  }

  function acceptNewerValues() {
    setAttendedByUserId((values) => ({
      ...values,
      ...mapByUserId(conflictingEntries, (entry) => entry.attended),
    }));
    setConflictingUserIds([]);
  }

  return {
    isAttended,
    attendedCount: entries.filter(isAttended).length,
    isDirty: entries.some((entry) => isAttended(entry) !== getInitialValue(entry)),
    conflictingEntries,
    buildRequest,
    handleSaveError,
    acceptNewerValues,
    toggleEntry: (entry) => markEntries([entry], !isAttended(entry)),
    markAll: (attended) => markEntries(entries, attended),
  };
}
