import { buildId, GROUP_ID, OCCURRENCE_ID, renderApp } from '../../support';

export const SHEET_ROUTE = 'GET /occurrences/{id}/attendance';
export const SAVE_ROUTE = 'PUT /occurrences/{id}/attendance';
export const PATH = `/events/${OCCURRENCE_ID}/attendance`;
export const NAMES = [
  'Ana Ruiz',
  'Leo Kim',
  'Mia Lund',
  'Omar Said',
  'Priya Nair',
  'Tom Berger',
  'Zoë',
];

export const buildSheet = (attendedValues, overrides) => ({
  occurrenceId: OCCURRENCE_ID,
  groupId: GROUP_ID,
  title: 'Five-a-side',
  localStartsAt: '2027-01-05T19:00:00',
  hasCost: false,
  chargesNoShows: false,
  isSaved: attendedValues.some((attended) => attended !== null),
  isNotHeld: false,
  isReadOnly: false,
  entries: attendedValues.map((attended, index) => ({
    userId: buildId(index),
    displayName: NAMES[index],
    avatarUrl: null,
    guests: 0,
    rsvpGuests: 0,
    isUnlisted: false,
    attended,
  })),
  ...overrides,
});

export const renderSheet = (sheet, handlers) =>
  renderApp({ route: PATH, handlers: { [SHEET_ROUTE]: sheet, [SAVE_ROUTE]: sheet, ...handlers } });
