import sumBy from 'lodash/sumBy';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { getInitials } from '../../lib/initials';
import { Text } from './Text';
import { FILLS } from './tones';

const AVATAR_TONES = ['muted', 'inverse', 'soft'];

function selectTone(key) {
  const checksum = sumBy(Array.from(String(key)), (character) => character.codePointAt(0));
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** Decorative. The initials stay under the photo, and show while it loads or if it fails. */
export function Avatar({ name, initials = getInitials(name), id, imageUrl, size = 40, tone }) {
  const fill = FILLS[tone ?? selectTone(id ?? name)];
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center overflow-hidden rounded-full',
        fill.className,
      )}
      style={{ width: size, height: size }}
    >
      <Text
        variant="label"
        tone={fill.tone}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.35), lineHeight: Math.round(size * 0.5) }}
      >
        {initials}
      </Text>
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl }}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
