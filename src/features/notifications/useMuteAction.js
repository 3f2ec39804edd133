import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateGroup } from '../../api/group-cache';
import { showErrorToast } from '../../components/show-error-toast';
import { showToast } from '../../components/ui';
import { isAdmin } from '../groups/permissions';
import { setGroupMuted } from './api';

/** Returns the `ActionSheet` action that mutes or unmutes a group for the signed-in user. */
export function useMuteAction(group) {
  const { id, name, isMuted } = group;
  const { t } = useTranslation('notifications', { keyPrefix: isMuted ? 'unmute' : 'mute' });
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: () => setGroupMuted(id, { isMuted: !isMuted }),
    onSuccess() {
      showToast(t('success', { name }));
      return invalidateGroup(queryClient, id);
    },
    onError: showErrorToast,
  });

  return {
    label: t('label'),
    hint: t(isAdmin(group) && !isMuted ? 'adminHint' : 'hint'),
    icon: isMuted ? 'volume-2' : 'volume-x',
    onPress: () => mutation.mutate(),
  };
}
