import { useTranslation } from 'react-i18next';

import { ActionSheet, ListCard, showToast, Text, useConfirm } from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { useInvitationResend, useInvitationWithdrawal } from '../api';
import { PendingInvitationRow } from './PendingInvitationRow';

export function PendingInvitationSheet({ group, invitation, visible, onClose }) {
  const { t } = useTranslation('members');
  const confirm = useConfirm();
  const resend = useInvitationResend(group.id);
  const withdrawal = useInvitationWithdrawal(group.id);
  const readOnlyReason = group.isReadOnly ? t('readOnlyHint') : null;
  const resentReason = invitation?.canResend ? null : t('pending.resend.usedHint');

  const mutateWithToast = (mutation, message) =>
    mutation.mutate(invitation.id, { onSuccess: () => showToast(message, { tone: 'success' }) });

  async function confirmWithdrawal() {
    const texts = translateDialog('members:pending.withdraw', { email: invitation.email });
    const isConfirmed = await confirm({ ...texts, destructive: true });
    if (isConfirmed) mutateWithToast(withdrawal, t('pending.withdraw.success'));
  }

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={t('pending.title')}
      header={
        invitation && (
          <>
            <ListCard>
              <PendingInvitationRow invitation={invitation} />
            </ListCard>
            <Text variant="caption" tone="secondary" className="px-1">
              {t('pending.explanation')}
            </Text>
          </>
        )
      }
      actions={[
        {
          icon: 'send',
          label: t('pending.resend.label'),
          hint: readOnlyReason ?? resentReason ?? t('pending.resend.hint'),
          disabled: Boolean(readOnlyReason ?? resentReason),
          onPress: () => mutateWithToast(resend, t('pending.resend.success')),
        },
        {
          icon: 'x-circle',
          label: t('pending.withdraw.label'),
          hint: readOnlyReason,
          disabled: group.isReadOnly,
          destructive: true,
          onPress: confirmWithdrawal,
        },
      ]}
    />
  );
}
