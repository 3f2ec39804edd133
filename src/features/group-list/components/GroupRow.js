import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListRow, Text } from '../../../components/ui';
import { formatDay } from '../../../lib/dates';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { formatResumeDate } from '../../breaks/break-text';
import { useFailedMessageCount } from '../../chat';
import { GroupPicture } from '../../groups/components/GroupPicture';
import { openGroup } from '../../groups/routes';
import { AnswerBadge, getAnswerState } from '../../occurrences/components/AnswerBadge';
import {
  formatInlineRosterLabel,
  formatStartTime,
  joinParts,
} from '../../occurrences/occurrence-text';
import { startsToday } from '../current-occurrences';

// The server stops counting at 100.
const MAX_EXACT_UNREAD_COUNT = 99;

function GroupBadges({ group }) {
  const { id, unreadCount, reportedMessageCount, isReadOnly, isMuted, nextBreak } = group;
  const { t } = useTranslation('groups', { keyPrefix: 'list' });
  const failedCount = useFailedMessageCount(id);
  const values = [unreadCount, failedCount, reportedMessageCount, isReadOnly, isMuted, nextBreak];
  if (!values.some(Boolean)) return null;
  const unreadLabel =
    unreadCount > MAX_EXACT_UNREAD_COUNT
      ? t('unreadOverflow', { count: MAX_EXACT_UNREAD_COUNT })
      : t('unread', { count: unreadCount });

  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1">
      {nextBreak && <Badge icon="pause" label={t('break')} />}
      {unreadCount > 0 && <Badge tone="soft" icon="message-circle" label={unreadLabel} />}
      {failedCount > 0 && (
        <Badge tone="danger" icon="alert-circle" label={t('notSent', { count: failedCount })} />
      )}
      {reportedMessageCount > 0 && (
        <Badge tone="warning" icon="flag" label={t('reported', { count: reportedMessageCount })} />
      )}
      {isReadOnly && <Badge tone="warning" icon="lock" label={t('readOnly')} />}
      {isMuted && <Badge icon="volume-x" label={t('muted')} />}
    </View>
  );
}

function OccurrenceState({ occurrence }) {
  return (
    <View className="items-end gap-0.5 py-1.5">
      <Text variant="subheading" tabular>
        {formatInlineRosterLabel(occurrence)}
      </Text>
      <AnswerBadge occurrence={occurrence} />
    </View>
  );
}

export function GroupRow({ group }) {
  const { t } = useTranslation('groups');
  const { id, name, nextOccurrence, nextBreak } = group;
  const now = useCurrentMinute();
  const formatStartDay = (occurrence) =>
    startsToday(occurrence, now) ? t('common:dates.today') : formatDay(occurrence.localStartsAt);
  const emptySubtitle = nextBreak?.resumeDate
    ? t('breaks:resumeSummary', { day: formatResumeDate(nextBreak.resumeDate) })
    : t('list.noOccurrence');
  const subtitle = nextOccurrence
    ? joinParts([
        formatStartDay(nextOccurrence),
        formatStartTime(nextOccurrence),
        getAnswerState(nextOccurrence) && t(`occurrences:status.${nextOccurrence.status}`),
      ])
    : emptySubtitle;

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<GroupPicture picture={group.picture} />}
      trailing={nextOccurrence && <OccurrenceState occurrence={nextOccurrence} />}
      onPress={() => openGroup(id)}
    >
      <GroupBadges group={group} />
    </ListRow>
  );
}
