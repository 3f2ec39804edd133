import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonList,
  useGoBack,
} from '../../components/ui';
import { formatShortDate } from '../../lib/dates';
import { useAttendanceSheet } from './api';
import { AttendanceChecklist } from './components/AttendanceChecklist';

function EmptySheet({ onRefresh }) {
  const { t } = useTranslation('attendance');
  const goBack = useGoBack();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyState icon="users" title={t('sheet.emptyTitle')} message={t('sheet.emptyMessage')}>
        <Button variant="secondary" label={t('common:actions.done')} onPress={goBack} />
      </EmptyState>
    </ScrollContent>
  );
}

export function AttendanceScreen() {
  const { t } = useTranslation('attendance');
  const { occurrenceId } = useLocalSearchParams();
  const query = useAttendanceSheet(occurrenceId);
  const overline =
    query.data &&
    t('titleWithDate', {
      title: query.data.title,
      date: formatShortDate(query.data.localStartsAt),
    });

  return (
    <Screen header={<ScreenHeader overline={overline} title={t('sheet.title')} />}>
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={7} />} className="px-4">
        {(sheet) =>
          sheet.entries.length > 0 ? (
            <AttendanceChecklist sheet={sheet} onRefresh={query.refetch} />
          ) : (
            <EmptySheet onRefresh={query.refetch} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
