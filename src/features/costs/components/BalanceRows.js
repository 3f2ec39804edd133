import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/ui';
import { useIsLargeText } from '../../../components/ui/useIsLargeText';
import { formatRelativeDay, toWallClock } from '../../../lib/dates';
import { formatAmount } from '../../../lib/money';
import { UserRow } from '../../members/components/UserRow';
import { joinParts } from '../../occurrences/occurrence-text';
import { openBalance } from '../routes';
import { useClaimConfirmation } from '../useClaimConfirmation';
import { AmountText } from './AmountText';

export function BalanceRow({ person, balances: { groupId, currency } }) {
  const { t } = useTranslation('costs');
  const { owedMinor, unpaidEventCount, unpaidGuestCount } = person;
  const unpaidCounts = [
    unpaidEventCount > 0 && t('list.events', { count: unpaidEventCount }),
    unpaidGuestCount > 0 && t('entry.guests', { count: unpaidGuestCount }),
  ];
  return (
    <UserRow
      user={person}
      subtitle={joinParts([
        unpaidCounts.filter(Boolean).join(', '),
        person.isFormerMember && t('balance.formerMember'),
        person.isUnreachable && !person.isFormerMember && t('list.unreachable'),
      ])}
      badges={
        owedMinor !== 0 && <AmountText amountMinor={Math.abs(owedMinor)} currency={currency} />
      }
      onPress={() => openBalance(groupId, person.userId)}
    />
  );
}

/** The button is beside the row, since a screen reader cannot reach one inside another. */
export function ClaimRow({ person, balances, isFirst }) {
  const { t } = useTranslation('costs', { keyPrefix: 'claim' });
  const isLargeText = useIsLargeText();
  const confirmation = useClaimConfirmation(balances);
  const { userId, displayName: name, claim, owedMinor } = person;
  const amount = formatAmount(claim.amountMinor, balances.currency);
  // The payment may have been recorded already, so the admin sees that before confirming it.
  const excessHint =
    owedMinor < claim.amountMinor &&
    t(owedMinor > 0 ? 'owesLess' : 'owesNothing', {
      amount: formatAmount(owedMinor, balances.currency),
    });
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <UserRow
        user={person}
        subtitle={joinParts([amount, formatRelativeDay(toWallClock(claim.createdAt)), excessHint])}
        showChevron={false}
        className={isLargeText ? 'w-full' : 'flex-1'}
        onPress={() => openBalance(balances.groupId, userId)}
      />
      {!balances.isReadOnly && (
        <Button
          variant={isFirst ? 'primary' : 'secondary'}
          size="small"
          label={t('confirm')}
          aria-label={t('confirmLabel', { name, amount })}
          className="my-2"
          // The list recycles this row for other people.
          loading={confirmation.isPending && confirmation.variables.userId === userId}
          onPress={() => confirmation.mutate(person)}
        />
      )}
    </View>
  );
}
