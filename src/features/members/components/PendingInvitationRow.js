import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '../../../components/ui';
import { formatShortDate, toWallClock } from '../../../lib/dates';

export function PendingInvitationRow({ invitation, onPress }) {
  const { t } = useTranslation('members', { keyPrefix: 'pending' });
  const { id, displayName, email, invitedAt, canResend } = invitation;
  const date = formatShortDate(toWallClock(invitedAt));
  return (
    <ListRow
      leading={<Avatar id={id} name={displayName || email} />}
      title={displayName || email}
      subtitle={displayName ? email : null}
      showChevron={false}
      onPress={onPress}
    >
      <Text variant="caption" tone="secondary">
        {t(canResend ? 'invitedOn' : 'resentOn', { date })}
      </Text>
    </ListRow>
  );
}
