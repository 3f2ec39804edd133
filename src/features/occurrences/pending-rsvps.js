import { mapOccurrences } from './map-occurrences';
import { isAttending } from './roster';

const countPeople = (rsvp) => (isAttending(rsvp) ? 1 + rsvp.guests : 0);

/** Predicts the stored RSVP. The server keeps omitted fields while the answer is the same. */
function predictRsvp({ myRsvp, remainingCapacity, waitlistCount }, { rsvp, queuedAt }) {
  const keptRsvp = myRsvp?.answer === rsvp.answer ? myRsvp : null;
  const guests = rsvp.answer === 'in' ? (rsvp.guests ?? keptRsvp?.guests ?? 0) : 0;
  const joinsWaitlist =
    !keptRsvp && rsvp.answer === 'in' && 1 + guests > (remainingCapacity ?? Infinity);
  return {
    answer: rsvp.answer,
    guests,
    note: rsvp.note ?? keptRsvp?.note ?? '',
    waitlistPosition: joinsWaitlist ? waitlistCount + 1 : (keptRsvp?.waitlistPosition ?? null),
    isAnsweredByAdmin: false,
    updatedAt: keptRsvp?.updatedAt ?? new Date(queuedAt).toISOString(),
    isPending: true,
  };
}

/** The status is not predicted: only the server says that an occurrence is confirmed. */
function overlayEntry(occurrence, entry, userId) {
  const { rosterCount, remainingCapacity, roster } = occurrence;
  const myRsvp = predictRsvp(occurrence, entry);
  const addedCount = Math.min(
    countPeople(myRsvp) - countPeople(occurrence.myRsvp),
    remainingCapacity ?? Infinity,
  );
  return {
    ...occurrence,
    myRsvp,
    rosterCount: rosterCount + addedCount,
    remainingCapacity: remainingCapacity === null ? null : remainingCapacity - addedCount,
    ...(roster && {
      roster: roster.map((row) => (row.userId === userId ? { ...row, ...myRsvp } : row)),
    }),
  };
}

/**
 * Returns `data` as it should look with the queue's `entries` delivered. The cache keeps the
 * server's data, so removing a refused entry is all it takes to restore the previous answer.
 */
export function overlayPendingRsvps(data, entries, userId) {
  return mapOccurrences(data, (occurrence) => {
    const entry = entries.find(({ occurrenceId }) => occurrenceId === occurrence.id);
    return entry ? overlayEntry(occurrence, entry, userId) : occurrence;
  });
}
