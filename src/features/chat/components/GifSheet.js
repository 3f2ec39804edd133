import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { QueryContent } from '../../../components/QueryContent';
import {
  Button,
  EmptyState,
  SearchField,
  Sheet,
  Skeleton,
  SkeletonGroup,
  Touchable,
  VirtualizedList,
} from '../../../components/ui';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useGifSearch } from '../api';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;
const SKELETON_TILE_COUNT = 6;

function GifTile({ gif, onSelect }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable aria-label={gif.title} className="p-1" onPress={() => onSelect(gif)}>
      <View className="overflow-hidden rounded-message bg-placeholder">
        <Image
          source={{ uri: gif.url }}
          recyclingKey={gif.id}
          autoplay={!isMotionReduced}
          accessibilityLabel=""
          style={{ aspectRatio: gif.width / gif.height }}
        />
      </View>
    </Touchable>
  );
}

function GifSkeleton() {
  return (
    <SkeletonGroup className="-mx-1 flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/2 p-1">
          <Skeleton className="h-32 rounded-message" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function GifSearch({ onSelect }) {
  const { t } = useTranslation('chat');
  const [text, setText] = useState('');
  const query = useGifSearch(useDebouncedValue(text.trim(), SEARCH_DELAY_MS));

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={t('gifs.search')}
      />
      <QueryContent query={query} skeleton={<GifSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="search" title={t('gifs.emptyTitle')} message={t('gifs.emptyMessage')}>
              <Button variant="secondary" label={t('gifs.showAll')} onPress={() => setText('')} />
            </EmptyState>
          ) : (
            <View className="-mx-1 flex-1">
              <VirtualizedList
                // A new key resets the scroll offset for new results.
                key={items.map((gif) => gif.id).join()}
                data={items}
                numColumns={2}
                keyExtractor={(gif) => gif.id}
                renderItem={({ item }) => <GifTile gif={item} onSelect={onSelect} />}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
              />
            </View>
          )
        }
      </QueryContent>
    </>
  );
}

export function GifSheet({ visible, onClose, onSelect }) {
  const { t } = useTranslation('chat');
  // The tiles stay on screen while the sheet fades out, and a double tap must send one GIF.
  const selectWhileVisible = (gif) => visible && onSelect(gif);
  return (
    <Sheet visible={visible} title={t('gifs.open')} scrollable={false} fullHeight onClose={onClose}>
      <GifSearch onSelect={selectWhileVisible} />
    </Sheet>
  );
}
