import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui';
import { fitRegion, hasPin } from '../geometry';
import { buildVenueMarker, MapFrame } from './MapFrame';

const buildSharerMarker = ({ userId, displayName, lat, lng }) => ({
  id: userId,
  lat,
  lng,
  title: displayName,
  element: <Avatar name={displayName} tone="selected" size={36} />,
});

/** The venue and the sharers around `center`. */
export function SharerMap({ occurrence, shares, center, ...frameProps }) {
  const { t } = useTranslation('location');
  const venueMarkers = hasPin(occurrence) ? [buildVenueMarker(occurrence)] : [];
  const markers = [...venueMarkers, ...shares.map(buildSharerMarker)];

  return (
    <MapFrame
      label={t('sharers.map', { count: shares.length })}
      region={fitRegion(center, markers)}
      markers={markers}
      {...frameProps}
    />
  );
}
