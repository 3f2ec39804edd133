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

test.each([
  ['GBP', '5', 500],
  ['GBP', '5.50', 550],
  ['GBP', '5,50', 550],
  ['GBP', '£5.50', 550],
  ['GBP', '5,5', 550],
  ['GBP', '.5', 50],
  ['GBP', '5.', 500],
  ['GBP', '0', 0],
  ['GBP', '19.99', 1999],
  ['GBP', '1,250', 125000],
  ['GBP', '1,250.50', 125050],
  ['GBP', '1,250,000', 125000000],
  ['GBP', 'gbp 5', 500],
  ['EUR', ' 5 €', 500],
  ['EUR', '1.250', 125000],
  ['EUR', '1.250,50', 125050],
  ['EUR', '1\u202f250,50\u00a0€', 125050],
  ['EUR', '0,500', 50],
  ['EUR', '€5,-', 500],
  ['CAD', '$5', 500],
  ['CAD', 'CA$5', 500],
  ['CHF', '1’250.50', 125050],
  ['DKK', '50 kr', 5000],
  ['DKK', 'kr.50', 5000],
  ['INR', '₹1,25,000', 12500000],
  ['JPY', '500', 500],
  ['JPY', '￥１，５００', 1500],
  ['JPY', '500.00', 500],
  ['KWD', '1.250', 1250],
  ['KWD', '1,25', 1250],
  ['KWD', '1,250.500', 1250500],
  ['KWD', '١٫٢٥٠ د.ك.', 1250],
])('reads %s "%s" as %d', (code, text, amountMinor) => {
  expect(parseAmount(text, CURRENCIES[code])).toEqual({ amountMinor });
});

test.each([
  ['GBP', '', 'format'],
  ['GBP', '£', 'format'],
  ['GBP', 'five', 'format'],
  ['GBP', '5 50', 'format'],
  ['GBP', '5.5.5', 'format'],
  ['GBP', '1e3', 'format'],
  ['GBP', '50p', 'format'],
  ['EUR', '5€50', 'format'],
  ['GBP', '-5', 'negative'],
  ['GBP', '€5', 'currency'],
  ['GBP', '5 USD', 'currency'],
  ['CAD', 'US$5', 'currency'],
  ['GBP', '5.1234', 'decimals'],
  ['GBP', '0.125', 'decimals'],
  ['JPY', '5.50', 'decimals'],
])('refuses %s "%s" with the error %s', (code, text, error) => {
  expect(parseAmount(text, CURRENCIES[code])).toEqual({ error });
});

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
  expect(parseAmount(text, CURRENCIES[code])).toEqual({ amountMinor });
});
