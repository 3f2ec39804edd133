import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components/ui';
import { formatAge, formatDistance } from '../share-text';

const AGE_REFRESH_INTERVAL_MS = 10_000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, AGE_REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** `distanceOrigin` is 'user' or 'venue'; without either, `distanceMeters` is null. */
export function SharerRow({ share, distanceMeters, distanceOrigin, onPress }) {
  const { t } = useTranslation('location');
  const age = useSyncExternalStore(subscribeToClock, () => formatAge(share.updatedAt, Date.now()));
  const subtitle =
    distanceMeters === null
      ? t('sharers.updated', { age })
      : t(`sharers.from.${distanceOrigin}`, { distance: formatDistance(distanceMeters), age });

  return (
    <ListRow
      leading={<Avatar id={share.userId} name={share.displayName} imageUrl={share.avatarUrl} />}
      title={share.displayName}
      subtitle={subtitle}
      onPress={onPress}
      showChevron={false}
    />
  );
}
