import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { FILLS } from './tones';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANT_FILLS = {
  primary: FILLS.accent,
  soft: FILLS.soft,
  secondary: FILLS.muted,
  surface: FILLS.surface,
  selected: FILLS.selected,
  danger: FILLS.danger,
  link: { ...FILLS.plain, tone: 'accent' },
};

// A dimmed accent still looks like the screen's main action, and its label is illegible.
const DISABLED_PRIMARY_FILL = { ...FILLS.muted, tone: 'secondary' };

const SIZES = {
  small: { className: 'min-h-11', textVariant: 'caption', iconSize: 16 },
  medium: { className: 'min-h-[52px]', textVariant: 'subheading', iconSize: 18 },
  large: { className: 'min-h-14', textVariant: 'subheading', iconSize: 18 },
};

export function Button({
  label,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'medium',
  icon,
  leading,
  loading = false,
  className,
  ...touchableProps
}) {
  const hasDisabledFill = variant === 'primary' && Boolean(touchableProps.disabled);
  const fill = hasDisabledFill ? DISABLED_PRIMARY_FILL : VARIANT_FILLS[variant];
  const preset = SIZES[size];
  const hasIcon = !useIsLargeText() && Boolean(icon);
  return (
    <Touchable
      loading={loading}
      isDimmable={!hasDisabledFill}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-2',
        preset.className,
        fill.className,
        className,
      )}
      {...touchableProps}
    >
      {loading ? <Spinner tone={fill.tone} /> : leading}
      {hasIcon && !loading ? <Icon name={icon} size={preset.iconSize} tone={fill.tone} /> : null}
      <Text
        variant={preset.textVariant}
        weight="bold"
        tone={fill.tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
