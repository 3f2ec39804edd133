import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Text, TextField } from '../../../components/ui';
import { MapFrame, VenuePin } from '../../location/components/MapFrame';
import { LIMITS } from '../schemas';

/** The map moves under a fixed pin, which a thumb then never covers. */
export function PinEditor({ initialName, region, onNameChange, onSelect, onSearch }) {
  const { t } = useTranslation('series');
  const [name, setName] = useState(initialName);
  const [pin, setPin] = useState({ lat: region.lat, lng: region.lng });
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
        <MapFrame
          label={t('venue.pinMap')}
          region={region}
          isInteractive
          onCenterChange={setPin}
          className="flex-1 rounded-card"
        >
          <View
            className="absolute inset-0 items-center justify-center"
            style={{ pointerEvents: 'none' }}
          >
            <VenuePin />
          </View>
        </MapFrame>
        <View className="absolute right-3 top-3">
          <IconButton icon="search" label={t('venue.searchAgain')} onPress={onSearch} />
        </View>
      </View>
      <Text variant="caption" tone="secondary" className="text-center">
        {t('venue.pinHint')}
      </Text>
      <View className="gap-1">
        <Button
          label={t('venue.confirmPin')}
          disabled={isNameMissing}
          onPress={() => onSelect({ name: trimmedName, ...pin })}
        />
        <Button
          variant="link"
          label={t('venue.skipPin')}
          disabled={isNameMissing}
          onPress={() => onSelect({ name: trimmedName, lat: null, lng: null })}
        />
      </View>
    </>
  );
}
