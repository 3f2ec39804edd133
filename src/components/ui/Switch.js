import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { joinClassNames } from '../../lib/class-names';
import { ListRow } from './List';
import { Touchable } from './Touchable';
import { useAnimatedTarget } from './useAnimatedTarget';

const THUMB_TRAVEL = 20;

export function Switch({ label, value, onChange, ...touchableProps }) {
  const thumbOffset = useAnimatedTarget(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 w-12 justify-center"
      {...touchableProps}
    >
      <View
        className={joinClassNames(
          'items-start rounded-full p-[3px]',
          value ? 'bg-accent' : 'bg-surfaceMuted',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={joinClassNames(
              'h-[22px] w-[22px] rounded-full',
              value ? 'bg-textOnAccent' : 'bg-border',
            )}
          />
        </Animated.View>
      </View>
    </Touchable>
  );
}

/** A `ListRow` whose `title` is also the label of its switch. */
export function SwitchRow({ icon, title, subtitle, ...switchProps }) {
  const trailing = <Switch label={title} {...switchProps} />;
  return <ListRow icon={icon} title={title} subtitle={subtitle} trailing={trailing} />;
}
