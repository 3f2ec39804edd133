import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card, FormTextField, PickerField, Sheet, useGuardedClose } from '../../../components/ui';
import { hasPin } from '../../location/geometry';
import { VenuePicker } from '../venue/VenuePicker';

function VenueField({ control, groupId }) {
  const { t } = useTranslation('series');
  const { field: nameField, fieldState } = useController({ control, name: 'venueName' });
  const { field: latField } = useController({ control, name: 'lat' });
  const { field: lngField } = useController({ control, name: 'lng' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasTypedText, setHasTypedText] = useState(false);
  const requestClose = useGuardedClose(hasTypedText, () => setIsSheetOpen(false));
  const venue = { name: nameField.value, lat: latField.value, lng: lngField.value };

  function openSheet() {
    Keyboard.dismiss();
    setHasTypedText(false);
    setIsSheetOpen(true);
  }

  function selectVenue({ name, lat, lng }) {
    nameField.onChange(name);
    latField.onChange(lat);
    lngField.onChange(lng);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('venue.label')}
        icon="map-pin"
        value={venue.name}
        placeholder={t('venue.placeholder')}
        hint={venue.name && !hasPin(venue) ? t('venue.noPin') : undefined}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <Sheet
        visible={isSheetOpen}
        onClose={requestClose}
        title={t('venue.label')}
        scrollable={false}
        fullHeight
      >
        <VenuePicker
          groupId={groupId}
          venue={venue}
          onSelect={selectVenue}
          onTextChange={(text) => setHasTypedText(text.trim() !== '')}
        />
      </Sheet>
    </>
  );
}

export function DetailsCard({ control, groupId }) {
  const { t } = useTranslation('series');
  return (
    <Card className="gap-3">
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        returnKeyType="done"
      />
      <VenueField control={control} groupId={groupId} />
    </Card>
  );
}
