import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ListCard,
  ListRow,
  SectionLabel,
  SkeletonList,
  Text,
} from '../../../components/ui';
import { normalizeForSearch } from '../../../lib/search';
import { hasPin } from '../../location/geometry';
import { joinParts } from '../../occurrences/occurrence-text';

/** "lee" is completed to "Leeds", whereas "Chemic Tavern Leeds" is the venue's name as typed. */
const selectVenueName = (typedName, town) =>
  normalizeForSearch(town.name).includes(normalizeForSearch(typedName)) ? town.name : typedName;

/** The choices for a typed `name`. `onOpenMap(name, town)` is null in a build without a map. */
export function PlaceResults({ name, search, onSelectVenue, onSelectName, onOpenMap }) {
  const { t } = useTranslation('series');
  const { venues = [], towns = [] } = search.data ?? {};

  return (
    <>
      {venues.length > 0 && (
        <>
          <SectionLabel>{t('venue.earlier')}</SectionLabel>
          <ListCard>
            {venues.map((venue) => (
              <ListRow
                key={venue.name}
                icon="clock"
                title={venue.name}
                subtitle={joinParts([
                  venue.address,
                  t(hasPin(venue) ? 'venue.pinned' : 'venue.noPin'),
                ])}
                onPress={() => onSelectVenue(venue)}
                showChevron={false}
              />
            ))}
          </ListCard>
        </>
      )}
      {name !== '' && (
        <ListCard>
          <ListRow
            icon="check"
            title={t('venue.useName', { name })}
            subtitle={t('venue.useNameHint')}
            onPress={onSelectName}
            showChevron={false}
          />
          {onOpenMap && (
            <ListRow
              icon="map-pin"
              title={t('venue.placePin')}
              subtitle={t('venue.placePinHint')}
              onPress={() => onOpenMap(name)}
            />
          )}
        </ListCard>
      )}
      {onOpenMap && towns.length > 0 && (
        <>
          <SectionLabel>{t('venue.towns')}</SectionLabel>
          <ListCard>
            {towns.map((town) => (
              <ListRow
                key={`${town.name} ${town.lat} ${town.lng}`}
                icon="map"
                title={town.name}
                subtitle={town.region}
                onPress={() => onOpenMap(selectVenueName(name, town), town)}
              />
            ))}
          </ListCard>
          <Text variant="caption" tone="secondary" className="text-center">
            {t('venue.credit')}
          </Text>
        </>
      )}
      {search.isPending && <SkeletonList rowCount={2} />}
      {search.isError && (
        <Banner
          message={t('venue.searchFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => search.refetch()}
        />
      )}
      {search.isSuccess && name === '' && venues.length === 0 && (
        <EmptyState icon="map-pin" title={t('venue.emptyTitle')} message={t('venue.empty')} />
      )}
    </>
  );
}
