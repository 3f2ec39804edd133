import groupBy from 'lodash/groupBy';

import { ListItem, ScreenList, SectionLabel } from '../../../components/ui';
import { formatMonth, formatMonthYear } from '../../../lib/dates';
import { useLocalTime } from '../useLocalTime';

const getYear = (wallClock) => wallClock.slice(0, 'YYYY'.length);
const getYearMonth = ({ localStartsAt }) => localStartsAt.slice(0, 'YYYY-MM'.length);

/** Returns list items: a label for each month, then its rows. Another year is in the label. */
function buildMonthItems(occurrences, today) {
  return Object.entries(groupBy(occurrences, getYearMonth)).flatMap(([yearMonth, rows]) => {
    const formatLabel = getYear(yearMonth) === getYear(today) ? formatMonth : formatMonthYear;
    return [
      { type: 'month', key: yearMonth, label: formatLabel(`${yearMonth}-01`) },
      ...rows.map((occurrence, index) => ({
        type: 'occurrence',
        key: occurrence.id,
        occurrence,
        index,
        count: rows.length,
      })),
    ];
  });
}

/** A `ScreenList` with a card for each month of `occurrences`. */
export function MonthList({ occurrences, renderRow, ...listProps }) {
  function renderItem({ item, index }) {
    if (item.type === 'month') {
      const isAtTop = index === 0 && !listProps.ListHeaderComponent;
      return <SectionLabel className={isAtTop ? 'mb-3' : 'my-3'}>{item.label}</SectionLabel>;
    }
    return (
      <ListItem index={item.index} count={item.count}>
        {renderRow(item.occurrence)}
      </ListItem>
    );
  }

  return (
    <ScreenList
      data={buildMonthItems(occurrences, useLocalTime())}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
