import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

let openGroupId = null;

/** Returns whether the chat of `groupId` is focused and the app is in the foreground. */
export const isConversationOpen = (groupId) => openGroupId !== null && openGroupId === groupId;

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);
const isAppFocused = () => focusManager.isFocused();

/** Registers the chat as open while its screen and the app are focused, and returns that state. */
export function useOpenConversation(groupId) {
  const isScreenFocused = useIsFocused();
  const isOpen = useSyncExternalStore(subscribeToAppFocus, isAppFocused) && isScreenFocused;

  useEffect(() => {
    if (!isOpen) return undefined;
    openGroupId = groupId;
    return () => {
      if (openGroupId === groupId) openGroupId = null;
    };
  }, [groupId, isOpen]);

  return isOpen;
}
