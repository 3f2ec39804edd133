import { i18n } from '../../i18n';
import { formatAmount } from '../../lib/money';

const translate = (key, values) => i18n.t(`costs:${key}`, values);

/** "£60.00 in total", "£5.00 each" or "none". */
export const describeCost = ({ costMinor, costMode }, currency) =>
  costMinor === null
    ? translate('cost.none')
    : translate(`cost.${costMode}`, { amount: formatAmount(costMinor, currency) });

export const hasPrice = ({ costMinor, status, isNotHeld }) =>
  Boolean(costMinor) && status !== 'cancelled' && !isNotHeld;

const formatShare = ({ costMinor, currency }, count) =>
  translate(costMinor % count === 0 ? 'cost.per_person' : 'price.about', {
    amount: formatAmount(Math.ceil(costMinor / count), currency),
  });

function formatShareHint(occurrence) {
  const { costMinor, currency, chargedCount, rosterCount, status, threshold } = occurrence;
  const values = { amount: formatAmount(costMinor, currency), count: chargedCount ?? rosterCount };
  if (chargedCount !== null) return translate('price.between', values);
  if (status !== 'open' || rosterCount >= threshold) return translate('price.betweenSoFar', values);
  const share = formatShare(occurrence, threshold);
  return translate('price.belowThreshold', { ...values, share, threshold });
}

/** Follows the live `rosterCount`, with the wording of the server's `describe_price`. */
export function describePrice(occurrence) {
  const { costMode, currency, chargedCount, rosterCount } = occurrence;
  const count = chargedCount ?? rosterCount;
  if (chargedCount === 0) {
    return { title: translate('price.nothing'), hint: translate('price.nobodyCharged') };
  }
  if (costMode === 'per_person' || count === 0) {
    const hint = translate(costMode === 'total' ? 'price.shared' : 'price.guests');
    return { title: describeCost(occurrence, currency), hint };
  }
  return { title: formatShare(occurrence, count), hint: formatShareHint(occurrence) };
}

export function getBalanceState(owedMinor) {
  if (owedMinor === 0) return 'settled';
  return owedMinor > 0 ? 'debt' : 'credit';
}
