import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '../../../components/show-error-toast';
import { Button, showToast, useConfirm } from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { useGroupMutation } from '../../groups/api';
import { openGroup } from '../../groups/routes';
import { usePaywall } from '../../premium/usePaywall';
import { acceptReceivedInvitation, useInvitationDecline } from '../api';
import { InvitationCard } from './InvitationCard';

/** `invitation` is a `ReceivedInvitationView`. */
export function ReceivedInvitationCard({ invitation, onRefused }) {
  const { t } = useTranslation('invitations');
  const { groupId, groupName: name, inviterName } = invitation;
  const acceptance = useGroupMutation(acceptReceivedInvitation);
  const decline = useInvitationDecline();
  const confirm = useConfirm();
  const { openGroupLimitPaywall } = usePaywall();

  function joinGroup() {
    acceptance.mutate(groupId, {
      onSuccess: () => {
        showToast(t('joined', { name }), { tone: 'success' });
        openGroup(groupId);
      },
      onError: (error) => {
        if (error.code === 'premium_required') return openGroupLimitPaywall(joinGroup);
        showErrorToast(error);
        onRefused();
      },
    });
  }

  async function confirmDecline() {
    const texts = translateDialog('invitations:decline', { name });
    if (await confirm({ ...texts, destructive: true })) decline.mutate(groupId);
  }

  return (
    <InvitationCard
      invitation={invitation}
      overline={
        inviterName ? t('signedOut.invitedBy', { name: inviterName }) : t('invitation.invited')
      }
      footer={
        <View className="flex-row flex-wrap gap-2.5 pt-1">
          <Button
            label={t('join.submit')}
            loading={acceptance.isPending}
            onPress={joinGroup}
            className="grow"
          />
          <Button
            variant="surface"
            label={t('decline.label')}
            loading={decline.isPending}
            onPress={confirmDecline}
            className="grow"
          />
        </View>
      }
    />
  );
}
