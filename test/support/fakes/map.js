import { View } from 'react-native';

/** Exposes its props, so that a test can read `region` and `markers` and fire `centerChange`. */
const MapView = (props) => <View testID="map" {...props} />;

export const createFakeMap = ({ isAvailable = true } = {}) => ({
  isAvailable: () => isAvailable,
  MapView,
  openDirections: jest.fn(async () => {}),
});
