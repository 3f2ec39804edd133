import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { FLOATING_SHADOW, useTheme } from '../../theme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from './insets';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Tab({ options, isSelected, onPress }) {
  const { t } = useTranslation();
  const { title, tabBarIconName, tabBarBadge } = options;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={tabBarBadge ? t('labelWithUnread', { label: title, count: tabBarBadge }) : title}
      onPress={onPress}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2 rounded-full',
        isSelected ? 'min-w-[33%] bg-accent px-4' : 'flex-1',
      )}
    >
      <View>
        <Icon
          name={tabBarIconName}
          size={isSelected ? 20 : 22}
          tone={isSelected ? 'onAccent' : 'primary'}
        />
        {!isSelected && <CountBadge count={tabBarBadge} className="absolute -top-2.5 left-3.5" />}
      </View>
      {isSelected && (
        <Text
          weight="bold"
          tone="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={{ fontSize: 14 }}
        >
          {title}
        </Text>
      )}
      {isSelected && <CountBadge count={tabBarBadge} tone="inverse" />}
    </Touchable>
  );
}

/** Fades the list out behind the bar, so that no text shows around the home indicator. */
function BottomFade({ height }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-0 bg-background"
      style={{ height, boxShadow: `0 0 32px 32px ${colors.background}`, pointerEvents: 'none' }}
    />
  );
}

/** The `tabBar` of a Tabs navigator. Reads the options `title`, `tabBarIconName` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation }) {
  const bottomInset = useBottomInset();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      <BottomFade height={bottomInset + TAB_BAR_HEIGHT / 4} />
      <View
        role="tablist"
        className="absolute left-4 right-4 flex-row rounded-full border border-surfaceMuted bg-surface p-[5px]"
        style={{ bottom: bottomInset, height: TAB_BAR_HEIGHT, boxShadow: FLOATING_SHADOW }}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}
