import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, ListRow, showToast } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { buildRegion, hasPin } from '../geometry';
import { useLocationWindow } from '../useLocationWindow';
import { buildVenueMarker, MapFrame } from './MapFrame';

/** During the location window the map is LocationSection's, which asks for permission first. */
export function VenueCard({ occurrence }) {
  const { t } = useTranslation('location');
  const { map } = useAdapters();
  const isInWindow = useLocationWindow(occurrence);
  const { venueName: name, lat, lng } = occurrence;

  const openDirections = () =>
    map
      .openDirections({ name, lat, lng })
      .catch(() => showToast(t('venue.noMapsApp'), { tone: 'error' }));

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {hasPin(occurrence) && map.isAvailable() && !isInWindow && (
        <MapFrame
          label={t('venue.map', { name })}
          region={buildRegion(occurrence)}
          markers={[buildVenueMarker(occurrence)]}
          className="h-40"
        />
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
