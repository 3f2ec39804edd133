import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByWords } from '../../lib/search';

const getSearchableText = ({ displayName, email = '' }) => `${displayName} ${email}`;

/**
 * Returns the filters that match somebody as `ChipGroup` options, and the `rows` of the selected
 * one: members, or invitations if `filter` is 'invited'. An emptied filter falls back to 'all'.
 */
export function useMemberFilter(memberList, searchText) {
  const { t } = useTranslation('members', { keyPrefix: 'filters' });
  const [selectedFilter, setFilter] = useState('all');
  const rowsByFilter = useMemo(
    () => ({
      all: memberList.items,
      // A list that an earlier version of the app cached lacks the field.
      invited: memberList.pendingInvitations ?? [],
      unreachable: memberList.items.filter((member) => member.isUnreachable),
    }),
    [memberList],
  );
  const filter = rowsByFilter[selectedFilter].length > 0 ? selectedFilter : 'all';
  const rows = useMemo(
    () => filterByWords(rowsByFilter[filter], searchText, getSearchableText),
    [rowsByFilter, filter, searchText],
  );
  const options = Object.entries(rowsByFilter)
    .filter(([, { length }]) => length > 0)
    .map(([value, { length }]) => ({ value, label: t(value, { count: length }) }));

  return { filter, setFilter, options, rows };
}
