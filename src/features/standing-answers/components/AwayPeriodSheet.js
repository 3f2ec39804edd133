import { useEffect, useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { Field, Text } from '../../../components/ui';
import { getDatePart, toWallClock } from '../../../lib/dates';
import { DateTimeField } from '../../series/components/DateTimeField';
import { usePeriodCreation } from '../api';
import { useOutOffer } from '../useOutOffer';

const schema = z.object({ startDate: z.string(), endDate: z.string() });

const getDeviceToday = () => getDatePart(toWallClock(Date.now()));

/** Adds an away period for `member`, or without one for the user. */
export function AwayPeriodSheet({ periodsPath, member, visible, onClose }) {
  const { t } = useTranslation('standingAnswers', { keyPrefix: 'away' });
  const creation = usePeriodCreation(periodsPath);
  const offerOut = useOutOffer(periodsPath);
  const createdPeriodRef = useRef(null);
  const today = getDeviceToday();

  const form = useApiForm({
    schema,
    defaultValues: { startDate: today, endDate: today },
    async onSubmit(dates) {
      createdPeriodRef.current = await creation.mutateAsync({ ...dates, userId: member?.userId });
      onClose();
    },
  });
  const { control, setValue, formState } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  useEffect(() => {
    if (endDate < startDate) setValue('endDate', startDate);
  }, [endDate, setValue, startDate]);

  // iOS presents a dialog only after the sheet has been dismissed.
  function resetFormAndOfferOut() {
    form.reset();
    if (createdPeriodRef.current) offerOut(createdPeriodRef.current);
    createdPeriodRef.current = null;
  }

  const renderDateField = (name, minimumDate) => (
    <Field label={t(name)} error={formState.errors[name]?.message}>
      <DateTimeField name={name} mode="date" label={t(name)} minimumDate={minimumDate} />
    </Field>
  );

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('add')}
      submitButton={{ label: t('save') }}
      onClose={onClose}
      onClosed={resetFormAndOfferOut}
    >
      <FormProvider {...form}>
        <Text tone="secondary" className="px-1">
          {t('explanation', { context: member && 'member', name: member?.displayName })}
        </Text>
        {renderDateField('startDate', today)}
        {renderDateField('endDate', startDate)}
      </FormProvider>
    </FormSheet>
  );
}
