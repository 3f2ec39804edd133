import { screen } from '@testing-library/react-native';

import {
  buildEditConflictResponse,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  fillField,
  pressButton,
  respondInOrder,
} from '../../support';
import { renderOccurrenceScreen } from '../occurrences/render-occurrence';
import { fillDetails, pressControl, renderEditor, renderSeries } from '../series/support';

const COST_ROUTE = 'PUT /occurrences/{id}/cost';
const PAST = { role: 'admin', status: 'completed', costMinor: 6000, chargedCount: 12 };

test.each([
  [{ rosterCount: 12 }, '£5.00 each', '£60.00 between 12 so far'],
  [{ rosterCount: 9, threshold: 9 }, 'About £6.67 each', '£60.00 between 9 so far'],
  [
    { rosterCount: 1, threshold: 10 },
    '£60.00 each',
    '£60.00 for 1 person so far. £6.00 each with 10',
  ],
  [
    { rosterCount: 6, threshold: 10, status: 'completed' },
    '£10.00 each',
    '£60.00 between 6 so far',
  ],
  [{ rosterCount: 0 }, '£60.00 in total', 'Shared by those who come'],
  [{ rosterCount: 12, chargedCount: 10 }, '£6.00 each', '£60.00 between 10'],
  [{ rosterCount: 12, chargedCount: 0 }, 'Nothing to pay', 'Nobody was charged'],
  [{ rosterCount: 12, costMode: 'per_person' }, '£60.00 each', 'Guests pay the same'],
])('shows the price for %j', async (fields, title, hint) => {
  await renderOccurrenceScreen({ costMinor: 6000, ...fields });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test.each([{ status: 'cancelled' }, { isNotHeld: true }, { costMinor: null }])(
  'shows no price for %j',
  async (fields) => {
    await renderOccurrenceScreen({ costMinor: 6000, ...fields });

    expect(await screen.findByText('Five-a-side')).toBeOnTheScreen();
    expect(screen.queryByText(/£/)).not.toBeOnTheScreen();
  },
);

test.each([
  [{ attended: true, shareMinor: 1000 }, 'You were marked as there', 'Your share is £10.00'],
  [{ attended: false, shareMinor: 0 }, 'You were marked as a no-show', 'You weren’t charged'],
])('shows the own attendance %j', async (myAttendance, title, hint) => {
  await renderOccurrenceScreen({ ...PAST, role: 'member', myAttendance });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test('updates the price with the roster', async () => {
  const app = await renderOccurrenceScreen({ costMinor: 6000, rosterCount: 3 });

  await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 4 }));

  expect(screen.getByText('£15.00 each')).toBeOnTheScreen();
});

test('creates a series with a typed cost', async () => {
  const { server } = await renderEditor();
  await fillDetails();
  await pressButton('More options');
  await pressButton(/^Cost/);
  await fillField('Amount', '£5,50');
  await pressControl('radio', 'Per person');
  await pressButton('Done');

  await pressButton('Save series');

  const [{ body }] = server.getRequests('POST /groups/{id}/series');
  expect(body).toMatchObject({ costMinor: 550, costMode: 'per_person' });
});

test('names a new cost in the review of a series edit', async () => {
  await renderSeries();
  await pressButton('More options');
  await pressButton(/^Cost/);
  await fillField('Amount', '60');
  await pressButton('Done');

  await pressButton(/^Review/);

  expect(screen.getByText('Cost: £60.00 in total')).toBeOnTheScreen();
});

test('removes the cost of a past occurrence', async () => {
  const handlers = { [COST_ROUTE]: buildOccurrenceDetail() };
  const { server } = await renderOccurrenceScreen(PAST, { handlers });
  await pressButton('More options');
  await pressButton('Change the cost');

  await pressButton('Remove the cost');

  expect(server.getRequests(COST_ROUTE)[0].body).toEqual({
    costMinor: null,
    costMode: 'total',
    baseValues: { costMinor: 6000, costMode: 'total' },
  });
});

test('names the cost that another admin saved meanwhile', async () => {
  const conflict = buildEditConflictResponse({ costMinor: 7000, costMode: 'total' }, ['costMinor']);
  const handlers = { [COST_ROUTE]: respondInOrder(conflict, buildOccurrenceDetail()) };
  await renderOccurrenceScreen(PAST, { handlers });
  await pressButton('More options');
  await pressButton('Change the cost');
  await fillField('Amount', '80');

  await pressButton('Save');

  expect(screen.getByText(/changed the cost to “£70.00 in total”/)).toBeOnTheScreen();
});
