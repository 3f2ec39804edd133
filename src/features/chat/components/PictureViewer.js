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

function ZoomablePicture({ message, onClose }) {
  const { t } = useTranslation('chat');
  const { top } = useSafeAreaInsets();
  const { photo, gif } = message;
  const { width, height } = photo ?? gif;
  const name = getSenderName(message);
  const size = fitContainer(width / height, useWindowDimensions());

  return (
    <View className="flex-1 bg-scrim">
      <StatusBar style="light" />
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ResumableZoom extendGestures onSwipe={(direction) => direction === 'down' && onClose()}>
          <Image
            source={photo ? buildImageSource(photo.url) : { uri: gif.url }}
            placeholder={photo ? buildImageSource(photo.thumbnailUrl) : undefined}
            placeholderContentFit="contain"
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={
              photo ? t('photoBy', { name }) : t('gifBy', { name, title: gif.title })
            }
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
            {name}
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

export function PictureViewer({ message, visible, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <ModalFrame
      visible={visible}
      label={t(message?.gif ? 'kinds.gif' : 'kinds.photo')}
      onClose={onClose}
    >
      {message && <ZoomablePicture message={message} onClose={onClose} />}
    </ModalFrame>
  );
}
