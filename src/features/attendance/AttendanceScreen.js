import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonList,
} from '../../components/ui';
import { formatShortDate } from '../../lib/dates';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { useAttendanceSheet } from './api';
import { AttendanceChecklist } from './components/AttendanceChecklist';
import { useNotHeldAction } from './useNotHeldAction';

function SheetMenu({ sheet }) {
  const { t } = useTranslation('attendance');
  const [isVisible, setIsVisible] = useState(false);
  const notHeldAction = useNotHeldAction(sheet);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        title={t('sheet.title')}
        actions={[notHeldAction]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

function NotHeldState({ sheet, onRefresh }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'notHeld' });
  const undoAction = useNotHeldAction(sheet);
  return (
    <ScrollContent onRefresh={onRefresh}>
      {sheet.isReadOnly && <ReadOnlyBanner />}
      <EmptyState icon="slash" title={t('title')} message={t('message')}>
        {!sheet.isReadOnly && <Button variant="secondary" {...undoAction} />}
      </EmptyState>
    </ScrollContent>
  );
}

export function AttendanceScreen() {
  const { t } = useTranslation('attendance');
  const { occurrenceId } = useLocalSearchParams();
  const query = useAttendanceSheet(occurrenceId);
  const sheet = query.error?.status === 404 ? undefined : query.data;
  const overline =
    sheet && t('titleWithDate', { title: sheet.title, date: formatShortDate(sheet.localStartsAt) });
  const actions = sheet && !sheet.isReadOnly && <SheetMenu sheet={sheet} />;

  return (
    <Screen
      header={<ScreenHeader overline={overline} title={t('sheet.title')} actions={actions} />}
    >
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={7} />} className="px-4">
        {() =>
          sheet.isNotHeld ? (
            <NotHeldState sheet={sheet} onRefresh={query.refetch} />
          ) : (
            <AttendanceChecklist sheet={sheet} onRefresh={query.refetch} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
