import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { useNearestTown } from './api';

const COORDINATE_FRACTION_DIGITS = 5;

const formatCoordinates = ({ lat, lng }) =>
  [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS)).join(', ');

/** Names the town at `point`. Until one is known, it shows the coordinates. */
export function NearestTownRow({ point, ...rowProps }) {
  const { t } = useTranslation('series', { keyPrefix: 'venue' });
  const { data } = useNearestTown(point);
  const town = data?.nearestTown;

  if (town) {
    return (
      <ListRow title={t('nearTown', { name: town.name })} subtitle={town.region} {...rowProps} />
    );
  }
  return (
    <ListRow
      title={t(data ? 'noTownNearby' : 'position')}
      subtitle={formatCoordinates(point)}
      {...rowProps}
    />
  );
}
