import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components/ui';
import { formatAge, formatDistance } from '../share-text';
import { useCurrentTime } from '../useCurrentTime';

/** `distanceOrigin` is 'user' or 'venue'; without either, `distanceMeters` is null. */
export function SharerRow({ share, distanceMeters, distanceOrigin, onPress }) {
  const { t } = useTranslation('location');
  const age = formatAge(share.updatedAt, useCurrentTime());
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
