import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useRef } from 'react';

import { useSyncEffect } from '../../api/useSyncEffect';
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
      const locale = {
        languageTag: getLocales()[0].languageTag,
        uses24HourClock: getCalendars()[0].uses24hourClock,
      };
      const json = JSON.stringify(locale);
      if (json === reportedJsonRef.current) return;
      await updateLocale(locale);
      reportedJsonRef.current = json;
    },
  });
  useSyncEffect(syncLocale);
}
