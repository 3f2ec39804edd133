import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';

import { FLOATING_SHADOW, GUTTER } from '../../theme';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from './insets';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info', durationMs: 4000 },
  success: { icon: 'check-circle', durationMs: 3000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
};

// Kept so that a toast outlives the sheet that it was first shown over.
let latestToast = null;

function renderToast({ text1, type, isVisible, hide }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Pressable
      onPress={() => hide()}
      role="alert"
      className="mx-4 flex-row items-center gap-3 self-stretch rounded-message border-2 border-background bg-textPrimary px-4 py-3"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Icon name={TONES[type].icon} tone="onSelected" />
      <Text tone="onSelected" className="flex-1">
        {text1}
      </Text>
    </Pressable>
  );
}

const TOAST_CONFIG = { info: renderToast, success: renderToast, error: renderToast };

function presentLatestToast() {
  const remainingMs = latestToast ? latestToast.expiresAt - Date.now() : 0;
  if (remainingMs > 0) {
    ToastMessage.show({
      type: latestToast.tone,
      text1: latestToast.message,
      position: Keyboard.isVisible() ? 'top' : 'bottom',
      visibilityTime: remainingMs,
      onHide: clearToast,
    });
  }
}

export function clearToast() {
  latestToast = null;
}

/** @param {{ tone?: 'info' | 'success' | 'error' }} [options] */
export function showToast(message, { tone = 'info' } = {}) {
  latestToast = { message, tone, expiresAt: Date.now() + TONES[tone].durationMs };
  presentLatestToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  latestToast = null;
  ToastMessage.hide();
}

/** A toast is above the tab bar or the pinned button, or at the top while the keyboard is open. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const bottomOffset = useBottomInset() + TAB_BAR_HEIGHT + GUTTER;
  useEffect(presentLatestToast, []);
  return <ToastMessage config={TOAST_CONFIG} topOffset={top + 8} bottomOffset={bottomOffset} />;
}
