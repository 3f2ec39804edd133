/** The text of an amount field, with the decimal separator of the phone's keypad. */

import { getLocales } from 'expo-localization';

import { formatPlainAmount, parseAmount } from '../../lib/money';

const getDecimalSeparator = () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.');

export const parseAmountInput = (text, currency) =>
  parseAmount(text, currency, getDecimalSeparator());

export const formatAmountInput = (amountMinor, currency) =>
  formatPlainAmount(amountMinor, currency).replace('.', getDecimalSeparator());
