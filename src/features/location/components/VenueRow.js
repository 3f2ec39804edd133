import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconCircle, LinkedText, ListRow, showToast, Text } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { splitLinks } from '../../../lib/links';
import { buildRegion, hasPin } from '../geometry';
import { useLocationWindow } from '../useLocationWindow';
import { buildVenueMarker, MapFrame } from './MapFrame';

const MAX_INLINE_NOTES_LENGTH = 60;

/** Memoized on scalars, so that a live RSVP does not re-render the native map. */
const VenueMap = memo(function VenueMap(venue) {
  const { t } = useTranslation('location');
  const pin = <IconCircle name="map-pin" tone="accent" size={26} />;
  return (
    <MapFrame
      label={t('venue.map', { name: venue.venueName })}
      region={buildRegion(venue)}
      markers={[{ ...buildVenueMarker(venue), element: pin }]}
      className="h-14 w-[72px] rounded-field"
    />
  );
});

/** A link inside the pressable row would be unreachable for a screen reader. */
const canRenderInline = (notes) =>
  notes.length <= MAX_INLINE_NOTES_LENGTH && splitLinks(notes).every(({ href }) => !href);

/** During the location window, `LocationSection` requests permission and renders the map. */
export function VenueRow({ occurrence }) {
  const { t } = useTranslation('location');
  const { map } = useAdapters();
  const isInWindow = useLocationWindow(occurrence);
  const { venueName: name, venueAddress: address, arrivalNotes, lat, lng } = occurrence;
  const hasMap = hasPin(occurrence) && map.isAvailable() && !isInWindow;
  const action = t(hasPin(occurrence) || address !== '' ? 'venue.directions' : 'venue.search');
  const inlineNotes = canRenderInline(arrivalNotes) ? arrivalNotes : '';
  const title = address || name;

  const openDirections = () =>
    map
      .openDirections({ name, address, lat, lng })
      .catch(() => showToast(t('venue.noMapsApp'), { tone: 'error' }));

  return (
    <>
      <ListRow
        title={title}
        titleLines={0}
        subtitle={inlineNotes || action}
        aria-label={[title, inlineNotes, action].filter(Boolean).join(', ')}
        icon={hasMap ? undefined : 'map-pin'}
        leading={hasMap && <VenueMap venueName={name} lat={lat} lng={lng} />}
        trailing={<Icon name="navigation" size={18} />}
        onPress={openDirections}
      />
      {arrivalNotes !== inlineNotes && (
        <View className="gap-1 pb-3">
          <Text variant="caption" tone="secondary">
            {t('venue.arrivalNotes')}
          </Text>
          <LinkedText selectable>{arrivalNotes}</LinkedText>
        </View>
      )}
    </>
  );
}
