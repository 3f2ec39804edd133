import {
  applyChange,
  createChangeFromEvent,
  hasVersionGap,
  keepNewerOccurrences,
} from '../../../src/features/occurrences/changes';
import {
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildPage,
  buildRosterEntry,
  USER_ID,
} from '../../support/builders';

const buildOtherEntry = (answer) => buildRosterEntry({ userId: buildId(2), answer });
const buildOwnEntry = (answer) => buildRosterEntry({ answer });

const applyEvents = (data, ...events) =>
  events
    .map((event) => createChangeFromEvent(buildOccurrenceEvent(event), USER_ID))
    .reduce(applyChange, data);

const buildDetail = (overrides) =>
  buildOccurrenceDetail({ roster: [buildOwnEntry(null), buildOtherEntry(null)], ...overrides });

test('updates every copy of the occurrence in a response', () => {
  const groups = buildGroupList({
    items: [buildGroupCard({ nextOccurrence: buildOccurrence() })],
    openOccurrences: [buildOccurrence()],
  });

  const result = applyEvents(groups, { rosterCount: 10, status: 'confirmed' });

  const expected = { rosterCount: 10, status: 'confirmed', version: 2 };
  expect(result).toMatchObject({
    items: [{ nextOccurrence: expected }],
    openOccurrences: [expected],
  });
});

test('keeps the identity of other occurrences', () => {
  const page = buildPage([buildOccurrence(), buildOccurrence({ id: buildId(2) })]);

  expect(applyEvents(page, { rosterCount: 1 }).items[1]).toBe(page.items[1]);
});

test('keeps the identity of unchanged roster rows', () => {
  const detail = buildDetail();

  const result = applyEvents(detail, { entries: [buildOwnEntry('in')] });

  expect(result.roster[1]).toBe(detail.roster[1]);
});

test('takes myRsvp from the row of the signed-in user', () => {
  const result = applyEvents(buildOccurrence(), {
    entries: [buildOtherEntry('in'), buildOwnEntry('out')],
  });

  expect(result.myRsvp.answer).toBe('out');
});

test('ignores an event that is older than the fetched data', () => {
  const detail = buildDetail({ version: 5 });

  expect(applyEvents(detail, { version: 4, entries: [buildOwnEntry('in')] })).toBe(detail);
});

test('takes the row but not the count from a late event', () => {
  const result = applyEvents(
    buildDetail(),
    { version: 3, rosterCount: 2, entries: [buildOwnEntry('in')] },
    { version: 2, rosterCount: 1, entries: [buildOtherEntry('in')] },
  );

  expect(result).toMatchObject({ rosterCount: 2, roster: [{ answer: 'in' }, { answer: 'in' }] });
});

test('keeps a row that a newer event wrote', () => {
  const result = applyEvents(
    buildDetail(),
    { version: 3, entries: [buildOwnEntry('out')] },
    { version: 2, entries: [buildOwnEntry('in')] },
  );

  expect([result.myRsvp.answer, result.roster[0].answer]).toEqual(['out', 'out']);
});

test('keeps a read-only occurrence closed to answers', () => {
  const occurrence = buildOccurrence({ status: 'scheduled', isReadOnly: true });

  expect(applyEvents(occurrence, { status: 'open' }).canRsvp).toBe(false);
});

test('updates the attendees of the next occurrence of a group', () => {
  const group = buildGroupDetail({
    occurrences: [buildOccurrence()],
    nextOccurrenceAttendees: [buildOwnEntry('in')],
  });

  const result = applyEvents(group, { entries: [buildOwnEntry('out'), buildOtherEntry('in')] });

  expect(result.nextOccurrenceAttendees).toMatchObject([{ userId: buildId(2) }]);
});

test.each([
  [[2, 3], false],
  [[2, 2], false],
  [[3], true],
  [[3, 2], false],
  [[4, 2], true],
])('versions %j after version 1 leave a gap: %s', (versions, expected) => {
  const result = applyEvents(buildOccurrence(), ...versions.map((version) => ({ version })));

  expect(hasVersionGap(result)).toBe(expected);
});

test('keeps a cached occurrence that is newer than the one in a page', () => {
  const cachedPage = buildPage([buildOccurrence({ version: 3 })]);

  const result = keepNewerOccurrences(cachedPage, buildPage([buildOccurrence({ version: 2 })]));

  expect(result.items[0].version).toBe(3);
});
