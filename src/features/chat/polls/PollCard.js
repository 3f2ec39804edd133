import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../../api/connectivity';
import { Button, CheckMark, Icon, Text, Touchable, useMaxFontScale } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { joinClassNames } from '../../../lib/class-names';
import { formatDay } from '../../../lib/dates';
import { canManageGroup } from '../../groups/permissions';
import { MessageCard } from '../components/MessageCard';
import { formatMessageTime, getSenderName } from '../message-text';
import { useVote } from './api';
import { openOneOff } from './open-one-off';
import { computeTally, listLeadingDateIndexes, toggleOption, useIsPollClosed } from './poll-rules';
import { describePollStatus, formatOption } from './poll-text';

// The gutters, the paddings, the check mark and the count.
const OPTION_RESERVED_WIDTH = 160;

/** Without `canVote` it is a button, which shows the voters. */
function OptionRow({ option, voteCount, share, isSelected, canVote, role, ...touchableProps }) {
  const { t } = useTranslation('polls');
  const label = formatOption(option);
  const maxLabelScale = useMaxFontScale(label, 'body', OPTION_RESERVED_WIDTH);
  const stateProps = canVote ? { role, 'aria-checked': isSelected } : {};
  return (
    <Touchable
      aria-label={t(isSelected && !canVote ? 'ownOption' : 'option', { label, count: voteCount })}
      className="min-h-11 overflow-hidden rounded-field bg-background"
      {...stateProps}
      {...touchableProps}
    >
      <View
        className={joinClassNames(
          'absolute inset-y-0 left-0',
          isSelected ? 'bg-accentSoft' : 'bg-surfaceMuted',
        )}
        style={{ width: `${100 * share}%` }}
      />
      <View className="min-h-11 flex-row items-center gap-2.5 px-3 py-2">
        {canVote && <CheckMark checked={isSelected} />}
        <View className="flex-1">
          <Text weight="semibold" maxFontSizeMultiplier={maxLabelScale} className="text-left">
            {label}
          </Text>
        </View>
        {!canVote && isSelected && <CheckMark checked />}
        <Text weight="semibold" tabular>
          {voteCount}
        </Text>
      </View>
    </Touchable>
  );
}

/** A tie opens the votes, where each date has its own button. */
function LeadingDateButton({ message, voteCounts, onShowVotes }) {
  const { t } = useTranslation('polls');
  const { options } = message.poll;
  const [index, ...tiedIndexes] = listLeadingDateIndexes(options, voteCounts);
  if (index === undefined) return null;

  return tiedIndexes.length > 0 ? (
    <Button variant="secondary" label={t('chooseTiedDate')} onPress={() => onShowVotes(index)} />
  ) : (
    <Button
      variant="secondary"
      label={t('useLeadingDate', { day: formatDay(options[index].localStartsAt) })}
      onPress={() => openOneOff(message, index)}
    />
  );
}

export function PollCard({ message, group, actions }) {
  const { t } = useTranslation('polls');
  const { haptics } = useAdapters();
  const { poll } = message;
  const isOffline = useIsOffline();
  const isClosed = useIsPollClosed(poll);
  const [pendingIndexes, vote] = useVote(message);
  const { selectedIndexes, voteCounts, voterCount } = computeTally(poll, pendingIndexes);
  const votingRefusal =
    (isClosed && 'closed') || (group.isReadOnly && 'readOnly') || (isOffline && 'offline');
  const canVote = !votingRefusal;
  const choiceKind = poll.isMultipleChoice ? 'multiple' : 'single';
  const status = describePollStatus({ poll, group, voterCount, isClosed });
  const showVotes = (optionIndex) => actions.openVotes(message, optionIndex);

  function selectOption(index) {
    haptics.playImpact();
    vote(toggleOption(poll, selectedIndexes, index));
  }

  return (
    <MessageCard
      message={message}
      icon="bar-chart-2"
      overline={t(`overline.${votingRefusal || choiceKind}`)}
      onOpenMenu={actions.openMenu}
    >
      <View>
        <Text role="heading" variant="heading">
          {poll.question}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('byline', { name: getSenderName(message), time: formatMessageTime(message) })}
        </Text>
      </View>
      <View className="gap-2">
        {poll.options.map((option, index) => (
          <OptionRow
            key={index}
            option={option}
            voteCount={voteCounts[index]}
            share={voteCounts[index] / Math.max(voterCount, 1)}
            isSelected={selectedIndexes.includes(index)}
            canVote={canVote}
            role={poll.isMultipleChoice ? 'checkbox' : 'radio'}
            onPress={() => (canVote ? selectOption(index) : showVotes(index))}
            onLongPress={() => showVotes(index)}
          />
        ))}
      </View>
      <Touchable
        aria-label={t('showVotes', { status })}
        className="-my-2 min-h-11 flex-row items-center gap-2"
        onPress={() => showVotes(voteCounts.indexOf(Math.max(...voteCounts)))}
      >
        <Text variant="caption" tone="secondary" className="flex-1 text-left">
          {status}
        </Text>
        <Icon name="chevron-right" size={16} tone="secondary" />
      </Touchable>
      {canManageGroup(group) && !poll.result.isDateChosen && (
        <LeadingDateButton message={message} voteCounts={voteCounts} onShowVotes={showVotes} />
      )}
    </MessageCard>
  );
}
