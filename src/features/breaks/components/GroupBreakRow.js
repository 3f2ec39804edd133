import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/show-error-toast';
import { ActionSheet, showToast, Text, useConfirm } from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { canManageGroup } from '../../groups/permissions';
import { useBreakDeletion } from '../api';
import { describeBreak } from '../break-text';
import { BreakRow } from './BreakRow';

/** A break in Upcoming. For an admin it opens a menu. */
export function GroupBreakRow({ group, breakView }) {
  const { t } = useTranslation('breaks');
  const confirm = useConfirm();
  const deletion = useBreakDeletion(group.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  if (!canManageGroup(group)) return <BreakRow breakView={breakView} />;

  async function confirmUndo() {
    if (!(await confirm(translateDialog('breaks:undo')))) return;
    // The row is unmounted by then, so the callbacks of `mutate` would not run.
    await deletion
      .mutateAsync(breakView)
      .then(() => showToast(t('undo.done'), { tone: 'success' }), showErrorToast);
  }

  const actions = [
    { label: t('undo.open'), hint: t('undo.hint'), icon: 'rotate-ccw', onPress: confirmUndo },
    group.occurrences.some(({ breakId }) => breakId === breakView.id) && {
      label: t('exception.open'),
      hint: t('exception.hint'),
      icon: 'calendar',
      onPress: () => router.navigate(`/groups/${group.id}/events`),
    },
  ];

  return (
    <>
      <BreakRow breakView={breakView} onPress={() => setIsMenuVisible(true)} />
      <ActionSheet
        visible={isMenuVisible}
        title={breakView.title}
        header={
          <Text tone="secondary" className="px-1">
            {describeBreak(breakView)}
          </Text>
        }
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
