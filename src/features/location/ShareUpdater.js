import { useEffect } from 'react';

import { ApiError } from '../../api/errors';
import { showToast } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { i18n } from '../../i18n';
import { updateShare } from './api';

// Counted from the previous response, so that the server never sees two updates closer than this.
const UPDATE_INTERVAL_MS = 30_000;

/** Updates the user's share until `endsAt`, a refusal, or the loss of the permission. */
export function ShareUpdater({ occurrenceId, groupId, endsAt, startedAtMs, onEnded }) {
  const { location } = useAdapters();

  useEffect(() => {
    let isMounted = true;
    let timer = setTimeout(runUpdate, Math.max(startedAtMs + UPDATE_INTERVAL_MS - Date.now(), 0));

    /** Resolves with the reason why no further update is possible, or with null. */
    async function sendPosition() {
      try {
        if ((await location.getPermission()) !== 'granted') return 'noPermission';
        const position = await location.getPosition();
        if (isMounted) await updateShare(occurrenceId, position);
        return null;
      } catch (error) {
        return error instanceof ApiError && !error.isTransient ? 'refused' : null;
      }
    }

    async function runUpdate() {
      if (Date.now() >= Date.parse(endsAt)) {
        onEnded({ id: occurrenceId, groupId });
        return;
      }
      const endReason = await sendPosition();
      if (!isMounted) return;
      if (endReason) {
        showToast(i18n.t(`location:ended.${endReason}`));
        onEnded({ id: occurrenceId, groupId });
      } else {
        timer = setTimeout(runUpdate, UPDATE_INTERVAL_MS);
      }
    }

    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [location, occurrenceId, groupId, endsAt, startedAtMs, onEnded]);

  return null;
}
