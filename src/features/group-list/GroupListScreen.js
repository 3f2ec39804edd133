import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  EmptyState,
  ListCard,
  ScrollScreen,
  SectionLabel,
  SkeletonCard,
  SkeletonList,
} from '../../components/ui';
import { useSession } from '../../contexts/session';
import { EmailVerificationCard } from '../auth/components/EmailVerificationCard';
import { useGroups } from '../groups/api';
import { ReceivedInvitationCard } from '../invitations/components/ReceivedInvitationCard';
import { AddGroupButtons } from './components/AddGroupButtons';
import { AnswerRequestSection } from './components/AnswerRequestSection';
import { BrandRow } from './components/BrandRow';
import { Greeting } from './components/Greeting';
import { GroupRow } from './components/GroupRow';
import { PromotionBanner } from './components/PromotionBanner';
import { TodoSection } from './components/TodoSection';
import { UnseenChangesCard } from './components/UnseenChangesCard';
import { listTodoItems } from './todo-items';
import { useAddressRefetch } from './useAddressRefetch';
import { useCurrentGroupList } from './useCurrentGroupList';
import { useFeaturedOccurrence } from './useFeaturedOccurrence';
import { useShortfallRefetch } from './useShortfallRefetch';

/** The featured occurrence and the To do list, which omits a shortfall that the card shows. */
function FeaturedSections({ groupList }) {
  const todoItems = listTodoItems(groupList);
  const shortfallItem = todoItems.find(({ shortfall }) => shortfall);
  const featured = useFeaturedOccurrence(groupList, shortfallItem);
  const featuredItem =
    shortfallItem?.occurrence.id === featured.occurrence?.id ? shortfallItem : null;
  const showGroupName = groupList.items.length > 1;

  return (
    <>
      <AnswerRequestSection
        featured={featured}
        shortfall={featuredItem?.shortfall}
        showGroupName={showGroupName}
      />
      <TodoSection
        items={todoItems.filter((item) => item !== featuredItem)}
        showGroupName={showGroupName}
      />
    </>
  );
}

function GroupListContent({ groupList, onRefresh }) {
  const { t } = useTranslation('groups');
  const { user } = useSession();
  const { items, invitations = [], canAddGroup } = groupList;
  const invitationCards = invitations.map((invitation) => (
    <ReceivedInvitationCard
      key={invitation.groupId}
      invitation={invitation}
      onRefused={onRefresh}
    />
  ));
  const addButtons = (
    <View className="flex-row flex-wrap gap-2.5">
      <AddGroupButtons canAddGroup={canAddGroup} />
    </View>
  );

  if (items.length === 0) {
    return (
      <>
        {invitationCards}
        {invitations.length > 0 ? (
          addButtons
        ) : (
          <EmptyState
            icon="users"
            title={t('list.emptyTitle')}
            message={t(user.isEmailVerified ? 'list.emptyMessage' : 'list.unverifiedEmptyMessage')}
            className="mt-3"
          >
            <AddGroupButtons canAddGroup={canAddGroup} isProminent />
          </EmptyState>
        )}
        <EmailVerificationCard />
      </>
    );
  }

  return (
    <>
      {items.map((group) => (
        <PromotionBanner key={group.id} group={group} />
      ))}
      {items.map((group) => (
        <UnseenChangesCard key={group.id} group={group} />
      ))}
      <FeaturedSections groupList={groupList} />
      {invitationCards}
      <EmailVerificationCard />
      <SectionLabel>{t('list.title')}</SectionLabel>
      <ListCard>
        {items.map((group) => (
          <GroupRow key={group.id} group={group} />
        ))}
      </ListCard>
      {addButtons}
    </>
  );
}

export function GroupListScreen() {
  const query = useGroups();
  const groupList = useCurrentGroupList(query.data);
  useRefetchWhileVisible(query);
  useShortfallRefetch(query);
  useAddressRefetch(query);

  return (
    <ScrollScreen hasTabBar header={<BrandRow />} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <Greeting groupList={groupList} />
      <QueryContent
        query={query}
        className="gap-3"
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {() => <GroupListContent groupList={groupList} onRefresh={query.refetch} />}
      </QueryContent>
    </ScrollScreen>
  );
}
