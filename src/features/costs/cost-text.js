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

/** Follows the live `rosterCount`, with the wording of the server's `describe_price`. */
export function describePrice(occurrence) {
  const { costMinor, costMode, currency, chargedCount, rosterCount } = occurrence;
  const count = chargedCount ?? rosterCount;
  if (chargedCount === 0) {
    return { title: translate('price.nothing'), hint: translate('price.nobodyCharged') };
  }
  if (costMode === 'per_person' || count === 0) {
    const hint = translate(costMode === 'total' ? 'price.shared' : 'price.guests');
    return { title: describeCost(occurrence, currency), hint };
  }
  return {
    title: translate(costMinor % count === 0 ? 'cost.per_person' : 'price.about', {
      amount: formatAmount(Math.ceil(costMinor / count), currency),
    }),
    hint: translate(chargedCount === null ? 'price.betweenSoFar' : 'price.between', {
      amount: formatAmount(costMinor, currency),
      count,
    }),
  };
}

export function getBalanceState(owedMinor) {
  if (owedMinor === 0) return 'settled';
  return owedMinor > 0 ? 'debt' : 'credit';
}
