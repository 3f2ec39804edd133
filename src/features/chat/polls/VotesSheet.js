import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useThrottledRefetch } from '../../../api/useThrottledRefetch';
import { Button, ChipGroup, EmptyState, Sheet } from '../../../components/ui';
import { canManageGroup } from '../../groups/permissions';
import { getUserPagesKey } from '../api';
import { UserPageList } from '../components/UserPageList';
import { useVoters } from './api';
import { openOneOff } from './open-one-off';
import { isUpcomingDate } from './poll-rules';
import { formatOption } from './poll-text';

function VoterList({ message, optionIndex }) {
  const { t } = useTranslation('polls');
  const { id, groupId, version } = message;
  const scheduleRefetch = useThrottledRefetch();
  const loadedVersionRef = useRef(version);
  useEffect(() => {
    if (version === loadedVersionRef.current) return;
    scheduleRefetch({ queryKey: getUserPagesKey(groupId, ['voters', id]) });
  }, [scheduleRefetch, groupId, id, version]);

  return (
    <UserPageList
      query={useVoters(message, optionIndex)}
      ListEmptyComponent={
        <EmptyState icon="users" title={t('votes.emptyTitle')} message={t('votes.emptyMessage')} />
      }
    />
  );
}

/** Lists who voted for each option of `message`, which is null until the sheet is first opened. */
export function VotesSheet({ group, message, optionIndex, visible, onSelectOption, onClose }) {
  const { t } = useTranslation('polls');
  const isDateChosenRef = useRef(false);
  if (!message) return null;
  const { question, options, result } = message.poll;

  function chooseDate() {
    isDateChosenRef.current = true;
    onClose();
  }

  function openChosenDate() {
    if (isDateChosenRef.current) openOneOff(message, optionIndex);
    isDateChosenRef.current = false;
  }

  return (
    <Sheet
      visible={visible}
      title={question}
      scrollable={false}
      fullHeight
      footer={
        canManageGroup(group) &&
        !result.isDateChosen &&
        isUpcomingDate(options[optionIndex]) && <Button label={t('useDate')} onPress={chooseDate} />
      }
      onClose={onClose}
      onClosed={openChosenDate}
    >
      <ChipGroup
        label={t('votes.options')}
        options={options.map((option, index) => ({
          value: index,
          label: t('votes.tab', { label: formatOption(option), total: result.voteCounts[index] }),
        }))}
        value={optionIndex}
        onChange={onSelectOption}
      />
      <VoterList message={message} optionIndex={optionIndex} />
    </Sheet>
  );
}
