import { Children } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

/** One slice of a shared card, so that a virtualized list can draw the card row by row. */
export function ListItem({ index, count, children }) {
  return (
    <View
      className={joinClassNames(
        'bg-surface px-4',
        index === 0 && 'rounded-t-card',
        index === count - 1 && 'rounded-b-card',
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

/** `badges` render at the end of the row like `trailing`, or under the text at a large font scale. */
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
  const isLargeText = useIsLargeText();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const hasChevron = showChevron ?? (isPressable && !trailing && !badges);
  return (
    <Container
      className={joinClassNames('min-h-[52px] flex-row items-center gap-3', className)}
      {...containerProps}
    >
      {icon ? (
        <IconCircle name={icon} tone={tone === 'danger' ? 'danger' : 'soft'} className="my-3" />
      ) : null}
      {leading ? <View className="py-3">{leading}</View> : null}
      <View className="flex-1 py-3">
        <Text variant="subheading" tone={tone} numberOfLines={titleLines} className="text-left">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" className="text-left">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {badges && isLargeText ? <View className="mt-1 items-start">{badges}</View> : null}
      </View>
      {badges && !isLargeText ? <View className="max-w-[60%] py-1">{badges}</View> : null}
      {trailing ? <View className="max-w-[60%] py-1">{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" size={18} />}
    </Container>
  );
}
