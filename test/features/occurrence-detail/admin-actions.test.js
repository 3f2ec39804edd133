import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildEditConflictResponse,
  buildErrorResponse,
  buildId,
  buildOccurrenceDetail,
  buildRosterEntry,
  fillField,
  NETWORK_ERROR,
  OCCURRENCE_ID,
  pressButton,
  SERIES_ID,
} from '../../support';
import {
  buildMemberEntry,
  pressTab,
  renderOccurrenceScreen,
} from '../occurrences/render-occurrence';

const CANCEL_ROUTE = 'POST /occurrences/{id}/cancel';
const RESTORE_ROUTE = 'POST /occurrences/{id}/restore';
const REMINDER_ROUTE = 'POST /occurrences/{id}/manual-reminders';
const MEMBER_RSVP_ROUTE = 'PUT /occurrences/{id}/rsvps/{userId}';
const DISMISSAL_MS = 500;

const ADMIN_FIELDS = {
  role: 'admin',
  roster: [buildRosterEntry(), buildMemberEntry(1), buildMemberEntry(2)],
};

const renderAsAdmin = (fields, handlers) =>
  renderOccurrenceScreen({ ...ADMIN_FIELDS, ...fields }, { handlers });
const buildResponse = (fields) => buildOccurrenceDetail({ ...ADMIN_FIELDS, version: 2, ...fields });
const queryButton = (name) => screen.queryByRole('button', { name });

async function chooseMenuAction(name) {
  await pressButton('More options');
  await pressButton(name);
  await advanceTime(DISMISSAL_MS);
}

describe('menu', () => {
  test.each([{ role: 'member' }, { isReadOnly: true }])('is absent for %j', async (fields) => {
    await renderAsAdmin(fields);

    expect(queryButton('More options')).not.toBeOnTheScreen();
  });

  test.each([
    ['Edit this date', `/events/${OCCURRENCE_ID}/edit`],
    ['Edit series', `/series/${SERIES_ID}`],
  ])('navigates on %s', async (name, expected) => {
    const app = await renderAsAdmin();

    await chooseMenuAction(name);

    expect(app.getPathname()).toBe(expected);
  });

  test.each([
    ['Edit series', { seriesId: null }],
    ['Edit this date', { status: 'cancelled' }],
    ['Cancel event', { status: 'completed' }],
    [/^Remind/, { status: 'scheduled' }],
  ])('omits %s for %j', async (name, fields) => {
    await renderAsAdmin(fields);

    await pressButton('More options');

    expect(screen.getByRole('heading', { name: 'Manage event' })).toBeOnTheScreen();
    expect(queryButton(name)).not.toBeOnTheScreen();
  });
});

test('offers Mark attendance on the screen once the occurrence is completed', async () => {
  const app = await renderAsAdmin({ status: 'completed', isAttendanceMissing: true });

  await pressButton('Mark attendance');

  expect(app.getPathname()).toBe(`/events/${OCCURRENCE_ID}/attendance`);
});

