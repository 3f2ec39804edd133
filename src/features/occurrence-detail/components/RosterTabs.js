import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ui';

/** `rosterLists` is the result of `useRosterLists`. */
export function RosterTabs({ rosterLists: { lists, listNames, listName, selectList } }) {
  const { t } = useTranslation('occurrences');
  const options = listNames.map((name) => ({
    value: name,
    label: t(`roster.tabs.${name}`, { count: lists[name].length }),
  }));
  return (
    <ChipGroup label={t('roster.label')} options={options} value={listName} onChange={selectList} />
  );
}
