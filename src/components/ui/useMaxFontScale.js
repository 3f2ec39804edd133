import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

const CHARACTER_WIDTH_BY_VARIANT = { subheading: 9, body: 8.5, caption: 7.5 };
const MAX_FONT_SCALE = 2;

/**
 * Returns the `maxFontSizeMultiplier` at which the longest word of a row's `text` still fits a line.
 * `reservedWidth` is the part of the window's width that is not available to `text`.
 */
export function useMaxFontScale(text, variant, reservedWidth) {
  const { width } = useWindowDimensions();
  const words = typeof text === 'string' ? text.split(/[\s-]/) : [];
  const wordWidth =
    Math.max(1, ...words.map((word) => word.length)) * CHARACTER_WIDTH_BY_VARIANT[variant];
  return clamp((width - reservedWidth) / wordWidth, 1, MAX_FONT_SCALE);
}
