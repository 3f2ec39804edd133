import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ChipGroup, Field, FormTextField } from '../../../components/ui';
import { DateTimeField } from '../../series/components/DateTimeField';
import { getToday } from '../../series/form-values';
import { describeSchedule } from '../../series/schedule-text';
import { getDefaultEndDate } from '../form-values';

function ScopeField({ series }) {
  const { t } = useTranslation('breaks', { keyPrefix: 'fields' });
  const { field, fieldState } = useController({ name: 'seriesId' });
  if (series.length < 2 && field.value === null) return null;

  const seriesOptions = series.map((item) => ({
    value: item.id,
    label: `${item.title} · ${describeSchedule(item)}`,
  }));
  return (
    <Field label={t('seriesId')} error={fieldState.error?.message}>
      <ChipGroup
        kind="radio"
        label={t('seriesId')}
        options={[{ value: null, label: t('wholeGroup') }, ...seriesOptions]}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function BreakFields({ group }) {
  const { t } = useTranslation('breaks', { keyPrefix: 'fields' });
  const { getValues, setValue } = useFormContext();
  const { errors } = useFormState();
  const startDate = useWatch({ name: 'startDate' });

  function adjustEndDate(newStartDate) {
    if (getValues('endDate') < newStartDate) setValue('endDate', getDefaultEndDate(newStartDate));
  }

  return (
    <Card className="gap-3">
      <Field error={(errors.startDate ?? errors.endDate)?.message}>
        <View className="flex-row flex-wrap gap-2">
          <DateTimeField
            name="startDate"
            dependentName="endDate"
            mode="date"
            label={t('startDate')}
            hideLabel={false}
            minimumDate={getToday(group.timeZone)}
            onChange={adjustEndDate}
            className="grow"
          />
          <DateTimeField
            name="endDate"
            mode="date"
            label={t('endDate')}
            hideLabel={false}
            minimumDate={startDate}
            className="grow"
          />
        </View>
      </Field>
      <FormTextField
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        returnKeyType="done"
      />
      <ScopeField series={group.series} />
    </Card>
  );
}
