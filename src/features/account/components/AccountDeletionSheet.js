import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import {
  Banner,
  Button,
  IconCircle,
  ListCard,
  ListRow,
  Sheet,
  showToast,
  useConfirm,
} from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { deleteAccount } from '../api';

const EFFECT_ICONS = { data: 'trash-2', groups: 'users', subscription: 'credit-card' };

export function AccountDeletionSheet({ visible, onClose }) {
  const { t } = useTranslation('account');
  const { user, endSession } = useSession();
  const confirm = useConfirm();

  const deletion = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await endSession();
      showToast(t('deletion.done'), { tone: 'success' });
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: user.email }),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      {deletion.isError && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
      <Button
        variant="danger"
        label={t('deletion.submit')}
        loading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={t('deletion.title')}
      footer={footer}
      onClose={onClose}
      onClosed={deletion.reset}
    >
      <ListCard>
        {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
          <ListRow
            key={effect}
            leading={<IconCircle name={icon} tone="muted" />}
            title={t(`deletion.effects.${effect}.title`)}
            subtitle={t(`deletion.effects.${effect}.detail`)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
