import partition from 'lodash/partition';
import { useMemo, useState } from 'react';

import { useSession } from '../../contexts/session';
import { filterByDisplayName } from '../../lib/search';
import { splitRoster } from '../occurrences/roster';

const COLLAPSED_ROW_COUNT = 12;

const moveUserToFront = (entries, userId) => partition(entries, { userId }).flat();

/**
 * The state of the roster's tabs. A long list starts collapsed and is searchable. `searchText`
 * applies to every tab. The user's row is first, except in the waitlist, which is ordered by
 * `waitlistPosition`.
 */
export function useRosterLists(roster) {
  const { user } = useSession();
  const [selectedName, setSelectedName] = useState('in');
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, setSearchText] = useState('');
  const lists = useMemo(() => splitRoster(roster), [roster]);

  const listNames = Object.keys(lists).filter(
    (name) => name !== 'waitlist' || lists.waitlist.length > 0,
  );
  const listName = listNames.includes(selectedName) ? selectedName : 'in';
  const isLong = lists[listName].length > COLLAPSED_ROW_COUNT;
  const isSearching = searchText.trim() !== '';

  const visibleEntries = useMemo(() => {
    const entries =
      listName === 'waitlist' ? lists.waitlist : moveUserToFront(lists[listName], user.id);
    if (isSearching) return filterByDisplayName(entries, searchText);
    return isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  }, [isExpanded, isSearching, listName, lists, searchText, user.id]);

  return {
    lists,
    listNames,
    listName,
    visibleEntries,
    isExpanded,
    isCollapsible: isLong && !isSearching,
    isSearchable: isLong || searchText !== '',
    isSearching,
    searchText,
    setSearchText,
    toggleExpanded: () => setIsExpanded(!isExpanded),
    selectList(name) {
      setSelectedName(name);
      setIsExpanded(false);
    },
  };
}
