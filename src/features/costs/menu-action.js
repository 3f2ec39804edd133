import { i18n } from '../../i18n';
import { isAdmin } from '../groups/permissions';
import { openBalances, openOwnBalance } from './routes';

/** The entry of the group's menu. A member has none until the group has a ledger. */
export function buildBalanceAction(group) {
  if (!isAdmin(group) && group.owedMinor === null) return null;
  const [labelKey, open] = isAdmin(group)
    ? ['costs:list.title', openBalances]
    : ['costs:balance.title', openOwnBalance];
  return { icon: 'credit-card', label: i18n.t(labelKey), onPress: () => open(group.id) };
}
