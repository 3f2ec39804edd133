import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, Text, useIsLargeText } from '../../../components/ui';
import { joinParts } from '../../occurrences/occurrence-text';
import { describeBreak } from '../break-text';

// The reason appears nowhere else for a member.
const MAX_TITLE_LINES = 6;

/** A row for ListCard or ListItem. Its icon has the size of a DateTile. */
export function BreakRow({ breakView, showsGroup = false, onPress }) {
  const { t } = useTranslation('breaks');
  const isLargeText = useIsLargeText();
  const { title, groupName, seriesLabel } = breakView;
  const scope = joinParts([showsGroup && groupName, seriesLabel && t('only', { seriesLabel })]);

  return (
    <ListRow
      title={title}
      titleLines={MAX_TITLE_LINES}
      subtitle={describeBreak(breakView)}
      leading={
        !isLargeText && (
          <View className="h-14 w-[52px] items-center justify-center rounded-2xl bg-surfaceMuted">
            <Icon name="pause" size={18} />
          </View>
        )
      }
      onPress={onPress}
    >
      {scope ? (
        <Text variant="caption" tone="secondary" className="text-left">
          {scope}
        </Text>
      ) : null}
    </ListRow>
  );
}
