import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import {
  Banner,
  ListCard,
  ListRow,
  SectionLabel,
  SkeletonList,
  Spinner,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { EmailVerificationCard } from '../../auth/components/EmailVerificationCard';

function Instructions() {
  const { t } = useTranslation('members', { keyPrefix: 'addPeople.instructions' });
  return (
    <ListCard>
      <ListRow icon="clipboard" title={t('paste.title')} subtitle={t('paste.message')} />
      <ListRow icon="mail" title={t('email.title')} subtitle={t('email.message')} />
      <ListRow icon="user" title={t('name.title')} subtitle={t('name.message')} />
    </ListCard>
  );
}

/** The summary above the preview's rows. The props are those of `useImportPreview`. */
export function PreviewSummary({ preview, isOutdated, error, refetch }) {
  const { t } = useTranslation('members', { keyPrefix: 'addPeople' });
  const { user } = useSession();

  if (error) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(error)}
        actionLabel={error.isTransient ? t('retry') : undefined}
        onAction={() => refetch()}
      />
    );
  }
  if (!preview) return isOutdated ? <SkeletonList rowCount={3} /> : <Instructions />;

  const { items, remainingInvitationCount } = preview;
  const countItems = (action) => items.filter((item) => item.action === action).length;
  return (
    <>
      {countItems('invite') > 0 && !user.isEmailVerified && (
        <>
          <Banner icon="lock" message={t('unverified')} />
          <EmailVerificationCard />
        </>
      )}
      {countItems('invite') > remainingInvitationCount && (
        <Banner icon="clock" message={t('overLimit', { count: remainingInvitationCount })} />
      )}
      <SectionLabel
        trailing={
          isOutdated ? (
            <Spinner tone="secondary" />
          ) : (
            <Text variant="caption" tone="secondary">
              {t('found', { count: items.length })}
            </Text>
          )
        }
      >
        {t('check')}
      </SectionLabel>
      {items.length === 0 && <Banner tone="info" message={t('noneFound')} />}
      {countItems('invalid') > 0 && (
        <Banner message={t('invalidRows', { count: countItems('invalid') })} />
      )}
    </>
  );
}
