import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import inputLimits from '../../../api/inputLimits.json';
import { ChipGroup, EmptyState, ListCard, ListRow, Text } from '../../../components/ui';
import { formatPlayerName } from '../team-text';
import { useLineupEditor } from '../useLineupEditor';
import { EditorFooter } from './EditorFooter';
import { SkillRatingSheet } from './SkillRatingSheet';
import { TeamGrid } from './TeamGrid';
import { TeamNameSheet } from './TeamNameSheet';

const { minimum: MIN_TEAM_COUNT, maximum: MAX_TEAM_COUNT } = inputLimits.SplitInput.teamCount;

function TeamCountChips({ value, rosterCount, onChange }) {
  const { t } = useTranslation('teams');
  const options = range(MIN_TEAM_COUNT, MAX_TEAM_COUNT + 1).map((count) => ({
    value: count,
    label: count === value ? t('teamCount', { count }) : String(count),
    'aria-label': t('teamCount', { count }),
    disabled: count !== value && count > rosterCount,
  }));
  return (
    <ChipGroup
      kind="radio"
      label={t('teamCountLabel')}
      options={options}
      value={value}
      onChange={(count) => count !== value && onChange(count)}
      className="-mt-[3px] pb-2"
    />
  );
}

export function LineupEditor({ lineup, onShare, onRefresh }) {
  const { t } = useTranslation('teams');
  const editor = useLineupEditor(lineup);
  const [initialTeamCount, setInitialTeamCount] = useState(MIN_TEAM_COUNT);
  const [isRating, setIsRating] = useState(false);
  // `name` is the one that the admin saw, and is kept while the sheet closes.
  const [nameSheet, setNameSheet] = useState({ teamIndex: 0, name: '', visible: false });
  const { teams, rosterCount, isPublished } = lineup;
  const hasTeams = teams.length > 0;
  const teamCount = teams.length || initialTeamCount;
  const canSplit = rosterCount >= teamCount;
  const splitRoster = () => editor.splitRoster(teamCount);

  const header = (
    <TeamCountChips
      value={teamCount}
      rosterCount={rosterCount}
      onChange={hasTeams ? editor.splitRoster : setInitialTeamCount}
    />
  );
  const emptyKey = canSplit ? 'empty.ready' : 'empty.tooFew';
  const emptyState = (
    <EmptyState
      icon="shuffle"
      title={t(`${emptyKey}.title`, { rosterCount })}
      message={t(`${emptyKey}.message`, { teamCount })}
    />
  );
  const swapHint = editor.selected
    ? t('hint.selected', { name: formatPlayerName(editor.selected) })
    : t('hint.swap');
  const footer = (
    <View className="gap-3 pt-3">
      {hasTeams && (
        <Text variant="caption" tone="secondary" aria-live="polite" className="text-center">
          {`${swapHint}\n${t(isPublished ? 'hint.published' : 'hint.draft')}`}
        </Text>
      )}
      <ListCard>
        {canSplit && (
          <ListRow
            icon="sliders"
            title={t('ratings.title')}
            subtitle={t('ratings.hint')}
            onPress={() => setIsRating(true)}
          />
        )}
        {hasTeams && (
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('remove.confirm')}
            showChevron={false}
            onPress={editor.removeLineup}
          />
        )}
      </ListCard>
    </View>
  );

  return (
    <>
      <TeamGrid
        teams={teams}
        activePositions={editor.activePositions}
        onSelect={editor.selectPosition}
        onRename={(teamIndex) =>
          setNameSheet({ teamIndex, name: teams[teamIndex].name, visible: true })
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        onRefresh={onRefresh}
      />
      <EditorFooter
        lineup={lineup}
        pendingAction={editor.pendingAction}
        canSplit={canSplit}
        onSplit={splitRoster}
        onPublish={editor.publishLineup}
        onShare={onShare}
      />
      <SkillRatingSheet
        lineup={lineup}
        visible={isRating}
        onClose={() => setIsRating(false)}
        onBalance={splitRoster}
      />
      <TeamNameSheet
        occurrenceId={lineup.occurrenceId}
        {...nameSheet}
        onClose={() => setNameSheet({ ...nameSheet, visible: false })}
      />
    </>
  );
}
