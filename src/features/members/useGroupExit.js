import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { dropGroup } from '../../api/group-cache';
import { showErrorToast } from '../../components/show-error-toast';
import { showToast, useConfirm } from '../../components/ui';
import { i18n, translateDialog } from '../../i18n';
import { formatAmount } from '../../lib/money';
import { deleteGroup, leaveGroup } from './api';

/** `owedMinor` is null in a group without a ledger, and missing from a group's list data. */
function describeBalanceEffect({ owedMinor, currency }, keyPrefix) {
  if (keyPrefix === 'delete') {
    return Number.isInteger(owedMinor) ? i18n.t('costs:groupExit.deletion') : null;
  }
  if (!owedMinor) return null;
  const amount = formatAmount(Math.abs(owedMinor), currency);
  return i18n.t(`costs:groupExit.${owedMinor > 0 ? 'debt' : 'credit'}`, { amount });
}

/**
 * Returns a function that shows a confirmation, ends the user's membership of `group` through
 * `sendRequest`, and navigates to Groups. `keyPrefix` selects the texts.
 */
function useGroupExit(group, keyPrefix, sendRequest, onExited = () => router.dismissTo('/')) {
  const { t } = useTranslation('members', { keyPrefix });
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: ({ id }) => sendRequest(id),
    onError: showErrorToast,
    // Not an option of `mutate`: the socket's `membership.ended` may unmount the caller first.
    onSuccess: (_, { id, name }) => {
      onExited();
      showToast(t('success', { name }));
      return dropGroup(queryClient, id);
    },
  });

  return async function confirmExit() {
    const texts = translateDialog(`members:${keyPrefix}`, { name: group.name });
    const message = [texts.message, describeBalanceEffect(group, keyPrefix)]
      .filter(Boolean)
      .join(' ');
    if (await confirm({ ...texts, message, destructive: true })) mutate(group);
  };
}

/** `onExited()` replaces the navigation to Groups. */
export const useLeaveGroup = (group, onExited) =>
  useGroupExit(group, 'leave', leaveGroup, onExited);

export const useDeleteGroup = (group, onExited) =>
  useGroupExit(group, 'delete', deleteGroup, onExited);
