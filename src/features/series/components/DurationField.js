import { minutesInHour } from 'date-fns/constants';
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

const PRESET_DURATIONS_MIN = [30, 45, 60, 90, 120, 150, 180, 240];
const MINUTE_STEP = 5;
const { minimum, maximum } = LIMITS.durationMin;

export function DurationField({ control, className }) {
  const { t } = useTranslation('series');
  const { field } = useController({ control, name: 'durationMin' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hours = Math.floor(field.value / minutesInHour);
  const minutes = field.value % minutesInHour;
  const closeSheet = () => setIsSheetOpen(false);

  const setDuration = (nextHours, nextMinutes) =>
    field.onChange(Math.min(Math.max(nextHours * minutesInHour + nextMinutes, minimum), maximum));

  return (
    <>
      <PickerField
        label={t('duration.label')}
        hideLabel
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
            label={t('duration.hours')}
            value={hours}
            max={maximum / minutesInHour}
            onChange={(nextHours) => setDuration(nextHours, minutes)}
          />
          <StepperRow
            label={t('duration.minutes')}
            value={minutes}
            step={MINUTE_STEP}
            max={minutesInHour - MINUTE_STEP}
            onChange={(nextMinutes) => setDuration(hours, nextMinutes)}
          />
        </ListCard>
      </Sheet>
    </>
  );
}
