import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { getPageItems, getPagingState } from '../../../api/paging';
import { NextPageFooter } from '../../../components/NextPageFooter';
import { QueryContent } from '../../../components/QueryContent';
import { Avatar, ListItem, ListRow, SkeletonList, VirtualizedList } from '../../../components/ui';
import { useSession } from '../../../contexts/session';

/** `user` is a `ChatUserView`. The other props are those of `ListRow`. */
export function ChatUserRow({ user, ...rowProps }) {
  const { t } = useTranslation('chat');
  const { user: currentUser } = useSession();
  return (
    <ListRow
      title={user.id === currentUser.id ? t('you') : user.displayName}
      leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} />}
      {...rowProps}
    />
  );
}

/** Renders a query of `useUserPages`. Its header stays while the query loads or fails. */
export function UserPageList({
  query,
  getSubtitle,
  List = VirtualizedList,
  ListEmptyComponent,
  ...listProps
}) {
  // A user is on two pages if the list grew between their requests.
  const users = uniqBy(getPageItems(query.data), 'id');
  const paging = getPagingState(query);
  return (
    <List
      data={users}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListItem index={index} count={users.length}>
          <ChatUserRow user={item} subtitle={getSubtitle?.(item)} />
        </ListItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
          {() => ListEmptyComponent}
        </QueryContent>
      }
      ListFooterComponent={<NextPageFooter {...paging} leading="avatar" />}
      onEndReached={paging.loadNextPage}
      {...listProps}
    />
  );
}
