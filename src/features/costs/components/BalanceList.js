import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ListItem,
  ScreenList,
  SearchField,
  SectionLabel,
  Text,
} from '../../../components/ui';
import { formatAmount } from '../../../lib/money';
import { filterByDisplayName } from '../../../lib/search';
import { joinParts } from '../../occurrences/occurrence-text';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { getBalanceState } from '../cost-text';
import { openCostSettings } from '../routes';
import { AmountCard } from './AmountCard';
import { BalanceRow, ClaimRow } from './BalanceRows';

const MIN_SEARCHABLE_COUNT = 25;
const SECTIONS = ['claim', 'debt', 'credit', 'settled'];

/** Someone whose claim covers only part of their debt is in two sections. */
function buildListItems(people) {
  const withoutCoveredDebts = people.filter(
    ({ claim, owedMinor }) => !claim || owedMinor > claim.amountMinor,
  );
  const rowsBySection = {
    claim: people.filter(({ claim }) => claim),
    ...groupBy(withoutCoveredDebts, ({ owedMinor }) => getBalanceState(owedMinor)),
  };
  return SECTIONS.filter((section) => rowsBySection[section]?.length > 0).flatMap((section) => [
    { type: 'label', key: section, section },
    ...rowsBySection[section].map((person, index, rows) => ({
      type: section === 'claim' ? 'claim' : 'balance',
      key: `${section}:${person.userId}`,
      person,
      index,
      count: rows.length,
    })),
  ]);
}

function Summary({ balances: { items, currency } }) {
  const { t } = useTranslation('costs', { keyPrefix: 'list' });
  const debtors = items.filter(({ owedMinor }) => owedMinor > 0);
  const settledCount = items.filter(({ owedMinor }) => owedMinor === 0).length;
  const counts = joinParts([
    t('debtors', { count: debtors.length }),
    settledCount > 0 && t('settledCount', { count: settledCount }),
  ]);
  return (
    <AmountCard
      label={t('toCollect')}
      amount={formatAmount(sumBy(debtors, 'owedMinor'), currency)}
      hint={debtors.length > 0 ? counts : t('allSettled')}
    />
  );
}

function Introduction({ balances: { groupId, paymentInstructions, isReadOnly } }) {
  const { t } = useTranslation('costs', { keyPrefix: 'list' });
  return (
    <EmptyState icon="credit-card" title={t('emptyTitle')} message={t('emptyMessage')}>
      {!paymentInstructions && !isReadOnly && (
        <Button label={t('addInstructions')} onPress={() => openCostSettings(groupId)} />
      )}
    </EmptyState>
  );
}

function DeletedAccountsNote({ balances: { deletedAccountsOwedMinor: owedMinor, currency } }) {
  const { t } = useTranslation('costs', { keyPrefix: 'list.deletedAccounts' });
  if (owedMinor === 0) return null;
  return (
    <Text variant="caption" tone="secondary" className="px-1 pt-3">
      {t(getBalanceState(owedMinor), { amount: formatAmount(Math.abs(owedMinor), currency) })}
    </Text>
  );
}

export function BalanceList({ balances, onRefresh }) {
  const { t } = useTranslation('costs', { keyPrefix: 'list' });
  const [searchText, setSearchText] = useState('');

  function renderItem({ item }) {
    if (item.type === 'label') {
      return <SectionLabel className="my-3">{t(`sections.${item.section}`)}</SectionLabel>;
    }
    const Row = item.type === 'claim' ? ClaimRow : BalanceRow;
    return (
      <ListItem index={item.index} count={item.count}>
        <Row person={item.person} balances={balances} isFirst={item.index === 0} />
      </ListItem>
    );
  }

  const header = (
    <View className="gap-3">
      {balances.isReadOnly && <ReadOnlyBanner />}
      {balances.hasEntries ? <Summary balances={balances} /> : <Introduction balances={balances} />}
      {balances.items.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      )}
    </View>
  );

  return (
    <ScreenList
      data={buildListItems(filterByDisplayName(balances.items, searchText))}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" title={t('noMatch')} className="mt-3" />}
      ListFooterComponent={<DeletedAccountsNote balances={balances} />}
      onRefresh={onRefresh}
    />
  );
}