describe('cancellation', () => {
  async function cancelWithReason(reason) {
    await chooseMenuAction('Cancel event');
    await fillField('Reason (optional)', reason);
    await pressButton('Cancel event');
  }

  test('sends the reason and shows the new status', async () => {
    const app = await renderAsAdmin({}, { [CANCEL_ROUTE]: buildResponse({ status: 'cancelled' }) });

    await cancelWithReason('Flooded');
    await advanceTime(DISMISSAL_MS);

    expect(app.server.getRequests(CANCEL_ROUTE)[0].body).toEqual({ reason: 'Flooded' });
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('keeps the reason when the request fails', async () => {
    await renderAsAdmin({}, { [CANCEL_ROUTE]: NETWORK_ERROR });

    await cancelWithReason('Flooded');

    expect(screen.getByText(/We can’t reach Regulars/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Flooded');
  });

  test('is undone after a confirmation', async () => {
    await renderAsAdmin({ status: 'cancelled' }, { [RESTORE_ROUTE]: buildResponse() });

    await pressButton('Undo cancellation');
    await pressButton('Put it back on');
    await advanceTime(DISMISSAL_MS);

    expect(screen.getByRole('button', { name: 'I’m in' })).toBeOnTheScreen();
  });

  test('cannot be undone after the end', async () => {
    await renderAsAdmin({ status: 'cancelled', startsAt: '2027-01-05T19:00:00Z' });

    expect(queryButton('Undo cancellation')).not.toBeOnTheScreen();
  });
});

describe('manual reminder', () => {
  test('counts the other members with no reply', async () => {
    await renderAsAdmin();

    await chooseMenuAction(/^Remind those with no reply/);

    expect(screen.getByText('Remind 2 people?')).toBeOnTheScreen();
  });

  test('excludes an unreachable member from the count, and names them', async () => {
    await renderAsAdmin({ unreachableUserIds: [buildMemberEntry(2).userId] });

    await chooseMenuAction(/^Remind those with no reply/);

    expect(screen.getByText('Remind 1 person?')).toBeOnTheScreen();
    expect(screen.getByText(/every 12 hours\.\s+It can’t reach Member 2,/)).toBeOnTheScreen();
  });

  test('is not offered when no member is reachable', async () => {
    await renderAsAdmin({ unreachableUserIds: ADMIN_FIELDS.roster.map(({ userId }) => userId) });

    await pressTab('No reply 3');

    expect(screen.getByText(/can’t reach Member 1, Member 2\./)).toBeOnTheScreen();
    expect(queryButton(/^Remind those with no reply/)).not.toBeOnTheScreen();
  });

  test('reports the recipient count of the response', async () => {
    const response = buildResponse({ unreachableUserIds: [buildMemberEntry(2).userId] });
    await renderAsAdmin({}, { [REMINDER_ROUTE]: response });
    await chooseMenuAction(/^Remind those with no reply/);

    await pressButton('Send reminder');

    expect(screen.getByText('Reminder sent to 1 person')).toBeOnTheScreen();
  });

  test('shows nextManualReminderAt after sending', async () => {
    const response = buildResponse({ nextManualReminderAt: '2027-01-11T06:00:00Z' });
    await renderAsAdmin({}, { [REMINDER_ROUTE]: response });
    await pressTab('No reply 3');

    await pressButton(/^Remind those with no reply/);
    await pressButton('Send reminder');
    await advanceTime(DISMISSAL_MS);

    expect(screen.getByText(/You can send another .* at /)).toBeOnTheScreen();
    expect(queryButton(/^Remind those with no reply/)).not.toBeOnTheScreen();
  });

  test('becomes available at nextManualReminderAt', async () => {
    await renderAsAdmin({ nextManualReminderAt: '2027-01-10T18:00:10Z' });
    await pressButton('More options');
    expect(queryButton(/You can send another/)).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(queryButton(/Goes to 2 people/)).toBeOnTheScreen();
  });
});

describe('answering for a member', () => {
  async function openMemberSheet() {
    await pressTab('No reply 3');
    await pressButton(/Member 1/);
  }

  test('sends the answer with its guests', async () => {
    const roster = [buildMemberEntry(1, { answer: 'in', guests: 1, isAnsweredByAdmin: true })];
    const app = await renderAsAdmin({}, { [MEMBER_RSVP_ROUTE]: buildResponse({ roster }) });
    await openMemberSheet();

    await pressButton('Increase Guests');
    await pressButton('Mark as in');
    await advanceTime(DISMISSAL_MS);

    expect(app.server.getRequests(MEMBER_RSVP_ROUTE)).toMatchObject([
      { path: expect.stringContaining(buildId(1)), body: { answer: 'in', guests: 1 } },
    ]);
    expect(screen.getByText('Member 1 is in')).toBeOnTheScreen();
  });

  async function markInAfterNewGuest() {
    const newerAnswer = { answer: 'in', guests: 1, waitlistPosition: null };
    const conflict = buildEditConflictResponse(newerAnswer, ['answer', 'guests']);
    const app = await renderAsAdmin({}, { [MEMBER_RSVP_ROUTE]: conflict });
    await openMemberSheet();
    await pressButton('Mark as in');
    return app;
  }

  test('shows an answer that the member gave meanwhile', async () => {
    await markInAfterNewGuest();

    expect(screen.getByText(/has just changed to in, with 1 guest/)).toBeOnTheScreen();
  });

  test('keeps a guest that the member added meanwhile', async () => {
    const app = await markInAfterNewGuest();

    await pressButton('Mark as in');

    expect(app.server.getRequests(MEMBER_RSVP_ROUTE).map(({ body }) => body)).toEqual([
      { answer: 'in', guests: 0, baseValues: { answer: null, guests: 0 } },
      { answer: 'in', guests: 1, baseValues: { answer: 'in', guests: 1 } },
    ]);
  });

  test('states the current answer and the effect', async () => {
    await renderAsAdmin();

    await openMemberSheet();

    expect(screen.getByText(/^They haven’t replied yet. The list will show/)).toBeOnTheScreen();
  });

  test('offers the waitlist when the occurrence is full', async () => {
    await renderAsAdmin({ capacity: 10, rosterCount: 10, remainingCapacity: 0 });

    await openMemberSheet();

    expect(queryButton('Add to waitlist')).toBeOnTheScreen();
  });

  test('shows a refusal in the sheet', async () => {
    const refusal = buildErrorResponse(409, 'event_closed', 'This event is closed');
    await renderAsAdmin({}, { [MEMBER_RSVP_ROUTE]: refusal });
    await openMemberSheet();

    await pressButton('Mark as out');

    expect(screen.getByText('This event is closed')).toBeOnTheScreen();
  });

  test('is not offered to a member', async () => {
    await renderAsAdmin({ role: 'member' });

    await pressTab('No reply 3');

    expect(screen.getByText('Member 1')).toBeOnTheScreen();
    expect(queryButton(/Member 1/)).not.toBeOnTheScreen();
  });
});
