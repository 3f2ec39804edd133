import sortBy from 'lodash/sortBy';

// Longer than a request, and than the wait for a missing version.
const RETENTION_MS = 60_000;

/**
 * One version of an occurrence, from a socket event or from the response to an RSVP.
 * @typedef {object} Change
 * @property {string} occurrenceId
 * @property {number} version
 * @property {object} fields Absolute values of occurrence fields.
 * @property {object[]} entries Changed roster rows.
 * @property {number | null} previousVersion Null if `entries` can lack a row that changed.
 * @property {number[]} vacatedWaitlistPositions The waitlisted rows behind them move up.
 */

/** @returns {Change} */
export function createChangeFromEvent(event) {
  const { groupId, isAcceptingRsvps, ...values } = event;
  const { occurrenceId, version, previousVersion, entries, vacatedWaitlistPositions, ...fields } =
    values;
  return {
    occurrenceId,
    version,
    previousVersion,
    fields: { ...fields, canRsvp: isAcceptingRsvps },
    entries,
    vacatedWaitlistPositions,
  };
}

/** @returns {Change} */
export function createChangeFromResponse(occurrence, { id: userId, displayName, avatarUrl }) {
  const { id, version, myRsvp, roster, ...fields } = occurrence;
  const ownEntries = myRsvp ? [{ userId, displayName, avatarUrl, ...myRsvp }] : [];
  return {
    occurrenceId: id,
    version,
    previousVersion: roster ? version - 1 : null,
    fields,
    entries: roster ?? ownEntries,
    vacatedWaitlistPositions: [],
  };
}

/** A response's roster can be newer than its `version`, and is then renumbered twice. */
export function hasDuplicateWaitlistPosition({ roster = [] }) {
  const positions = roster.map((row) => row.waitlistPosition).filter(Boolean);
  return new Set(positions).size < positions.length;
}

/** Returns an RSVP or roster row with its waitlist position after `vacatedPositions` are filled. */
function renumberWaitlistEntry(rsvp, vacatedPositions) {
  const offset = vacatedPositions.filter((position) => position < rsvp?.waitlistPosition).length;
  return offset > 0 ? { ...rsvp, waitlistPosition: rsvp.waitlistPosition - offset } : rsvp;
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

  add(changes) {
    const now = Date.now();
    const retainedChanges = this.changes.filter(
      ({ receivedAt }) => now - receivedAt < RETENTION_MS,
    );
    const newChanges = changes.map((change) => ({ ...change, receivedAt: now }));
    // Within a version, an event that renumbers the waitlist precedes a response's final positions.
    this.changes = sortBy([...retainedChanges, ...newChanges], ['version', 'previousVersion']);
  }

  getChangesAfter = ({ id, version }) =>
    this.changes.filter((change) => change.occurrenceId === id && change.version > version);

  isOutdated = (occurrence) => this.getChangesAfter(occurrence).length > 0;

  /**
   * Returns the changes after `occurrence`, each with the `contiguousVersion` that it leads to.
   * Renumbering is not idempotent, so only the replay that advances the version applies it.
   */
  listReplaySteps(occurrence) {
    let contiguousVersion = occurrence.version;
    return this.getChangesAfter(occurrence).map((change) => {
      if (change.previousVersion !== contiguousVersion) {
        return { ...change, contiguousVersion, vacatedWaitlistPositions: [] };
      }
      contiguousVersion = change.version;
      return { ...change, contiguousVersion };
    });
  }

  /**
   * Returns the roster `rows` of `occurrence`. Unchanged rows keep their index and identity.
   * A row keeps its `displayName`: the entry made from a response has the account's name, which
   * lacks the group's suffix.
   */
  applyToRows = (occurrence, rows) => {
    const rowByUserId = new Map(rows.map((row) => [row.userId, row]));
    for (const { entries, vacatedWaitlistPositions } of this.listReplaySteps(occurrence)) {
      if (vacatedWaitlistPositions.length > 0) {
        rowByUserId.forEach((row, userId) =>
          rowByUserId.set(userId, renumberWaitlistEntry(row, vacatedWaitlistPositions)),
        );
      }
      for (const entry of entries) {
        const { displayName } = rowByUserId.get(entry.userId) ?? entry;
        rowByUserId.set(entry.userId, { ...entry, displayName });
      }
    }
    return [...rowByUserId.values()];
  };

  applyToOccurrence = (occurrence) => {
    if (!this.isOutdated(occurrence)) return occurrence;
    const result = { ...occurrence };
    for (const step of this.listReplaySteps(occurrence)) {
      const ownEntry = step.entries.find(({ userId }) => userId === this.userId);
      const myRsvp = ownEntry
        ? convertToRsvp(ownEntry)
        : renumberWaitlistEntry(result.myRsvp, step.vacatedWaitlistPositions);
      Object.assign(result, step.fields, { myRsvp, version: step.contiguousVersion });
    }
    result.canRsvp &&= !result.isReadOnly;
    result.roster &&= this.applyToRows(occurrence, occurrence.roster);
    return result;
  };
}

const convertToRsvp = ({ userId, displayName, avatarUrl, ...rsvp }) => (rsvp.answer ? rsvp : null);
