import { View } from 'react-native';

import { Text } from '../../../components/ui';

export function Headline({ title, subtitle }) {
  return (
    <View className="mb-3">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text variant="display" weight="light">
        {subtitle}
      </Text>
    </View>
  );
}
