import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { useGroup } from '../../groups/api';
import { isAdmin } from '../../groups/permissions';
import { useDeleteGroup, useLeaveGroup } from '../../members/useGroupExit';

/** Leaves `group`, deletes it if `memberCount` is 1, or opens Members if `isLastAdmin`. */
export function LeaveGroupRow({ group, hint, onLeft }) {
  const { t } = useTranslation('premium', { keyPrefix: 'alternatives' });
  const { data: groupDetail } = useGroup(group.id, { enabled: isAdmin(group) });
  const leaveGroup = useLeaveGroup(group, onLeft);
  const deleteGroup = useDeleteGroup(group, onLeft);
  const { name } = group;

  if (group.memberCount === 1 || groupDetail?.isOnlyAccount) {
    return (
      <ListRow
        icon="trash-2"
        title={t('delete', { name })}
        subtitle={t('deleteHint')}
        onPress={deleteGroup}
      />
    );
  }
  if (groupDetail?.isLastAdmin) {
    return (
      <ListRow
        icon="users"
        title={t('handOver', { name })}
        subtitle={t('handOverHint')}
        onPress={() => router.navigate(`/groups/${group.id}?tab=members`)}
      />
    );
  }
  return (
    <ListRow icon="log-out" title={t('leave', { name })} subtitle={hint} onPress={leaveGroup} />
  );
}
