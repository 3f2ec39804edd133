import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Text } from './Text';

export function SectionLabel({ trailing, className, children }) {
  return (
    <View className={joinClassNames('flex-row items-center gap-3 px-1 pt-1.5', className)}>
      <Text role="heading" variant="overline" tone="accent" className="flex-1">
        {children}
      </Text>
      {trailing}
    </View>
  );
}
