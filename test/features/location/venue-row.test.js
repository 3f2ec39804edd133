import { screen, within } from '@testing-library/react-native';

import { VenueRow } from '../../../src/features/location/components/VenueRow';
import { buildOccurrenceDetail, pressButton, renderInApp } from '../../support';
import { createFakeMap } from '../../support/fakes/map';

const PIN = { lat: 51.5, lng: -0.12 };

const renderRow = (fields, map = createFakeMap()) =>
  renderInApp(<VenueRow occurrence={buildOccurrenceDetail(fields)} />, { adapters: { map } });

test('marks the pin on a map', async () => {
  await renderRow(PIN);

  expect(screen.getByTestId('map').props.markers).toMatchObject([PIN]);
});

test('shows no map without a pin', async () => {
  await renderRow({ lat: null, lng: null });

  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

test('shows no map in a build without one', async () => {
  await renderRow(PIN, createFakeMap({ isAvailable: false }));

  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

test('opens directions to the pin', async () => {
  const app = await renderRow(PIN);

  await pressButton(/Get directions/);

  expect(app.adapters.map.openDirections).toHaveBeenCalledWith({
    name: 'Riverside Park',
    address: '',
    ...PIN,
  });
});

test('opens directions to the address of a venue without a pin', async () => {
  const app = await renderRow({ lat: null, lng: null, venueAddress: '1 High St' });

  await pressButton(/1 High St.*Get directions/);

  expect(app.adapters.map.openDirections.mock.lastCall[0].address).toBe('1 High St');
});

test('shows the arrival notes', async () => {
  await renderRow({ arrivalNotes: 'Use the side door' });

  expect(screen.getByText('Use the side door')).toBeOnTheScreen();
});

test('keeps a link in the arrival notes outside the directions button', async () => {
  await renderRow({ ...PIN, arrivalNotes: 'Parking: example.com/map' });

  const button = screen.getByRole('button', { name: /Get directions/ });
  expect(screen.getByRole('link')).toBeOnTheScreen();
  expect(within(button).queryByRole('link')).not.toBeOnTheScreen();
});
