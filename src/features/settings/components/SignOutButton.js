import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useRsvpQueue } from '../../occurrences/rsvp-queue-context';

export function SignOutButton() {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { signOut } = useSession();
  const confirm = useConfirm();
  const rsvpQueue = useRsvpQueue();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    const count = rsvpQueue.getState().entries.length;
    const isConfirmed = await confirm({
      title: t('title'),
      message: count > 0 ? t('unsentAnswers', { count }) : t('message'),
      confirmLabel: t('action'),
      destructive: count > 0,
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOut();
  }

  return (
    <Button
      variant="surface"
      icon="log-out"
      label={t('action')}
      loading={isSigningOut}
      onPress={confirmSignOut}
      className="mt-3"
    />
  );
}
