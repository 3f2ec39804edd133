import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { useMemberMerge } from '../api';
import { MemberPickerSheet } from './MemberPickerSheet';

/** Merges the placeholder `member` into the member with an account that the admin selects. */
export function MemberMergeSheet({ group, memberList, member, ...sheetProps }) {
  const { t } = useTranslation('members', { keyPrefix: 'merge' });
  const merge = useMemberMerge(group.id);
  const confirm = useConfirm();
  const targetRef = useRef(null);

  // Runs after the dismissal, because iOS presents one modal at a time.
  async function confirmMerge() {
    const target = targetRef.current;
    targetRef.current = null;
    if (!target) return;
    const names = { name: member.displayName, targetName: target.displayName };
    if (!(await confirm({ ...translateDialog('members:merge', names), destructive: true }))) return;
    merge.mutate(
      { placeholderId: member.userId, userId: target.userId },
      { onSuccess: () => showToast(t('success', names), { tone: 'success' }) },
    );
  }

  return (
    <MemberPickerSheet
      groupId={group.id}
      title={t('pickerTitle', { name: member.displayName })}
      excludedUsers={memberList.items.filter(({ isPlaceholder }) => isPlaceholder)}
      icon="chevron-right"
      onSelect={(target) => (targetRef.current = target)}
      onClosed={confirmMerge}
      {...sheetProps}
    />
  );
}
