import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, ProgressBar, Text } from '../../../components/ui';

const MAX_WIDTH = 240;
const MAX_WINDOW_FRACTION = 0.62;
const MIN_WIDTH = 140;
const MAX_HEIGHT = 300;
const MIN_HEIGHT = 72;

/** Keeps the aspect ratio, unless a side would be under `MIN_WIDTH` or `MIN_HEIGHT`. */
export function computePictureSize({ width, height }, windowWidth) {
  const maxWidth = Math.min(MAX_WIDTH, windowWidth * MAX_WINDOW_FRACTION);
  const scale = Math.min(maxWidth / width, MAX_HEIGHT / height);
  return {
    width: Math.max(Math.round(width * scale), MIN_WIDTH),
    height: Math.max(Math.round(height * scale), MIN_HEIGHT),
  };
}

/** The signature in a photo's URL changes daily, which must not discard the cached file. */
export const buildImageSource = (url) => ({ uri: url, cacheKey: url.split('?')[0] });

/** A mid grey, on which a local file's black and white artwork both show. Served ones are opaque. */
export const TransparencyBackdrop = () => <View className="absolute inset-0 bg-border" />;

function UploadProgress({ progress }) {
  const { t } = useTranslation('chat');
  const percent = Math.round(progress * 100);
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim/30 px-2">
      <View className="gap-1.5 rounded-field bg-surface px-3 py-2">
        <Text variant="label" tabular maxFontSizeMultiplier={1.3}>
          {t('uploadProgress', { percent })}
        </Text>
        <ProgressBar continuous value={percent} max={100} label={t('uploading')} />
      </View>
    </View>
  );
}

/** The thumbnail of a message's photo, or its GIF, under `children`. */
export function MessagePicture({ message, height, contentFit = 'cover', children }) {
  const { t } = useTranslation('chat');
  const isMotionReduced = useReducedMotion();
  const { photo, gif, unsent } = message;
  const isUploading = photo && unsent && !unsent.errorMessage;

  return (
    <View className="items-center justify-center bg-placeholder" style={{ height }}>
      {photo && unsent ? (
        <TransparencyBackdrop />
      ) : (
        <Icon name="image" size={24} tone="secondary" />
      )}
      <Image
        source={photo ? buildImageSource(photo.thumbnailUrl) : { uri: gif.url }}
        // `clientId` is stable across sending, so the local file shows until the URL has loaded.
        recyclingKey={message.clientId ?? message.id}
        contentFit={contentFit}
        autoplay={!isMotionReduced}
        accessibilityLabel={gif?.title ?? t('kinds.photo')}
        style={StyleSheet.absoluteFill}
      />
      {isUploading && <UploadProgress progress={unsent.progress ?? 0} />}
      {children}
    </View>
  );
}
