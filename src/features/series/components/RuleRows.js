import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Field, StepperRow, SwitchRow } from '../../../components/ui';
import { toDateString } from '../form-values';
import { LIMITS } from '../schemas';
import { DateTimeField } from './DateTimeField';

const HOURS_PER_DAY = 24;
const DEFAULT_CAPACITY = 10;
const DEFAULT_SERIES_MONTH_COUNT = 3;

/** A stepper for the number field `name`. Its hint can have a `_zero` form. */
export function NumberRow({ name }) {
  const { t } = useTranslation('series');
  const deps = name === 'threshold' ? 'capacity' : undefined;
  const { field, fieldState } = useController({ name, rules: { deps } });
  return (
    <StepperRow
      label={t(`rules.${name}.label`)}
      hint={t(`rules.${name}.hint`, { count: field.value })}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      min={LIMITS[name].minimum}
      max={LIMITS[name].maximum}
      editable
    />
  );
}

export function ReminderRow() {
  const { t } = useTranslation('series');
  const [leadDays, leadHours] = useWatch({ name: ['rsvpLeadDays', 'reminderLeadHours'] });
  return (
    <>
      <NumberRow name="reminderLeadHours" />
      {leadHours >= leadDays * HOURS_PER_DAY && (
        <Banner message={t('rules.reminderTooEarly')} className="mb-4" />
      )}
    </>
  );
}

/** A switch that sets the field `name` to `initialValue` or null, and shows `children` when on. */
export function OptionalRow({ name, initialValue, children }) {
  const { t } = useTranslation('series');
  const { field } = useController({ name });
  const isOn = field.value !== null;
  return (
    <>
      <SwitchRow
        title={t(`options.${name}.label`)}
        subtitle={t(`options.${name}.hint`)}
        value={isOn}
        onChange={() => field.onChange(isOn ? null : initialValue)}
      />
      {isOn && children}
    </>
  );
}

export function CapacityRow() {
  const threshold = useWatch({ name: 'threshold' });
  return (
    <OptionalRow name="capacity" initialValue={threshold || DEFAULT_CAPACITY}>
      <NumberRow name="capacity" />
    </OptionalRow>
  );
}

export const GuestLimitRow = () => <NumberRow name="guestLimit" />;

export function EndDateRow() {
  const { t } = useTranslation('series');
  const { fieldState } = useController({ name: 'endDate' });
  const anchorDate = useWatch({ name: 'anchorDate' });
  const initialDate = addMonths(
    max([parseISO(anchorDate), new Date()]),
    DEFAULT_SERIES_MONTH_COUNT,
  );
  return (
    <OptionalRow name="endDate" initialValue={toDateString(initialDate)}>
      <Field error={fieldState.error?.message} className="pb-4">
        <DateTimeField
          name="endDate"
          mode="date"
          label={t('fields.endDate')}
          hideLabel={false}
          minimumDate={anchorDate}
        />
      </Field>
    </OptionalRow>
  );
}
