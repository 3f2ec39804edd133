import { isToday } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../api/connectivity';
import { formatShortDate, formatTime, toWallClock } from '../lib/dates';
import { Banner } from './ui';

function formatMessage(t, savedAt) {
  if (!savedAt) return t('offline.plain');
  const wallClock = toWallClock(savedAt);
  return isToday(savedAt)
    ? t('offline.savedAt', { time: formatTime(wallClock) })
    : t('offline.savedOn', { date: formatShortDate(wallClock) });
}

/** Says that the app is offline and how old the data of `query` is. Renders nothing online. */
export function OfflineBanner({ query, className }) {
  const { t } = useTranslation('app');
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Banner
      icon="wifi-off"
      message={formatMessage(t, query?.dataUpdatedAt)}
      className={className}
    />
  );
}
