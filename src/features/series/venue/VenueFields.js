import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormTextField, PickerField, Sheet, useGuardedClose } from '../../../components/ui';
import { hasPin } from '../../location/geometry';
import { VenuePicker } from './VenuePicker';

/** Returns the form's venue as the place search describes one, and a function that replaces it. */
function useVenue() {
  const { field: name, fieldState } = useController({ name: 'venueName' });
  const fields = {
    name,
    address: useController({ name: 'venueAddress' }).field,
    arrivalNotes: useController({ name: 'arrivalNotes' }).field,
    lat: useController({ name: 'lat' }).field,
    lng: useController({ name: 'lng' }).field,
  };
  return {
    venue: mapValues(fields, 'value'),
    setVenue: (venue) =>
      Object.entries(fields).forEach(([key, field]) => field.onChange(venue[key])),
    nameError: fieldState.error?.message,
  };
}

/** The venue's picker and, once there is a venue, its address and arrival notes. */
export function VenueFields({ groupId }) {
  const { t } = useTranslation('series', { keyPrefix: 'venue' });
  const { venue, setVenue, nameError } = useVenue();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasTypedText, setHasTypedText] = useState(false);
  const requestClose = useGuardedClose(hasTypedText, () => setIsSheetOpen(false));

  function openSheet() {
    Keyboard.dismiss();
    setHasTypedText(false);
    setIsSheetOpen(true);
  }

  function selectVenue(selectedVenue) {
    setVenue(selectedVenue);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('label')}
        icon="map-pin"
        value={venue.name}
        placeholder={t('placeholder')}
        hint={venue.name && !hasPin(venue) ? t('noPin') : undefined}
        error={nameError}
        onPress={openSheet}
      />
      {venue.name !== '' && (
        <>
          <FormTextField
            name="venueAddress"
            label={t('address')}
            placeholder={t('addressPlaceholder')}
            hint={t(hasPin(venue) ? 'addressHintWithPin' : 'addressHint')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <FormTextField
            name="arrivalNotes"
            label={t('arrivalNotes')}
            placeholder={t('arrivalNotesPlaceholder')}
            multiline
          />
        </>
      )}
      <Sheet
        visible={isSheetOpen}
        onClose={requestClose}
        title={t('label')}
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
