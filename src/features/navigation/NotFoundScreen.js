import { View } from 'react-native';

import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <View className="flex-1 justify-center p-4">
        <NotFoundState />
      </View>
    </Screen>
  );
}
