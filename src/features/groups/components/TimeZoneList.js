import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/QueryContent';
import {
  EmptyState,
  Icon,
  ListItem,
  ListRow,
  SearchField,
  SkeletonList,
  VirtualizedList,
} from '../../../components/ui';
import { joinParts } from '../../occurrences/occurrence-text';
import { useTimeZones } from '../api';
import { formatUtcOffset, moveSelectedZoneFirst } from '../time-zones';

const MAX_SEARCH_LENGTH = 120;

function TimeZoneRow({ timeZone, isSelected, onSelect }) {
  const { t } = useTranslation('groups', { keyPrefix: 'timeZones' });
  const { country, matchedPlace } = timeZone;
  const area = matchedPlace ? t('matchedPlace', { place: matchedPlace }) : country;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={timeZone.city}
      subtitle={joinParts([area, formatUtcOffset(timeZone.utcOffsetMin)])}
      trailing={isSelected && <Icon name="check" tone="accent" />}
      showChevron={false}
      onPress={() => onSelect(timeZone.id)}
    />
  );
}

export function TimeZoneList({ initialZone, selectedZone, onSelect }) {
  const { t } = useTranslation('groups', { keyPrefix: 'timeZones' });
  const [searchText, setSearchText] = useState('');
  const term = searchText.trim();
  const query = useTimeZones(initialZone, term);
  const items = query.data?.items ?? [];
  const timeZones = term ? items : moveSelectedZoneFirst(items, selectedZone);

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search')}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={6} leading="none" />}>
        {() => (
          <VirtualizedList
            // New results reset the scroll offset.
            key={query.dataUpdatedAt}
            data={timeZones}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item, index }) => (
              <ListItem index={index} count={timeZones.length}>
                <TimeZoneRow
                  timeZone={item}
                  isSelected={item.id === selectedZone}
                  onSelect={onSelect}
                />
              </ListItem>
            )}
            ListEmptyComponent={
              <EmptyState icon="search" title={t('emptyTitle')} message={t('emptyMessage')} />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
