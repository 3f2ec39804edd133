import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls `synchronize()` on mount, on foreground and on reconnect. Its identity must be stable. */
export function useSyncEffect(synchronize) {
  useEffect(() => {
    const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
      manager.subscribe((isActive) => isActive && synchronize()),
    );
    synchronize();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [synchronize]);
}
