import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, Text, Touchable } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { joinClassNames } from '../../../lib/class-names';
import { AnnouncementCard } from '../announcements/AnnouncementCard';
import { hasReacted } from '../conversation';
import { getSenderName } from '../message-text';
import { PollCard } from '../polls/PollCard';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 32;
const CARD_BY_ROW_TYPE = { announcement: AnnouncementCard, poll: PollCard };
// Extends a 26-point chip to a 44-point target.
const CHIP_HIT_SLOP = { top: 9, bottom: 9, left: 2, right: 2 };

function Reactions({ message, className, actions }) {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const openReactors = () => actions.openReactors(message);
  return (
    <View className={joinClassNames('flex-row flex-wrap gap-1 pt-1.5', className)}>
      {message.reactions.map(({ emoji, count }) => {
        const isSelected = hasReacted(message, user.id, emoji);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('reaction', { emoji, count })}
            hitSlop={CHIP_HIT_SLOP}
            onPress={actions.canReact ? () => actions.toggleReaction(message, emoji) : openReactors}
            onLongPress={openReactors}
            className={joinClassNames(
              'min-h-[26px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-2',
              isSelected ? 'border-accentText bg-accentSoft' : 'border-transparent bg-surfaceMuted',
            )}
          >
            <Text variant="caption">{emoji}</Text>
            <Text variant="label" tone={isSelected ? 'accent' : 'primary'} tabular>
              {count}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function SendFailure({ errorMessage, onRetry }) {
  const { t } = useTranslation('chat');
  return (
    <View className="max-w-[82%] flex-row items-center gap-2 self-end">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text role="alert" variant="caption" tone="danger" className="shrink py-1">
        {t('notSentBecause', { reason: errorMessage })}
      </Text>
      <Touchable className="min-h-11 min-w-11 items-center justify-center" onPress={onRetry}>
        <Text variant="caption" weight="bold" className="underline">
          {t('common:actions.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

export function MessageRow({ row, group, actions, isHighlighted }) {
  const { message, isOwn, isFirstOfRun, isLastOfRun } = row;
  const { sender, unsent } = message;
  const Card = CARD_BY_ROW_TYPE[row.type];
  return (
    <View className={isFirstOfRun ? 'pt-3' : 'pt-1'}>
      {isHighlighted && (
        <View
          testID="message-highlight"
          className={joinClassNames(
            'absolute -inset-x-2 -bottom-1 rounded-message bg-accentSoft',
            isFirstOfRun ? 'top-2' : 'top-0',
          )}
        />
      )}
      <View className={joinClassNames('flex-row items-end gap-2', isOwn && 'justify-end')}>
        {!isOwn && !Card && (
          <View style={{ width: AVATAR_SIZE }}>
            {isLastOfRun && (
              <Avatar
                id={sender?.id}
                name={getSenderName(message)}
                imageUrl={sender?.avatarUrl}
                size={AVATAR_SIZE}
              />
            )}
          </View>
        )}
        {Card ? (
          // The key keeps a recycled row from showing another poll's pending vote.
          <Card
            key={row.key}
            message={message}
            isQuoteHidden={row.isQuoteHidden}
            group={group}
            actions={actions}
          />
        ) : (
          <MessageBubble row={row} actions={actions} />
        )}
      </View>
      {message.reactions.length > 0 && (
        <Reactions
          message={message}
          className={!Card && (isOwn ? 'justify-end' : 'pl-10')}
          actions={actions}
        />
      )}
      {unsent?.errorMessage ? (
        <SendFailure
          errorMessage={unsent.errorMessage}
          onRetry={() => actions.retryMessage(unsent)}
        />
      ) : null}
    </View>
  );
}
