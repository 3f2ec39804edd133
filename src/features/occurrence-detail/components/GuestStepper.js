import { useTranslation } from 'react-i18next';

import { StepperRow } from '../../../components/ui';
import { MAX_GUESTS } from '../../occurrences/roster';

export function GuestStepper({ value, max, onChange }) {
  const { t } = useTranslation('occurrences');
  const isLimitedByCapacity = value >= max && max < MAX_GUESTS;
  return (
    <StepperRow
      label={t('guests.label')}
      hint={isLimitedByCapacity ? t('guests.full') : undefined}
      value={value}
      max={max}
      onChange={onChange}
      className="-my-2.5"
    />
  );
}
