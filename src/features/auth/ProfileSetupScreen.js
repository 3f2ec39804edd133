import { ProfileForm } from './components/ProfileForm';
import { RegistrationFields } from './components/RegistrationFields';
import { useUnknownCredentials } from './unknown-credentials';
import { useRegistrationForm } from './useRegistrationForm';

export function ProfileSetupScreen() {
  const [unknownCredentials] = useUnknownCredentials();
  const form = useRegistrationForm({ credentials: unknownCredentials });

  return (
    <ProfileForm form={form} unknownEmail={unknownCredentials?.email}>
      <RegistrationFields form={form} />
    </ProfileForm>
  );
}
