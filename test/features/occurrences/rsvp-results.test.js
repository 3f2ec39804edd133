import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildOccurrence,
  buildRsvp,
  fillField,
  OCCURRENCE_ID,
  pressButton,
} from '../../support';
import { renderOccurrenceScreen, RSVP_ROUTE } from './render-occurrence';

const WAITLISTED = buildOccurrence({ version: 2, myRsvp: buildRsvp({ waitlistPosition: 2 }) });
const WAITLIST_NOTICE = /^Five-a-side, Tue.* was full. You joined the line at #2.$/;

const renderWithResult = (result, fields, options) =>
  renderOccurrenceScreen(fields, { handlers: { [RSVP_ROUTE]: result }, ...options });

const getLastBody = (app) => app.server.getRequests(RSVP_ROUTE).at(-1).body;

describe('an In that is waitlisted', () => {
  test('gets a notice that stays, also after a restart', async () => {
    const app = await renderWithResult(WAITLISTED);
    await pressButton('I’m in');

    await advanceTime(60_000);
    await app.restart({ route: '/' });

    expect(screen.getByText(WAITLIST_NOTICE)).toBeOnTheScreen();
  });

  test('gets no notice after Join waitlist', async () => {
    await renderWithResult(WAITLISTED, { capacity: 10, remainingCapacity: 0 });

    await pressButton('Join waitlist');

    expect(screen.queryByText('You’re on the waitlist')).not.toBeOnTheScreen();
  });
});

describe('a notice', () => {
  test('does not return after it is dismissed', async () => {
    const app = await renderWithResult(WAITLISTED);
    await pressButton('I’m in');

    await pressButton('Dismiss');
    await app.restart();

    expect(screen.queryByText(WAITLIST_NOTICE)).not.toBeOnTheScreen();
  });

  test('opens its occurrence', async () => {
    const app = await renderWithResult(WAITLISTED);
    await pressButton('I’m in');
    await app.navigate('/settings');

    await pressButton(/You’re on the waitlist/);

    expect(app.getPathname()).toBe(`/events/${OCCURRENCE_ID}`);
  });

  test('of a refusal names the occurrence and its cancellation', async () => {
    await renderWithResult(
      buildErrorResponse(409, 'event_closed', 'Closed', { answer: 'It was cancelled' }),
    );

    await pressButton('Out');

    expect(screen.getByText(/^Five-a-side, Tue.* · It was cancelled$/)).toBeOnTheScreen();
  });
});

test('an answer is described as not saved while the server returns 503', async () => {
  await renderWithResult(buildErrorResponse(503, 'unavailable', 'Try again'));

  await pressButton('Out');

  expect(screen.getByText('Not saved yet · we’ll keep trying')).toBeOnTheScreen();
});

test('Out and then In clears the guests and the note offline', async () => {
  const myRsvp = buildRsvp({ guests: 2, note: 'Late' });
  const app = await renderOccurrenceScreen({ myRsvp, rosterCount: 3 }, { isOnline: false });
  await pressButton('Out');
  await pressButton('I’m in');

  await app.setOnline(true);

  expect(screen.getByText('1/10')).toBeOnTheScreen();
  expect(getLastBody(app)).toMatchObject({ answer: 'in', guests: 0, note: '' });
});

test('the note is saved when a guest is refused', async () => {
  const refuseGuests = ({ body: { guests, note } }) =>
    guests
      ? buildErrorResponse(409, 'capacity_reached', 'No spots left')
      : buildOccurrence({ version: 2, myRsvp: buildRsvp({ note }) });
  const app = await renderWithResult(refuseGuests, { myRsvp: buildRsvp() }, { isOnline: false });
  await pressButton('Increase Guests');
  await pressButton('Add a note');
  await fillField('Note', 'Late');
  await pressButton('Save');

  await app.setOnline(true);
  await advanceTime(1_000);

  expect(getLastBody(app)).toMatchObject({ note: 'Late' });
  expect(getLastBody(app)).not.toHaveProperty('guests');
  expect(screen.getByText('Your extra guests weren’t added')).toBeOnTheScreen();
});
