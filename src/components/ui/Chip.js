import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { FILLS } from './tones';
import { Touchable } from './Touchable';

/**
 * A button, or a checkbox when `selected` is given. Drawn 38 high inside a 44 touch target.
 * With `isCompact`, the chips of a row share its width equally.
 */
export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  badgeCount,
  isCompact = false,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const fill = selected ? FILLS.selected : FILLS.muted;
  const stateProps = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      aria-label={badgeCount ? t('labelWithUnread', { label, count: badgeCount }) : label}
      showsValue={selected}
      className={joinClassNames('max-w-full py-[3px]', isCompact && 'flex-1 px-0.5')}
      {...stateProps}
      {...touchableProps}
    >
      <View
        className={joinClassNames(
          'min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full py-1',
          !isCompact && (role === 'tab' ? 'min-w-11 px-3' : 'min-w-11 px-3.5'),
          fill.className,
        )}
      >
        <Text variant="caption" weight="semibold" tone={fill.tone} className="shrink">
          {label}
        </Text>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

/** Scrolls sideways, and centres the selected tab as far as the content allows. */
function TabList({ label, selectedLayout, children }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const scrollOffset = selectedLayout
    ? Math.max(0, selectedLayout.x + (selectedLayout.width - windowWidth) / 2)
    : 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-[3px]"
    >
      <View role="tablist" aria-label={label} className="flex-row gap-1.5 px-4">
        {children}
      </View>
    </ScrollView>
  );
}

/** A single choice. Tabs scroll to the screen's edges; radio options wrap. */
export function ChipGroup({ label, options, value, onChange, kind = 'tabs', className }) {
  const [layoutByValue, setLayoutByValue] = useState({});

  function saveLayout(optionValue, { layout }) {
    setLayoutByValue((layouts) => ({ ...layouts, [optionValue]: layout }));
  }

  const chips = options.map(({ value: optionValue, ...chipProps }) => (
    <Chip
      key={optionValue}
      role={kind === 'tabs' ? 'tab' : 'radio'}
      selected={optionValue === value}
      onPress={() => onChange(optionValue)}
      onLayout={(event) => saveLayout(optionValue, event.nativeEvent)}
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
      <TabList label={label} selectedLayout={layoutByValue[value]}>
        {chips}
      </TabList>
    </View>
  );
}
