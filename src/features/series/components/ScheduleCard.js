import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, Text } from '../../../components/ui';
import { formatZoneName } from '../../../lib/dates';
import { useSeriesPreview } from '../api';
import { pickSchedule } from '../form-values';
import { formatFirstDates, listMonthlyOptions, resolveMonthlyMode } from '../schedule-text';
import { StartFields } from './StartFields';
import { WeekdayChips } from './WeekdayChips';

const FREQUENCIES = ['weekly', 'biweekly', 'monthly'];

function SchedulePreview({ groupId, schedule, timeZone }) {
  const { t } = useTranslation('series');
  const { data: preview, error } = useSeriesPreview(groupId, schedule);

  function getSummary() {
    if (error) return Object.values(error.fieldErrors ?? {})[0] ?? t('preview.failed');
    if (!preview) return t('preview.loading');
    if (preview.items.length === 0) return t('preview.none');
    return t('preview.next', {
      dates: formatFirstDates(preview.items),
      zone: formatZoneName(timeZone),
    });
  }

  return (
    <Text variant="caption" tone="secondary" aria-live="polite">
      {getSummary()}
    </Text>
  );
}

export function ScheduleCard({ groupId, timeZone, hasPreview }) {
  const { t } = useTranslation('series');
  const { field: frequencyField } = useController({ name: 'frequency' });
  const { field: monthlyModeField } = useController({ name: 'monthlyMode' });
  const schedule = pickSchedule(useWatch());
  const { setValue } = useFormContext();
  // Only the form of a new series has this field.
  const hasWeekdays = 'additionalWeekdays' in schedule;

  function selectFrequency(frequency) {
    if (hasWeekdays && frequency === 'monthly') setValue('additionalWeekdays', []);
    frequencyField.onChange(frequency);
  }

  return (
    <Card className="gap-2.5">
      <StartFields dateName="anchorDate" timeZone={timeZone} />
      <ChipGroup
        kind="radio"
        label={t('frequency.label')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) }))}
        value={frequencyField.value}
        onChange={selectFrequency}
      />
      {hasWeekdays && schedule.frequency !== 'monthly' && <WeekdayChips schedule={schedule} />}
      {schedule.frequency === 'monthly' && (
        <ChipGroup
          kind="radio"
          label={t('monthly.label')}
          options={listMonthlyOptions(schedule.anchorDate)}
          value={resolveMonthlyMode(schedule)}
          onChange={monthlyModeField.onChange}
          className="border-t border-surfaceMuted pt-2.5"
        />
      )}
      {hasPreview && <SchedulePreview groupId={groupId} schedule={schedule} timeZone={timeZone} />}
    </Card>
  );
}
