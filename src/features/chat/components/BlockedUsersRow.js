import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/QueryContent';
import {
  Avatar,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Sheet,
  SkeletonList,
} from '../../../components/ui';
import { useBlockedUsers, useSetBlocked } from '../api';

function BlockedUser({ user }) {
  const { t } = useTranslation('chat');
  const unblock = useSetBlocked();
  return (
    <ListRow
      title={user.displayName}
      subtitle={user.groupName}
      leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} />}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('blocked.unblock')}
          aria-label={t('blocked.unblockName', { name: user.displayName })}
          loading={unblock.isPending}
          onPress={() => unblock.mutate({ userId: user.id, isBlocked: false })}
        />
      }
    />
  );
}

function BlockedUserList() {
  const { t } = useTranslation('chat');
  return (
    <QueryContent query={useBlockedUsers()} skeleton={<SkeletonList rowCount={2} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="slash"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        ) : (
          <ListCard>
            {items.map((user) => (
              <BlockedUser key={user.id} user={user} />
            ))}
          </ListCard>
        )
      }
    </QueryContent>
  );
}

/** A row for a ListCard of Settings. It opens the list of blocked people. */
export function BlockedUsersRow() {
  const { t } = useTranslation('chat');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow icon="slash" title={t('blocked.title')} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        title={t('blocked.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <BlockedUserList />
      </Sheet>
    </>
  );
}
