import { useTranslation } from 'react-i18next';

import { ActionSheet, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useCopyText } from '../../../contexts/useCopyText';
import { hasReacted } from '../conversation';
import { getSenderName, summarizeMessage } from '../message-text';
import { isPollClosed } from '../polls/poll-rules';
import { useModeration } from '../useModeration';
import { ReactionPicker } from './ReactionPicker';

/** The long-press menu of `message`, which is null until the menu is first opened. */
export function MessageActionSheet({
  group,
  message,
  visible,
  onClose,
  onReact,
  onReply,
  onShowReactors,
  onRetry,
  onDiscard,
}) {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const copyText = useCopyText();
  const { closePoll, deleteMessage, reportMessage, blockSender } = useModeration(group.id);
  if (!message) return null;

  const { unsent, poll } = message;
  const isOwn = message.sender?.id === user.id;
  const hasFailed = Boolean(unsent?.errorMessage);
  const canWrite = !group.isReadOnly && !unsent;

  const canModerate = canWrite && (isOwn || group.role === 'admin');

  function selectReaction(emoji) {
    onReact(message, emoji);
    onClose();
  }

  const buildAction = (name, icon, onPress, destructive = false) => ({
    label: t(`menu.${name}`, { name: getSenderName(message) }),
    icon,
    onPress,
    destructive,
  });

  return (
    <ActionSheet
      visible={visible}
      title={isOwn ? t('menu.ownTitle') : getSenderName(message)}
      onClose={onClose}
      header={
        <>
          <Text tone="secondary" numberOfLines={2} className="px-1">
            {summarizeMessage(message)}
          </Text>
          {canWrite && (
            <ReactionPicker
              isSelected={(emoji) => hasReacted(message, user.id, emoji)}
              onSelect={selectReaction}
            />
          )}
        </>
      }
      actions={[
        hasFailed && buildAction('retry', 'refresh-cw', () => onRetry(unsent)),
        canWrite && buildAction('reply', 'corner-up-left', () => onReply(message)),
        message.reactions.length > 0 &&
          buildAction('reactors', 'smile', () => onShowReactors(message)),
        message.text !== '' &&
          buildAction('copy', 'copy', () => copyText(message.text, t('menu.copied'))),
        canModerate &&
          poll &&
          !isPollClosed(poll) &&
          buildAction('closePoll', 'lock', () => closePoll(message)),
        !isOwn && buildAction('report', 'flag', () => reportMessage(message)),
        !isOwn && buildAction('block', 'slash', () => blockSender(message), true),
        canModerate && buildAction('delete', 'trash-2', () => deleteMessage(message), true),
        hasFailed && buildAction('discard', 'trash-2', () => onDiscard(unsent), true),
      ]}
    />
  );
}
