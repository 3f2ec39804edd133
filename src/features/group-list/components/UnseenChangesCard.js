import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, IconCircle, ListCard, ListRow, Text } from '../../../components/ui';
import { openGroup } from '../../groups/routes';
import { useMarkChangesSeen } from '../../groups/unseen-changes';
import { formatSchedule, joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';

const MAX_ROW_COUNT = 3;
const ICON_BY_KIND = {
  cancelled: { name: 'slash', tone: 'danger' },
  moved: { name: 'corner-up-right', tone: 'warning' },
  restored: { name: 'rotate-ccw', tone: 'success' },
};

const formatTimeAndVenue = (value) => joinParts([formatSchedule(value), value.venueName]);

function ChangeRow({ change: { kind, title, cancelReason, previous, current }, onPress }) {
  const { t } = useTranslation('groups', { keyPrefix: 'changes' });
  const formatValue =
    previous.venueName === current.venueName ? formatSchedule : formatTimeAndVenue;
  const previousText = formatValue(previous);
  const currentText = formatValue(current);
  const isMoved = previousText !== currentText;
  const details = [
    isMoved && t('previous', { value: previousText }),
    // A move with the same time and venue name is one of the pin.
    kind === 'moved' && !isMoved && t('newPin'),
    cancelReason,
  ].filter(Boolean);

  return (
    <ListRow
      title={t(kind, { title })}
      leading={<IconCircle {...ICON_BY_KIND[kind]} />}
      onPress={onPress}
    >
      <Text variant="caption" weight="semibold" className="text-left">
        {currentText}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" tone="secondary" className="text-left">
          {detail}
        </Text>
      ))}
    </ListRow>
  );
}

/** A group's cancelled, moved and restored next occurrences, until they are opened or dismissed. */
export function UnseenChangesCard({ group: { id, name, unseenChanges = [] } }) {
  const { t } = useTranslation('groups', { keyPrefix: 'changes' });
  const markSeen = useMarkChangesSeen(id);
  const omittedCount = unseenChanges.length - MAX_ROW_COUNT;
  if (unseenChanges.length === 0) return null;

  function openChange(change) {
    markSeen([change]);
    if (change.occurrenceId) openOccurrence(change.occurrenceId);
    else openGroup(id);
  }

  return (
    <View className="rounded-card bg-surface">
      <View className="-mb-2 flex-row items-center pl-4 pr-1 pt-1">
        <Text variant="overline" tone="accent" numberOfLines={1} className="flex-1 text-left">
          {name}
        </Text>
        <IconButton
          icon="x"
          variant="plain"
          label={t('dismiss', { name })}
          onPress={() => markSeen(unseenChanges)}
        />
      </View>
      <ListCard>
        {unseenChanges.slice(0, MAX_ROW_COUNT).map((change) => (
          <ChangeRow key={change.revisionId} change={change} onPress={() => openChange(change)} />
        ))}
        {omittedCount > 0 && (
          <ListRow title={t('more', { count: omittedCount })} onPress={() => openGroup(id)} />
        )}
      </ListCard>
    </View>
  );
}
