import { screen } from '@testing-library/react-native';

import { advanceTime, buildRsvp, pressButton } from '../../support';
import { renderOccurrenceScreen, RSVP_ROUTE } from './render-occurrence';

const DISMISSAL_MS = 1_000;
const FULL = { capacity: 10, rosterCount: 10, remainingCapacity: 0, waitlistCount: 1 };

const listBodies = (app) => app.server.getRequests(RSVP_ROUTE).map(({ body }) => body);

async function answerDialog(label) {
  await pressButton(label);
  await advanceTime(DISMISSAL_MS);
}

describe('while another member is waitlisted', () => {
  test.each(['Out', 'Decrease Guests'])('%s sends nothing unless it is confirmed', async (name) => {
    const app = await renderOccurrenceScreen({ ...FULL, myRsvp: buildRsvp({ guests: 1 }) });
    await pressButton(name);

    await answerDialog('Keep it');

    expect(listBodies(app)).toEqual([]);
  });

  test('a confirmed Out is sent', async () => {
    const app = await renderOccurrenceScreen({ ...FULL, myRsvp: buildRsvp() });
    await pressButton('Out');

    await answerDialog('Give it up');

    expect(listBodies(app)).toMatchObject([{ answer: 'out' }]);
  });
});

test('Out needs no confirmation while the waitlist is empty', async () => {
  const app = await renderOccurrenceScreen({ ...FULL, waitlistCount: 0, myRsvp: buildRsvp() });

  await pressButton('Out');

  expect(listBodies(app)).toMatchObject([{ answer: 'out' }]);
});

test('a waitlisted party is shown its size', async () => {
  await renderOccurrenceScreen({ ...FULL, myRsvp: buildRsvp({ guests: 1, waitlistPosition: 1 }) });

  expect(screen.getByText(/Your party needs 2 spots/)).toBeOnTheScreen();
});

describe('in a read-only group', () => {
  test.each([
    ['Give up my spot', null],
    ['Leave the waitlist', 1],
  ])('%s sends Out', async (name, waitlistPosition) => {
    const app = await renderOccurrenceScreen({
      isReadOnly: true,
      myRsvp: buildRsvp({ waitlistPosition }),
    });
    await pressButton(name);

    await answerDialog('Give it up');

    expect(listBodies(app)).toMatchObject([{ answer: 'out' }]);
  });

  test('a waitlisted member is shown that they are skipped', async () => {
    await renderOccurrenceScreen({ isReadOnly: true, myRsvp: buildRsvp({ waitlistPosition: 1 }) });

    expect(screen.getByText(/You joined the waitlist/)).toBeOnTheScreen();
    expect(screen.getByText('Without Premium, the waitlist skips you')).toBeOnTheScreen();
  });

  test('a spot cannot be given up after the start', async () => {
    await renderOccurrenceScreen(
      { isReadOnly: true, myRsvp: buildRsvp() },
      { now: '2027-01-12T19:10:00Z' },
    );

    expect(screen.queryByRole('button', { name: 'Give up my spot' })).not.toBeOnTheScreen();
  });
});
