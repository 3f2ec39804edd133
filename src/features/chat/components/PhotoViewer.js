import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton, ModalFrame, Text } from '../../../components/ui';
import { formatDay, toWallClock } from '../../../lib/dates';
import { formatMessageTime, getSenderName } from '../message-text';
import { buildImageSource } from './MessagePicture';

function ZoomablePhoto({ message, onClose }) {
  const { t } = useTranslation('chat');
  const { top } = useSafeAreaInsets();
  const { photo } = message;
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());

  return (
    <View className="flex-1 bg-scrim">
      <StatusBar style="light" />
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ResumableZoom extendGestures onSwipe={(direction) => direction === 'down' && onClose()}>
          <Image
            source={buildImageSource(photo.url)}
            placeholder={buildImageSource(photo.thumbnailUrl)}
            placeholderContentFit="contain"
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={t('photoBy', { name: getSenderName(message) })}
            style={size}
          />
        </ResumableZoom>
      </GestureHandlerRootView>
      <View
        className="absolute inset-x-0 top-0 flex-row items-center gap-3 bg-scrim/60 px-4 pb-3"
        style={{ paddingTop: top + 8 }}
      >
        <View className="flex-1">
          <Text role="heading" variant="subheading" tone="onInverse" numberOfLines={1}>
            {getSenderName(message)}
          </Text>
          <Text variant="caption" tone="onInverseSecondary">
            {formatDay(toWallClock(message.createdAt))} · {formatMessageTime(message)}
          </Text>
        </View>
        <IconButton
          icon="x"
          variant="onInverse"
          label={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

export function PhotoViewer({ message, visible, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <ModalFrame visible={visible} label={t('kinds.photo')} onClose={onClose}>
      {message && <ZoomablePhoto message={message} onClose={onClose} />}
    </ModalFrame>
  );
}
