import { isToday } from 'date-fns/isToday';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../api/connectivity';
import { formatShortDate, formatTime, toWallClock } from '../lib/dates';
import { Banner } from './ui';

const SLOW_REFETCH_THRESHOLD_MS = 3_000;

function useIsRefetchSlow(isRefetching) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isRefetching) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REFETCH_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isRefetching]);

  return isSlow;
}

function formatMessage(t, savedAt) {
  if (!savedAt) return t('offline.plain');
  const wallClock = toWallClock(savedAt);
  return isToday(savedAt)
    ? t('offline.savedAt', { time: formatTime(wallClock) })
    : t('offline.savedOn', { date: formatShortDate(wallClock) });
}

/** Says how old the data of `query` is, while the app is offline or its refetch is slow. */
export function OfflineBanner({ query, className }) {
  const { t } = useTranslation('app');
  const isOffline = useIsOffline();
  const isRefetchSlow = useIsRefetchSlow(query?.isRefetching);
  if (!isOffline && !isRefetchSlow) return null;

  return (
    <Banner
      icon="wifi-off"
      message={formatMessage(t, query?.dataUpdatedAt)}
      className={className}
    />
  );
}
