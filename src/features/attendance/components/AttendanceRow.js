import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, CheckMark } from '../../../components/ui';
import { UserRow } from '../../members/components/UserRow';

/** A checkbox, or plain text without `onToggle`. */
export function AttendanceRow({ entry, attended, onToggle }) {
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

  return (
    <UserRow
      user={entry}
      subtitle={entry.guests > 0 ? t('guests', { count: entry.guests }) : null}
      trailing={
        <View className="flex-row items-center gap-3">
          {attended === false && <Badge {...absenceBadgeProps} className="shrink" />}
          {onToggle && <CheckMark checked={attended} />}
          {!onToggle && attended && <Badge tone="success" label={t('attended')} />}
        </View>
      }
      {...checkboxProps}
    />
  );
}
