import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListRow } from '../../../components/ui';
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
      badges={<Badge label={t(canResend ? 'invitedOn' : 'resentOn', { date })} />}
      onPress={onPress}
    />
  );
}
