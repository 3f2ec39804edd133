import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { useRoleChange } from './api';
import { useLeaveGroup } from './useGroupExit';

/** Returns the `ActionSheet` actions that an admin has for `member`, who may be null. */
export function useMemberActions(group, memberList, member, onRemove) {
  const { t } = useTranslation('members');
  const { user } = useSession();
  const confirm = useConfirm();
  const roleChange = useRoleChange(group.id);
  const leaveGroup = useLeaveGroup(group);
  if (!member) return [];

  const { userId, displayName: name } = member;
  const hasOtherAdmins = memberList.items.filter(({ role }) => role === 'admin').length > 1;
  const readOnlyReason = group.isReadOnly ? t('readOnlyHint') : null;
  const lastAdminReason = group.isLastAdmin
    ? t(hasOtherAdmins ? 'lastManagingAdminHint' : 'lastAdminHint')
    : null;

  async function confirmRoleChange(key, role) {
    const isConfirmed = await confirm({
      title: t(`${key}.title`, { name }),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
      destructive: key !== 'promote',
    });
    if (!isConfirmed) return;
    roleChange.mutate(
      { userId, role },
      {
        onSuccess: () => showToast(t(`${key}.success`, { name }), { tone: 'success' }),
      },
    );
  }

  const buildAction = (key, disabledReason, actionProps) => ({
    label: t(`${key}.label`),
    hint: disabledReason,
    disabled: disabledReason !== null,
    ...actionProps,
  });
  const buildRoleAction = (key, disabledReason, role) =>
    buildAction(key, disabledReason, {
      icon: role === 'admin' ? 'shield' : 'shield-off',
      onPress: () => confirmRoleChange(key, role),
    });

  if (userId === user.id) {
    return [
      buildRoleAction('stepDown', lastAdminReason ?? readOnlyReason, 'member'),
      buildAction('leave', lastAdminReason, {
        icon: 'log-out',
        destructive: true,
        onPress: leaveGroup,
      }),
    ];
  }
  return [
    member.role === 'admin'
      ? buildRoleAction('demote', readOnlyReason, 'member')
      : buildRoleAction('promote', memberList.canPromote ? null : readOnlyReason, 'admin'),
    buildAction('remove', readOnlyReason, {
      icon: 'user-x',
      destructive: true,
      onPress: onRemove,
    }),
  ];
}
