/**
 * Scrolling of the inverted message list: index 0 and offset 0 are at the bottom, with the newest
 * row, and `viewPosition: 1` is the top of the viewport.
 */
import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useReducer, useRef, useState } from 'react';

const END_THRESHOLD = 48;
// Rows that are on screen for less than this, such as before a jump, do not count as seen.
const SEEN_DELAY_MS = 150;

/** Returns the sequence of the newest message whose bottom edge is not below the viewport. */
function getSeenSequence(list, rows) {
  const isAtEnd = list.getAbsoluteLastScrollOffset() <= END_THRESHOLD;
  const firstIndex = isAtEnd ? 0 : list.getFirstVisibleIndex() + 1;
  return rows.slice(firstIndex).find((row) => row.message?.sequence)?.message.sequence ?? 0;
}

/** Returns the index of the message's row, or of the marker row above it, or -1. */
function findUnreadIndex(rows, messageId) {
  const index = messageId ? rows.findIndex((row) => row.message?.id === messageId) : -1;
  return index >= 0 && rows[index + 1]?.type === 'unread' ? index + 1 : index;
}

/**
 * A list that is at the end follows new rows, but only until the first unread one is at the top.
 * Calls `onSeen(sequence)` when the list has stopped moving. Spread `listProps` on the FlashList.
 */
export function useScrollPosition({ rows, firstUnreadId, onSeen }) {
  const listRef = useRef(null);
  const isFollowingRef = useRef(true);
  const runningScrollCountRef = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const [stopCount, countStop] = useReducer((count) => count + 1, 0);
  const scheduleStop = useMemo(() => debounce(countStop, SEEN_DELAY_MS), []);
  useEffect(() => scheduleStop.cancel, [scheduleStop]);

  const trackOffset = useCallback(
    (offset) => {
      // The offsets that a programmatic scroll passes through are not the user's position.
      if (runningScrollCountRef.current > 0) return;
      isFollowingRef.current = offset <= END_THRESHOLD;
      setIsAwayFromEnd(offset > END_THRESHOLD);
      scheduleStop();
    },
    [scheduleStop],
  );

  const scrollToRow = useCallback(
    async (options) => {
      runningScrollCountRef.current += 1;
      await listRef.current.scrollToIndex({ ...options, animated: false });
      runningScrollCountRef.current -= 1;
      if (listRef.current) trackOffset(listRef.current.getAbsoluteLastScrollOffset());
    },
    [trackOffset],
  );

  const unreadIndex = findUnreadIndex(rows, firstUnreadId);
  const newestKey = rows[0].key;
  useEffect(() => {
    if (!isLoaded || !isFollowingRef.current) return;
    scrollToRow(unreadIndex < 0 ? { index: 0 } : { index: unreadIndex, viewPosition: 1 });
  }, [isLoaded, newestKey, unreadIndex, scrollToRow]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    const timer = setTimeout(() => {
      if (runningScrollCountRef.current === 0) onSeen(getSeenSequence(listRef.current, rows));
    }, SEEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, rows, stopCount, onSeen]);

  const listProps = {
    ref: listRef,
    onLoad: () => setIsLoaded(true),
    onScroll: ({ nativeEvent }) => trackOffset(nativeEvent.contentOffset.y),
  };
  const scrollToUnread = () => scrollToRow({ index: unreadIndex, viewPosition: 1 });
  function scrollToEnd() {
    isFollowingRef.current = true;
    scrollToRow({ index: 0 });
  }
  return { listProps, isAwayFromEnd, scrollToRow, scrollToEnd, scrollToUnread };
}
