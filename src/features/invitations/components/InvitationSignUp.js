import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '../../../components/FormError';
import { Button, Card, FormScreen, ScreenHeader } from '../../../components/ui';
import { RegistrationFields } from '../../auth/components/RegistrationFields';
import { RegistrationFooter } from '../../auth/components/RegistrationFooter';
import { SignInForm } from '../../auth/components/SignInForm';
import { UnknownEmailBanner } from '../../auth/components/UnknownEmailBanner';
import { useRegistrationForm } from '../../auth/useRegistrationForm';
import { acceptInvitation } from '../acceptance';
import { InvitationCard } from './InvitationCard';

/** The invitation above the registration form, or above the sign-in form. Both also join. */
export function InvitationSignUp({ inviteCode, invitation, onClose }) {
  const { t } = useTranslation('invitations');
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [unknownEmail, setUnknownEmail] = useState(null);
  const saveAcceptance = () => acceptInvitation(inviteCode);
  const form = useRegistrationForm({ onBeforeRequest: saveAcceptance });
  const { inviterName } = invitation;

  function showRegistration(credentials) {
    form.reset({ ...form.getValues(), ...credentials });
    setUnknownEmail(credentials?.email);
    setIsSigningIn(false);
  }

  const signInButton = (
    <Button
      variant="surface"
      size="small"
      label={t('auth:signIn.submit')}
      onPress={() => setIsSigningIn(true)}
    />
  );

  return (
    <FormScreen
      header={<ScreenHeader backIcon="x" onBack={onClose} actions={!isSigningIn && signInButton} />}
      footer={
        !isSigningIn && <RegistrationFooter form={form} submitLabel={t('signedOut.register')} />
      }
    >
      <InvitationCard
        invitation={invitation}
        overline={
          inviterName ? t('signedOut.invitedBy', { name: inviterName }) : t('invitation.invited')
        }
      />
      {isSigningIn ? (
        <SignInForm
          submitLabel={t('signedOut.signIn')}
          defaultEmail={form.getValues('email')}
          onRegister={showRegistration}
          onBeforeRequest={saveAcceptance}
        />
      ) : (
        <>
          <UnknownEmailBanner email={unknownEmail} />
          <Card className="gap-3">
            <RegistrationFields form={form} />
            <FormError control={form.control} />
          </Card>
        </>
      )}
    </FormScreen>
  );
}
