import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollContent } from '../../../components/ui';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { useNotHeldAction } from '../useNotHeldAction';

export function EmptySheet({ sheet, onAddAttendee, onRefresh }) {
  const { t } = useTranslation('attendance');
  const notHeldAction = useNotHeldAction(sheet);
  const { isReadOnly } = sheet;
  return (
    <ScrollContent onRefresh={onRefresh}>
      {isReadOnly && <ReadOnlyBanner />}
      <EmptyState
        icon="users"
        title={t('sheet.emptyTitle')}
        message={t(isReadOnly ? 'sheet.emptyReadOnlyMessage' : 'sheet.emptyMessage')}
      >
        {!isReadOnly && (
          <>
            <Button icon="user-plus" label={t('sheet.add')} onPress={onAddAttendee} />
            <Button variant="secondary" {...notHeldAction} />
          </>
        )}
      </EmptyState>
    </ScrollContent>
  );
}
