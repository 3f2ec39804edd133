/**
 * Amounts are integers of the minor unit. `currency` is the server's `CurrencyView`, because
 * Hermes lacks parts of Intl.NumberFormat.
 */

const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
// "5,-" means a whole amount in much of Europe.
const WHOLE_AMOUNT_SUFFIX_PATTERN = /[.,][-–]$/;
const CURRENCY_MARK_PATTERN = /[$¢-¥\u20a0-\u20cf]|^[a-z]{3} ?\d|\d ?[a-z]{3}$/;
// Groups of two digits occur in India: 1,25,000.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

const normalizeText = (text) =>
  text
    .normalize('NFKC')
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ',')
    .trim()
    .toLowerCase();

/** Removes the currency's own code or symbol from the start or the end of `text`. */
function removeCurrency(text, { code, symbol, localSymbol }) {
  const marks = [code, symbol, localSymbol, localSymbol.replace(/\.$/, '')].map(normalizeText);
  for (const mark of marks) {
    if (text.startsWith(mark)) return text.slice(mark.length).trim();
    if (text.endsWith(mark)) return text.slice(0, -mark.length).trim();
  }
  return text;
}

const parseInteger = (text) =>
  /^\d*$/.test(text) || GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/\D/g, '') : null;

/** Returns the digits `[whole, fraction]`, or null. "1,250" has decimals only if `digits` is 3. */
function splitNumber(text, digits) {
  const [, wholeText, separator, fraction] = DECIMAL_PATTERN.exec(text) ?? [];
  const whole = separator && !wholeText.includes(separator) ? parseInteger(wholeText) : null;
  const integer = parseInteger(text);
  if (whole !== null && (integer === null || digits === 3)) return [whole, fraction];
  return integer === null ? null : [integer, ''];
}

/**
 * Reads an amount as people type it: "5", "5.50", "5,5", "£1,250.50" or "1.250,50 €".
 * Returns `{ amountMinor }`, or `{ error }` with 'currency', 'negative', 'format' or 'decimals'.
 * The server's `parse_amount` has the same rules.
 */
export function parseAmount(input, currency, decimalSeparator) {
  const text = removeCurrency(normalizeText(input), currency).replace(
    WHOLE_AMOUNT_SUFFIX_PATTERN,
    '',
  );
  if (/^[-−–]/.test(text)) return { error: 'negative' };
  // A keypad offers only `decimalSeparator`, so "5.500" is more likely a typo than 5500.
  const isAmbiguous =
    currency.digits === 2 && THOUSANDS_PATTERN.exec(text)?.[1] === decimalSeparator;
  if (isAmbiguous) return { error: 'decimals' };
  const parts = /\d/.test(text) ? splitNumber(text, currency.digits) : null;
  if (!parts) {
    const isOtherCurrency = CURRENCY_MARK_PATTERN.test(text) && !text.includes(currency.symbol);
    return { error: isOtherCurrency ? 'currency' : 'format' };
  }
  const [whole, fraction] = parts;
  if (/[1-9]/.test(fraction.slice(currency.digits))) return { error: 'decimals' };
  return {
    amountMinor: Number(whole + fraction.padEnd(currency.digits, '0').slice(0, currency.digits)),
  };
}

/** "1250.50", for a field. The sign is dropped. */
export const formatPlainAmount = (amountMinor, { digits }) =>
  (Math.abs(amountMinor) / 10 ** digits).toFixed(digits);

/** "£1,250.50", "CHF 5.00" or "−¥500", like the server's `format_amount`. */
export function formatAmount(amountMinor, currency) {
  const [whole, ...fraction] = formatPlainAmount(amountMinor, currency).split('.');
  const number = [whole.replace(/\B(?=(\d{3})+$)/g, ','), ...fraction].join('.');
  const separator = /[a-z]$/i.test(currency.symbol) ? '\u00a0' : '';
  return `${amountMinor < 0 ? '−' : ''}${currency.symbol}${separator}${number}`;
}
