import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { fitRegion, hasPin } from '../geometry';
import { formatAge, isStale } from '../share-text';
import { useCurrentTime } from '../useCurrentTime';
import { buildVenueMarker, MapFrame } from './MapFrame';

function buildSharerMarker(share, now) {
  const { userId, displayName: name, lat, lng, updatedAt } = share;
  const hasAge = isStale(share, now);
  const age = formatAge(updatedAt, now);
  return {
    id: userId,
    lat,
    lng,
    title: hasAge ? i18n.t('location:sharers.staleMarker', { name, age }) : name,
    element: <Avatar name={name} tone={hasAge ? 'muted' : 'selected'} size={36} />,
  };
}

/** The venue and the sharers around `center`. */
export function SharerMap({ occurrence, shares, center, ...frameProps }) {
  const { t } = useTranslation('location');
  const now = useCurrentTime();
  const venueMarkers = hasPin(occurrence) ? [buildVenueMarker(occurrence)] : [];
  const markers = [...venueMarkers, ...shares.map((share) => buildSharerMarker(share, now))];

  return (
    <MapFrame
      label={t('sharers.map', { count: shares.length })}
      region={fitRegion(center, markers)}
      markers={markers}
      {...frameProps}
    />
  );
}
