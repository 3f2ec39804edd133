import { screen } from '@testing-library/react-native';

import {
  buildGroupDetail,
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  buildRsvp,
  GROUP_ID,
  pressButton,
  renderApp,
  respondInOrder,
} from '../../support';
import {
  buildMemberEntry,
  DETAIL_ROUTE,
  pressTab,
  renderOccurrenceScreen,
  RSVP_ROUTE,
} from '../occurrences/render-occurrence';
import { buildMemberPeriod, buildSetting } from './builders';

const SCHEDULED = { status: 'scheduled', startsAt: '2027-01-26T19:00:00Z' };

describe('a row of Upcoming', () => {
  function renderRow(fields) {
    const later = buildOccurrence({ id: buildId(2), startsAt: '2027-01-14T19:00:00Z', ...fields });
    const group = buildGroupDetail({ occurrences: [buildOccurrence(), later] });
    return renderApp({ route: `/groups/${GROUP_ID}`, handlers: { 'GET /groups/{id}': group } });
  }

  test.each([
    [{ rosterCount: 3 }, /Thu 19:00 · 3\/10 · Open\s*Reply/],
    [{ myRsvp: buildRsvp(), rosterCount: 3, threshold: 0 }, /Thu 19:00 · 3 in · Open\s*In/],
    [{ myRsvp: buildRsvp({ answer: 'out' }) }, /Open\s*Out/],
    [{ myRsvp: buildRsvp({ answer: 'out', isAutomatic: true }) }, /Open\s*Away/],
    [{ ...SCHEDULED, awayScope: 'period' }, /Tue 19:00 · 0\/10 · Opens Jan 19\s*Away/],
    [SCHEDULED, /Opens Jan 19\s*Scheduled/],
    [{ status: 'cancelled', myRsvp: buildRsvp() }, /0\/10\s*Cancelled/],
  ])('with %j reads %s', async (fields, expected) => {
    await renderRow(fields);

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });
});

describe('the Event screen', () => {
  test('says that an In is automatic', async () => {
    await renderOccurrenceScreen({ myRsvp: buildRsvp({ isAutomatic: true }) });

    expect(screen.getByText('Answered automatically, from your usual answer')).toBeOnTheScreen();
  });

  test('labels those on Only if needed for an admin, and does not count them in a reminder', async () => {
    const ids = [buildId(1)];
    const roster = [buildMemberEntry(1)];
    await renderOccurrenceScreen({
      role: 'admin',
      roster,
      ifNeededUserIds: ids,
      unreachableUserIds: ids,
    });

    await pressTab(/^No reply/);

    expect(screen.getByText('Only if needed')).toBeOnTheScreen();
    expect(screen.getByText('The rest are asked only if needed')).toBeOnTheScreen();
  });

  test('says before RSVP opens that Always in will answer', async () => {
    await renderOccurrenceScreen({ ...SCHEDULED, willAnswerIn: true });

    expect(screen.getByText('We’ll answer In for you when it opens.')).toBeOnTheScreen();
  });

  test('records "Can’t make it" before RSVP opens', async () => {
    const awayDetail = buildOccurrenceDetail({ ...SCHEDULED, awayScope: 'occurrence' });
    const handlers = {
      [DETAIL_ROUTE]: respondInOrder(buildOccurrenceDetail(SCHEDULED), awayDetail),
      'PUT /occurrences/{id}/away': awayDetail,
    };
    await renderOccurrenceScreen(SCHEDULED, { handlers });

    await pressButton('Can’t make it');

    expect(screen.getByRole('button', { name: 'I can make it after all' })).toBeOnTheScreen();
  });

  test('names those who are away to an admin', async () => {
    const roster = [buildMemberEntry(1), buildMemberEntry(2)];

    await renderOccurrenceScreen({
      ...SCHEDULED,
      role: 'admin',
      roster,
      awayUserIds: [buildId(2)],
    });

    expect(screen.getByRole('button', { name: /1 away\s*Member 2$/ })).toBeOnTheScreen();
  });
});

describe('the offer of Always in', () => {
  const PUT_ROUTE = 'PUT /series/{id}/standing-answer';
  const OFFER_ROUTE = 'POST /occurrences/{id}/standing-answer-offer';

  async function answerIn(isOffered) {
    const handlers = {
      [RSVP_ROUTE]: buildOccurrence({ version: 2, myRsvp: buildRsvp() }),
      [OFFER_ROUTE]: { isOffered },
      [PUT_ROUTE]: buildSetting({ answer: 'in' }),
    };
    const app = await renderOccurrenceScreen({}, { handlers });
    await pressButton('I’m in');
    return app;
  }

  test('saves the standing answer when accepted', async () => {
    const app = await answerIn(true);

    await pressButton('Always in');

    expect(app.server.getRequests(PUT_ROUTE)[0].body).toEqual({ answer: 'in' });
  });

  test('is not requested again once it has been made', async () => {
    const app = await answerIn(true);
    await pressButton('Keep asking me');
    app.server.on(
      RSVP_ROUTE,
      buildOccurrence({ version: 3, myRsvp: buildRsvp({ answer: 'out' }) }),
    );
    await pressButton('Out');
    app.server.on(RSVP_ROUTE, buildOccurrence({ version: 4, myRsvp: buildRsvp() }));

    await pressButton('I’m in');

    expect(app.server.getRequests(RSVP_ROUTE)).toHaveLength(3);
    expect(app.server.getRequests(OFFER_ROUTE)).toHaveLength(1);
  });

  test('is absent unless the server makes it', async () => {
    await answerIn(false);

    expect(screen.queryByText('Always in?')).toBeNull();
  });
});

test('an admin can remove only the away dates that an admin entered', async () => {
  const items = [
    buildMemberPeriod(),
    buildMemberPeriod({ id: buildId(2), displayName: 'Leo Kim', canDelete: false }),
  ];
  const list = { groupName: 'Tuesday Football', isReadOnly: false, items };

  await renderApp({
    route: `/groups/${GROUP_ID}/away`,
    handlers: { 'GET /groups/{id}/away-periods': list },
  });

  expect(screen.getByRole('button', { name: /^Remove Ana Ruiz/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove Leo Kim/ })).toBeNull();
});
