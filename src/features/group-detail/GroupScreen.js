import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { ChipGroup, IconButton, Screen, ScreenHeader } from '../../components/ui';
import { AnalyticsTab } from '../attendance/AnalyticsTab';
import { ChatTab, FailedMessagesBanner, ReportsBanner } from '../chat';
import { useGroup, useGroups } from '../groups/api';
import { GroupNotFoundState } from '../groups/components/GroupNotFoundState';
import { GroupPicture } from '../groups/components/GroupPicture';
import { isAdmin } from '../groups/permissions';
import { InviteSheet } from '../members/InviteSheet';
import { MembersTab } from '../members/MembersTab';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { GroupMenu } from './components/GroupMenu';
import { GroupSkeleton } from './components/GroupSkeleton';
import { ListedUpcoming } from './components/ListedUpcoming';
import { UpcomingTab } from './components/UpcomingTab';

const MEMBER_TABS = ['upcoming', 'chat', 'members'];
const ADMIN_TABS = [...MEMBER_TABS, 'analytics'];

/** `group` is the list's `GroupCardView` until the detail `query` has data. */
function GroupContent({ group, query, dataUpdatedAt }) {
  const { t } = useTranslation('groups');
  const { tab: requestedTab } = useLocalSearchParams();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const tabs = isAdmin(group) ? ADMIN_TABS : MEMBER_TABS;
  const tab = tabs.includes(requestedTab) ? requestedTab : 'upcoming';
  const hasDetail = query.data !== undefined;
  const openInviteSheet = () => setIsInviteVisible(true);

  return (
    <>
      <ScreenHeader
        overline={t('memberCount', { count: group.memberCount })}
        title={group.name}
        leading={<GroupPicture picture={group.picture} />}
        actions={
          <IconButton
            icon="more-horizontal"
            label={t('common:actions.more')}
            loading={isMenuVisible && !hasDetail && query.isFetching}
            disabled={!hasDetail && query.isError}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <View className="gap-3 px-4 pb-3">
        <ChipGroup
          label={t('tabs.label')}
          options={tabs.map((value) => ({
            value,
            label: t(`tabs.${value}`),
            badgeCount: value === 'chat' && tab !== 'chat' ? group.unreadCount : 0,
          }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
        <OfflineBanner query={{ ...query, data: group, dataUpdatedAt }} />
        {group.isReadOnly && <ReadOnlyBanner />}
        {isAdmin(group) && <ReportsBanner group={group} />}
        {tab !== 'chat' && <FailedMessagesBanner groupId={group.id} />}
      </View>
      {tab === 'upcoming' && !hasDetail && <ListedUpcoming group={group} query={query} />}
      {tab === 'upcoming' && hasDetail && (
        <UpcomingTab group={group} onRefresh={query.refetch} onInvite={openInviteSheet} />
      )}
      {tab === 'chat' && <ChatTab group={group} />}
      {tab === 'members' && <MembersTab group={group} />}
      {tab === 'analytics' && <AnalyticsTab group={group} />}
      {hasDetail && (
        <GroupMenu
          group={group}
          visible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          onInvite={openInviteSheet}
        />
      )}
      {isAdmin(group) && (
        <InviteSheet
          group={group}
          visible={isInviteVisible}
          onClose={() => setIsInviteVisible(false)}
        />
      )}
    </>
  );
}

export function GroupScreen() {
  const { groupId } = useLocalSearchParams();
  const query = useGroup(groupId);
  useRefetchWhileVisible(query);
  const listQuery = useGroups({ enabled: false });
  const listedGroup = listQuery.data?.items.find(({ id }) => id === groupId);
  const group = query.data ?? listedGroup;
  const { dataUpdatedAt } = query.data ? query : listQuery;
  const hasContent = group !== undefined && query.error?.status !== 404;

  return (
    <Screen header={!hasContent && <ScreenHeader />}>
      <QueryContent
        query={{ ...query, data: group }}
        skeleton={<GroupSkeleton />}
        notFound={<GroupNotFoundState />}
        className="px-4"
      >
        {() => (
          <GroupContent key={group.id} group={group} query={query} dataUpdatedAt={dataUpdatedAt} />
        )}
      </QueryContent>
    </Screen>
  );
}
