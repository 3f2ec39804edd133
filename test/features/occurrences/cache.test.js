import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../src/api/query-keys';
import { agendaShape } from '../../../src/features/agenda/api';
import {
  groupListShape,
  groupOccurrencesShape,
  groupShape,
} from '../../../src/features/groups/query-shapes';
import { occurrenceShape } from '../../../src/features/occurrences/api';
import { OccurrenceCache } from '../../../src/features/occurrences/cache';
import {
  createChangeFromEvent,
  createChangeFromResponse,
} from '../../../src/features/occurrences/change-log';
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
  buildRsvp,
  buildUser,
  GROUP_ID,
  OCCURRENCE_ID,
  USER_ID,
} from '../../support/builders';

const buildOtherEntry = (answer) => buildRosterEntry({ userId: buildId(2), answer });
const buildOwnEntry = (answer) => buildRosterEntry({ answer });

const SHAPES = [occurrenceShape, groupListShape, groupShape, groupOccurrencesShape, agendaShape];
const DETAIL_KEY = queryKeys.occurrence(OCCURRENCE_ID);

let queryClient;
let cache;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  cache = new OccurrenceCache(queryClient, SHAPES, USER_ID);
  cache.start();
});

const publishEvent = (event) =>
  cache.publishChange(createChangeFromEvent(buildOccurrenceEvent(event)));

/** Caches `data`, publishes `events`, and returns the resulting data. */
function applyEvents(queryKey, data, ...events) {
  queryClient.setQueryData(queryKey, data);
  events.forEach(publishEvent);
  return queryClient.getQueryData(queryKey);
}

const buildPages = (...occurrences) => ({ pages: [buildPage(occurrences)], pageParams: [null] });

const buildDetail = (overrides) =>
  buildOccurrenceDetail({ roster: [buildOwnEntry(null), buildOtherEntry(null)], ...overrides });

test('updates every copy of the occurrence in a response', () => {
  const groups = buildGroupList({
    items: [buildGroupCard({ nextOccurrence: buildOccurrence() })],
    openOccurrences: [buildOccurrence()],
  });

  const result = applyEvents(queryKeys.groups, groups, { rosterCount: 10, status: 'confirmed' });

  const expected = { rosterCount: 10, status: 'confirmed', version: 2 };
  expect(result).toMatchObject({
    items: [{ nextOccurrence: expected }],
    openOccurrences: [expected],
  });
});

test.each([
  ['the agenda', queryKeys.agenda],
  ['the pages of a group', queryKeys.groupOccurrences(GROUP_ID, { period: 'past' })],
])('updates %s and keeps the identity of other occurrences', (_, queryKey) => {
  const otherOccurrence = buildOccurrence({ id: buildId(2) });

  const { pages } = applyEvents(queryKey, buildPages(buildOccurrence(), otherOccurrence), {
    rosterCount: 1,
  });

  expect(pages[0].items[0].rosterCount).toBe(1);
  expect(pages[0].items[1]).toBe(otherOccurrence);
});

test('adds no field to the data of a version gap', () => {
  const detail = buildDetail();

  const result = applyEvents(DETAIL_KEY, detail, { version: 3, entries: [buildOwnEntry('in')] });

  expect(Object.keys(result)).toEqual(Object.keys(detail));
  expect(result.roster[0]).toEqual(buildOwnEntry('in'));
});

test('takes the other rows from an event whose version a response had delivered', () => {
  queryClient.setQueryData(DETAIL_KEY, buildDetail());
  const response = buildOccurrence({ version: 2, myRsvp: buildRsvp({ answer: 'out' }) });
  cache.publishChange(createChangeFromResponse(response, buildUser()));

  publishEvent({ version: 2, entries: [buildOwnEntry('out'), buildOtherEntry('in')] });

  expect(queryClient.getQueryData(DETAIL_KEY).roster).toMatchObject([
    { answer: 'out' },
    { answer: 'in' },
  ]);
});

