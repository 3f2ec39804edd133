import { View } from 'react-native';

import { Avatar } from '../../../components/ui';

const MAX_AVATAR_COUNT = 4;

/** `attendees` are roster entries. One tone for all, because `soft` vanishes on an accent card. */
export function AttendeeStack({ attendees }) {
  if (attendees.length === 0) return null;
  return (
    <View className="flex-row pl-1.5">
      {attendees.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName, avatarUrl }) => (
        <View key={userId} className="-ml-1.5 rounded-full bg-surface p-0.5">
          <Avatar name={displayName} imageUrl={avatarUrl} size={28} tone="muted" />
        </View>
      ))}
    </View>
  );
}
