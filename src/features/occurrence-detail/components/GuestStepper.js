import { useTranslation } from 'react-i18next';

import { StepperRow } from '../../../components/ui';

export function GuestStepper({ value, max, guestLimit, onChange }) {
  const { t } = useTranslation('occurrences');
  const maxHint = value >= guestLimit ? t('guests.limit', { count: guestLimit }) : t('guests.full');
  return (
    <StepperRow
      label={t('guests.label')}
      hint={value >= max ? maxHint : undefined}
      value={value}
      max={max}
      onChange={onChange}
      className="-my-2.5"
    />
  );
}
