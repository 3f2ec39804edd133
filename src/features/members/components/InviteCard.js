import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, showToast, Text, useConfirm } from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { useInviteCodeRegeneration } from '../api';
import { InviteCode } from './InviteCode';

export function InviteCard({ group, onInvite }) {
  const { t } = useTranslation('members');
  const confirm = useConfirm();
  const regeneration = useInviteCodeRegeneration(group.id);

  async function confirmRegeneration() {
    if (!(await confirm({ ...translateDialog('members:regenerate'), destructive: true }))) return;
    regeneration.mutate(undefined, {
      onSuccess: () => showToast(t('regenerate.success'), { tone: 'success' }),
    });
  }

  return (
    <Card variant="inverse" className="flex-row flex-wrap items-center justify-between gap-2">
      <View>
        <Text variant="overline" tone="highlight">
          {t('invite.code')}
        </Text>
        <InviteCode inviteCode={group.inviteCode} tone="onInverse" />
      </View>
      <View className="flex-row gap-2.5">
        {!group.isReadOnly && (
          <IconButton
            icon="refresh-cw"
            variant="onInverse"
            label={t('regenerate.label')}
            loading={regeneration.isPending}
            onPress={confirmRegeneration}
          />
        )}
        <IconButton icon="share" variant="onInverse" label={t('invite.title')} onPress={onInvite} />
      </View>
    </Card>
  );
}
