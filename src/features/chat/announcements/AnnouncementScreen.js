import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryContent } from '../../../components/QueryContent';
import {
  Button,
  Card,
  EmptyState,
  LinkedText,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonList,
  Text,
  useConfirm,
  useIsLargeText,
} from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { formatDay, formatTime, toWallClock } from '../../../lib/dates';
import { useGroup } from '../../groups/api';
import { GroupNotFoundState } from '../../groups/components/GroupNotFoundState';
import { canManageGroup, isAdmin } from '../../groups/permissions';
import { getChatPath } from '../../groups/routes';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { useReceiptSync, useUnpin } from './api';
import { ReceiptList } from './ReceiptList';

function ChatButton({ groupId, variant }) {
  const { t } = useTranslation('announcements');
  const openChat = () => router.dismissTo(getChatPath(groupId));
  return <Button variant={variant} label={t('openChat')} onPress={openChat} />;
}

function UnpinButton({ group }) {
  const { t } = useTranslation('announcements');
  const confirm = useConfirm();
  const unpin = useUnpin(group);

  async function requestUnpin() {
    if (await confirm(translateDialog('announcements:unpin'))) unpin.mutate();
  }

  return (
    <Button
      variant="surface"
      size="small"
      label={t('unpin.confirm')}
      loading={unpin.isPending}
      className="self-start"
      onPress={requestUnpin}
    />
  );
}

function PinnedAnnouncement({ group, query }) {
  const { t } = useTranslation('announcements');
  useReceiptSync(group, query.dataUpdatedAt);
  const { text, senderName, createdAt } = group.announcement;
  const sentAt = toWallClock(createdAt);

  const content = (
    <>
      <OfflineBanner query={query} />
      {group.isReadOnly && <ReadOnlyBanner />}
      <Card variant="accent" className="gap-3">
        <LinkedText variant="subheading" selectable>
          {text}
        </LinkedText>
        <Text variant="caption" tone="secondary">
          {t('byline', { name: senderName, day: formatDay(sentAt), time: formatTime(sentAt) })}
        </Text>
        {canManageGroup(group) && <UnpinButton group={group} />}
      </Card>
    </>
  );

  return isAdmin(group) ? (
    <ReceiptList group={group} onRefresh={query.refetch}>
      {content}
    </ReceiptList>
  ) : (
    <ScrollContent onRefresh={query.refetch}>
      {content}
      <ChatButton groupId={group.id} variant="secondary" />
      <Text variant="caption" tone="secondary" className="text-center">
        {t('receiptNotice')}
      </Text>
    </ScrollContent>
  );
}

function NoAnnouncementState({ group, query }) {
  const { t } = useTranslation('announcements');
  return (
    <ScrollContent onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      {group.isReadOnly && <ReadOnlyBanner />}
      <EmptyState
        icon="volume-2"
        title={t('empty.title')}
        message={t(canManageGroup(group) ? 'empty.adminMessage' : 'empty.message')}
      >
        <ChatButton groupId={group.id} />
      </EmptyState>
    </ScrollContent>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation('announcements');
  const query = useGroup(useLocalSearchParams().groupId);
  useRefetchWhileVisible(query);
  const title = t(useIsLargeText() ? 'shortTitle' : 'title');

  return (
    <Screen header={<ScreenHeader overline={query.data?.name} title={title} />}>
      <QueryContent
        query={query}
        skeleton={<SkeletonList rowCount={2} />}
        notFound={<GroupNotFoundState />}
        className="px-4"
      >
        {(group) =>
          group.announcement ? (
            <PinnedAnnouncement key={group.announcement.id} group={group} query={query} />
          ) : (
            <NoAnnouncementState group={group} query={query} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
