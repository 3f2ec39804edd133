import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { extractInviteCode, useInvitation } from '../../invitations/api';

function LimitBanner({ groupName }) {
  const { t } = useTranslation('premium', { keyPrefix: 'groupLimit' });
  const message = groupName ? t('joining', { groupName }) : t('adding');
  return <Banner tone="info" icon="users" message={message} className="-mb-1 mt-1" />;
}

function InvitationBanner({ inviteCode }) {
  const { data: invitation } = useInvitation(extractInviteCode(inviteCode));
  return <LimitBanner groupName={invitation?.groupName} />;
}

/** Renders the free tier's group limit, and names the group of `inviteCode` if there is one. */
export function GroupLimitBanner({ inviteCode }) {
  return inviteCode ? <InvitationBanner inviteCode={inviteCode} /> : <LimitBanner />;
}
