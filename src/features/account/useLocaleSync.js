import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useSyncEffect } from '../../api/useSyncEffect';
import { getDeviceLocale } from '../../lib/device-locale';
import { updateLocale } from './api';

/**
 * Reports the phone's locale and clock, which the server uses in emails, pushes and web pages.
 * A failure waits for the next run of `useSyncEffect`.
 */
export function useLocaleSync() {
  const reportedJsonRef = useRef(null);

  const { mutate: syncLocale } = useMutation({
    scope: { id: 'locale' },
    async mutationFn() {
      const locale = getDeviceLocale();
      const json = JSON.stringify(locale);
      if (json === reportedJsonRef.current) return;
      await updateLocale(locale);
      reportedJsonRef.current = json;
    },
  });
  useSyncEffect(syncLocale);
}
