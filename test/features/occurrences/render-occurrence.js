import { screen, userEvent } from '@testing-library/react-native';

import {
  buildId,
  buildOccurrenceDetail,
  buildRosterEntry,
  OCCURRENCE_ID,
  renderApp,
  settleApp,
} from '../../support';

export const DETAIL_ROUTE = 'GET /occurrences/{id}';
export const RSVP_ROUTE = 'PUT /occurrences/{id}/rsvp';

export const neverRespond = () => new Promise(() => {});

/** The row of another member, named "Member `number`". */
export const buildMemberEntry = (number, overrides) =>
  buildRosterEntry({ userId: buildId(number), displayName: `Member ${number}`, ...overrides });

/** Opens the Event screen on an occurrence with `fields`. By default an RSVP stays pending. */
export const renderOccurrenceScreen = (fields, { handlers, ...options } = {}) =>
  renderApp({
    route: `/events/${OCCURRENCE_ID}`,
    handlers: {
      [DETAIL_ROUTE]: buildOccurrenceDetail(fields),
      [RSVP_ROUTE]: neverRespond,
      ...handlers,
    },
    ...options,
  });

export async function pressTab(name) {
  await userEvent.press(screen.getByRole('tab', { name }));
  await settleApp();
}
