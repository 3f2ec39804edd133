import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, Sheet, showToast, SwitchRow, Text } from '../../../components/ui';
import { useMemberRemoval } from '../api';

export function MemberRemovalSheet({ group, member, visible, onClose }) {
  const { t } = useTranslation('members', { keyPrefix: 'remove' });
  const [keepInviteCode, setKeepInviteCode] = useState(false);
  const removal = useMemberRemoval(group.id);
  const { userId, displayName: name } = member;
  const codeKey = keepInviteCode ? 'keptCode' : 'newCode';

  function removeMember() {
    removal.mutate(
      { userId, keepInviteCode },
      {
        onSuccess: () => showToast(t(`${codeKey}.success`, { name }), { tone: 'success' }),
        onSettled: onClose,
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => setKeepInviteCode(false)}
      title={t('title', { name })}
      footer={
        <>
          <Button
            variant="danger"
            label={t('confirm')}
            loading={removal.isPending}
            onPress={removeMember}
          />
          <Button variant="secondary" label={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{t('message')}</Text>
      <ListCard>
        <SwitchRow
          title={t('replaceCode')}
          subtitle={t(`${codeKey}.hint`)}
          value={!keepInviteCode}
          onChange={(shouldReplace) => setKeepInviteCode(!shouldReplace)}
        />
      </ListCard>
    </Sheet>
  );
}
