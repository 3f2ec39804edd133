import { createContext, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { useTheme } from '../../theme';

/** Whether the enclosing Modal has reported `onShow`. Null outside a Modal. */
export const ModalShownContext = createContext(null);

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
  const [isShown, setIsShown] = useState(false);
  const handleDismissal = useCallback(() => {
    setIsShown(false);
    onClosedRef.current?.();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {/* The content stays mounted while it fades out, and must not be announced then. */}
      <View
        aria-hidden={!visible}
        className="flex-1"
        style={variables}
        onAccessibilityEscape={onClose}
      >
        <ModalShownContext value={isShown}>{children}</ModalShownContext>
      </View>
      <DismissalObserver onDismissed={handleDismissal} />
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
