import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon, IconCircle } from './Icon';
import { useIsReadOnly } from './read-only';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { useMaxFontScale } from './useMaxFontScale';

const MIN_TEXT_WIDTH = 136;
const TITLE_CHARACTER_WIDTH = 10;
// The screen's gutters and the card's padding.
const ROW_INSET_WIDTH = 64;
const ACCESSORY_WIDTH = 52;
const ICON_TONE_BY_TONE = { primary: 'soft', secondary: 'muted', danger: 'danger' };

/** Returns a width in which `title` wraps only between words, at a font scale of 1. */
function estimateMinTextWidth(title) {
  const wordLengths = typeof title === 'string' ? title.split(/\s/).map((word) => word.length) : [];
  return Math.max(MIN_TEXT_WIDTH, ...wordLengths.map((length) => length * TITLE_CHARACTER_WIDTH));
}

/** One slice of a shared card, so that a virtualized list can draw the card row by row. */
export function ListItem({ index, count, className, children }) {
  return (
    <View
      className={joinClassNames(
        'bg-surface px-4',
        index === 0 && 'rounded-t-card',
        index === count - 1 && 'rounded-b-card',
        className,
      )}
    >
      {index > 0 && <View className="h-px bg-surfaceMuted" />}
      {children}
    </View>
  );
}

export function ListCard({ className, children }) {
  const rows = Children.toArray(children);
  return (
    <View className={className}>
      {rows.map((row, index) => (
        <ListItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListItem>
      ))}
    </View>
  );
}

/** `badges` render at the end of the row like `trailing`, and wrap under a text that needs the width. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  badges,
  tone = 'primary',
  titleLines = 2,
  showChevron,
  className,
  children,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const isReadOnly = useIsReadOnly();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const hasChevron = showChevron ?? (isPressable && !isReadOnly && !trailing && !badges);
  // The icon is decorative, and large text needs its width.
  const hasIcon = !useIsLargeText() && Boolean(icon);
  const accessoryCount = [hasIcon, leading, trailing, hasChevron].filter(Boolean).length;
  const reservedWidth = ROW_INSET_WIDTH + accessoryCount * ACCESSORY_WIDTH;
  const maxTitleScale = useMaxFontScale(title, 'subheading', reservedWidth);
  const maxSubtitleScale = Math.min(
    maxTitleScale,
    useMaxFontScale(subtitle, 'caption', reservedWidth),
  );
  return (
    <Container
      className={joinClassNames('min-h-[52px] flex-row items-center gap-3', className)}
      {...containerProps}
    >
      {hasIcon ? <IconCircle name={icon} tone={ICON_TONE_BY_TONE[tone]} className="my-3" /> : null}
      {leading ? <View className="py-3">{leading}</View> : null}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3">
        <View
          className="shrink grow"
          style={{ flexBasis: badges ? estimateMinTextWidth(title) * fontScale : 0 }}
        >
          <Text
            variant="subheading"
            tone={tone}
            numberOfLines={titleLines}
            maxFontSizeMultiplier={maxTitleScale}
            className="text-left"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={maxSubtitleScale}
              className="text-left"
            >
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {badges ? <View className="max-w-full">{badges}</View> : null}
      </View>
      {trailing ? <View className="max-w-[60%] py-1">{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" size={18} />}
    </Container>
  );
}
