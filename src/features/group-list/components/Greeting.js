import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { i18n } from '../../../i18n';
import {
  formatLongDay,
  formatRelativeDay,
  formatWeekday,
  getEpochDay,
  toWallClock,
} from '../../../lib/dates';
import { useLocalTime } from '../../groups/useLocalTime';
import { needsAnswer } from '../../occurrences/roster';
import { listCurrentOccurrences } from '../current-occurrences';
import { listTodoItems } from '../todo-items';

function getDayPeriod(wallClock) {
  const [, timeOfDay] = wallClock.split('T');
  if (timeOfDay < '04:00' || timeOfDay >= '18:00') return 'evening';
  return timeOfDay < '12:00' ? 'morning' : 'afternoon';
}

/** "Tonight", "Today", "Tomorrow" or the weekday. */
function formatStartDay({ localStartsAt, utcOffsetMin }) {
  const dayCount = getEpochDay(localStartsAt) - getEpochDay(toWallClock(Date.now(), utcOffsetMin));
  if (dayCount > 1) return formatWeekday(localStartsAt);
  const isTonight = dayCount === 0 && getDayPeriod(localStartsAt) === 'evening';
  return isTonight ? i18n.t('shortfalls:tonight') : formatRelativeDay(localStartsAt, utcOffsetMin);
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

  function formatSummary() {
    const todoItems = listTodoItems(groupList);
    const shortfallItem = todoItems.find(({ kind }) => kind === 'shortfall');
    if (shortfallItem) {
      const { count, occurrence } = shortfallItem;
      return i18n.t('shortfalls:greeting', { count, day: formatStartDay(occurrence) });
    }
    const unansweredCount = listCurrentOccurrences(groupList).filter(needsAnswer).length;
    if (unansweredCount > 0) return t('unanswered', { count: unansweredCount });
    if (groupList.items.some((group) => group.unseenChanges?.length > 0)) return t('changed');
    return todoItems.length > 0 ? t('todo', { count: todoItems.length }) : t('finished');
  }

  return (
    <Text variant="display" weight="light">
      {formatSummary()}
    </Text>
  );
}
