import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { useTheme } from '../theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// The pickers work in the device's zone. No zone changes its offset on this day.
const REFERENCE_DATE = '2021-07-15';

const toDate = (mode, value) => parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);

const buildNativeProps = ({ mode, value, minimumDate, onChange }) => ({
  mode,
  value: toDate(mode, value),
  minimumDate: minimumDate ? toDate('date', minimumDate) : undefined,
  onValueChange: (event, date) => onChange(lightFormat(date, PATTERNS[mode])),
});

function openDialog(options) {
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
  DateTimePickerAndroid.open({ ...buildNativeProps(options), is24Hour });
}

function InlinePicker({ label, ...options }) {
  const { scheme, colors } = useTheme();
  return (
    <NativePicker
      {...buildNativeProps(options)}
      accessibilityLabel={label}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={scheme}
      accentColor={colors.accentText}
      style={{ alignSelf: 'center' }}
    />
  );
}

/**
 * Either `openDialog(options)` or `<InlinePicker {...options} label />`, as the platform has it.
 * `options` is `{ mode, value, minimumDate, onChange }`; a value is "2027-01-12" in mode 'date'
 * and "19:00" in mode 'time'.
 */
export const dateTimePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
