import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, ListRow, showToast } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { buildRegion, hasPin } from '../geometry';
import { useLocationWindow } from '../useLocationWindow';
import { buildVenueMarker, MapFrame } from './MapFrame';

/** Memoized on scalars, so that a live RSVP does not re-render the native map. */
const VenueMap = memo(function VenueMap(venue) {
  const { t } = useTranslation('location');
  return (
    <MapFrame
      label={t('venue.map', { name: venue.venueName })}
      region={buildRegion(venue)}
      markers={[buildVenueMarker(venue)]}
      className="h-40"
    />
  );
});

/** During the location window, `LocationSection` requests permission and renders the map. */
export function VenueCard({ occurrence }) {
  const { t } = useTranslation('location');
  const { map } = useAdapters();
  const isInWindow = useLocationWindow(occurrence);
  const { venueName: name, lat, lng, locationOpensAt } = occurrence;
  // An occurrence from a list has no `locationOpensAt`, so it may be in the window too.
  const isOutsideWindow = locationOpensAt !== undefined && !isInWindow;

  const openDirections = () =>
    map
      .openDirections({ name, lat, lng })
      .catch(() => showToast(t('venue.noMapsApp'), { tone: 'error' }));

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {hasPin(occurrence) && map.isAvailable() && isOutsideWindow && (
        <VenueMap venueName={name} lat={lat} lng={lng} />
      )}
      <ListRow
        title={name}
        subtitle={t(hasPin(occurrence) ? 'venue.directions' : 'venue.search')}
        trailing={<IconCircle name="corner-up-right" />}
        onPress={openDirections}
        className="px-4"
      />
    </View>
  );
}
