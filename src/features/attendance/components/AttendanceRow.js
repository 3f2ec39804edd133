import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import inputLimits from '../../../api/inputLimits.json';
import { Badge, CheckMark, Stepper, Text } from '../../../components/ui';
import { UserRow } from '../../members/components/UserRow';

/** A checkbox, or plain text without `onToggle`. */
export function AttendanceRow({ entry, attended, guests, onToggle, onGuestsChange }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'sheet' });
  const checkboxProps = onToggle && {
    role: 'checkbox',
    'aria-label': entry.displayName,
    'aria-checked': attended,
    onPress: onToggle,
  };
  const absenceBadgeProps = entry.isUnlisted
    ? { tone: 'neutral', label: t('notCounted') }
    : { tone: 'danger', label: t('noShow') };
  const hasGuestStepper = onToggle && attended && (entry.rsvpGuests > 0 || entry.guests > 0);
  const subtitleGuests = hasGuestStepper ? entry.rsvpGuests : entry.guests;

  return (
    <>
      <UserRow
        user={entry}
        subtitle={
          subtitleGuests > 0
            ? t(hasGuestStepper ? 'rsvpGuests' : 'guests', { count: subtitleGuests })
            : null
        }
        trailing={
          <View className="flex-row items-center gap-3">
            {attended === false && <Badge {...absenceBadgeProps} className="shrink" />}
            {onToggle && <CheckMark checked={attended} />}
            {!onToggle && attended && <Badge tone="success" label={t('attended')} />}
          </View>
        }
        {...checkboxProps}
      />
      {hasGuestStepper && (
        <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-2 pb-2 pl-[52px]">
          <Text tone="secondary" className="shrink py-2">
            {t('guestsAttended')}
          </Text>
          <Stepper
            label={t('guestsOf', { name: entry.displayName })}
            value={guests}
            max={inputLimits.AttendanceRecordInput.guests.maximum}
            onChange={onGuestsChange}
          />
        </View>
      )}
    </>
  );
}
