import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ui';

/** `rosterLists` is the result of `useRosterLists`. */
export function RosterTabs({ rosterLists: { lists, listNames, listName, selectList } }) {
  const { t } = useTranslation('occurrences');
  const options = listNames.map((name) => {
    const label = t(`roster.tabs.${name}`, { count: lists[name].length });
    const guestCount = sumBy(lists[name], 'guests');
    return {
      value: name,
      label: guestCount > 0 ? t('roster.tabWithGuests', { label, guestCount }) : label,
    };
  });
  return (
    <ChipGroup label={t('roster.label')} options={options} value={listName} onChange={selectList} />
  );
}
