import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { QueryContent } from '../../components/QueryContent';
import { Button, ChipGroup, EmptyState, SearchField, SkeletonList } from '../../components/ui';
import { isAdmin } from '../groups/permissions';
import { useMembers } from './api';
import { InviteCard } from './components/InviteCard';
import { MemberActionSheet } from './components/MemberActionSheet';
import { MemberRow } from './components/MemberRow';
import { MemberTools } from './components/MemberTools';
import { NoMatchState } from './components/NoMatchState';
import { PendingInvitationRow } from './components/PendingInvitationRow';
import { PendingInvitationSheet } from './components/PendingInvitationSheet';
import { UserList } from './components/UserList';
import { InviteSheet } from './InviteSheet';
import { useMemberFilter } from './useMemberFilter';

function InvitePrompt({ onInvite }) {
  const { t } = useTranslation('members', { keyPrefix: 'alone' });
  return (
    <EmptyState icon="user-plus" title={t('title')} message={t('message')} className="mt-3">
      <Button variant="secondary" label={t('action')} onPress={onInvite} />
    </EmptyState>
  );
}

/** `item` is not cleared on close, so the sheet keeps its content while it animates. */
function useItemSheet() {
  const [item, setItem] = useState(null);
  const [visible, setVisible] = useState(false);
  function open(nextItem) {
    setItem(nextItem);
    setVisible(true);
  }
  return { item, open, props: { visible, onClose: () => setVisible(false) } };
}

function MemberList({ group, memberList, onRefresh }) {
  const { t } = useTranslation('members');
  const [searchText, setSearchText] = useState('');
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const memberSheet = useItemSheet();
  const invitationSheet = useItemSheet();
  const { filter, setFilter, options, rows } = useMemberFilter(memberList, searchText);
  const hasInvitations = options.some(({ value }) => value === 'invited');
  const isOnlyMember = memberList.items.length === 1 && !hasInvitations && searchText === '';
  const showInvite = () => setIsInviteVisible(true);

  const renderRow = (row) =>
    filter === 'invited' ? (
      <PendingInvitationRow invitation={row} onPress={() => invitationSheet.open(row)} />
    ) : (
      <MemberRow member={row} onPress={isAdmin(group) ? () => memberSheet.open(row) : undefined} />
    );

  return (
    <>
      <UserList
        users={rows}
        renderRow={renderRow}
        header={
          <>
            {isAdmin(group) && <InviteCard group={group} onInvite={showInvite} />}
            {isAdmin(group) && <MemberTools group={group} />}
            {!isOnlyMember && (
              <SearchField
                placeholder={t('search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            {!isOnlyMember && options.length > 1 && (
              <ChipGroup
                kind="radio"
                label={t('filters.label')}
                options={options}
                value={filter}
                onChange={setFilter}
              />
            )}
            {rows.length === 0 && <NoMatchState searchText={searchText} />}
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
        member={memberSheet.item}
        {...memberSheet.props}
      />
      <PendingInvitationSheet
        group={group}
        invitation={invitationSheet.item}
        {...invitationSheet.props}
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
