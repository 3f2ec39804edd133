import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, IconButton, showToast, Spinner } from '../../../components/ui';
import { GUTTER } from '../../../theme';
import { useOlderMessages } from '../useConversation';
import { MessageRow } from './MessageRow';
import { NewMembersLine } from './NewMembersLine';
import { DaySeparator, StatusLine, UnreadMarker } from './Separators';

const CONTENT_STYLE = { paddingHorizontal: GUTTER };
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.message?.kind ?? row.type;

function Row({ row, actions }) {
  switch (row.type) {
    case 'day':
      return <DaySeparator date={row.date} />;
    case 'unread':
      return <UnreadMarker />;
    case 'status':
      return <StatusLine announcement={row.message.announcement} />;
    case 'newMembers':
      return <NewMembersLine {...row.message.newMembers} />;
    default:
      return <MessageRow row={row} actions={actions} />;
  }
}

function OlderMessagesStatus({ isError, onRetry }) {
  const { t } = useTranslation('chat');
  return (
    <View className="min-h-14 justify-center">
      {isError ? (
        <Banner
          tone="danger"
          message={t('olderFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={onRetry}
        />
      ) : (
        <Spinner tone="secondary" />
      )}
    </View>
  );
}

/** `olderCursor` is 0 when the rows start with the first message of the chat. */
export const MessageList = memo(function MessageList({
  listRef,
  groupId,
  rows,
  olderCursor,
  rowActions,
}) {
  const { t } = useTranslation('chat');
  const olderMessages = useOlderMessages(groupId);
  const heightRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [markerIndex] = useState(() => rows.findIndex((row) => row.type === 'unread'));

  const actions = useMemo(
    () => ({
      ...rowActions,
      showMessage(messageId) {
        const index = rows.findIndex((row) => row.message?.id === messageId);
        if (index < 0) showToast(t('quoteNotLoaded'));
        else listRef.current.scrollToIndex({ index, viewPosition: 0.3, animated: true });
      },
    }),
    [rowActions, rows, listRef, t],
  );

  function loadOlderMessages() {
    if (olderCursor > 0 && !olderMessages.isPending) olderMessages.mutate(olderCursor);
  }

  function trackScrollPosition({ nativeEvent }) {
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const viewportBottom = nativeEvent.contentOffset.y + viewportHeight;
    setIsFarFromEnd(nativeEvent.contentSize.height - viewportBottom > viewportHeight / 2);
  }

  // FlashList follows the end only through a small resize, and the keyboard halves the list.
  function keepEndVisible({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (hasShrunk && !isFarFromEnd) listRef.current.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible} testID="message-list">
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => <Row row={item} actions={actions} />}
        initialScrollIndex={markerIndex >= 0 ? markerIndex : undefined}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={trackScrollPosition}
        ListHeaderComponent={
          olderCursor > 0 ? (
            <OlderMessagesStatus isError={olderMessages.isError} onRetry={loadOlderMessages} />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      {isFarFromEnd && (
        <IconButton
          icon="chevron-down"
          variant="selected"
          size={36}
          label={t('scrollToEnd')}
          className="absolute bottom-1 right-4"
          onPress={() => listRef.current.scrollToEnd({ animated: true })}
        />
      )}
    </View>
  );
});
