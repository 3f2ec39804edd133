import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { userStorage } from '../../api/user-storage';
import { useConfirm } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { translateDialog } from '../../i18n';

const PERMISSION_QUERY_KEY = ['locationPermission'];
const PROMPTED_OCCURRENCE_KEY = 'locationPromptedOccurrenceId';

/**
 * Asks for the permission on the first open of the occurrence. `isSettled` stays false until the
 * user has answered, and no map may be shown before. The query reads the permission again when
 * the app returns from the phone's settings.
 */
export function useLocationPermission(occurrence) {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isFocused = useIsFocused();
  const [isPromptFinished, setIsPromptFinished] = useState(false);
  const { data: permission, isPending } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
    meta: { persist: false },
  });

  async function requestPermission() {
    const answer = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, answer);
    return answer;
  }

  // App Review requires that an explanation always leads to the system's prompt.
  const promptOnce = useEffectEvent(async () => {
    if ((await userStorage.getItem(PROMPTED_OCCURRENCE_KEY)) === occurrence.id) return;
    const isAccepted = await confirm({
      ...translateDialog('location:prompt'),
      isCancellable: false,
    });
    if (!isAccepted) return;
    await userStorage.setItem(PROMPTED_OCCURRENCE_KEY, occurrence.id);
    await requestPermission();
  });

  const needsPrompt = permission === 'undetermined' && !occurrence.isReadOnly && !isPromptFinished;
  useEffect(() => {
    if (needsPrompt && isFocused) promptOnce().finally(() => setIsPromptFinished(true));
  }, [needsPrompt, isFocused]);

  return { permission, isSettled: !isPending && !needsPrompt, requestPermission };
}
