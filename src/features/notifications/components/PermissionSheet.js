import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Sheet, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { ICON_BY_NOTIFICATION_TYPE } from '../notification-icons';

export function PermissionSheet({ visible, onAccept, onClose }) {
  const { t } = useTranslation('notifications', { keyPrefix: 'prompt' });
  const { user } = useSession();
  const types = [...(user.premium ? ['rsvp_opened'] : []), 'event_status', 'chat'];

  return (
    <Sheet
      visible={visible}
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          <Button icon="bell" label={t('accept')} onPress={onAccept} />
          <Button variant="secondary" label={t('decline')} onPress={onClose} />
        </>
      }
    >
      <ListCard>
        {types.map((type) => (
          <ListRow
            key={type}
            icon={ICON_BY_NOTIFICATION_TYPE[type]}
            title={t(`${type}.title`)}
            subtitle={t(`${type}.message`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="secondary" className="px-1">
        {t('footnote')}
      </Text>
    </Sheet>
  );
}
