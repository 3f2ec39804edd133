import { FlashList } from '@shopify/flash-list';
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
} from '../../../components/ui';
import { joinParts } from '../../occurrences/occurrence-text';
import { useTimeZones } from '../api';
import { filterTimeZones, formatUtcOffset } from '../time-zones';

function TimeZoneRow({ timeZone, isSelected, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={timeZone.city}
      subtitle={joinParts([timeZone.country, formatUtcOffset(timeZone.utcOffsetMin)])}
      trailing={isSelected && <Icon name="check" tone="accent" />}
      showChevron={false}
      onPress={() => onSelect(timeZone.id)}
    />
  );
}

export function TimeZoneList({ initialZone, selectedZone, onSelect }) {
  const { t } = useTranslation('groups', { keyPrefix: 'timeZones' });
  const query = useTimeZones(initialZone);
  const [searchText, setSearchText] = useState('');
  const timeZones = filterTimeZones(query.data?.items ?? [], searchText, selectedZone);

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={6} leading="none" />}>
        {() => (
          <FlashList
            // A change of the search text resets the scroll offset.
            key={searchText}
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
