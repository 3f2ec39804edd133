import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/errors';
import { Button, ListRow, showToast, Switch } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { useSession } from '../../../contexts/session';
import { formatTime } from '../../../lib/dates';
import { applyOwnShareChange, startShare, stopShare } from '../api';
import { useLocationSender } from '../location-sender';

/** `isSharing` says that the server has the user's share, which may predate this app launch. */
export function ShareToggleRow({ occurrence, isSharing, permission, requestPermission }) {
  const { t } = useTranslation('location');
  const { location } = useAdapters();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const { startSending, stopSending } = useLocationSender();
  const { id, endsAt, isReadOnly } = occurrence;
  const isDenied = permission === 'denied';

  useEffect(() => {
    if (isSharing && permission === 'granted') startSending(id, endsAt);
  }, [isSharing, permission, id, endsAt, startSending]);

  async function startSharing() {
    if (permission !== 'granted' && (await requestPermission()) !== 'granted') return;
    const share = await startShare(id, await location.getPosition());
    startSending(id, endsAt);
    await applyOwnShareChange(queryClient, occurrence, { shares: [share] });
  }

  async function stopSharing() {
    stopSending(id);
    await stopShare(id);
    await applyOwnShareChange(queryClient, occurrence, { removedUserIds: [user.id] });
  }

  const toggle = useMutation({
    mutationFn: (shouldShare) => (shouldShare ? startSharing() : stopSharing()),
    onError: (error) =>
      showToast(error instanceof ApiError ? error.message : t('toggle.noPosition'), {
        tone: 'error',
      }),
  });

  function getSubtitle() {
    if (isReadOnly) return t('toggle.readOnly');
    if (isDenied) return t('toggle.denied');
    if (toggle.isPending && toggle.variables) return t('toggle.locating');
    return t('toggle.hint', { time: formatTime(occurrence.localEndsAt) });
  }

  return (
    <>
      <ListRow
        icon="navigation"
        title={t('toggle.label')}
        subtitle={getSubtitle()}
        trailing={
          <Switch
            label={t('toggle.label')}
            value={toggle.isPending ? toggle.variables : isSharing}
            onChange={toggle.mutate}
            loading={toggle.isPending}
            // An existing share can always be switched off.
            disabled={(isDenied || isReadOnly) && !isSharing}
          />
        }
      />
      {isDenied && !isReadOnly && (
        <Button
          variant="link"
          label={t('toggle.openSettings')}
          onPress={() => location.openSettings()}
          className="-mt-3 mb-1 ml-8 self-start"
        />
      )}
    </>
  );
}
