import { View } from 'react-native';

import { ListItem, ScreenList } from '../../../components/ui';

/** A virtualized card with one `renderRow(user)` per user or invitee, which scrolls together with `header`. */
export function UserList({ users, renderRow, header, footer, onRefresh }) {
  return (
    <ScreenList
      data={users}
      keyExtractor={(user) => user.userId ?? user.id}
      renderItem={({ item, index }) => (
        <ListItem index={index} count={users.length}>
          {renderRow(item)}
        </ListItem>
      )}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
    />
  );
}
