import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  OCCURRENCE_ID,
  pressButton,
  respondInOrder,
} from '../../support';
import {
  ANA,
  buildLineup,
  buildPosition,
  buildTeam,
  getEditRoute,
  GUEST,
  LEO,
  LINEUP_ROUTE,
  listEditBodies,
  pressRole,
  renderTeamsScreen,
  TOM,
} from './support';

const RATINGS_ROUTE = 'GET /occurrences/{id}/skill-ratings';
const RATING_ROUTE = 'PUT /groups/{id}/members/{userId}/skill-rating';
const SWAPPED = buildLineup({
  version: 8,
  teams: [
    buildTeam('Bibs', [{ ...TOM, position: 0 }, LEO]),
    buildTeam('Darks', [{ ...ANA, position: 1 }, GUEST]),
  ],
});

const pressPlayer = (name) => pressRole('checkbox', name);

test('makes the chosen number of teams', async () => {
  const app = await renderTeamsScreen({ teams: [] }, { [getEditRoute('split')]: buildLineup() });

  await pressRole('radio', '3 teams');
  await pressButton('Make teams');

  expect(listEditBodies(app, 'split')).toEqual([{ teamCount: 3, baseVersion: 7 }]);
  expect(screen.getByRole('checkbox', { name: 'Guest (Tom Berger), Darks' })).toBeOnTheScreen();
});

test('cannot make teams of one person', async () => {
  await renderTeamsScreen({ teams: [], rosterCount: 1 });

  expect(screen.getByRole('button', { name: 'Make teams' })).toBeDisabled();
});

test('asks before it shuffles published teams', async () => {
  const handlers = { [getEditRoute('split')]: SWAPPED };
  const app = await renderTeamsScreen({ isPublished: true }, handlers);
  await pressButton('Shuffle');
  expect(listEditBodies(app, 'split')).toEqual([]);

  await pressButton('Replace teams');

  expect(listEditBodies(app, 'split')).toEqual([{ teamCount: 2, baseVersion: 7 }]);
});

describe('swap', () => {
  test('exchanges two people of different teams', async () => {
    const app = await renderTeamsScreen({}, { [getEditRoute('swap')]: SWAPPED });

    await pressPlayer('Ana Ruiz, Bibs');
    await pressPlayer('Tom Berger, Darks');

    expect(listEditBodies(app, 'swap')).toEqual([
      {
        first: { position: 0, userId: ANA.userId, guestNumber: 0 },
        second: { position: 1, userId: TOM.userId, guestNumber: 0 },
      },
    ]);
    expect(screen.getByRole('checkbox', { name: 'Ana Ruiz, Darks' })).not.toBeChecked();
  });

  test('moves the selection within a team', async () => {
    await renderTeamsScreen();

    await pressPlayer('Ana Ruiz, Bibs');
    await pressPlayer('Leo Kim, Bibs');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Leo Kim, Bibs');
  });

  test('moves a person to a vacancy', async () => {
    const teams = [buildTeam('Bibs', [ANA, LEO]), buildTeam('Darks', [buildPosition(1, '')])];
    const app = await renderTeamsScreen({ teams }, { [getEditRoute('swap')]: SWAPPED });

    await pressPlayer('Ana Ruiz, Bibs');
    await pressPlayer('Open spot, Darks');

    expect(listEditBodies(app, 'swap')[0].second).toMatchObject({ position: 1, userId: null });
  });

  test('ends the selection of a person whom another admin has moved', async () => {
    const app = await renderTeamsScreen();
    await pressPlayer('Ana Ruiz, Bibs');
    app.server.on(LINEUP_ROUTE, SWAPPED);

    await app.emitSocketEvent('lineup.changed', { occurrenceId: OCCURRENCE_ID });

    expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  });

  test('shows the saved teams after a lost response', async () => {
    const app = await renderTeamsScreen({}, { [getEditRoute('swap')]: NETWORK_ERROR });
    app.server.on(LINEUP_ROUTE, SWAPPED);

    await pressPlayer('Ana Ruiz, Bibs');
    await pressPlayer('Tom Berger, Darks');

    expect(await screen.findByRole('checkbox', { name: 'Ana Ruiz, Darks' })).toBeOnTheScreen();
  });
});

test('says why teams that have changed were not published', async () => {
  const refusal = buildErrorResponse(409, 'lineup_changed', 'The teams have just changed');
  await renderTeamsScreen({}, { [getEditRoute('publish')]: refusal });

  await pressButton('Publish');

  expect(screen.getByText('The teams have just changed')).toBeOnTheScreen();
});

test('replaces a newer name only when saved again', async () => {
  const refusal = buildErrorResponse(409, 'team_renamed', 'This team has just been renamed');
  const app = await renderTeamsScreen(
    {},
    { [getEditRoute('rename')]: respondInOrder(refusal, SWAPPED) },
  );
  await pressButton(/^Rename Darks/);
  await fillField('Team name', 'Reds');

  await pressButton('Save');
  await pressButton('Save');

  expect(listEditBodies(app, 'rename')).toEqual([
    { teamIndex: 1, name: 'Reds', baseName: 'Darks' },
    { teamIndex: 1, name: 'Reds', baseName: null },
  ]);
});

test('says that players are told when published teams are removed', async () => {
  await renderTeamsScreen({ isPublished: true });

  await pressButton('Remove teams');

  expect(screen.getByText(/the players are told/)).toBeOnTheScreen();
});

describe('skill ratings', () => {
  async function openRatings(handlers) {
    const { userId, displayName, avatarUrl } = ANA;
    const ratings = {
      groupId: GROUP_ID,
      items: [{ userId, displayName, avatarUrl, skillRating: 2 }],
    };
    const app = await renderTeamsScreen(
      {},
      { [RATINGS_ROUTE]: ratings, [RATING_ROUTE]: undefined, ...handlers },
    );
    await pressButton(/^Balance by level/);
    return app;
  }

  test.each([
    ['5', 5],
    ['2', null],
  ])('saves a press on %s as %s', async (label, skillRating) => {
    const app = await openRatings();

    await pressRole('radio', label);

    expect(app.server.getRequests(RATING_ROUTE)[0].body).toEqual({ skillRating });
  });

  test('restores a rating that was not saved', async () => {
    await openRatings({ [RATING_ROUTE]: NETWORK_ERROR });

    await pressRole('radio', '5');

    expect(screen.getByRole('radio', { name: '2' })).toBeChecked();
  });

  test('splits the roster again', async () => {
    const app = await openRatings({ [getEditRoute('split')]: SWAPPED });

    await pressButton('Balance teams');

    await waitFor(() => expect(listEditBodies(app, 'split')).toHaveLength(1));
  });
});
