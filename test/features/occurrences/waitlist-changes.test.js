import {
  ChangeLog,
  createChangeFromEvent,
  createChangeFromResponse,
} from '../../../src/features/occurrences/change-log';
import {
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildRsvp,
} from '../../support';
import { buildMemberEntry } from './render-occurrence';

const USER = { id: buildId(4), displayName: 'Member 4', avatarUrl: null };

const buildInEntry = (number, waitlistPosition) =>
  buildMemberEntry(number, { answer: 'in', waitlistPosition });

const buildChange = (fields) => createChangeFromEvent(buildOccurrenceEvent(fields));

// Members 1 to 4 are waitlisted in that order. Member 1 is promoted, 5 joins, and 3 leaves.
const MY_RSVP = buildRsvp({ waitlistPosition: 4 });
const ROSTER = [1, 2, 3, 4].map((number) => buildInEntry(number, number));
const CHANGES = [
  buildChange({
    previousVersion: 1,
    version: 3,
    entries: [buildInEntry(1, null)],
    vacatedWaitlistPositions: [1],
  }),
  buildChange({ version: 4, entries: [buildInEntry(5, 4)] }),
  buildChange({
    previousVersion: 4,
    version: 6,
    entries: [buildMemberEntry(3, { answer: 'out' })],
    vacatedWaitlistPositions: [2],
  }),
];

function applyChanges(occurrence, changes) {
  const log = new ChangeLog(USER.id);
  return changes.reduce((result, change) => {
    log.add([change]);
    return log.applyToOccurrence(result);
  }, occurrence);
}

describe.each([
  [[0, 1, 2]],
  [[0, 2, 1]],
  [[1, 0, 2]],
  [[1, 2, 0]],
  [[2, 0, 1]],
  [[2, 1, 0]],
  [[2, 2, 0, 0, 1, 1]],
])('events in the order %j', (indexes) => {
  const changes = indexes.map((index) => CHANGES[index]);

  test('renumber the roster', () => {
    const detail = buildOccurrenceDetail({ myRsvp: MY_RSVP, roster: ROSTER });

    const { roster } = applyChanges(detail, changes);

    expect(roster.map((row) => row.waitlistPosition)).toEqual([null, 1, null, 2, 3]);
  });

  test('renumber myRsvp in a list, which has no roster', () => {
    const result = applyChanges(buildOccurrence({ myRsvp: MY_RSVP }), changes);

    expect(result).toMatchObject({ version: 6, myRsvp: { waitlistPosition: 2 } });
  });
});

test('an event does not renumber the position in an earlier response of its version', () => {
  const response = buildOccurrence({ version: 3, myRsvp: buildRsvp({ waitlistPosition: 3 }) });
  const changes = [createChangeFromResponse(response, USER), CHANGES[0]];

  const { myRsvp } = applyChanges(buildOccurrence({ myRsvp: MY_RSVP }), changes);

  expect(myRsvp.waitlistPosition).toBe(3);
});
