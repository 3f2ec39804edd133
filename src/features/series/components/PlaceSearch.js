import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  Banner,
  EmptyState,
  ListCard,
  ListRow,
  SearchField,
  SectionLabel,
  SkeletonList,
  Text,
} from '../../../components/ui';
import { hasPin } from '../../location/geometry';
import { usePlaceSearch } from '../api';
import { LIMITS } from '../schemas';

/** `onOpenMap(name, center)` is null in a build without a map. */
export function PlaceSearch({ groupId, query, onQueryChange, onSelect, onOpenMap }) {
  const { t } = useTranslation('series');
  const name = query.trim();
  const search = usePlaceSearch(groupId, name);
  const { venues = [], towns = [], mapCenter } = search.data ?? {};
  // In "Roundhay Park, Leeds" the town only says where the venue is.
  const isNameWithTown = name.includes(',');
  const selectName = (venueName) => onSelect({ name: venueName, lat: null, lng: null });

  function selectTown(town) {
    const venueName = isNameWithTown ? name : town.name;
    return onOpenMap ? onOpenMap(venueName, town) : selectName(venueName);
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={onQueryChange}
        placeholder={t('venue.search')}
        maxLength={LIMITS.venueName.maxLength}
        autoCapitalize="words"
        autoFocus
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
        {venues.length > 0 && (
          <>
            <SectionLabel>{t('venue.earlier')}</SectionLabel>
            <ListCard>
              {venues.map((venue) => (
                <ListRow
                  key={venue.name}
                  icon="clock"
                  title={venue.name}
                  subtitle={t(hasPin(venue) ? 'venue.pinned' : 'venue.noPin')}
                  onPress={() => onSelect(venue)}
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
              onPress={() => selectName(name)}
              showChevron={false}
            />
            {onOpenMap && (
              <ListRow
                icon="map-pin"
                title={t('venue.placePin')}
                subtitle={t('venue.placePinHint')}
                onPress={() => onOpenMap(name, (isNameWithTown && towns[0]) || mapCenter)}
              />
            )}
          </ListCard>
        )}
        {towns.length > 0 && (
          <>
            <SectionLabel>{t('venue.towns')}</SectionLabel>
            <ListCard>
              {towns.map((town) => (
                <ListRow
                  key={`${town.name} ${town.lat} ${town.lng}`}
                  icon="map"
                  title={town.name}
                  subtitle={town.region}
                  onPress={() => selectTown(town)}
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
      </ScrollView>
    </>
  );
}
