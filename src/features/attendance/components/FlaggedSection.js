import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel } from '../../../components/ui';
import { FlakyBadge } from '../../members/components/FlakyBadge';
import { UserRow } from '../../members/components/UserRow';

export function FlaggedSection({ members }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'analytics' });
  return (
    <>
      <SectionLabel>{t('flagged')}</SectionLabel>
      <ListCard>
        {members.map((member) => (
          <UserRow
            key={member.userId}
            user={member}
            subtitle={t('noShows', {
              noShowCount: member.noShowCount,
              recordCount: member.recordCount,
            })}
            trailing={<FlakyBadge />}
          />
        ))}
        {members.length === 0 && (
          <ListRow icon="check" title={t('nobodyFlagged')} subtitle={t('flagRule')} />
        )}
      </ListCard>
    </>
  );
}
