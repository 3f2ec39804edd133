import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, selectTitleVariant, Text } from '../../../components/ui';
import { GroupPicture } from '../../groups/components/GroupPicture';

function FactRow({ icon, label }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} tone="onInverse" />
      <Text tone="onInverse" className="flex-1 text-left">
        {label}
      </Text>
    </View>
  );
}

/** `children` stand below the group's name. */
export function InvitationCard({ invitation, overline, footer, children }) {
  const { t } = useTranslation('groups');
  const { groupName, picture, memberCount, scheduleLabels = [] } = invitation;

  return (
    <Card variant="inverse">
      <View className="gap-3 p-1">
        <GroupPicture picture={picture} size={56} isOnInverse />
        <View className="gap-1">
          <Text variant="overline" tone="highlight">
            {overline}
          </Text>
          <Text
            role="heading"
            variant={selectTitleVariant(groupName)}
            className="text-left"
            tone="onInverse"
          >
            {groupName}
          </Text>
          {children}
        </View>
        <View className="gap-1">
          {scheduleLabels.map((label, index) => (
            <FactRow key={index} icon="repeat" label={label} />
          ))}
          <FactRow icon="users" label={t('memberCount', { count: memberCount })} />
        </View>
        {footer}
      </View>
    </Card>
  );
}
