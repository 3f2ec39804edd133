import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, PickerField, Sheet } from '../../../components/ui';
import { formatZoneName } from '../../../lib/dates';
import { TimeZoneList } from './TimeZoneList';

/** With `hasSeries`, a changed value is followed by its effect on the upcoming occurrences. */
export function TimeZoneField({ control, hasSeries }) {
  const { t } = useTranslation('groups', { keyPrefix: 'form' });
  const { field, fieldState, formState } = useController({ control, name: 'timeZone' });
  const initialZone = formState.defaultValues.timeZone;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const zoneName = field.value && formatZoneName(field.value);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectZone(timeZone) {
    field.onChange(timeZone);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        label={t('timeZone')}
        icon="globe"
        value={zoneName}
        hint={t('timeZoneHint')}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      {hasSeries && field.value !== initialZone && (
        <Banner icon="clock" message={t('timeZoneChange', { zone: zoneName })} />
      )}
      <Sheet
        visible={isSheetVisible}
        title={t('timeZone')}
        scrollable={false}
        fullHeight
        onClose={() => setIsSheetVisible(false)}
      >
        <TimeZoneList initialZone={initialZone} selectedZone={field.value} onSelect={selectZone} />
      </Sheet>
    </>
  );
}
