import { screen, userEvent } from '@testing-library/react-native';

import {
  buildId,
  buildOccurrenceDetail,
  buildPage,
  NOW,
  OCCURRENCE_ID,
  renderApp,
  settleApp,
  USER_ID,
} from '../../support';
import { validateSchema } from '../../support/openapi';

const OCCURRENCE_ROUTE = `/events/${OCCURRENCE_ID}`;

/** By default another member's share, 110 m north of the venue. */
export const buildShare = (overrides) =>
  validateSchema('LocationShareView', {
    userId: buildId(50),
    displayName: 'Ana Ruiz',
    avatarUrl: null,
    lat: 51.501,
    lng: -0.12,
    updatedAt: NOW,
    ...overrides,
  });

export const buildOwnShare = (overrides) =>
  buildShare({ userId: USER_ID, displayName: 'Sam Okafor', ...overrides });

export const buildLocationEvent = (overrides) =>
  validateSchema('LocationEvent', {
    occurrenceId: OCCURRENCE_ID,
    shares: [],
    removedUserIds: [],
    ...overrides,
  });

/** Opens the Event screen of an occurrence with a pin, which by default starts now. */
export const renderOccurrence = ({ occurrence, shares = [], handlers, ...options } = {}) =>
  renderApp({
    route: OCCURRENCE_ROUTE,
    handlers: {
      'GET /occurrences/{id}': buildOccurrenceDetail({
        startsAt: NOW,
        lat: 51.5,
        lng: -0.12,
        ...occurrence,
      }),
      'GET /occurrences/{id}/location-shares': buildPage(shares),
      'POST /occurrences/{id}/location-share': buildOwnShare(),
      'PUT /occurrences/{id}/location-share': buildOwnShare(),
      'DELETE /occurrences/{id}/location-share': null,
      ...handlers,
    },
    ...options,
  });

export const queryToggle = () => screen.queryByRole('switch', { name: 'Share my location' });

export async function pressToggle() {
  await userEvent.press(queryToggle());
  await settleApp();
}
