import { location } from '../../src/adapters/location';

/** expo-location uses the browser's own permission and position, but cannot open its settings. */
export const fakeLocation = {
  ...location,
  openSettings: async () => window.alert('Allow location for this site in the browser’s settings.'),
};
