import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { ApiError } from '../../../api/errors';
import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { Banner, Button, Card, ChipGroup, Field } from '../../../components/ui';
import { formatAmountInput } from '../amount-input';
import { describeCost } from '../cost-text';
import { buildAmountSchema } from '../schemas';
import { AmountField } from './AmountField';

const COST_MODES = ['total', 'per_person'];

/**
 * Edits `cost`, which has `costMinor` and `costMode`. It awaits `onSave(cost, baseCost)`, where
 * `baseCost` is the cost that the user last saw, and then closes.
 */
export function CostSheet({ cost, currency, notice, submitLabel, onSave, visible, onClose }) {
  const { t } = useTranslation('costs');
  const [baseCost, setBaseCost] = useState(cost);
  const form = useApiForm({
    schema: z.object({
      amountMinor: buildAmountSchema(currency, { allowsZero: true }),
      costMode: z.string(),
    }),
    defaultValues: {
      amountMinor: cost.costMinor ? formatAmountInput(cost.costMinor, currency) : '',
      costMode: cost.costMode,
    },
    onSubmit: ({ amountMinor, costMode }) => saveCost({ costMinor: amountMinor || null, costMode }),
  });
  const { field: modeField } = useController({ control: form.control, name: 'costMode' });

  async function saveCost(newCost) {
    try {
      await onSave(newCost, baseCost);
    } catch (error) {
      if (error.code !== 'edit_conflict') throw error;
      const { currentValues } = error.details;
      setBaseCost(currentValues);
      const message = t('cost.conflict', { cost: describeCost(currentValues, currency) });
      throw new ApiError({ code: 'cost_changed', message, status: error.status });
    }
    onClose();
  }

  function removeCost() {
    form.setValue('amountMinor', '0');
    form.submit();
  }

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('cost.title')}
      submitButton={{ label: submitLabel }}
      onClose={onClose}
    >
      <Card className="gap-4">
        <AmountField form={form} currency={currency} />
        <Field label={t('cost.modeLabel')} hint={t(`cost.hints.${modeField.value}`)}>
          <ChipGroup
            kind="radio"
            label={t('cost.modeLabel')}
            options={COST_MODES.map((value) => ({ value, label: t(`cost.modes.${value}`) }))}
            value={modeField.value}
            onChange={modeField.onChange}
          />
        </Field>
      </Card>
      {notice ? <Banner tone="info" message={notice} /> : null}
      {baseCost.costMinor !== null && (
        <Button variant="link" label={t('cost.remove')} onPress={removeCost} />
      )}
    </FormSheet>
  );
}
