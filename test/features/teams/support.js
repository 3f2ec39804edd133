import { screen, userEvent } from '@testing-library/react-native';

import { buildId, GROUP_ID, OCCURRENCE_ID, renderApp, settleApp } from '../../support';

export const LINEUP_ROUTE = 'GET /occurrences/{id}/lineup';
export const getEditRoute = (action) => `POST /occurrences/{id}/lineup/${action}`;

export const buildPosition = (position, displayName, overrides) => ({
  position,
  userId: displayName ? buildId(100 + position) : null,
  displayName,
  avatarUrl: null,
  guestNumber: 0,
  ...overrides,
});

export const buildTeam = (name, positions) => ({
  name,
  playerCount: positions.filter(({ userId }) => userId).length,
  positions,
});

export const ANA = buildPosition(0, 'Ana Ruiz');
export const TOM = buildPosition(1, 'Tom Berger');
export const LEO = buildPosition(2, 'Leo Kim');
export const GUEST = buildPosition(3, 'Tom Berger', { userId: TOM.userId, guestNumber: 1 });

/** An admin's view of a draft. */
export const buildLineup = (overrides) => ({
  occurrenceId: OCCURRENCE_ID,
  groupId: GROUP_ID,
  title: 'Five-a-side',
  localStartsAt: '2027-01-12T19:00:00',
  status: 'open',
  rosterCount: 4,
  shareUrl: 'https://regulars.example/events/1',
  role: 'admin',
  isReadOnly: false,
  canEdit: true,
  version: 7,
  isPublished: false,
  teams: [buildTeam('Bibs', [ANA, LEO]), buildTeam('Darks', [TOM, GUEST])],
  ...overrides,
});

export const renderTeamsScreen = (fields, handlers) =>
  renderApp({
    route: `/events/${OCCURRENCE_ID}/teams`,
    handlers: { [LINEUP_ROUTE]: buildLineup(fields), ...handlers },
  });

export async function pressRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export const listEditBodies = (app, action) =>
  app.server.getRequests(getEditRoute(action)).map(({ body }) => body);
