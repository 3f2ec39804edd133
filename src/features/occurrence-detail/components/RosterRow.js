import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, LinkedText, ListRow } from '../../../components/ui';
import { getAdminTextOptions, joinParts } from '../../occurrences/occurrence-text';

/** Memoized on `entry`, which keeps its identity until that member's RSVP changes. */
export const RosterRow = memo(function RosterRow({ entry, isOwn, isIfNeeded, onPress }) {
  const { t } = useTranslation('occurrences');
  const { userId, displayName, avatarUrl, guests, note, waitlistPosition } = entry;
  const adminText = t('roster.answeredByAdmin', getAdminTextOptions(entry));
  const subtitle = joinParts([
    note,
    entry.isAnsweredByAdmin && adminText,
    entry.isAutomatic && t(`roster.automatic.${entry.answer}`),
    isIfNeeded && !entry.answer && t('roster.ifNeeded'),
  ]);
  const badges = [
    guests > 0 && { tone: 'soft', label: t('roster.guests', { count: guests }) },
    waitlistPosition !== null && { label: t('roster.position', { position: waitlistPosition }) },
    entry.isPending && { tone: 'warning', label: t('roster.pending') },
  ].filter(Boolean);

  return (
    <ListRow
      title={isOwn ? t('roster.ownName', { name: displayName }) : displayName}
      subtitle={
        subtitle && (
          <LinkedText variant="caption" tone="secondary">
            {subtitle}
          </LinkedText>
        )
      }
      leading={<Avatar id={userId} name={displayName} imageUrl={avatarUrl} />}
      badges={
        badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )
      }
      showChevron={Boolean(onPress)}
      accessibilityHint={onPress && t('roster.answerHint')}
      onPress={onPress && (() => onPress(entry))}
    />
  );
});
