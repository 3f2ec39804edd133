import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  Icon,
  LinkedText,
  ListCard,
  ListRow,
  selectTitleVariant,
  Text,
} from '../../../components/ui';
import { getGroupInitials } from '../../../lib/initials';

const BENEFIT_ICONS = { rsvp: 'check', roster: 'users', chat: 'message-circle' };

export function InvitationDetails({ invitation }) {
  const { t } = useTranslation('invitations');
  const { groupName, description, memberCount, joinedGroupId } = invitation;

  return (
    <>
      <Card variant="inverse">
        <View className="gap-4 p-1">
          <Avatar initials={getGroupInitials(groupName)} size={56} tone="accent" />
          <View className="gap-1">
            <Text variant="overline" tone="highlight">
              {t(joinedGroupId ? 'invitation.alreadyMember' : 'invitation.invited')}
            </Text>
            <Text
              role="heading"
              variant={selectTitleVariant(groupName)}
              className="text-left"
              tone="onInverse"
            >
              {groupName}
            </Text>
            {description ? <LinkedText tone="onInverseSecondary">{description}</LinkedText> : null}
          </View>
          <View className="flex-row items-center gap-2">
            <Icon name="users" size={16} tone="onInverse" />
            <Text tone="onInverse">{t('groups:memberCount', { count: memberCount })}</Text>
          </View>
        </View>
      </Card>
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
