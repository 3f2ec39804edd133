import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/ui';
import { formatAmount } from '../../../lib/money';
import { formatAmountInput, parseAmountInput } from '../amount-input';

const MAX_TEXT_LENGTH = 30;

/** The text field `amountMinor`. Its hint repeats the amount as it is read. */
export function AmountField({ form, currency }) {
  const { t } = useTranslation('costs', { keyPrefix: 'amount' });
  const text = useWatch({ control: form.control, name: 'amountMinor' });
  const { amountMinor, error } = parseAmountInput(text, currency);
  return (
    <FormTextField
      control={form.control}
      name="amountMinor"
      label={t('label')}
      placeholder={formatAmountInput(0, currency)}
      hint={error ? t('currency', { code: currency.code }) : formatAmount(amountMinor, currency)}
      inputMode={currency.digits > 0 ? 'decimal' : 'numeric'}
      maxLength={MAX_TEXT_LENGTH}
      autoCorrect={false}
      selectTextOnFocus
      onSubmitEditing={form.submit}
    />
  );
}
