import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import { EmptyState, ListItem, Sheet, SkeletonList, Text } from '../../../components/ui';
import { useReactors } from '../api';
import { ChatUserRow } from './UserPageList';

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
              <ChatUserRow
                user={item.user}
                trailing={<Text variant="heading">{item.emojis.join(' ')}</Text>}
              />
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
