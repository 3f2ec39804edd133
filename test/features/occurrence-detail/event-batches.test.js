import { screen } from '@testing-library/react-native';

import { advanceTime, buildOccurrenceEvent } from '../../support';
import {
  buildMemberEntry,
  DETAIL_ROUTE,
  renderOccurrenceScreen,
} from '../occurrences/render-occurrence';

const buildInEvent = (number) =>
  buildOccurrenceEvent({
    version: number + 1,
    rosterCount: number,
    entries: [buildMemberEntry(number, { answer: 'in' })],
  });

const buildWaitlist = () =>
  [1, 2].map((number) => buildMemberEntry(number, { answer: 'in', waitlistPosition: number }));

test('applies every event of a batch without a request', async () => {
  const app = await renderOccurrenceScreen({ roster: [] });
  const earlierEvents = [buildInEvent(1), buildInEvent(2)];

  await app.emitSocketEvent('rsvp.changed', { ...buildInEvent(3), earlierEvents });
  await advanceTime(5_000);

  expect(screen.getAllByText(/^Member \d$/)).toHaveLength(3);
  expect(app.server.getRequests(DETAIL_ROUTE)).toHaveLength(1);
});

test.each([
  ['does not refetch a roster that the event renumbers', [buildMemberEntry(1)], 1],
  ['refetches a roster that already had the positions after the event', [], 2],
])('%s', async (_, entries, expectedRequestCount) => {
  const app = await renderOccurrenceScreen({ roster: buildWaitlist() });
  const event = { previousVersion: 1, version: 3, entries, vacatedWaitlistPositions: [1] };

  await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent(event));
  await advanceTime(5_000);

  expect(app.server.getRequests(DETAIL_ROUTE)).toHaveLength(expectedRequestCount);
});
