import { screen, userEvent } from '@testing-library/react-native';

import {
  buildGroupDetail,
  buildSeries,
  fillField,
  GROUP_ID,
  POUND,
  pressButton,
  renderApp,
  SERIES_ID,
  settleApp,
} from '../../support';
import { validateSchema } from '../../support/openapi';

export const buildStart = (date) => ({
  startsAt: `${date}T19:00:00Z`,
  localStartsAt: `${date}T19:00:00`,
});

export const buildPreview = (overrides) => ({
  items: [buildStart('2027-01-12'), buildStart('2027-01-19')],
  nextCursor: null,
  ...overrides,
});

/** An occurrence without RSVPs that the edit keeps. `day` is its day of January. */
export const buildOccurrencePlan = (day, overrides) => ({
  id: `00000000-0000-4000-8000-0000000000${day}`,
  title: 'Five-a-side',
  start: buildStart(`2027-01-${day}`),
  newStart: null,
  action: 'keep',
  offer: null,
  stayReason: null,
  changedFields: [],
  rsvpCount: 0,
  isCancelled: false,
  hasOverrides: false,
  ...overrides,
});

export const buildPlan = (occurrences = [buildOccurrencePlan(12)], overrides = {}) =>
  validateSchema('SeriesPlanView', {
    fromOccurrenceId: occurrences[0]?.id ?? null,
    occurrences,
    newStarts: [],
    breakDates: [],
    notifiedCount: 0,
    planDigest: 'digest',
    ...overrides,
  });

export const buildPlaces = (overrides) => ({
  venues: [],
  towns: [],
  mapCenter: { lat: 51.5, lng: -0.12 },
  ...overrides,
});

export const buildSeriesDetail = (overrides) =>
  validateSchema('SeriesDetailView', {
    ...buildSeries(),
    groupName: 'Tuesday Football',
    currency: POUND,
    timeZone: 'Europe/London',
    ...overrides,
  });

export const buildNewSeries = (overrides) =>
  buildSeriesDetail({ additionalSeriesIds: [], ...overrides });

/** Opens an editor as an admin; by default, that of a new series. */
export const renderEditor = ({ handlers, ...options } = {}) =>
  renderApp({
    route: `/groups/${GROUP_ID}/series/new`,
    handlers: {
      'GET /groups/{id}': buildGroupDetail({ role: 'admin' }),
      'GET /groups/{id}/places': buildPlaces(),
      'GET /places/nearest': { nearestTown: null },
      'POST /groups/{id}/series': buildNewSeries(),
      'POST /groups/{id}/series/preview': buildPreview(),
      ...handlers,
    },
    ...options,
  });

export const renderSeries = (handlers) =>
  renderEditor({
    route: `/series/${SERIES_ID}`,
    handlers: {
      'GET /series/{id}': buildSeriesDetail(),
      'PUT /series/{id}': buildSeriesDetail(),
      'POST /series/{id}/preview': buildPlan(),
      'POST /series/{id}/end': null,
      ...handlers,
    },
  });

export async function searchVenue(query) {
  await pressButton(/^Venue,/);
  await fillField('Name and town, or a map link', query);
  await settleApp();
}

export async function fillDetails() {
  await fillField('Title', 'Five-a-side');
  await searchVenue('Riverside Park');
  await pressButton(/Use “Riverside Park”/);
}

export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label},`));
  await fillField(`${label} picker`, value);
  await pressButton('Done');
}

export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}
