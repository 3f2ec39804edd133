import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildOccurrence,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildRsvp,
  fillField,
  pressButton,
} from '../../support';
import { DETAIL_ROUTE, renderOccurrenceScreen, RSVP_ROUTE } from './render-occurrence';

const getButton = (name) => screen.getByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });
const getLastRsvpBody = (app) => app.server.getRequests(RSVP_ROUTE).at(-1).body;
const acceptRsvp = ({ body: { answer, guests = 0, note = '' } }) =>
  buildOccurrence({ version: 2, myRsvp: buildRsvp({ answer, guests, note }) });
const ACCEPTING = { handlers: { [RSVP_ROUTE]: acceptRsvp } };

describe('In and Out', () => {
  test('shows the answer and the new count before the server responds', async () => {
    const app = await renderOccurrenceScreen({ rosterCount: 8 });

    await userEvent.press(getButton('I’m in'));

    expect(getButton('You’re in')).toBeSelected();
    expect(screen.getByText('9/10')).toBeOnTheScreen();
    expect(app.adapters.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('sends nothing when the chosen answer is pressed again', async () => {
    const app = await renderOccurrenceScreen({ myRsvp: buildRsvp() });

    await pressButton('You’re in');

    expect(app.server.getRequests(RSVP_ROUTE)).toHaveLength(0);
  });

  test('restores the previous answer after a refusal', async () => {
    const refusal = buildErrorResponse(409, 'event_closed', 'This event is closed');
    await renderOccurrenceScreen({ myRsvp: buildRsvp() }, { handlers: { [RSVP_ROUTE]: refusal } });

    await pressButton('Out');

    expect(getButton('You’re in')).toBeSelected();
    expect(screen.getByText(/This event is closed/)).toBeOnTheScreen();
  });

  test('plays the success haptic once when the threshold is reached', async () => {
    const app = await renderOccurrenceScreen({ rosterCount: 9 });
    const event = buildOccurrenceEvent({ status: 'confirmed', rosterCount: 10 });

    await app.emitSocketEvent('rsvp.changed', event);
    await app.emitSocketEvent('occurrence.status', event);

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(app.adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('plays no success haptic on opening a confirmed occurrence', async () => {
    const app = await renderOccurrenceScreen({ status: 'confirmed', rosterCount: 10 });

    expect(app.adapters.haptics.playSuccess).not.toHaveBeenCalled();
  });
});

describe('offline (acceptance check 12)', () => {
  test('shows Out with a pending mark', async () => {
    await renderOccurrenceScreen({}, { isOnline: false });

    await pressButton('Out');

    expect(getButton('You’re out')).toBeSelected();
    expect(screen.getByText('Pending · sends when you’re back online')).toBeOnTheScreen();
  });

  test('syncs the answer after reconnecting', async () => {
    const app = await renderOccurrenceScreen({}, { isOnline: false, ...ACCEPTING });
    await pressButton('Out');

    await app.setOnline(true);

    expect(getLastRsvpBody(app)).toMatchObject({ answer: 'out' });
    expect(getButton('You’re out')).toBeSelected();
    expect(screen.queryByText(/Pending/)).not.toBeOnTheScreen();
  });
});

describe('guests', () => {
  test('has no stepper for an Out answer', async () => {
    await renderOccurrenceScreen({ myRsvp: buildRsvp({ answer: 'out' }) });

    expect(queryButton('Increase Guests')).not.toBeOnTheScreen();
  });

  test('sends the last value of taps made during a slow request', async () => {
    const delayResponse = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(acceptRsvp(request)), 2_000));
    const app = await renderOccurrenceScreen(
      { myRsvp: buildRsvp() },
      { handlers: { [RSVP_ROUTE]: delayResponse } },
    );

    await pressButton('Increase Guests');
    await pressButton('Increase Guests');
    await pressButton('Increase Guests');
    await advanceTime(5_000);

    expect(app.server.getRequests(RSVP_ROUTE).map(({ body }) => body.guests)).toEqual([1, 3]);
    expect(screen.getByText('+3 guests')).toBeOnTheScreen();
  });

  test('stops at the remaining capacity', async () => {
    await renderOccurrenceScreen({
      myRsvp: buildRsvp(),
      capacity: 10,
      rosterCount: 9,
      remainingCapacity: 1,
    });

    await pressButton('Increase Guests');

    expect(getButton('Increase Guests')).toBeDisabled();
    expect(screen.getByText('No more spots left')).toBeOnTheScreen();
  });
});

describe('waitlist', () => {
  const FULL = { status: 'confirmed', capacity: 10, rosterCount: 10, remainingCapacity: 0 };

  test('shows the position and leaves the count unchanged', async () => {
    await renderOccurrenceScreen({ ...FULL, waitlistCount: 2 });

    await pressButton('Join waitlist');

    expect(getButton('Waitlist #3')).toBeSelected();
    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });
});

describe('note', () => {
  test('is sent trimmed, with the current answer', async () => {
    const app = await renderOccurrenceScreen({ myRsvp: buildRsvp({ answer: 'out' }) }, ACCEPTING);
    await pressButton('Add a note');
    await fillField('Note', ' Working late ');

    await pressButton('Save');

    expect(getLastRsvpBody(app)).toMatchObject({ answer: 'out', note: 'Working late' });
  });

  test('is refused over the length limit', async () => {
    await renderOccurrenceScreen({ myRsvp: buildRsvp() });
    await pressButton('Add a note');
    await fillField('Note', 'a'.repeat(141));

    await pressButton('Save');

    expect(screen.getByText('Use up to 140 characters')).toBeOnTheScreen();
  });

  test('opens with the saved text', async () => {
    await renderOccurrenceScreen({ myRsvp: buildRsvp({ note: 'Late' }) });

    await pressButton('Edit your note: Late');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late');
  });
});

describe('availability', () => {
  const SHORTLY_BEFORE_START = '2027-01-12T18:59:50Z';

  test.each([
    [{ status: 'cancelled' }, 'This event is closed'],
    [{ status: 'completed', myRsvp: buildRsvp() }, 'This event is closed · You said In'],
    [{ status: 'scheduled', startsAt: '2027-01-26T19:00:00Z' }, /^RSVP opens .*19.* at /],
    [{ isReadOnly: true }, 'You need Premium to answer here'],
  ])('replaces the buttons with a reason for %j', async (fields, expected) => {
    await renderOccurrenceScreen(fields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(queryButton('Out')).not.toBeOnTheScreen();
  });

  test('opens when RSVP opens', async () => {
    const app = await renderOccurrenceScreen(
      { status: 'scheduled' },
      { now: '2027-01-05T18:59:50Z' },
    );
    app.server.on(DETAIL_ROUTE, buildOccurrenceDetail({ version: 2 }));

    await advanceTime(10_000);

    expect(await screen.findByRole('button', { name: 'I’m in' })).toBeOnTheScreen();
  });

  test.each([true, false])('closes at the start when isOnline is %s', async (isOnline) => {
    const app = await renderOccurrenceScreen({}, { now: SHORTLY_BEFORE_START, isOnline });
    app.server.on(DETAIL_ROUTE, buildOccurrenceDetail({ canRsvp: false }));

    await advanceTime(10_000);

    expect(await screen.findByText('Answers closed at the start')).toBeOnTheScreen();
    expect(screen.getByText('Happening now')).toBeOnTheScreen();
  });

  test('follows the server when the device clock is ahead', async () => {
    await renderOccurrenceScreen({}, { now: '2027-01-13T12:00:00Z' });

    expect(getButton('I’m in')).toBeOnTheScreen();
  });
});
