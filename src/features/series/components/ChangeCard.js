import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, CheckMark, ListCard, ListRow, Sheet, Text } from '../../../components/ui';
import { formatDay, formatTime } from '../../../lib/dates';
import { describeChangedDetails } from '../plan-text';
import { describeSchedule } from '../schedule-text';

function FromDateSheet({ plan, visible, onSelect, onClose }) {
  const { t } = useTranslation('series');
  return (
    <Sheet visible={visible} title={t('review.from.title')} onClose={onClose}>
      <Text tone="secondary" className="px-1">
        {t('review.from.hint')}
      </Text>
      <ListCard>
        {plan.occurrences.map(({ id, title, isCancelled, start: { localStartsAt } }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === plan.fromOccurrenceId}
            title={formatDay(localStartsAt)}
            subtitle={`${formatTime(localStartsAt)} · ${isCancelled ? t('review.cancelled') : title}`}
            trailing={<CheckMark checked={id === plan.fromOccurrenceId} />}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

/** Shows the differences of `values` from `series`, and the first affected occurrence. */
export function ChangeCard({ series, values, plan, onSelectFrom }) {
  const { t } = useTranslation('series');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const from = plan.occurrences.find((item) => item.id === plan.fromOccurrenceId);
  const [previousSchedule, schedule] = [series, values].map(describeSchedule);
  const lines = [
    ...(schedule === previousSchedule ? [] : [t('review.was', { schedule: previousSchedule })]),
    ...describeChangedDetails(series, values),
  ];

  return (
    <Card className="gap-1">
      {from && (
        <View className="flex-row items-center gap-3">
          <Text variant="overline" tone="accent" className="flex-1">
            {t('review.from.label', { day: formatDay(from.start.localStartsAt) })}
          </Text>
          <Button
            variant="link"
            className="-my-3 -mr-4"
            label={t('review.from.change')}
            aria-label={t('review.from.changeLabel')}
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
      )}
      <Text variant="heading">{schedule}</Text>
      {lines.map((line) => (
        <Text key={line} variant="caption" tone="secondary">
          {line}
        </Text>
      ))}
      <FromDateSheet
        plan={plan}
        visible={isSheetVisible}
        onSelect={onSelectFrom}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
