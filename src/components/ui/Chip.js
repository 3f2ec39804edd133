import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { FILLS } from './tones';
import { Touchable } from './Touchable';

/** A button, or a checkbox when `selected` is given. Drawn 38 high inside a 44 touch target. */
export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  badgeCount,
  className,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const fill = selected ? FILLS.selected : FILLS.muted;
  const stateProps = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      aria-label={badgeCount ? t('labelWithUnread', { label, count: badgeCount }) : label}
      className={joinClassNames('max-w-full py-[3px]', className)}
      {...stateProps}
      {...touchableProps}
    >
      <View
        className={joinClassNames(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1',
          fill.className,
        )}
      >
        {icon ? <Icon name={icon} size={14} tone={fill.tone} /> : null}
        <Text variant="caption" weight="semibold" tone={fill.tone} className="shrink">
          {label}
        </Text>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

/** A single choice. Tabs scroll to the screen's edges; radio options wrap. */
export function ChipGroup({ label, options, value, onChange, kind = 'tabs', disabled, className }) {
  const chips = options.map(({ value: optionValue, ...chipProps }) => (
    <Chip
      key={optionValue}
      role={kind === 'tabs' ? 'tab' : 'radio'}
      selected={optionValue === value}
      disabled={disabled}
      onPress={() => onChange(optionValue)}
      {...chipProps}
    />
  ));

  if (kind === 'radio') {
    return (
      <View
        role="radiogroup"
        aria-label={label}
        className={joinClassNames('flex-row flex-wrap gap-x-1.5', className)}
      >
        {chips}
      </View>
    );
  }
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 -my-[3px]"
      >
        <View role="tablist" aria-label={label} className="flex-row gap-1.5 px-4">
          {chips}
        </View>
      </ScrollView>
    </View>
  );
}
