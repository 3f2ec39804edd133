import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useBalanceExport, useBalanceList } from './api';
import { BalanceList } from './components/BalanceList';
import { CostQueryContent } from './components/CostQueryContent';
import { ReminderFooter } from './components/ReminderFooter';
import { openCostSettings } from './routes';

function HeaderActions({ balances: { groupId, hasEntries } }) {
  const { t } = useTranslation('costs');
  const csvExport = useBalanceExport(groupId);
  return (
    <>
      {hasEntries && (
        <IconButton
          icon="download"
          label={t('list.export')}
          loading={csvExport.isPending}
          onPress={() => csvExport.mutate()}
        />
      )}
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => openCostSettings(groupId)}
      />
    </>
  );
}

export function BalanceListScreen() {
  const { t } = useTranslation('costs');
  const query = useBalanceList(useLocalSearchParams().groupId);
  useRefetchWhileVisible(query);
  const header = (
    <ScreenHeader
      overline={query.data?.groupName}
      title={t('list.title')}
      actions={query.data && <HeaderActions balances={query.data} />}
    />
  );

  return (
    <Screen header={header}>
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <CostQueryContent query={query}>
        {(balances) => (
          <>
            <BalanceList balances={balances} onRefresh={query.refetch} />
            <ReminderFooter balances={balances} />
          </>
        )}
      </CostQueryContent>
    </Screen>
  );
}
