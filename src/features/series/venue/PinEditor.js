import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Text, TextField } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { joinClassNames } from '../../../lib/class-names';
import { MapFrame, VenuePin } from '../../location/components/MapFrame';
import { LIMITS } from '../schemas';
import { NearestTownRow } from './NearestTownRow';

// A native map also reports its center after layout, rounded to a pixel. That is not a drag.
const MIN_DRAG_FRACTION = 0.005;

const isDragged = (region, { lat, lng }) =>
  Math.abs(lat - region.lat) > region.latSpan * MIN_DRAG_FRACTION ||
  Math.abs(lng - region.lng) > region.lngSpan * MIN_DRAG_FRACTION;

/**
 * The map moves under a fixed pin, so a touch never covers the pin. Unless `isRegionOnVenue` is
 * true, `initialRegion` is only a starting point, and the pin cannot be confirmed before a drag.
 */
export function PinEditor({
  initialName,
  initialRegion,
  isRegionOnVenue,
  onNameChange,
  onSelect,
  onSearch,
}) {
  const { t } = useTranslation('series');
  const isMapAvailable = useAdapters().map.isAvailable();
  const [region] = useState(initialRegion);
  const [name, setName] = useState(initialName);
  const [draggedCenter, setDraggedCenter] = useState(null);
  const center = draggedCenter ?? { lat: region.lat, lng: region.lng };
  const isPinPlaced = isRegionOnVenue || draggedCenter !== null;
  const trimmedName = name.trim();
  const isNameMissing = trimmedName === '';

  function changeName(text) {
    setName(text);
    onNameChange(text);
  }

  return (
    <>
      <TextField
        label={t('venue.name')}
        value={name}
        onChangeText={changeName}
        maxLength={LIMITS.venueName.maxLength}
        returnKeyType="done"
        error={isNameMissing ? t('validation.venueNameRequired') : undefined}
      />
      <View className="flex-1">
        <View
          className={joinClassNames(
            'overflow-hidden rounded-card bg-surface',
            isMapAvailable && 'flex-1',
          )}
        >
          <NearestTownRow
            point={center}
            trailing={
              <IconButton
                variant="muted"
                icon="search"
                label={t('venue.searchAgain')}
                onPress={onSearch}
              />
            }
            className="px-4"
          />
          {isMapAvailable && (
            <MapFrame
              label={t('venue.pinMap')}
              // A theme change recreates the native map at `region`.
              region={{ ...region, ...center }}
              isInteractive
              onCenterChange={(point) => setDraggedCenter(isDragged(region, point) ? point : null)}
              className="flex-1"
            >
              <View
                className="absolute inset-0 items-center justify-center"
                style={{ pointerEvents: 'none' }}
              >
                <VenuePin />
              </View>
            </MapFrame>
          )}
        </View>
      </View>
      {isMapAvailable && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t(isPinPlaced ? 'venue.placedPinHint' : 'venue.pinHint')}
        </Text>
      )}
      <View className="gap-1">
        <Button
          label={t('venue.confirmPin')}
          disabled={isNameMissing || !isPinPlaced}
          onPress={() => onSelect(trimmedName, center)}
        />
        <Button
          variant="link"
          label={t('venue.skipPin')}
          disabled={isNameMissing}
          onPress={() => onSelect(trimmedName, null)}
        />
      </View>
    </>
  );
}
