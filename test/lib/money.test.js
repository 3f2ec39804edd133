import TYPED_AMOUNTS from '../../server/tests/domain/typed_amounts.json';
import { formatAmount, parseAmount } from '../../src/lib/money';

const buildCurrency = (code, digits, symbol, localSymbol = symbol) => ({
  code,
  digits,
  symbol,
  localSymbol,
});

const CURRENCIES = {
  GBP: buildCurrency('GBP', 2, '£'),
  EUR: buildCurrency('EUR', 2, '€'),
  CAD: buildCurrency('CAD', 2, 'CA$', '$'),
  CHF: buildCurrency('CHF', 2, 'CHF'),
  DKK: buildCurrency('DKK', 2, 'DKK', 'kr.'),
  INR: buildCurrency('INR', 2, '₹'),
  JPY: buildCurrency('JPY', 0, '¥'),
  KWD: buildCurrency('KWD', 3, 'KWD', 'د.ك.\u200f'),
};

test.each(TYPED_AMOUNTS.accepted)(
  'in %s with the decimal separator "%s", reads "%s" as %d',
  (code, decimalSeparator, text, amountMinor) => {
    expect(parseAmount(text, CURRENCIES[code], decimalSeparator)).toEqual({ amountMinor });
  },
);

test.each(TYPED_AMOUNTS.refused)(
  'in %s with the decimal separator "%s", refuses "%s" with the error %s',
  (code, decimalSeparator, text, error) => {
    expect(parseAmount(text, CURRENCIES[code], decimalSeparator)).toEqual({ error });
  },
);

const FORMATTED_AMOUNTS = [
  ['GBP', 5, '£0.05'],
  ['GBP', 125050, '£1,250.50'],
  ['CHF', 500, 'CHF\u00a05.00'],
  ['JPY', 1500, '¥1,500'],
  ['KWD', 1250000, 'KWD\u00a01,250.000'],
];

test.each([...FORMATTED_AMOUNTS, ['GBP', -550, '−£5.50']])(
  'formats %s %d as %s',
  (code, amountMinor, expected) => {
    expect(formatAmount(amountMinor, CURRENCIES[code])).toBe(expected);
  },
);

test.each(FORMATTED_AMOUNTS)('reads back the formatted %s %d', (code, amountMinor, text) => {
  expect(parseAmount(text, CURRENCIES[code], '.')).toEqual({ amountMinor });
});
