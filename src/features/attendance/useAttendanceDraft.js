import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';

import { buildBaseValues } from '../../api/base-values';

// An unsaved roster entry defaults to attended, so that an unedited save flags no member.
const getInitialValue = (entry) => entry.attended ?? !entry.isUnlisted;

const mapByUserId = (entries, getValue) =>
  Object.fromEntries(entries.map((entry) => [entry.userId, getValue(entry)]));

/** Keeps the admin's marks apart from `storedEntries`, so that a refetch does not discard them. */
export function useAttendanceDraft(storedEntries) {
  const [addedEntries, setAddedEntries] = useState([]);
  const entries = useMemo(
    () => uniqBy([...storedEntries, ...addedEntries], 'userId'),
    [storedEntries, addedEntries],
  );
  const rosterEntries = entries.filter(({ isUnlisted }) => !isUnlisted);
  const [attendedByUserId, setAttendedByUserId] = useState({});
  const [guestsByUserId, setGuestsByUserId] = useState({});
  // The stored value of each marked entry when the admin last saw it.
  const [baseByUserId, setBaseByUserId] = useState({});
  const [unacknowledgedValues, setUnacknowledgedValues] = useState({});
  const [conflictingUserIds, setConflictingUserIds] = useState([]);
  const isAttended = (entry) => attendedByUserId[entry.userId] ?? getInitialValue(entry);
  const getGuests = (entry) => guestsByUserId[entry.userId] ?? entry.guests;
  const conflictingEntries = entries.filter(({ userId }) => conflictingUserIds.includes(userId));

  function markEntries(markedEntries, attended) {
    setAttendedByUserId((values) => ({ ...values, ...mapByUserId(markedEntries, () => attended) }));
    setBaseByUserId((values) => ({
      ...mapByUserId(markedEntries, (entry) => entry.attended),
      ...values,
    }));
  }

  function addMember({ userId, displayName, avatarUrl }) {
    const entry = { userId, displayName, avatarUrl, guests: 0, attended: null, isUnlisted: true };
    setAddedEntries((previousEntries) => [...previousEntries, entry]);
    markEntries([entry], true);
  }

  function buildRequest() {
    // An unlisted attendance is only added or removed, so a mark on one needs no precondition.
    const markedUnlistedIds = entries
      .filter(({ userId, isUnlisted }) => isUnlisted && userId in attendedByUserId)
      .map(({ userId }) => userId);
    const baseValues = omit(
      { ...mapByUserId(entries, (entry) => entry.attended), ...baseByUserId },
      markedUnlistedIds,
    );
    return {
      records: entries.map((entry) => ({
        userId: entry.userId,
        attended: isAttended(entry),
        // Undefined unless edited, so that the server keeps another admin's newer value.
        guests: guestsByUserId[entry.userId],
      })),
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
    entries,
    isAttended,
    getGuests,
    attendedCount: entries.filter(isAttended).length,
    noShowCount: rosterEntries.filter((entry) => !isAttended(entry)).length,
    isDirty: entries.some(
      (entry) => isAttended(entry) !== getInitialValue(entry) || getGuests(entry) !== entry.guests,
    ),
    conflictingEntries,
    addMember,
    buildRequest,
    handleSaveError,
    acceptNewerValues,
    toggleEntry: (entry) => markEntries([entry], !isAttended(entry)),
    setGuests: ({ userId }, guests) =>
      setGuestsByUserId((values) => ({ ...values, [userId]: guests })),
    markRoster: (attended) => markEntries(rosterEntries, attended),
  };
}
