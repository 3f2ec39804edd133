import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchWhileVisible } from '../../../api/useRefetchWhileVisible';
import {
  Button,
  IconCircle,
  ListCard,
  ListRow,
  Sheet,
  SkeletonList,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { useSession } from '../../../contexts/session';
import { useLocationShares } from '../api';
import { computeDistanceMeters, hasPin } from '../geometry';
import { useLocationSender } from '../location-sender';
import { useLocationPermission } from '../useLocationPermission';
import { useLocationWindow } from '../useLocationWindow';
import { SharerMap } from './SharerMap';
import { SharerRow } from './SharerRow';
import { ShareToggleRow } from './ShareToggleRow';

const COLLAPSED_ROW_COUNT = 3;

/** Pairs each share with its distance from `origin`, nearest first. */
function sortByDistance(shares, origin) {
  return shares
    .map((share) => ({ share, distanceMeters: origin && computeDistanceMeters(origin, share) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
}

function LiveLocations({ occurrence }) {
  const { t } = useTranslation('location');
  const isMapAvailable = useAdapters().map.isAvailable();
  const { user } = useSession();
  const { isSettled, ...permissionProps } = useLocationPermission(occurrence);
  const query = useLocationShares(occurrence);
  useRefetchWhileVisible(query);
  const isSenderReady = useLocationSender() !== null;
  const [isExpanded, setIsExpanded] = useState(false);
  const [mapSheet, setMapSheet] = useState({ isOpen: false, center: null });

  if (!isSettled || !isSenderReady || query.isPending) return <SkeletonList rowCount={2} />;

  const shares = query.data?.items ?? [];
  const ownShare = shares.find((share) => share.userId === user.id);
  const venue = hasPin(occurrence) ? occurrence : null;
  const center = venue ?? ownShare ?? shares[0];
  const otherShares = shares.filter((share) => share !== ownShare);
  const rows = sortByDistance(otherShares, ownShare ?? venue);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const openMap = (point) => setMapSheet({ isOpen: true, center: point });

  return (
    <View className="gap-3">
      {isMapAvailable && center && (
        <Touchable aria-label={t('sharers.openMap')} onPress={() => openMap(center)}>
          <SharerMap
            occurrence={occurrence}
            shares={shares}
            center={center}
            className="h-60 rounded-card"
          />
          <IconCircle name="maximize-2" tone="muted" className="absolute right-3 top-3" />
        </Touchable>
      )}
      <ListCard>
        {query.data && (
          <ShareToggleRow occurrence={occurrence} ownShare={ownShare} {...permissionProps} />
        )}
        {visibleRows.map((row) => (
          <SharerRow
            key={row.share.userId}
            {...row}
            distanceOrigin={ownShare ? 'user' : 'venue'}
            onPress={isMapAvailable ? () => openMap(row.share) : undefined}
          />
        ))}
        {visibleRows.length < rows.length && (
          <Button
            variant="link"
            label={t('sharers.showAll', { count: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {query.data && rows.length === 0 && (
          <Text variant="caption" tone="secondary" className="py-4 text-center">
            {t('sharers.empty')}
          </Text>
        )}
        {!query.data && (
          <ListRow
            icon="refresh-cw"
            title={t('sharers.error')}
            subtitle={t('sharers.retry')}
            onPress={() => query.refetch()}
            showChevron={false}
          />
        )}
      </ListCard>
      <Sheet
        visible={mapSheet.isOpen}
        onClose={() => setMapSheet({ ...mapSheet, isOpen: false })}
        title={occurrence.venueName}
        scrollable={false}
        fullHeight
      >
        <SharerMap
          occurrence={occurrence}
          shares={shares}
          center={mapSheet.center}
          isInteractive
          className="flex-1 rounded-card"
        />
      </Sheet>
    </View>
  );
}

/** The map of sharers and the "Share my location" toggle, during the location window only. */
export function LocationSection({ occurrence }) {
  const isInWindow = useLocationWindow(occurrence);
  return isInWindow ? <LiveLocations key={occurrence.id} occurrence={occurrence} /> : null;
}
