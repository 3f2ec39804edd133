import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { i18n } from '../../i18n';
import { formatAmount } from '../../lib/money';
import { formatAmountInput, parseAmountInput } from './amount-input';

const { amountMinor: AMOUNT_LIMITS, note: NOTE_LIMITS } = inputLimits.PaymentInput;

const buildText = ({ maxLength }) =>
  z
    .string()
    .trim()
    .max(maxLength, i18n.t('costs:tooLong', { count: maxLength }));

function findRangeError(amountMinor, allowsZero) {
  if (amountMinor > AMOUNT_LIMITS.maximum) return 'tooLarge';
  return amountMinor === 0 && !allowsZero ? 'zero' : null;
}

/** Converts the typed text to an integer of the minor unit. */
export const buildAmountSchema = (currency, { allowsZero = false } = {}) =>
  z.string().transform((text, context) => {
    const { amountMinor, error = findRangeError(amountMinor, allowsZero) } = parseAmountInput(
      text,
      currency,
    );
    if (!error) return amountMinor;
    const message = i18n.t(`costs:amount.errors.${error}`, {
      code: currency.code,
      count: currency.digits,
      example: formatAmountInput(550, currency),
      maximum: formatAmount(AMOUNT_LIMITS.maximum, currency),
    });
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });

export const noteSchema = buildText(NOTE_LIMITS);

export const costSettingsSchema = z
  .object({ paymentInstructions: buildText(inputLimits.CostSettingsInput.paymentInstructions) })
  .passthrough();
