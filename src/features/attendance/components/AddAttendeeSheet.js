import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import { MemberPickerSheet } from '../../members/components/MemberPickerSheet';

/** Lists the group's members who are not among `entries`. */
export function AddAttendeeSheet({ entries, onAdd, ...sheetProps }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'unlisted' });
  return (
    <MemberPickerSheet
      title={t('title')}
      excludedUsers={entries}
      emptyState={<EmptyState icon="users" title={t('emptyTitle')} message={t('emptyMessage')} />}
      onSelect={onAdd}
      {...sheetProps}
    />
  );
}
