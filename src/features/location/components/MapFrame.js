import { View } from 'react-native';

import { IconCircle } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { joinClassNames } from '../../../lib/class-names';

export const VenuePin = () => <IconCircle name="map-pin" tone="accent" size={38} />;

export const buildVenueMarker = ({ venueName, lat, lng }) => ({
  id: 'venue',
  lat,
  lng,
  title: venueName,
  element: <VenuePin />,
});

/** `className` sets the size. Unless `isInteractive`, touches pass through to the parent. */
export function MapFrame({ label, className, children, ...mapProps }) {
  const { MapView } = useAdapters().map;
  return (
    <View
      role="img"
      aria-label={label}
      accessible={!mapProps.isInteractive}
      className={joinClassNames('overflow-hidden bg-placeholder', className)}
      style={{ pointerEvents: mapProps.isInteractive ? 'auto' : 'none' }}
    >
      <MapView {...mapProps} />
      {children}
    </View>
  );
}
