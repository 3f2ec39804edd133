import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { queryKeys } from '../../api/query-keys';
import { showErrorToast } from '../../components/show-error-toast';
import { useSession } from '../../contexts/session';
import { updateProfile } from '../account/api';

const MUTATION_KEY = ['theme'];

/** Returns `selectTheme(theme)`, which applies `theme` optimistically and reverts it on failure. */
export function useSelectTheme() {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const savedThemeRef = useRef(user.theme);
  const countPendingSaves = () => queryClient.isMutating({ mutationKey: MUTATION_KEY });

  async function applyTheme(theme) {
    // An in-flight `GET /me` response would restore the previous theme.
    await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
    queryClient.setQueryData(queryKeys.currentUser, (cached) => cached && { ...cached, theme });
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'theme' },
    mutationFn: (theme) => updateProfile({ theme }),
    onMutate: applyTheme,
    onSuccess(savedUser) {
      savedThemeRef.current = savedUser.theme;
    },
    onError: showErrorToast,
    async onSettled() {
      // The count includes this mutation. A later selection stays applied until it settles.
      if (countPendingSaves() === 1) await applyTheme(savedThemeRef.current);
    },
  });

  return function selectTheme(theme) {
    if (countPendingSaves() === 0) savedThemeRef.current = user.theme;
    mutation.mutate(theme);
  };
}
