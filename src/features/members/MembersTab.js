import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { QueryContent } from '../../components/QueryContent';
import { Button, EmptyState, SearchField, SkeletonList } from '../../components/ui';
import { filterByDisplayName } from '../../lib/search';
import { isAdmin } from '../groups/permissions';
import { useMembers } from './api';
import { InviteCard } from './components/InviteCard';
import { MemberActionSheet } from './components/MemberActionSheet';
import { MemberRow } from './components/MemberRow';
import { NoMatchState } from './components/NoMatchState';
import { UserList } from './components/UserList';
import { InviteSheet } from './InviteSheet';

function InvitePrompt({ onInvite }) {
  const { t } = useTranslation('members', { keyPrefix: 'alone' });
  return (
    <EmptyState icon="user-plus" title={t('title')} message={t('message')} className="mt-3">
      <Button variant="secondary" label={t('action')} onPress={onInvite} />
    </EmptyState>
  );
}

function MemberList({ group, memberList, onRefresh }) {
  const { t } = useTranslation('members');
  const [searchText, setSearchText] = useState('');
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  // `selectedMember` is not cleared on close, so the sheet keeps its content while it animates.
  const [selectedMember, setSelectedMember] = useState(null);
  const [areActionsVisible, setAreActionsVisible] = useState(false);
  const members = useMemo(
    () => filterByDisplayName(memberList.items, searchText),
    [memberList, searchText],
  );
  const isOnlyMember = memberList.items.length === 1 && searchText === '';
  const showInvite = () => setIsInviteVisible(true);

  function showActions(member) {
    setSelectedMember(member);
    setAreActionsVisible(true);
  }

  return (
    <>
      <UserList
        users={members}
        renderRow={(member) => (
          <MemberRow
            member={member}
            onPress={isAdmin(group) ? () => showActions(member) : undefined}
          />
        )}
        header={
          <>
            {isAdmin(group) && <InviteCard group={group} onInvite={showInvite} />}
            {!isOnlyMember && (
              <SearchField
                placeholder={t('search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            {members.length === 0 && <NoMatchState searchText={searchText} />}
          </>
        }
        footer={isOnlyMember ? <InvitePrompt onInvite={showInvite} /> : null}
        onRefresh={onRefresh}
      />
      <InviteSheet
        group={group}
        visible={isInviteVisible}
        onClose={() => setIsInviteVisible(false)}
      />
      <MemberActionSheet
        group={group}
        memberList={memberList}
        member={selectedMember}
        visible={areActionsVisible}
        onClose={() => setAreActionsVisible(false)}
      />
    </>
  );
}

export function MembersTab({ group }) {
  const query = useMembers(group.id);
  useRefetchWhileVisible(query);

  return (
    <QueryContent query={query} skeleton={<SkeletonList rowCount={7} />} className="px-4">
      {(memberList) => (
        <MemberList group={group} memberList={memberList} onRefresh={query.refetch} />
      )}
    </QueryContent>
  );
}
