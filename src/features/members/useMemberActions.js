import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { showToast, useConfirm } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { translateDialog } from '../../i18n';
import { getUsualAnswerPath } from '../groups/routes';
import { useClaimLinkCreation, useMemberRemoval, useRoleChange } from './api';
import { useLeaveGroup } from './useGroupExit';

/** Returns the `ActionSheet` actions that an admin has for `member`, who may be null. */
export function useMemberActions(group, memberList, member, { onRename, onMerge, onRemove }) {
  const { t } = useTranslation('members');
  const { user } = useSession();
  const confirm = useConfirm();
  const roleChange = useRoleChange(group.id);
  const claimLinkCreation = useClaimLinkCreation(group.id);
  const removal = useMemberRemoval(group.id);
  const { sharing } = useAdapters();
  const leaveGroup = useLeaveGroup(group);
  if (!member) return [];

  const { userId, displayName: name } = member;
  const hasOtherAdmins = memberList.items.filter(({ role }) => role === 'admin').length > 1;
  const readOnlyReason = group.isReadOnly ? t('readOnlyHint') : null;
  const lastAdminReason = group.isLastAdmin
    ? t(hasOtherAdmins ? 'lastManagingAdminHint' : 'lastAdminHint')
    : null;

  async function confirmRoleChange(key, role) {
    const texts = translateDialog(`members:${key}`, { name });
    if (!(await confirm({ ...texts, destructive: key !== 'promote' }))) return;
    roleChange.mutate(
      { userId, role },
      {
        onSuccess: () => showToast(t(`${key}.success`, { name }), { tone: 'success' }),
      },
    );
  }

  function shareClaimLink() {
    claimLinkCreation.mutate(userId, {
      onSuccess: ({ url }) =>
        sharing
          .shareText(t('claimLink.message', { name, groupName: group.name, url }))
          .catch(showErrorToast),
    });
  }

  async function confirmPlaceholderRemoval() {
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message: t('nameOnly.removalMessage'),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(
      { userId },
      { onSuccess: () => showToast(t('remove.keptCode.success', { name }), { tone: 'success' }) },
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
  const buildRemovalAction = (onPress) =>
    buildAction('remove', readOnlyReason, { icon: 'user-x', destructive: true, onPress });
  if (member.isPlaceholder) {
    return [
      buildAction('claimLink', readOnlyReason, {
        icon: 'link',
        hint: readOnlyReason ?? t('claimLink.hint'),
        onPress: shareClaimLink,
      }),
      buildAction('usualAnswer', readOnlyReason, {
        icon: 'repeat',
        onPress: () => router.navigate(`${getUsualAnswerPath(group.id)}?userId=${userId}`),
      }),
      buildAction('merge', readOnlyReason, {
        icon: 'git-merge',
        hint: readOnlyReason ?? t('merge.hint'),
        onPress: onMerge,
      }),
      buildAction('rename', readOnlyReason, { icon: 'edit-2', onPress: onRename }),
      buildRemovalAction(confirmPlaceholderRemoval),
    ];
  }
  return [
    member.role === 'admin'
      ? buildRoleAction('demote', readOnlyReason, 'member')
      : buildRoleAction('promote', memberList.canPromote ? null : readOnlyReason, 'admin'),
    buildRemovalAction(onRemove),
  ];
}
