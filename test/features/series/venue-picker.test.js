import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, fillField, pressButton, settleApp } from '../../support';
import { createFakeMap } from '../../support/fakes/map';
import { buildPlaces, renderEditor, searchVenue } from './support';

const SHEET_DISMISSAL_MS = 500;
const LEEDS = { name: 'Leeds', region: 'United Kingdom', lat: 53.8, lng: -1.55 };
const ILKLEY = { name: 'Ilkley', region: 'United Kingdom', lat: 53.92, lng: -1.82 };
const PLACES_IN_LEEDS = buildPlaces({ mapCenter: { lat: LEEDS.lat, lng: LEEDS.lng } });
const SPORTS_HALL = {
  name: 'Sports hall',
  address: '1 High St',
  arrivalNotes: 'Side door',
  lat: 51.4,
  lng: -0.2,
};
const NO_DETAILS = { address: '', arrivalNotes: '' };

const renderWithPlaces = (places, adapters) =>
  renderEditor({ handlers: { 'GET /groups/{id}/places': places }, adapters });

async function moveMap(center) {
  await fireEvent(screen.getByTestId('map'), 'centerChange', center);
  await settleApp();
}

async function saveVenue(app) {
  await fillField('Title', 'Five-a-side');
  await pressButton('Save series');
  const { venueName, venueAddress, arrivalNotes, lat, lng } = app.server.getRequests(
    'POST /groups/{id}/series',
  )[0].body;
  return { name: venueName, address: venueAddress, arrivalNotes, lat, lng };
}

test('takes an earlier venue with its pin and details in one tap', async () => {
  const app = await renderWithPlaces(buildPlaces({ venues: [SPORTS_HALL] }));
  await pressButton(/^Venue,/);

  await pressButton(/Sports hall/);

  expect(await saveVenue(app)).toEqual(SPORTS_HALL);
});

test('saves a typed address and arrival notes', async () => {
  const app = await renderWithPlaces(buildPlaces());
  await searchVenue('Sports hall');
  await pressButton(/^Use “Sports hall”/);

  await fillField('Street address', ' 1 High St ');
  await fillField('Arrival notes', 'Side door');

  expect(await saveVenue(app)).toEqual({ ...SPORTS_HALL, lat: null, lng: null });
});

describe('reopening a pinned venue', () => {
  async function reopenPinnedVenue() {
    const app = await renderWithPlaces(buildPlaces({ venues: [SPORTS_HALL] }));
    await pressButton(/^Venue,/);
    await pressButton(/Sports hall/);
    await advanceTime(SHEET_DISMISSAL_MS);
    await pressButton(/^Venue,/);
    return app;
  }

  test('keeps its pin and details when it is renamed', async () => {
    const app = await reopenPinnedVenue();

    await fillField('Venue name', 'Main hall');
    await pressButton('Confirm pin');

    expect(await saveVenue(app)).toEqual({ ...SPORTS_HALL, name: 'Main hall' });
  });

  test('drops its pin and details for another venue', async () => {
    const app = await reopenPinnedVenue();
    await pressButton('Search for another venue');

    await fillField('Name and town, or a map link', 'The Bell');
    await pressButton(/^Use “The Bell”/);

    expect(await saveVenue(app)).toEqual({ name: 'The Bell', ...NO_DETAILS, lat: null, lng: null });
  });
});

test('centers the map on a town', async () => {
  await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('lee');

  await pressButton(/^Leeds/);

  expect(screen.getByTestId('map').props.region).toMatchObject({ lat: 53.8, lng: -1.55 });
});

test('saves the confirmed pin instead of the town center', async () => {
  const app = await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('Roundhay Park, Leeds');
  await pressButton(/^Leeds/);

  await moveMap({ lat: 53.84, lng: -1.5 });
  await pressButton('Confirm pin');

  expect(await saveVenue(app)).toEqual({
    name: 'Roundhay Park, Leeds',
    ...NO_DETAILS,
    lat: 53.84,
    lng: -1.5,
  });
});

test('saves no pin for a town unless it is confirmed', async () => {
  const app = await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('lee');
  await pressButton(/^Leeds/);

  await pressButton('Use without a pin');

  expect(await saveVenue(app)).toEqual({ name: 'Leeds', ...NO_DETAILS, lat: null, lng: null });
});

test('keeps a typed name that has the town without a comma', async () => {
  await renderWithPlaces(buildPlaces({ towns: [LEEDS] }));
  await searchVenue('Chemic Tavern Leeds');

  await pressButton(/^Leeds/);

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Chemic Tavern Leeds');
});

describe('a map that starts at a town', () => {
  async function openMap(handlers) {
    await renderEditor({ handlers: { 'GET /groups/{id}/places': PLACES_IN_LEEDS, ...handlers } });
    await searchVenue('Chemic Tavern');
    await pressButton(/^Pin it on the map/);
  }

  test('offers no pin before a drag', async () => {
    await openMap();

    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });

  test('does not treat the center reported after layout as a drag', async () => {
    await openMap();

    await moveMap({ lat: LEEDS.lat + 0.00001, lng: LEEDS.lng });

    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });

  test('names the town that it shows after a drag', async () => {
    const findTown = ({ params }) => ({ nearestTown: params.lat === ILKLEY.lat ? ILKLEY : LEEDS });
    await openMap({ 'GET /places/nearest': findTown });

    await moveMap({ lat: ILKLEY.lat, lng: ILKLEY.lng });

    expect(screen.getByText('Near Ilkley')).toBeOnTheScreen();
  });

  test('waits for the results of the current query', async () => {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    const findPlaces = ({ params }) => (params.query ? response : buildPlaces());
    await openMap({ 'GET /groups/{id}/places': findPlaces });

    resolveResponse(PLACES_IN_LEEDS);
    await settleApp();

    expect(screen.getByTestId('map').props.region).toMatchObject(PLACES_IN_LEEDS.mapCenter);
  });
});

describe('a pasted map link', () => {
  const LINK = 'https://maps.apple.com/place?coordinate=53.81,-1.55&name=Chemic%20Tavern';

  test.each([true, false])(
    'sets the name and the pin when isAvailable is %s',
    async (isAvailable) => {
      const app = await renderWithPlaces(buildPlaces(), { map: createFakeMap({ isAvailable }) });
      await searchVenue(LINK);

      await pressButton(/53.81000, -1.55000/);
      await pressButton('Confirm pin');

      expect(await saveVenue(app)).toEqual({
        name: 'Chemic Tavern',
        ...NO_DETAILS,
        lat: 53.81,
        lng: -1.55,
      });
    },
  );

  test('says what to paste instead of a short link', async () => {
    await renderWithPlaces(buildPlaces());

    await searchVenue('https://maps.app.goo.gl/Xy12');

    expect(screen.getByText(/paste the full address/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Use “/)).not.toBeOnTheScreen();
  });
});

test('accepts a typed name when the search fails', async () => {
  const app = await renderWithPlaces(buildErrorResponse(429, 'rate_limited', 'Too many requests'));
  await searchVenue('Ana’s flat');

  await pressButton(/Use “Ana’s flat”/);

  expect(await saveVenue(app)).toEqual({ name: 'Ana’s flat', ...NO_DETAILS, lat: null, lng: null });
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
