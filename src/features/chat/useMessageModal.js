import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { findMessage } from './conversation';

/**
 * Returns `[modalProps, open(message)]` for a modal that shows one message. Deleting the message
 * closes the modal, which keeps the earlier content while it fades out.
 */
export function useMessageModal(conversation) {
  const [{ openedMessage, isOpen }, setState] = useState({ openedMessage: null, isOpen: false });
  const currentMessage = findMessage(conversation, openedMessage?.id);
  const isDeleted = Boolean(currentMessage?.isDeleted);
  const open = useCallback((message) => {
    Keyboard.dismiss();
    setState({ openedMessage: message, isOpen: true });
  }, []);

  return [
    {
      message: currentMessage && !isDeleted ? currentMessage : openedMessage,
      visible: isOpen && !isDeleted,
      onClose: () => setState({ openedMessage, isOpen: false }),
    },
    open,
  ];
}
