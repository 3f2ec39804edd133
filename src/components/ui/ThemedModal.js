import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { useTheme } from '../../theme';

/** A Modal keeps its content mounted until it is dismissed, so unmounting marks the dismissal. */
function DismissalObserver({ onDismissed }) {
  useEffect(() => onDismissed, [onDismissed]);
  return null;
}

/** A Modal renders outside the root view, so it sets the theme's variables again. */
export function ThemedModal({ visible, label, onClose, onClosed, children }) {
  const { variables } = useTheme();
  // On Android the content unmounts in the render that hides it, before it receives new props.
  const onClosedRef = useRef(onClosed);
  useLayoutEffect(() => {
    onClosedRef.current = onClosed;
  });
  const notifyClosed = useCallback(() => onClosedRef.current?.(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
    >
      {/* The content stays mounted while it fades out, and must not be announced then. */}
      <View
        aria-hidden={!visible}
        className="flex-1"
        style={variables}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
      <DismissalObserver onDismissed={notifyClosed} />
    </Modal>
  );
}

/** Dims the screen and closes on a tap. Screen readers use the modal's own button instead. */
export function Backdrop({ onPress }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-scrim/60"
    />
  );
}
