import { useTranslation } from 'react-i18next';

import { LinkedText, ListCard, ListRow } from '../../../components/ui';
import { InvitationCard } from './InvitationCard';

const BENEFIT_ICONS = { rsvp: 'check', roster: 'users', chat: 'message-circle' };

export function InvitationDetails({ invitation }) {
  const { t } = useTranslation('invitations');
  const { description, joinedGroupId } = invitation;

  return (
    <>
      <InvitationCard
        invitation={invitation}
        overline={t(joinedGroupId ? 'invitation.alreadyMember' : 'invitation.invited')}
      >
        {description ? <LinkedText tone="onInverseSecondary">{description}</LinkedText> : null}
      </InvitationCard>
      {!joinedGroupId && (
        <ListCard>
          {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
            <ListRow key={name} icon={icon} title={t(`invitation.benefits.${name}`)} />
          ))}
        </ListCard>
      )}
    </>
  );
}
