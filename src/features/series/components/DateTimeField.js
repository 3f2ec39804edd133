import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Card, PickerField, Sheet } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { isDeviceCalendarGregorian } from '../../../lib/date-locale';
import { formatDate, formatDay, formatTime } from '../../../lib/dates';
import { MonthGrid } from './MonthGrid';

function formatValue(mode, value) {
  if (mode === 'time') return formatTime(value);
  return isThisYear(parseISO(value)) ? formatDay(value) : formatDate(value);
}

/**
 * A date or time field that opens the platform's picker. Its parent shows its error.
 * A change also revalidates the field `dependentName`.
 */
export function DateTimeField({
  name,
  dependentName,
  label,
  hideLabel = true,
  mode,
  minimumDate,
  onChange,
  className,
}) {
  const { t } = useTranslation();
  const { dateTimePicker } = useAdapters();
  const { openDialog, InlinePicker } =
    mode === 'time' || isDeviceCalendarGregorian() ? dateTimePicker : { InlinePicker: MonthGrid };
  const { field } = useController({ name, rules: { deps: dependentName } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerOptions = {
    mode,
    value: field.value,
    // A picker cannot show a value before its minimum.
    minimumDate: minimumDate && field.value < minimumDate ? field.value : minimumDate,
    onChange(value) {
      field.onChange(value);
      onChange?.(value);
    },
  };
  const closeSheet = () => setIsSheetOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    if (openDialog) {
      openDialog(pickerOptions);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <PickerField
        label={label}
        hideLabel={hideLabel}
        icon={mode === 'date' ? 'calendar' : undefined}
        value={formatValue(mode, field.value)}
        onPress={openPicker}
        className={className}
      />
      {InlinePicker && (
        <Sheet
          visible={isSheetOpen}
          onClose={closeSheet}
          title={label}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}
        >
          <Card>
            <InlinePicker label={t('series:picker.label', { label })} {...pickerOptions} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
