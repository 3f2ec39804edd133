import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  DateTile,
  Icon,
  LinkedText,
  selectTitleVariant,
  Text,
  useIsLargeText,
} from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { formatMonth, getDayOfMonth } from '../../../lib/dates';
import { StatusChip } from '../../occurrences/components/StatusChip';
import { formatSchedule } from '../../occurrences/occurrence-text';
import { hasFinalStatus, useIsLive } from '../../occurrences/timing';

export function HeaderCard({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const isLive = useIsLive(occurrence);
  const isLargeText = useIsLargeText();
  const { title, groupName, venueName, note, status, localStartsAt } = occurrence;

  return (
    <Card variant="inverse">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" tone="highlight" numberOfLines={2} className="mb-1 text-left">
            {isLive ? t('live') : groupName}
          </Text>
          <Text
            role="heading"
            variant={selectTitleVariant(title)}
            className="text-left"
            tone="onInverse"
          >
            {title}
          </Text>
          <Text tone="onInverseSecondary">{formatSchedule(occurrence)}</Text>
        </View>
        <DateTile
          tone={hasFinalStatus(occurrence) ? 'onInverse' : 'accent'}
          label={formatMonth(localStartsAt, 'short')}
          day={getDayOfMonth(localStartsAt)}
        />
      </View>
      <View className={isLargeText ? 'items-start' : '-mb-2.5 mt-0.5 flex-row items-center gap-3'}>
        <View
          className={joinClassNames(
            'min-h-11 flex-row items-center gap-2 py-2',
            isLargeText ? 'self-stretch' : 'flex-1',
          )}
        >
          <Icon name="map-pin" size={16} tone="onInverse" />
          <Text tone="onInverse" className="flex-1 text-left">
            {venueName}
          </Text>
        </View>
        <StatusChip status={status} isNotHeld={occurrence.isNotHeld} isOnFilledCard />
      </View>
      {note ? (
        <View className="mt-3 border-t border-textOnInverse/15 pt-3">
          <LinkedText selectable tone="onInverse">
            {note}
          </LinkedText>
        </View>
      ) : null}
    </Card>
  );
}
