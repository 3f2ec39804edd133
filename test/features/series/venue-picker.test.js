import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, fillField, pressButton } from '../../support';
import { createFakeMap } from '../../support/fakes/map';
import { buildPlaces, renderEditor, searchVenue } from './support';

const LEEDS = { name: 'Leeds', region: 'United Kingdom', lat: 53.8, lng: -1.55 };
const SPORTS_HALL = { name: 'Sports hall', lat: 51.4, lng: -0.2 };

const renderWithPlaces = (places, adapters) =>
  renderEditor({ handlers: { 'GET /groups/{id}/places': places }, adapters });

async function saveVenue(app) {
  await fillField('Title', 'Five-a-side');
  await pressButton('Save series');
  const { venueName, lat, lng } = app.server.getRequests('POST /groups/{id}/series')[0].body;
  return { name: venueName, lat, lng };
}

test('takes an earlier venue with its pin in one tap', async () => {
  const app = await renderWithPlaces(buildPlaces({ venues: [SPORTS_HALL] }));
  await pressButton(/^Venue,/);

  await pressButton(/Sports hall/);

  expect(await saveVenue(app)).toEqual(SPORTS_HALL);
});

test('centres the map on a town', async () => {
  await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('lee');

  await pressButton(/^Leeds/);

  expect(screen.getByTestId('map').props.region).toMatchObject({ lat: 53.8, lng: -1.55 });
});

test('saves the confirmed pin instead of the town centre', async () => {
  const app = await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('Roundhay Park, Leeds');
  await pressButton(/^Leeds/);

  await fireEvent(screen.getByTestId('map'), 'centerChange', { lat: 53.84, lng: -1.5 });
  await pressButton('Confirm pin');

  expect(await saveVenue(app)).toEqual({ name: 'Roundhay Park, Leeds', lat: 53.84, lng: -1.5 });
});

test('saves no pin for a town unless it is confirmed', async () => {
  const app = await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('lee');
  await pressButton(/^Leeds/);

  await pressButton('Use without a pin');

  expect(await saveVenue(app)).toEqual({ name: 'Leeds', lat: null, lng: null });
});

test('accepts a typed name when the search fails', async () => {
  const app = await renderWithPlaces(buildErrorResponse(429, 'rate_limited', 'Too many requests'));
  await searchVenue('Ana’s flat');

  await pressButton(/Use “Ana’s flat”/);

  expect(await saveVenue(app)).toEqual({ name: 'Ana’s flat', lat: null, lng: null });
});

test('offers no pin in a build without a map', async () => {
  await renderWithPlaces(buildPlaces(), { map: createFakeMap({ isAvailable: false }) });

  await searchVenue('Riverside Park');

  expect(screen.getByText('Use “Riverside Park”')).toBeOnTheScreen();
  expect(screen.queryByText('Pin it on the map')).not.toBeOnTheScreen();
});

describe('closing the sheet', () => {
  test('asks before it discards a typed name', async () => {
    await renderWithPlaces(buildPlaces());
    await searchVenue('Riverside Park');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('does not ask when nothing was typed since the last choice', async () => {
    await renderWithPlaces(buildPlaces());
    await searchVenue('Riverside Park');
    await pressButton(/Use “Riverside Park”/);
    await pressButton(/^Venue,/);

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});
