import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { map } from '../../src/adapters/map';
import { ThemeContext, themes } from '../../src/theme';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'NativeMarker',
}));

const REGION = { lat: 51.5, lng: -0.12, latSpan: 0.01, lngSpan: 0.02 };

async function renderMap(props, theme = themes.light) {
  await render(
    <ThemeContext value={theme}>
      <map.MapView region={REGION} {...props} />
    </ThemeContext>,
  );
  return screen.root;
}

test.each([
  [true, { ios: true, android: true }],
  [false, { ios: true, android: false }],
])('with hasAndroidMapsApiKey %s is available on %j', (hasAndroidMapsApiKey, expected) => {
  Constants.expoConfig = { extra: { hasAndroidMapsApiKey } };

  expect(map.isAvailable()).toBe(expected[Platform.OS]);
});

test('draws a marker at its coordinates', async () => {
  const nativeMap = await renderMap({ markers: [{ id: 'venue', lat: 51.4, lng: -0.1 }] });

  expect(nativeMap.children[0].props.coordinate).toEqual({ latitude: 51.4, longitude: -0.1 });
});

test('is dark in the dark theme', async () => {
  const { props } = await renderMap({}, themes.dark);

  expect(props.userInterfaceStyle).toBe('dark');
  expect(props.customMapStyle[0].stylers).toEqual([{ color: themes.dark.colors.placeholder }]);
});

test('does not control the region of an interactive map', async () => {
  const { props } = await renderMap({ isInteractive: true });

  expect(props.region).toBeUndefined();
});

test('reports the center after a drag', async () => {
  const onCenterChange = jest.fn();
  const nativeMap = await renderMap({ isInteractive: true, onCenterChange });

  await fireEvent(nativeMap, 'regionChangeComplete', { latitude: 53.8, longitude: -1.5 });

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 53.8, lng: -1.5 });
});

test.each([
  [
    { name: 'Park', address: '1 High St', lat: 51.5, lng: -0.12 },
    { ios: 'https://maps.apple.com/?daddr=51.5,-0.12', android: 'geo:0,0?q=51.5,-0.12' },
  ],
  [
    { name: 'Park', address: '1 High St', lat: null, lng: null },
    { ios: 'https://maps.apple.com/?daddr=1%20High%20St', android: 'geo:0,0?q=1%20High%20St' },
  ],
  [
    { name: 'Fox & Hounds', address: '', lat: null, lng: null },
    {
      ios: 'https://maps.apple.com/?q=Fox%20%26%20Hounds',
      android: 'geo:0,0?q=Fox%20%26%20Hounds',
    },
  ],
])('opens the maps app for %j', async (venue, expectedUrls) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await map.openDirections(venue);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrls[Platform.OS]);
});
