import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import {
  Avatar,
  EmptyState,
  ListItem,
  ListRow,
  Sheet,
  SkeletonList,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useReactors } from '../api';

function ReactorRow({ reactor: { user, emojis } }) {
  const { t } = useTranslation('chat');
  const { user: currentUser } = useSession();
  return (
    <ListRow
      title={user.id === currentUser.id ? t('you') : user.displayName}
      leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} />}
      trailing={<Text variant="heading">{emojis.join(' ')}</Text>}
    />
  );
}

function ReactorList({ message }) {
  const { t } = useTranslation('chat');
  return (
    <QueryContent query={useReactors(message)} skeleton={<SkeletonList rowCount={2} />}>
      {({ items }) => (
        // Unlike FlashList, a FlatList takes the height of a short list.
        <FlatList
          data={items}
          keyExtractor={({ user }) => user.id}
          renderItem={({ item, index }) => (
            <ListItem index={index} count={items.length}>
              <ReactorRow reactor={item} />
            </ListItem>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="smile"
              title={t('reactors.emptyTitle')}
              message={t('reactors.emptyMessage')}
            />
          }
          alwaysBounceVertical={false}
        />
      )}
    </QueryContent>
  );
}

/** Lists who reacted to `message`, which is null until the sheet is first opened. */
export function ReactorsSheet({ message, visible, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet visible={visible} title={t('reactors.title')} scrollable={false} onClose={onClose}>
      {message && <ReactorList message={message} />}
    </Sheet>
  );
}
