import { collectOccurrences, mapOccurrences } from './map-occurrences';
import { isAttending } from './roster';

/**
 * One version of an occurrence, from a socket event or from the response to an RSVP.
 * @typedef {object} Change
 * @property {string} occurrenceId
 * @property {number} version
 * @property {object} fields Absolute values of occurrence fields.
 * @property {object[]} entries The roster rows that changed.
 * @property {string} userId The signed-in user, whose row is also `myRsvp`.
 */

/** @returns {Change} */
export function createChangeFromEvent(event, userId) {
  const { groupId, occurrenceId, version, entries, isAcceptingRsvps, ...fields } = event;
  return {
    occurrenceId,
    version,
    fields: { ...fields, canRsvp: isAcceptingRsvps },
    entries,
    userId,
  };
}

/** @returns {Change} */
export function createChangeFromResponse(occurrence, user) {
  const { id, version, myRsvp, roster = [], ...fields } = occurrence;
  const { id: userId, displayName, avatarUrl } = user;
  const ownEntries = myRsvp ? [{ userId, displayName, avatarUrl, ...myRsvp }] : [];
  const entries = roster.length > 0 ? roster : ownEntries;
  return { occurrenceId: id, version, fields, entries, userId };
}

/** Replaces rows where they stand, so that the other rows keep their index and identity. */
function applyEntries(rows, { entries, version }) {
  const entriesByUserId = new Map(entries.map((entry) => [entry.userId, { ...entry, version }]));
  const knownUserIds = new Set(rows.map((row) => row.userId));
  const newRows = [...entriesByUserId.values()].filter(({ userId }) => !knownUserIds.has(userId));
  return rows
    .map((row) => (row.version > version ? row : (entriesByUserId.get(row.userId) ?? row)))
    .concat(newRows);
}

function getMyRsvpFields({ myRsvpVersion }, { entries, userId, version }) {
  const ownEntry = entries.find((entry) => entry.userId === userId);
  if (!ownEntry || myRsvpVersion > version) return {};
  const { userId: _userId, displayName, avatarUrl, ...myRsvp } = ownEntry;
  return { myRsvp: myRsvp.answer ? myRsvp : null, myRsvpVersion: version };
}

function computeMissingVersions({ version: cachedVersion, missingVersions = [] }, version) {
  const skippedVersions = Array.from(
    { length: Math.max(0, version - cachedVersion - 1) },
    (_, index) => cachedVersion + 1 + index,
  );
  return [...missingVersions, ...skippedVersions].filter((missing) => missing !== version);
}

const getFetchedVersion = (occurrence) => occurrence.fetchedVersion ?? occurrence.version;

const appliesTo = (change, occurrence) =>
  occurrence?.id === change.occurrenceId && change.version >= getFetchedVersion(occurrence);

/**
 * Changes arrive in any order and may repeat. A late one still delivers its rows, so each row
 * records the version that wrote it. The next fetch replaces this bookkeeping.
 */
function applyToOccurrence(occurrence, change) {
  if (!appliesTo(change, occurrence)) return occurrence;
  const { fields, version } = change;
  const canRsvp = fields.canRsvp && !(fields.isReadOnly ?? occurrence.isReadOnly);
  return {
    ...occurrence,
    ...(version >= occurrence.version && { ...fields, canRsvp, version }),
    ...(occurrence.roster && { roster: applyEntries(occurrence.roster, change) }),
    ...getMyRsvpFields(occurrence, change),
    fetchedVersion: getFetchedVersion(occurrence),
    missingVersions: computeMissingVersions(occurrence, version),
  };
}

/** A group carries a few In members of its first occurrence that is not cancelled. */
function applyToAttendees(group, change) {
  const nextOccurrence = group.occurrences.find(({ status }) => status !== 'cancelled');
  if (!appliesTo(change, nextOccurrence)) return group;
  const rows = applyEntries(group.nextOccurrenceAttendees, change);
  return { ...group, nextOccurrenceAttendees: rows.filter(isAttending) };
}

/** Returns the response `data` with `change` applied to every copy of its occurrence. */
export function applyChange(data, change) {
  const nextData = mapOccurrences(data, (occurrence) => applyToOccurrence(occurrence, change));
  return nextData?.nextOccurrenceAttendees ? applyToAttendees(nextData, change) : nextData;
}

/** Returns `nextData`, except for the occurrences of which `cachedData` has a newer version. */
export function keepNewerOccurrences(cachedData, nextData) {
  const cachedById = new Map(collectOccurrences(cachedData).map((cached) => [cached.id, cached]));
  return mapOccurrences(nextData, (occurrence) => {
    const cached = cachedById.get(occurrence.id);
    return cached?.version > occurrence.version ? cached : occurrence;
  });
}

export const hasVersionGap = (data) =>
  collectOccurrences(data).some(({ missingVersions }) => missingVersions?.length > 0);
