import { Avatar, ListRow } from '../../../components/ui';

/** A `ListRow` with the avatar and name of `user`, which has `userId`, `displayName` and `avatarUrl`. */
export function UserRow({ user, ...rowProps }) {
  return (
    <ListRow
      title={user.displayName}
      leading={<Avatar id={user.userId} name={user.displayName} imageUrl={user.avatarUrl} />}
      {...rowProps}
    />
  );
}
