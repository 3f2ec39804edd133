import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, LinkedText, ListRow, showToast, Text } from '../../../components/ui';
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
  const { venueName: name, venueAddress: address, arrivalNotes, lat, lng } = occurrence;
  // An occurrence from a list has no `locationOpensAt`, so it may be in the window too.
  const isOutsideWindow = occurrence.locationOpensAt !== undefined && !isInWindow;
  const hasDestination = hasPin(occurrence) || address !== '';

  const openDirections = () =>
    map
      .openDirections({ name, address, lat, lng })
      .catch(() => showToast(t('venue.noMapsApp'), { tone: 'error' }));

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {hasPin(occurrence) && map.isAvailable() && isOutsideWindow && (
        <VenueMap venueName={name} lat={lat} lng={lng} />
      )}
      <ListRow
        title={name}
        subtitle={address}
        trailing={<IconCircle name="corner-up-right" />}
        onPress={openDirections}
        className="px-4"
      >
        <Text variant="caption" weight="semibold" tone="accent">
          {t(hasDestination ? 'venue.directions' : 'venue.search')}
        </Text>
      </ListRow>
      {arrivalNotes !== '' && (
        <View className="mx-4 gap-1 border-t border-surfaceMuted py-3">
          <Text variant="caption" tone="secondary">
            {t('venue.arrivalNotes')}
          </Text>
          <LinkedText selectable>{arrivalNotes}</LinkedText>
        </View>
      )}
    </View>
  );
}
