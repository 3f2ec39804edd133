import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { EmailVerificationSheet } from './EmailVerificationSheet';

/** Asks for the emailed code. Shows nothing once the user's address is verified. */
export function EmailVerificationCard({ className }) {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {!user.isEmailVerified && (
        <ListCard className={className}>
          <ListRow
            icon="mail"
            title={t('verification.cardTitle')}
            subtitle={t('verification.cardMessage', { email: user.email })}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListCard>
      )}
      <EmailVerificationSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
