import { memo, useCallback, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '../../../components/show-error-toast';
import {
  Banner,
  IconButton,
  Spinner,
  Text,
  Touchable,
  VirtualizedList,
} from '../../../components/ui';
import { GUTTER } from '../../../theme';
import { useOlderMessages } from '../useConversation';
import { useScrollPosition } from '../useScrollPosition';
import { MessageRow } from './MessageRow';
import { NewMembersLine } from './NewMembersLine';
import { DaySeparator, StatusLine, UnreadMarker } from './Separators';

const CONTENT_STYLE = { paddingHorizontal: GUTTER };
const HIGHLIGHT_DURATION_MS = 2_000;

const getRowKey = (row) => row.key;
const getRowType = (row) => (row.type === 'message' ? row.message.kind : row.type);

function Row({ row, group, actions, highlightedId }) {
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
      return (
        <MessageRow
          row={row}
          group={group}
          actions={actions}
          isHighlighted={row.message.id === highlightedId}
        />
      );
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

function ScrollButtons({ unreadCount, onScrollToUnread, onScrollToEnd }) {
  const { t } = useTranslation('chat');
  return (
    <View className="absolute bottom-1 right-4 flex-row items-center gap-1">
      {unreadCount > 0 && (
        <Touchable className="min-h-11 justify-center" onPress={onScrollToUnread}>
          <View className="min-h-9 justify-center rounded-full border border-accentText bg-accentSoft px-3.5">
            <Text variant="caption" weight="bold" tone="accent" tabular maxFontSizeMultiplier={1.4}>
              {t('unreadBelow', { count: unreadCount })}
            </Text>
          </View>
        </Touchable>
      )}
      <IconButton
        icon="chevron-down"
        variant="selected"
        size={36}
        label={t('scrollToEnd')}
        onPress={onScrollToEnd}
      />
    </View>
  );
}

/** Returns the highlighted message's id, and a function that scrolls to a quote's original. */
function useQuoteNavigation({ rows, loadOlderMessages, scrollToRow }) {
  const [target, setTarget] = useState(null);
  const index = target ? rows.findIndex((row) => row.message?.id === target.id) : -1;

  useEffect(() => {
    if (index < 0) return undefined;
    scrollToRow({ index, viewPosition: 0.5 });
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, index, scrollToRow]);

  const showMessage = useCallback(
    ({ id, sequence }) => {
      setTarget({ id });
      loadOlderMessages(sequence).catch((error) => {
        setTarget(null);
        showErrorToast(error);
      });
    },
    [loadOlderMessages],
  );
  return { highlightedId: target?.id, showMessage };
}

/**
 * `rows` are newest first. `olderCursor` is 0 when they include the first message of the chat.
 *
 * The list is inverted, because FlashList's `startRenderingFromBottom` flickers and scrolls slowly
 * on Android, and its `initialScrollIndex` misses the row when rows are taller than 200 points.
 */
export const MessageList = memo(function MessageList({
  ref,
  group,
  rows,
  olderCursor,
  rowActions,
  unreadCount,
  firstUnreadId,
  onSeen,
}) {
  const olderMessages = useOlderMessages(group.id);
  const { listProps, isAwayFromEnd, scrollToRow, scrollToEnd, scrollToUnread } = useScrollPosition({
    rows,
    firstUnreadId,
    onSeen,
  });
  const { highlightedId, showMessage } = useQuoteNavigation({
    rows,
    loadOlderMessages: olderMessages.mutateAsync,
    scrollToRow,
  });
  const actions = useMemo(() => ({ ...rowActions, showMessage }), [rowActions, showMessage]);
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  function loadOlderPage() {
    if (olderCursor > 0 && !olderMessages.isPending) olderMessages.mutate(olderCursor - 1);
  }

  return (
    <View className="flex-1" testID="message-list">
      <VirtualizedList
        {...listProps}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <Row row={item} group={group} actions={actions} highlightedId={highlightedId} />
        )}
        onEndReached={loadOlderPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          olderCursor > 0 ? (
            <OlderMessagesStatus isError={olderMessages.isError} onRetry={loadOlderPage} />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      {isAwayFromEnd && (
        <ScrollButtons
          unreadCount={unreadCount}
          onScrollToUnread={scrollToUnread}
          onScrollToEnd={scrollToEnd}
        />
      )}
    </View>
  );
});
