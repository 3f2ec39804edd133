import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { translateDialog } from '../../i18n';
import { useConfirm } from './Overlay';

/** Return a function that asks whether to discard unsaved input, and resolves to the answer. */
function useConfirmDiscard() {
  const confirm = useConfirm();
  return () => confirm({ ...translateDialog('discard'), destructive: true });
}

/** Return a function that closes a sheet through `onClose`, and asks first while `isDirty`. */
export function useGuardedClose(isDirty, onClose) {
  const confirmDiscard = useConfirmDiscard();
  return async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
}

/**
 * Ask before the route is left while `isDirty`, by button, swipe or Android back.
 * Return `allowLeave`, to call before navigating away after a save. While `onBack` is given, going
 * back calls it instead, for a route that has several steps.
 */
export function useDiscardGuard(isDirty, onBack) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty || Boolean(onBack), async ({ data }) => {
    if (onBack && !isLeaveAllowedRef.current) {
      onBack();
    } else if (isLeaveAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
