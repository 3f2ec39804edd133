import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListItem, ScreenList } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { PlayerCell, TeamHeading } from './TeamCells';

const MIN_TWO_COLUMN_WIDTH = 350;

/** Slices adjacent teams into list rows. `rowIndex` 0 has their headings. */
function buildRows(teams, columnCount) {
  return chunk(range(teams.length), columnCount).flatMap((teamIndexes) => {
    const positionCount = Math.max(...teamIndexes.map((index) => teams[index].positions.length));
    return range(1 + positionCount).map((rowIndex) => ({ teamIndex: teamIndexes[0], rowIndex }));
  });
}

const getRowKey = ({ teamIndex, rowIndex }) => `${teamIndex}:${rowIndex}`;
// The list estimates heights by type. A mixed average is fractional, and leaves gaps between rows.
const getRowType = ({ rowIndex }) => (rowIndex === 0 ? 'heading' : 'players');

/** A virtualized grid with a card for each team. It is read-only without the two handlers. */
export function TeamGrid({ teams, activePositions = [], onSelect, onRename, ...listProps }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const rows = useMemo(() => buildRows(teams, columnCount), [teams, columnCount]);

  function renderCell(teamIndex, rowIndex) {
    const team = teams[teamIndex];
    if (!team || rowIndex > team.positions.length) return null;
    const item = team.positions[rowIndex - 1];
    return (
      <ListItem index={rowIndex} count={1 + team.positions.length} className="grow">
        {item ? (
          <PlayerCell
            item={item}
            teamName={team.name}
            isSelected={activePositions.includes(item.position)}
            onPress={onSelect}
          />
        ) : (
          <TeamHeading team={team} teamIndex={teamIndex} onPress={onRename} />
        )}
      </ListItem>
    );
  }

  const renderRow = ({ item: { teamIndex, rowIndex }, index }) => (
    <View className={joinClassNames('flex-row gap-2.5', rowIndex === 0 && index > 0 && 'pt-2.5')}>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {renderCell(teamIndex + columnIndex, rowIndex)}
        </View>
      ))}
    </View>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      {...listProps}
    />
  );
}
