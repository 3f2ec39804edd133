import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../components/ui';
import { getToday } from '../form-values';
import { DateTimeField } from './DateTimeField';
import { DurationField } from './DurationField';

/** The date, stored in the field `dateName`, with the start time and the duration. */
export function StartFields({ dateName, timeZone, hint }) {
  const { t } = useTranslation('series');
  const { errors } = useFormState();
  const error = errors[dateName] ?? errors.startLocal ?? errors.durationMin;

  return (
    <Field hint={hint} error={error?.message}>
      <View className="flex-row flex-wrap gap-3">
        <DateTimeField
          name={dateName}
          dependentName={dateName === 'anchorDate' ? 'endDate' : undefined}
          mode="date"
          label={t(`fields.${dateName}`)}
          hideLabel={false}
          minimumDate={getToday(timeZone)}
          className="grow-[8]"
        />
        <View className="max-w-full grow flex-row flex-wrap gap-3">
          <DateTimeField
            name="startLocal"
            dependentName={dateName}
            mode="time"
            label={t('fields.startLocal')}
            hideLabel={false}
            className="grow"
          />
          <DurationField className="grow" />
        </View>
      </View>
    </Field>
  );
}
