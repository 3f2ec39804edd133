import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPageItems, getPagingState } from '../../api/paging';
import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { NextPageFooter } from '../../components/NextPageFooter';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Button,
  EmptyState,
  ListItem,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
  SectionLabel,
} from '../../components/ui';
import { formatAmount } from '../../lib/money';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { useBalance } from './api';
import { AmountCard } from './components/AmountCard';
import { ClaimReview } from './components/ClaimReview';
import { CostQueryContent } from './components/CostQueryContent';
import { EntryRow } from './components/EntryRow';
import { EntrySheet } from './components/EntrySheet';
import { OwnClaimFooter, OwnClaimStatus } from './components/OwnClaim';
import { PaymentInstructions } from './components/PaymentInstructions';
import { getBalanceState } from './cost-text';
import { useSheet } from './useSheet';

function BalanceHeader({ balance, isOwn, onOtherAmount }) {
  const { t } = useTranslation('costs', { keyPrefix: 'balance' });
  const { owedMinor, currency, claim } = balance;
  const state = getBalanceState(owedMinor);
  return (
    <View className="gap-3 pb-3">
      {balance.isReadOnly && <ReadOnlyBanner />}
      <AmountCard
        label={t(`${isOwn ? 'own' : 'other'}.${state}`)}
        amount={formatAmount(Math.abs(owedMinor), currency)}
        hint={balance.isFormerMember ? t('formerMember') : owedMinor < 0 && t('creditHint')}
      />
      {isOwn && claim && <OwnClaimStatus balance={balance} />}
      {isOwn && <PaymentInstructions balance={balance} />}
      {!isOwn && claim && !claim.isRejected && (
        <ClaimReview balance={balance} onOtherAmount={onOtherAmount} />
      )}
      <SectionLabel>{t('history')}</SectionLabel>
    </View>
  );
}

function AdminFooter({ balance: { claim }, openSheet }) {
  const { t } = useTranslation('costs', { keyPrefix: 'forms' });
  return (
    <ScreenFooter>
      <Button
        variant={claim && !claim.isRejected ? 'secondary' : 'primary'}
        label={t('payment.title')}
        onPress={() => openSheet({ kind: 'payment' })}
      />
      <Button
        variant="link"
        label={t('adjustment.title')}
        onPress={() => openSheet({ kind: 'adjustment' })}
      />
    </ScreenFooter>
  );
}

function BalanceContent({ query, isOwn }) {
  const { t } = useTranslation('costs', { keyPrefix: 'balance' });
  const { sheet, openSheet } = useSheet();
  const [balance] = query.data.pages;
  const entries = getPageItems(query.data);
  const paging = getPagingState(query);
  const canManage = balance.canManage && !isOwn;
  const openCorrection = (payment) => openSheet({ kind: 'correction', subject: payment });

  return (
    <>
      <ScreenList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListItem index={index} count={entries.length}>
            <EntryRow
              entry={item}
              currency={balance.currency}
              onCorrect={canManage ? openCorrection : null}
            />
          </ListItem>
        )}
        ListHeaderComponent={
          <BalanceHeader
            balance={balance}
            isOwn={isOwn}
            onOtherAmount={() => openSheet({ kind: 'claim', subject: balance.claim })}
          />
        }
        ListEmptyComponent={
          <EmptyState icon="credit-card" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        ListFooterComponent={<NextPageFooter {...paging} leading="none" />}
        onEndReached={paging.loadNextPage}
        onRefresh={query.refetch}
      />
      {isOwn && balance.canClaim && <OwnClaimFooter balance={balance} />}
      {canManage && <AdminFooter balance={balance} openSheet={openSheet} />}
      {sheet && <EntrySheet key={sheet.key} {...sheet.props} balance={balance} />}
    </>
  );
}

/** The user's own balance, or with the route parameter `userId` an admin's view of anyone's. */
export function BalanceScreen() {
  const { t } = useTranslation('costs', { keyPrefix: 'balance' });
  const { groupId, userId } = useLocalSearchParams();
  const query = useBalance(groupId, userId);
  useRefetchWhileVisible(query);
  const balance = query.data?.pages[0];
  const title = userId ? (balance?.displayName ?? t('memberTitle')) : t('title');

  return (
    <Screen header={<ScreenHeader overline={balance?.groupName} title={title} />}>
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <CostQueryContent query={query}>
        {() => <BalanceContent query={query} isOwn={!userId} />}
      </CostQueryContent>
    </Screen>
  );
}
