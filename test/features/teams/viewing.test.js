import { screen } from '@testing-library/react-native';

import {
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildRsvp,
  OCCURRENCE_ID,
  pressButton,
} from '../../support';
import { DETAIL_ROUTE, renderOccurrenceScreen } from '../occurrences/render-occurrence';
import { ANA, buildLineup, buildTeam, LINEUP_ROUTE, renderTeamsScreen, TOM } from './support';

const MEMBER_VIEW = { role: 'member', canEdit: false, version: 0, isPublished: true };
const PUBLISHED_TEAM_FIELDS = {
  myRsvp: buildRsvp(),
  lineup: { isPublished: true, myTeamName: 'Bibs' },
};

describe('Event screen', () => {
  test('has no row without teams', async () => {
    await renderOccurrenceScreen({ role: 'admin' });

    expect(screen.queryByText(/teams/i)).not.toBeOnTheScreen();
  });

  test.each([
    ['You’re in Bibs', PUBLISHED_TEAM_FIELDS],
    ['Your team was Bibs', { ...PUBLISHED_TEAM_FIELDS, status: 'completed', canRsvp: false }],
    ['Teams are out', { lineup: { isPublished: true, myTeamName: null } }],
    ['Teams in draft', { role: 'admin', lineup: { isPublished: false, myTeamName: null } }],
  ])('says "%s"', async (expected, fields) => {
    await renderOccurrenceScreen(fields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('stops naming the team once the user answers Out', async () => {
    await renderOccurrenceScreen(PUBLISHED_TEAM_FIELDS);

    await pressButton('Out');

    expect(screen.queryByText('You’re in Bibs')).not.toBeOnTheScreen();
  });

  test('names the team when it is published', async () => {
    const app = await renderOccurrenceScreen({ myRsvp: buildRsvp() });
    app.server.on(DETAIL_ROUTE, buildOccurrenceDetail(PUBLISHED_TEAM_FIELDS));

    await app.emitSocketEvent('lineup.changed', { occurrenceId: OCCURRENCE_ID });

    expect(await screen.findByText('You’re in Bibs')).toBeOnTheScreen();
  });

  test('opens the teams from an admin’s menu', async () => {
    const handlers = { [LINEUP_ROUTE]: buildLineup({ teams: [] }) };
    await renderOccurrenceScreen({ role: 'admin' }, { handlers });

    await pressButton(/^More/);
    await pressButton('Make teams');

    expect(await screen.findByText('Split 4 people')).toBeOnTheScreen();
  });
});

describe('Teams screen', () => {
  test('gives a member no control over the teams', async () => {
    await renderTeamsScreen(MEMBER_VIEW);

    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
    expect(screen.queryByText(/level/i)).not.toBeOnTheScreen();
  });

  test.each([
    ['open', 'No teams yet'],
    ['completed', 'No teams'],
    ['cancelled', 'This event is cancelled'],
  ])('explains the missing teams of a %s event', async (status, expected) => {
    await renderTeamsScreen({ ...MEMBER_VIEW, isPublished: false, teams: [], status });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('follows the roster', async () => {
    const app = await renderTeamsScreen(MEMBER_VIEW);
    const teams = [buildTeam('Bibs', [ANA]), buildTeam('Darks', [TOM])];
    app.server.on(LINEUP_ROUTE, buildLineup({ ...MEMBER_VIEW, teams }));

    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent());

    expect(screen.queryByText('Leo Kim')).not.toBeOnTheScreen();
  });

  test('shares the teams as text', async () => {
    const app = await renderTeamsScreen(MEMBER_VIEW);

    await pressButton('Share teams');

    expect(app.adapters.sharing.shareText.mock.lastCall[0].split('\n\n')).toEqual([
      expect.stringMatching(/^Teams · Five-a-side · .*12/),
      'Bibs (2)\nAna Ruiz\nLeo Kim',
      'Darks (2)\nTom Berger\nGuest (Tom Berger)',
      'https://regulars.example/events/1',
    ]);
  });
});
