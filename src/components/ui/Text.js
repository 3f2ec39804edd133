import { Text as NativeText } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { useToneColor } from './tones';

// Large variants scale less, as in the platforms' own type ramps, so that a word still fits a line.
const VARIANTS = {
  display: { className: 'text-display', weight: 'bold', maxScale: 1.3 },
  title: { className: 'text-title', weight: 'bold', maxScale: 1.4 },
  heading: { className: 'text-heading', weight: 'bold', maxScale: 1.7 },
  subheading: { className: 'text-subheading', weight: 'semibold', maxScale: 2 },
  body: { className: 'text-body', weight: 'medium', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'medium', maxScale: 2 },
  overline: { className: 'text-overline uppercase', weight: 'bold', maxScale: 2 },
  label: { className: 'text-label', weight: 'bold', maxScale: 2 },
};

const WEIGHT_CLASSES = {
  light: 'font-light',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

const MAX_TITLE_VARIANT_LENGTH = 20;

/** Return the variant for a title that a user typed: a long one gets a smaller size. */
export function selectTitleVariant(title) {
  return title.length > MAX_TITLE_VARIANT_LENGTH ? 'heading' : 'title';
}

export function Text({
  variant = 'body',
  tone = 'primary',
  weight,
  tabular = false,
  className,
  style,
  ...textProps
}) {
  const color = useToneColor(tone);
  const preset = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={preset.maxScale}
      className={joinClassNames(
        preset.className,
        WEIGHT_CLASSES[weight ?? preset.weight],
        className,
      )}
      style={[{ color }, tabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
