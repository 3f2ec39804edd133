import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { formatLongDay } from '../../../lib/dates';
import { useLocalTime } from '../../groups/useLocalTime';
import { needsAnswer } from '../../occurrences/roster';
import { listOpenOccurrences } from '../open-occurrences';

function getDayPeriod(wallClock) {
  const [, timeOfDay] = wallClock.split('T');
  if (timeOfDay < '04:00' || timeOfDay >= '18:00') return 'evening';
  return timeOfDay < '12:00' ? 'morning' : 'afternoon';
}

/** `groupList` is undefined until it has loaded. */
export function Greeting({ groupList }) {
  const { t } = useTranslation('groups', { keyPrefix: 'greeting' });
  const { user } = useSession();
  const localTime = useLocalTime();
  const [firstName] = user.displayName.split(' ');
  const groupCount = groupList?.items.length;

  return (
    <View className="gap-1 px-1 pb-1">
      <Text variant="overline" tone="accent">
        {formatLongDay(localTime)}
      </Text>
      <View>
        <Text role="heading" variant="display">
          {t(groupCount === 0 ? 'welcome' : getDayPeriod(localTime), { name: firstName })}
        </Text>
        {groupCount > 0 && <Summary groupList={groupList} />}
      </View>
    </View>
  );
}

function Summary({ groupList }) {
  const { t } = useTranslation('groups', { keyPrefix: 'greeting' });
  const count = listOpenOccurrences(groupList).filter(needsAnswer).length;
  const hasUnseenChanges = groupList.items.some((group) => group.unseenChanges?.length > 0);
  return (
    <Text variant="display" weight="light">
      {count === 0 && hasUnseenChanges ? t('changed') : t('unanswered', { count })}
    </Text>
  );
}
