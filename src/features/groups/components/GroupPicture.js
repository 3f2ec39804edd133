import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';

/** Decorative. The emoji stays under the photo, and shows while it loads or if it fails. */
export function GroupPicture({ picture: { emoji, photo }, size = 44, isOnInverse = false }) {
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center overflow-hidden',
        isOnInverse ? 'bg-textOnInverse/15' : 'bg-accentSoft',
      )}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      {emoji ? (
        <Text
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.52), lineHeight: Math.round(size * 0.75) }}
        >
          {emoji}
        </Text>
      ) : (
        <Icon name="smile" tone="accent" size={Math.round(size * 0.45)} />
      )}
      {photo ? (
        <Image
          testID="group-photo"
          source={{ uri: photo.url }}
          recyclingKey={photo.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
