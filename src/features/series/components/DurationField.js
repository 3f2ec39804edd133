import clamp from 'lodash/clamp';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroup,
  ListCard,
  PickerField,
  Sheet,
  StepperRow,
} from '../../../components/ui';
import { formatDuration } from '../../../lib/dates';
import { LIMITS } from '../schemas';

const PRESET_DURATIONS_MIN = [30, 45, 60, 90, 120, 150, 180, 240, minutesInDay, 2 * minutesInDay];
const MINUTE_STEP = 5;
const { minimum, maximum } = LIMITS.durationMin;

export function DurationField({ className }) {
  const { t } = useTranslation('series');
  const { field } = useController({ name: 'durationMin' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const days = Math.floor(field.value / minutesInDay);
  const hours = Math.floor((field.value % minutesInDay) / minutesInHour);
  const minutes = field.value % minutesInHour;
  const closeSheet = () => setIsSheetOpen(false);

  const addMinutes = (deltaMin) => field.onChange(clamp(field.value + deltaMin, minimum, maximum));

  return (
    <>
      <PickerField
        label={t('duration.label')}
        value={formatDuration(field.value)}
        onPress={() => setIsSheetOpen(true)}
        className={className}
      />
      <Sheet
        visible={isSheetOpen}
        onClose={closeSheet}
        title={t('duration.label')}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <Card>
          <ChipGroup
            kind="radio"
            label={t('duration.presets')}
            options={PRESET_DURATIONS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
            value={field.value}
            onChange={field.onChange}
          />
        </Card>
        <ListCard>
          <StepperRow
            label={t('duration.days')}
            value={days}
            max={maximum / minutesInDay}
            onChange={(nextDays) => addMinutes((nextDays - days) * minutesInDay)}
          />
          <StepperRow
            label={t('duration.hours')}
            value={hours}
            max={minutesInDay / minutesInHour - 1}
            onChange={(nextHours) => addMinutes((nextHours - hours) * minutesInHour)}
          />
          <StepperRow
            label={t('duration.minutes')}
            value={minutes}
            step={MINUTE_STEP}
            max={minutesInHour - MINUTE_STEP}
            onChange={(nextMinutes) => addMinutes(nextMinutes - minutes)}
          />
        </ListCard>
      </Sheet>
    </>
  );
}
