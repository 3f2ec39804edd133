// Longer than a request, and than the wait for a missing version.
const RETENTION_MS = 60_000;

/**
 * One version of an occurrence, from a socket event or from the response to an RSVP.
 * @typedef {object} Change
 * @property {string} occurrenceId
 * @property {number} version
 * @property {object} fields Absolute values of occurrence fields.
 * @property {object[]} entries Changed roster rows.
 * @property {boolean} isComplete Whether `entries` has every row that this version changed.
 */

/** @returns {Change} */
export function createChangeFromEvent(event) {
  const { groupId, occurrenceId, version, entries, isAcceptingRsvps, ...fields } = event;
  return {
    occurrenceId,
    version,
    fields: { ...fields, canRsvp: isAcceptingRsvps },
    entries,
    isComplete: true,
  };
}

/** @returns {Change} */
export function createChangeFromResponse(occurrence, { id: userId, displayName, avatarUrl }) {
  const { id, version, myRsvp, roster, ...fields } = occurrence;
  const ownEntries = myRsvp ? [{ userId, displayName, avatarUrl, ...myRsvp }] : [];
  const entries = roster ?? ownEntries;
  return { occurrenceId: id, version, fields, entries, isComplete: roster !== undefined };
}

/**
 * The recent changes of occurrences, which arrive in any order and may repeat. The `version` of a
 * cached occurrence is the one up to which no change is missing, and all later changes are
 * replayed on it in order. That covers a late event and a late response alike.
 */
export class ChangeLog {
  /** @type {(Change & { receivedAt: number })[]} In ascending order of `version`. */
  changes = [];

  /** `userId` is the signed-in user, whose row is also `myRsvp`. */
  constructor(userId) {
    this.userId = userId;
  }

  add(change) {
    const now = Date.now();
    this.changes = [...this.changes, { ...change, receivedAt: now }]
      .filter(({ receivedAt }) => now - receivedAt < RETENTION_MS)
      .sort((left, right) => left.version - right.version);
  }

  getChangesAfter = ({ id, version }) =>
    this.changes.filter((change) => change.occurrenceId === id && change.version > version);

  isOutdated = (occurrence) => this.getChangesAfter(occurrence).length > 0;

  /**
   * Returns the roster `rows` of `occurrence`. Unchanged rows keep their index and identity.
   * A row keeps its `displayName`: the entry made from a response has the account's name, which
   * lacks the group's suffix.
   */
  applyToRows = (occurrence, rows) => {
    const entries = this.getChangesAfter(occurrence).flatMap((change) => change.entries);
    const rowByUserId = new Map(rows.map((row) => [row.userId, row]));
    for (const entry of entries) {
      const { displayName } = rowByUserId.get(entry.userId) ?? entry;
      rowByUserId.set(entry.userId, { ...entry, displayName });
    }
    return [...rowByUserId.values()];
  };

  applyToOccurrence = (occurrence) => {
    if (!this.isOutdated(occurrence)) return occurrence;
    const result = { ...occurrence };
    for (const { version, fields, entries, isComplete } of this.getChangesAfter(occurrence)) {
      const ownEntry = entries.find(({ userId }) => userId === this.userId);
      Object.assign(result, fields, ownEntry && { myRsvp: convertToRsvp(ownEntry) });
      if (isComplete && version === result.version + 1) result.version = version;
    }
    result.canRsvp &&= !result.isReadOnly;
    result.roster &&= this.applyToRows(occurrence, occurrence.roster);
    return result;
  };
}

const convertToRsvp = ({ userId, displayName, avatarUrl, ...rsvp }) => (rsvp.answer ? rsvp : null);
