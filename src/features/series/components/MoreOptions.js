import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ListCard } from '../../../components/ui';
import { CostRow } from '../../costs/components/CostRow';
import { MAX_GUESTS } from '../../occurrences/roster';
import { DecisionRow } from './DecisionRow';
import { CapacityRow, EndDateRow, GuestLimitRow } from './RuleRows';

/** An editor shows the `Row` of each option whose field `name` is among its form's values. */
const OPTIONS = [
  { name: 'costMinor', unsetValue: null, Row: CostRow },
  { name: 'capacity', unsetValue: null, Row: CapacityRow },
  { name: 'decisionLeadHours', unsetValue: 0, Row: DecisionRow },
  { name: 'guestLimit', unsetValue: MAX_GUESTS, Row: GuestLimitRow },
  { name: 'endDate', unsetValue: null, Row: EndDateRow },
];

/** The optional settings of a series or an occurrence, collapsed unless one of them is set. */
export function MoreOptions({ currency }) {
  const { t } = useTranslation('series');
  const values = useFormContext().getValues();
  const options = OPTIONS.filter(({ name }) => name in values);
  const [isExpanded, setIsExpanded] = useState(() =>
    options.some(({ name, unsetValue }) => values[name] !== unsetValue),
  );

  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="plus"
        label={t('options.show')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <ListCard>
      {options.map(({ name, Row }) => (
        <Row key={name} currency={currency} />
      ))}
    </ListCard>
  );
}
