import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '../../components/show-error-toast';
import { Button, Card, Sheet, Text } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { useCopyText } from '../../contexts/useCopyText';
import { formatInviteCode, InviteCode } from './components/InviteCode';
import { QrCode } from './components/QrCode';

export function InviteSheet({ group, visible, onClose }) {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const { sharing } = useAdapters();
  const copyText = useCopyText();
  const { name, inviteCode, inviteUrl } = group;
  // An admin can be demoted while the sheet is open.
  if (!inviteCode) return null;

  function shareInvitation() {
    const message = t('shareMessage', { name, url: inviteUrl, code: formatInviteCode(inviteCode) });
    sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('title')}
      footer={<Button icon="share" label={t('share')} onPress={shareInvitation} />}
    >
      <Card className="items-center gap-2">
        <QrCode value={inviteUrl} label={t('qrCode')} />
        <InviteCode inviteCode={inviteCode} />
        <Text variant="caption" tone="secondary" className="text-center">
          {t('scanHint', { name })}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="link"
          label={t('copyLink')}
          className="grow"
          onPress={() => copyText(inviteUrl, t('linkCopied'))}
        />
        <Button
          variant="secondary"
          size="small"
          icon="copy"
          label={t('copyCode')}
          className="grow"
          onPress={() => copyText(inviteCode, t('codeCopied'))}
        />
      </View>
    </Sheet>
  );
}
