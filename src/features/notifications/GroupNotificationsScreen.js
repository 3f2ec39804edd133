import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  ListCard,
  ScreenHeader,
  ScrollScreen,
  SkeletonList,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useGroup } from '../groups/api';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { getGroupSettingsQueryOptions, updateGroupSetting } from './api';
import { ICON_BY_NOTIFICATION_TYPE } from './notification-icons';
import { useNotificationSwitches } from './useNotificationSwitches';

function SettingRow({ setting: { type, isEnabled }, disabled, onChange }) {
  const { t } = useTranslation('notifications');

  return (
    <SwitchRow
      icon={ICON_BY_NOTIFICATION_TYPE[type]}
      title={t(`types.${type}`)}
      subtitle={t(`group.descriptions.${type}`)}
      value={isEnabled}
      disabled={disabled}
      onChange={(value) => onChange({ type, isEnabled: value })}
    />
  );
}

export function GroupNotificationsScreen() {
  const { t } = useTranslation('notifications');
  const { groupId } = useLocalSearchParams();
  const { data: group } = useGroup(groupId);
  const { query, items, submitChange } = useNotificationSwitches(
    getGroupSettingsQueryOptions(groupId),
    (change) => updateGroupSetting(groupId, change),
  );
  useRefetchWhileVisible(query);

  return (
    <ScrollScreen
      header={<ScreenHeader overline={group?.name} title={t('title')} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner query={query} />
      {group?.isReadOnly && <ReadOnlyBanner />}
      <QueryContent query={query} skeleton={<SkeletonList rowCount={5} />}>
        {() => (
          <>
            <ListCard>
              {items.map((setting) => (
                <SettingRow
                  key={setting.type}
                  setting={setting}
                  disabled={group?.isReadOnly}
                  onChange={submitChange}
                />
              ))}
            </ListCard>
            <Text variant="caption" tone="secondary" className="px-1">
              {t('group.footnote')}
            </Text>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
