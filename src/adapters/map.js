import Constants from 'expo-constants';
import { Linking, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { useTheme } from '../theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google Maps takes style rules. Apple Maps ignores them and follows `userInterfaceStyle`. */
const buildDarkStyle = (colors) => [
  { elementType: 'geometry', stylers: [{ color: colors.placeholder }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.accentSoft }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.background }] },
];

/**
 * Fills its parent. A static map follows `region`; an interactive one only starts there.
 * @param {object} props
 * @param {{ lat: number, lng: number, latSpan: number, lngSpan: number }} props.region
 * @param {{ id: string, lat: number, lng: number, title: string, element: object }[]} props.markers
 */
function MapView({ region, markers = [], isInteractive = false, onCenterChange }) {
  const { scheme, colors } = useTheme();
  const nativeRegion = {
    ...toCoordinate(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lngSpan,
  };

  return (
    <NativeMapView
      // Android applies `userInterfaceStyle` only when the map is created.
      key={scheme}
      style={StyleSheet.absoluteFill}
      initialRegion={nativeRegion}
      region={isInteractive ? undefined : nativeRegion}
      userInterfaceStyle={scheme}
      customMapStyle={scheme === 'dark' ? buildDarkStyle(colors) : []}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onCenterChange?.({ lat: latitude, lng: longitude })
      }
    >
      {markers.map(({ id, title, element, ...point }) => (
        <Marker key={id} coordinate={toCoordinate(point)} anchor={CENTER_ANCHOR} title={title}>
          {element}
        </Marker>
      ))}
    </NativeMapView>
  );
}

function buildDirectionsUrl({ name, address, lat, lng }) {
  const destination = lat === null ? encodeURIComponent(address) : `${lat},${lng}`;
  const searchText = encodeURIComponent(name);
  if (Platform.OS === 'android') return `geo:0,0?q=${destination || searchText}`;
  return `https://maps.apple.com/?${destination ? `daddr=${destination}` : `q=${searchText}`}`;
}

export const map = {
  /** Google Maps crashes the app in an Android build that has no API key. */
  isAvailable: () =>
    Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsApiKey),
  MapView,
  /** Opens the phone's maps app at the pin, or else at `address`, or else searching for `name`. */
  openDirections: (venue) => Linking.openURL(buildDirectionsUrl(venue)),
};
