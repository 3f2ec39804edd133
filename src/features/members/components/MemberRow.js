import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { formatDate, toWallClock } from '../../../lib/dates';
import { FlakyBadge } from './FlakyBadge';
import { UserRow } from './UserRow';

export function MemberRow({ member, onPress }) {
  const { t } = useTranslation('members');
  const { user } = useSession();
  const { displayName, attendanceRate, flaky, isPlaceholder } = member;
  const isAdmin = member.role === 'admin';

  return (
    <UserRow
      user={member}
      title={member.userId === user.id ? t('ownName', { name: displayName }) : displayName}
      subtitle={
        attendanceRate
          ? t('attendanceRate', attendanceRate)
          : t('joined', { date: formatDate(toWallClock(member.joinedAt)) })
      }
      badges={
        (isAdmin || flaky || isPlaceholder) && (
          <View className="items-end gap-1">
            {isAdmin && <Badge tone="soft" label={t('badges.admin')} />}
            {isPlaceholder && <Badge label={t('badges.nameOnly')} />}
            {flaky && <FlakyBadge />}
          </View>
        )
      }
      showChevron={false}
      onPress={onPress}
    >
      {member.isUnreachable && (
        <View className="flex-row items-center gap-1">
          <Icon name="bell-off" size={12} tone="warning" />
          <Text variant="caption" tone="warning" className="shrink">
            {t('unreachable.label')}
          </Text>
        </View>
      )}
    </UserRow>
  );
}
