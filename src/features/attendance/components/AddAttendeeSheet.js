import { FlashList } from '@shopify/flash-list';
import differenceBy from 'lodash/differenceBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/QueryContent';
import { EmptyState, Icon, ListItem, SearchField, Sheet } from '../../../components/ui';
import { filterByDisplayName } from '../../../lib/search';
import { useMembers } from '../../members/api';
import { NoMatchState } from '../../members/components/NoMatchState';
import { UserRow } from '../../members/components/UserRow';

function CandidateList({ groupId, entries, onSelect }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'unlisted' });
  const [searchText, setSearchText] = useState('');
  const query = useMembers(groupId);
  const candidates = differenceBy(query.data?.items, entries, 'userId');
  const matches = filterByDisplayName(candidates, searchText);

  const emptyState =
    candidates.length > 0 ? (
      <NoMatchState searchText={searchText} />
    ) : (
      <EmptyState icon="users" title={t('emptyTitle')} message={t('emptyMessage')} />
    );

  return (
    <>
      <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query}>
        {() => (
          <FlashList
            // A new search resets the scroll offset.
            key={searchText}
            data={matches}
            extraData={matches}
            keyExtractor={({ userId }) => userId}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item, index }) => (
              <ListItem index={index} count={matches.length}>
                <UserRow
                  user={item}
                  aria-label={item.displayName}
                  trailing={<Icon name="plus" tone="accent" />}
                  onPress={() => onSelect(item)}
                />
              </ListItem>
            )}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryContent>
    </>
  );
}

/** Lists the group's members who are not among `entries`. */
export function AddAttendeeSheet({ visible, onClose, groupId, entries, onAdd }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'unlisted' });

  function selectMember(member) {
    onAdd(member);
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('title')} scrollable={false} fullHeight onClose={onClose}>
      <CandidateList groupId={groupId} entries={entries} onSelect={selectMember} />
    </Sheet>
  );
}
