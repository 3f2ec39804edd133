import { computeRosterSize } from './roster';

/** Predicts the stored RSVP. The server keeps omitted fields while the answer is the same. */
export function predictRsvp(
  { myRsvp, remainingCapacity, waitlistCount },
  { rsvp, queuedAt, isDelayed },
) {
  const retainedRsvp = myRsvp?.answer === rsvp.answer ? myRsvp : null;
  const guests = rsvp.answer === 'in' ? (rsvp.guests ?? retainedRsvp?.guests ?? 0) : 0;
  const joinsWaitlist =
    !retainedRsvp && rsvp.answer === 'in' && 1 + guests > (remainingCapacity ?? Infinity);
  return {
    answer: rsvp.answer,
    guests,
    note: rsvp.note ?? retainedRsvp?.note ?? '',
    waitlistPosition: joinsWaitlist ? waitlistCount + 1 : (retainedRsvp?.waitlistPosition ?? null),
    isAnsweredByAdmin: false,
    isAutomatic: false,
    firstAnsweredAt: retainedRsvp?.firstAnsweredAt ?? null,
    updatedAt: retainedRsvp?.updatedAt ?? new Date(queuedAt).toISOString(),
    isPending: true,
    isDelayed,
  };
}

/** The status is not predicted: only the server confirms an occurrence. */
function overlayEntry(occurrence, entry) {
  const { rosterCount, remainingCapacity, roster } = occurrence;
  const myRsvp = predictRsvp(occurrence, entry);
  const addedCount = Math.min(
    computeRosterSize(myRsvp) - computeRosterSize(occurrence.myRsvp),
    remainingCapacity ?? Infinity,
  );
  return {
    ...occurrence,
    myRsvp,
    rosterCount: rosterCount + addedCount,
    remainingCapacity: remainingCapacity === null ? null : remainingCapacity - addedCount,
    ...(roster && {
      roster: roster.map((row) => (row.userId === entry.userId ? { ...row, ...myRsvp } : row)),
    }),
  };
}

/**
 * Returns `occurrence` as expected after delivery of the queue's `entries`. The cache keeps the
 * server's data, so removing a refused entry restores the previous answer.
 */
export const overlayPendingRsvps = (occurrence, entries) =>
  entries
    .filter(({ occurrenceId }) => occurrenceId === occurrence.id)
    .reduce(overlayEntry, occurrence);
