import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListRow, Text } from '../../../components/ui';

const BADGE_TONE_BY_ACTION = {
  invite: 'soft',
  name_only: 'neutral',
  skip: 'neutral',
  invalid: 'warning',
};

export function PreviewRow({ item: { displayName, email, action, message } }) {
  const { t } = useTranslation('members', { keyPrefix: 'addPeople' });
  const title = displayName || email;
  const addressLine = displayName ? email : null;
  return (
    <ListRow
      leading={<Avatar name={title ?? ''} />}
      title={title}
      subtitle={action === 'name_only' ? t('nameOnlyHint') : addressLine}
      badges={<Badge tone={BADGE_TONE_BY_ACTION[action]} label={t(`actions.${action}`)} />}
    >
      {message ? (
        <Text variant="caption" tone={action === 'invalid' ? 'warning' : 'secondary'}>
          {message}
        </Text>
      ) : null}
    </ListRow>
  );
}
