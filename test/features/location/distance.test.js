import { getLocales } from 'expo-localization';

import { computeDistanceMeters, fitRegion } from '../../../src/features/location/geometry';
import { formatDistance } from '../../../src/features/location/share-text';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const LONDON = { lat: 51.5074, lng: -0.1278 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

test('computes the great-circle distance', () => {
  expect(Math.round(computeDistanceMeters(LONDON, PARIS) / 1000)).toBe(344);
});

test('excludes a distant sharer from the map region', () => {
  expect(fitRegion(LONDON, [PARIS])).toEqual(fitRegion(LONDON, []));
});

test.each([
  ['metric', 2, '10 m'],
  ['metric', 43, '40 m'],
  ['metric', 996, '1 km'],
  ['uk', 1240, '1.2 km'],
  ['us', 40, '130 ft'],
  ['us', 1130, '0.7 mi'],
])('formats %s units: %i m as %s', (measurementSystem, distanceMeters, expectedText) => {
  getLocales.mockReturnValue([{ measurementSystem, languageTag: 'en' }]);

  expect(formatDistance(distanceMeters)).toBe(expectedText);
});
