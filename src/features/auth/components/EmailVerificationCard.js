import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { EmailChangeSheet } from './EmailChangeSheet';
import { EmailVerificationSheet } from './EmailVerificationSheet';

/** Asks for the emailed code. Shows nothing once the user's address is verified. */
export function EmailVerificationCard() {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      {!user.isEmailVerified && (
        <ListCard>
          <ListRow
            icon="mail"
            title={t('verification.cardTitle')}
            subtitle={t('verification.cardMessage', { email: user.email })}
            onPress={() => setVisibleSheet('verification')}
          />
        </ListCard>
      )}
      <EmailVerificationSheet
        visible={visibleSheet === 'verification'}
        onClose={closeSheet}
        onChangeEmail={() => setVisibleSheet('change')}
      />
      <EmailChangeSheet visible={visibleSheet === 'change'} onClose={closeSheet} />
    </>
  );
}
