import { Image } from 'expo-image';
import { View } from 'react-native';

const MARK_SOURCE = require('../../../assets/images/mark.png');

export function BrandMark({ size = 32, className }) {
  return (
    <View aria-hidden className={className}>
      <Image source={MARK_SOURCE} accessibilityLabel="" style={{ width: size, height: size }} />
    </View>
  );
}
