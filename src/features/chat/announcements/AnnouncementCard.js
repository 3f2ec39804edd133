import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, LinkedText, Text, Touchable } from '../../../components/ui';
import { isAdmin } from '../../groups/permissions';
import { getAnnouncementPath } from '../../groups/routes';
import { MessageCard } from '../components/MessageCard';
import { Quote } from '../components/Quote';
import { formatMessageTime, getSenderName } from '../message-text';
import { describePinnedAnnouncement } from './announcement-text';

function Byline({ message, group }) {
  const { t } = useTranslation('chat');
  const isSending = message.unsent && !message.unsent.errorMessage;
  const parts = [getSenderName(message), isSending ? t('sending') : formatMessageTime(message)];
  if (group.announcement?.id !== message.id || !isAdmin(group)) {
    return (
      <Text variant="caption" tone="secondary" className="-mt-1">
        {parts.join(' · ')}
      </Text>
    );
  }

  return (
    <Touchable
      className="-mb-3 -mt-4 min-h-11 flex-row items-center gap-2"
      onPress={() => router.navigate(getAnnouncementPath(group.id))}
    >
      <Text variant="caption" tone="secondary" className="my-3 flex-1 text-left">
        {describePinnedAnnouncement(group, ...parts)}
      </Text>
      <Icon name="chevron-right" size={16} tone="secondary" />
    </Touchable>
  );
}

export function AnnouncementCard({ message, isQuoteHidden, group, actions }) {
  const { t } = useTranslation('announcements');
  return (
    <MessageCard
      message={message}
      icon="volume-2"
      overline={t('title')}
      isAccented
      onOpenMenu={actions.openMenu}
    >
      {message.replyTo && <Quote message={message.replyTo} isHidden={isQuoteHidden} />}
      <LinkedText>{message.text}</LinkedText>
      <Byline message={message} group={group} />
    </MessageCard>
  );
}