test('keeps the suffix of the user’s name after a response without a roster', () => {
  const roster = [buildRosterEntry({ displayName: 'Sam #2' })];
  queryClient.setQueryData(DETAIL_KEY, buildDetail({ roster }));
  const response = buildOccurrence({ version: 2, myRsvp: buildRsvp({ answer: 'out' }) });

  cache.publishChange(createChangeFromResponse(response, buildUser({ displayName: 'Sam' })));

  expect(queryClient.getQueryData(DETAIL_KEY).roster).toMatchObject([
    { displayName: 'Sam #2', answer: 'out' },
  ]);
});

test('keeps the identity of unchanged roster rows', () => {
  const detail = buildDetail();

  const result = applyEvents(DETAIL_KEY, detail, { entries: [buildOwnEntry('in')] });

  expect(result.roster[1]).toBe(detail.roster[1]);
});

test('takes myRsvp from the row of the signed-in user', () => {
  const result = applyEvents(DETAIL_KEY, buildDetail(), {
    entries: [buildOtherEntry('in'), buildOwnEntry('out')],
  });

  expect(result.myRsvp.answer).toBe('out');
});

test('ignores an event that is older than the fetched data', () => {
  const detail = buildDetail({ version: 5 });

  expect(applyEvents(DETAIL_KEY, detail, { version: 4, entries: [buildOwnEntry('in')] })).toBe(
    detail,
  );
});

test('takes the row but not the count from a late event', () => {
  const result = applyEvents(
    DETAIL_KEY,
    buildDetail(),
    { version: 3, rosterCount: 2, entries: [buildOwnEntry('in')] },
    { version: 2, rosterCount: 1, entries: [buildOtherEntry('in')] },
  );

  expect(result).toMatchObject({ rosterCount: 2, roster: [{ answer: 'in' }, { answer: 'in' }] });
});

test('keeps a row that a newer event wrote', () => {
  const result = applyEvents(
    DETAIL_KEY,
    buildDetail(),
    { version: 3, entries: [buildOwnEntry('out')] },
    { version: 2, entries: [buildOwnEntry('in')] },
  );

  expect([result.myRsvp.answer, result.roster[0].answer]).toEqual(['out', 'out']);
});

test('keeps a read-only occurrence closed to answers', () => {
  const occurrence = buildDetail({ status: 'scheduled', isReadOnly: true });

  expect(applyEvents(DETAIL_KEY, occurrence, { status: 'open' }).canRsvp).toBe(false);
});

test('updates the attendees of the next occurrence of a group', () => {
  const group = buildGroupDetail({
    occurrences: [buildOccurrence()],
    nextOccurrenceAttendees: [buildOwnEntry('in')],
  });

  const result = applyEvents(queryKeys.group(GROUP_ID), group, {
    entries: [buildOwnEntry('out'), buildOtherEntry('in')],
  });

  expect(result.nextOccurrenceAttendees).toMatchObject([{ userId: buildId(2) }]);
});

test.each([
  [[2, 3], false],
  [[2, 2], false],
  [[3], true],
  [[3, 2], false],
  [[4, 2], true],
])('versions %j after version 1 leave a gap: %s', (versions, expected) => {
  applyEvents(DETAIL_KEY, buildDetail(), ...versions.map((version) => ({ version })));

  expect(cache.getQueries().some(cache.isOutdated)).toBe(expected);
});

test('keeps a change that arrives while the next page loads', async () => {
  queryClient.setQueryData(queryKeys.agenda, buildPages(buildOccurrence({ version: 2 })));
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: queryKeys.agenda,
    getNextPageParam: () => 'cursor',
    async queryFn() {
      publishEvent({ version: 3 });
      return buildPage([]);
    },
  });

  await observer.fetchNextPage();

  expect(queryClient.getQueryData(queryKeys.agenda).pages).toMatchObject([
    { items: [{ version: 3 }] },
    { items: [] },
  ]);
});
