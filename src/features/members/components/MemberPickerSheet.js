import differenceBy from 'lodash/differenceBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/QueryContent';
import { Icon, ListItem, SearchField, Sheet, VirtualizedList } from '../../../components/ui';
import { filterByDisplayName } from '../../../lib/search';
import { useMembers } from '../api';
import { NoMatchState } from './NoMatchState';
import { UserRow } from './UserRow';

function CandidateList({ groupId, excludedUsers, emptyState, icon = 'plus', onSelect }) {
  const { t } = useTranslation('members');
  const [searchText, setSearchText] = useState('');
  const query = useMembers(groupId);
  const candidates = differenceBy(query.data?.items, excludedUsers, 'userId');
  const matches = filterByDisplayName(candidates, searchText);

  return (
    <>
      <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query}>
        {() => (
          <VirtualizedList
            // A new search resets the scroll offset.
            key={searchText}
            data={matches}
            keyExtractor={({ userId }) => userId}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item, index }) => (
              <ListItem index={index} count={matches.length}>
                <UserRow
                  user={item}
                  aria-label={item.displayName}
                  trailing={<Icon name={icon} tone="accent" />}
                  onPress={() => onSelect(item)}
                />
              </ListItem>
            )}
            ListEmptyComponent={
              candidates.length > 0 ? <NoMatchState searchText={searchText} /> : emptyState
            }
          />
        )}
      </QueryContent>
    </>
  );
}

/** A searchable list of the group's members. `emptyState` shows if all are in `excludedUsers`. */
export function MemberPickerSheet({ title, visible, onSelect, onClose, onClosed, ...listProps }) {
  function selectMember(member) {
    onSelect(member);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      scrollable={false}
      fullHeight
      onClose={onClose}
      onClosed={onClosed}
    >
      <CandidateList {...listProps} onSelect={selectMember} />
    </Sheet>
  );
}
