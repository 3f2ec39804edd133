import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/errors';
import { Button, showToast, SwitchRow } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { formatEndTime, toWallClock } from '../../../lib/dates';
import { applyOwnShareChange, startShare } from '../api';
import { useLocationSender } from '../location-sender';
import { formatAge, isStale } from '../share-text';
import { useCurrentTime } from '../useCurrentTime';

/** `ownShare` is the user's share on the server, which only the phone that started it updates. */
export function ShareToggleRow({ occurrence, ownShare, permission, requestPermission }) {
  const { t } = useTranslation('location');
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const now = useCurrentTime();
  const { shares, startSending, stopSharing } = useLocationSender();
  const { id, groupId, endsAt, isReadOnly } = occurrence;
  const isOnThisPhone = id in shares;
  const isStopping = Boolean(shares[id]?.isStopping);
  const isSharing = Boolean(ownShare) && !isStopping;
  const isDenied = permission === 'denied';

  // An edit of the occurrence can change `endsAt` during a share.
  useEffect(() => {
    if (isOnThisPhone) startSending({ id, groupId, endsAt });
  }, [isOnThisPhone, id, groupId, endsAt, startSending]);

  const start = useMutation({
    async mutationFn() {
      if (permission !== 'granted' && (await requestPermission()) !== 'granted') return;
      const share = await startShare(id, await location.getPosition());
      startSending(occurrence);
      await applyOwnShareChange(queryClient, occurrence, { shares: [share] });
    },
    onError: (error) =>
      showToast(error instanceof ApiError ? error.message : t('toggle.noPosition'), {
        tone: 'error',
      }),
  });

  function getSubtitle() {
    if (isStopping) return t('toggle.stopping');
    if (isSharing && !isOnThisPhone) return t('toggle.otherPhone');
    if (isReadOnly) return t('toggle.readOnly');
    if (isDenied) return t('toggle.denied');
    if (start.isPending) return t('toggle.locating');
    if (isSharing && isStale(ownShare, now)) {
      return t('toggle.stale', { age: formatAge(ownShare.updatedAt, now) });
    }
    const localNow = toWallClock(now, occurrence.utcOffsetMin);
    return t('toggle.hint', { time: formatEndTime(localNow, occurrence.localEndsAt) });
  }

  return (
    <>
      <SwitchRow
        icon="navigation"
        title={t('toggle.label')}
        subtitle={getSubtitle()}
        value={start.isPending || isSharing}
        onChange={(shouldShare) => (shouldShare ? start.mutate() : stopSharing(occurrence))}
        loading={start.isPending || isStopping}
        // An existing share can always be switched off.
        disabled={(isDenied || isReadOnly) && !isSharing}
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
