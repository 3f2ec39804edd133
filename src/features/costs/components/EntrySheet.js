import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useIdempotentCreate } from '../../../api/idempotency';
import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { Card, ChipGroup, Field, FormTextField, showToast, Text } from '../../../components/ui';
import { formatAmount } from '../../../lib/money';
import { formatAmountInput } from '../amount-input';
import { postToBalance, useCostMutation } from '../api';
import { getBalanceState } from '../cost-text';
import { buildAmountSchema, noteSchema } from '../schemas';
import { AmountField } from './AmountField';

const DIRECTIONS = ['raise', 'lower'];

/** Returns the request's `path`, and the amount that the field starts with. */
function describeRequest(kind, subject, { owedMinor }) {
  return {
    payment: { path: 'payments', initialMinor: owedMinor },
    adjustment: { path: 'adjustments', initialMinor: 0 },
    correction: { path: `payments/${subject?.id}/corrections`, initialMinor: subject?.paidMinor },
    claim: { path: `claims/${subject?.id}/confirm`, initialMinor: subject?.amountMinor },
  }[kind];
}

function DirectionField({ control }) {
  const { t } = useTranslation('costs', { keyPrefix: 'forms.adjustment' });
  const { field } = useController({ control, name: 'direction' });
  return (
    <Field hint={t(`${field.value}Hint`)}>
      <ChipGroup
        kind="radio"
        label={t('direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/**
 * The form for an admin's entry. `kind` is 'payment', 'adjustment', 'correction' (of the payment
 * `subject`) or 'claim' (the claim `subject`, confirmed with another amount).
 */
export function EntrySheet({ kind, subject, balance, visible, onClose }) {
  const { t } = useTranslation('costs');
  const { currency, owedMinor } = balance;
  const { path, initialMinor } = describeRequest(kind, subject, balance);
  const isAdjustment = kind === 'adjustment';
  // It does not follow live updates, so that another admin's entry is refused once, not repeated.
  const [baseOwedMinor, setBaseOwedMinor] = useState(owedMinor);
  const createEntry = useIdempotentCreate((body, options) =>
    postToBalance(balance, path, body, options),
  );
  const mutation = useCostMutation(balance.groupId, createEntry);
  const hasSeenChange = mutation.error?.code === 'balance_changed';
  const form = useApiForm({
    schema: z.object({
      amountMinor: buildAmountSchema(currency, { allowsZero: kind === 'correction' }),
      note: isAdjustment ? noteSchema.min(1, t('forms.noteRequired')) : noteSchema,
      direction: z.string(),
    }),
    defaultValues: {
      amountMinor: initialMinor > 0 ? formatAmountInput(initialMinor, currency) : '',
      note: '',
      direction: 'raise',
    },
    onSubmit: saveEntry,
  });

  async function saveEntry({ amountMinor, note, direction }) {
    const shownOwedMinor = hasSeenChange ? owedMinor : baseOwedMinor;
    setBaseOwedMinor(shownOwedMinor);
    const amount = { amountMinor: direction === 'lower' ? -amountMinor : amountMinor };
    await mutation.mutateAsync(
      kind === 'claim' ? amount : { ...amount, note, baseOwedMinor: shownOwedMinor },
    );
    showToast(t(`forms.${kind}.saved`), { tone: 'success' });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t(`forms.${kind}.title`)}
      submitButton={{ label: t('common:actions.save') }}
      onClose={onClose}
    >
      <Text tone="secondary" className="px-1">
        {t(`forms.current.${getBalanceState(owedMinor)}`, {
          name: balance.displayName,
          amount: formatAmount(Math.abs(owedMinor), currency),
        })}
        {kind === 'correction' && ` ${t('forms.correction.hint')}`}
      </Text>
      <Card className="gap-4">
        {isAdjustment && <DirectionField control={form.control} />}
        <AmountField form={form} currency={currency} />
        {kind !== 'claim' && (
          <FormTextField
            control={form.control}
            name="note"
            label={t(isAdjustment ? 'forms.note' : 'forms.optionalNote')}
            hint={t('forms.noteHint')}
          />
        )}
      </Card>
    </FormSheet>
  );
}
