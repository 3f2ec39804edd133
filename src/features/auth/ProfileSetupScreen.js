import { useIdempotentCreate } from '../../api/idempotency';
import { useApiForm } from '../../api/useApiForm';
import { useSession } from '../../contexts/session';
import { register } from './api';
import { DisplayNameField } from './components/DisplayNameField';
import { EmailField } from './components/EmailField';
import { PasswordField } from './components/PasswordField';
import { ProfileForm } from './components/ProfileForm';
import { registrationSchema } from './schemas';
import { useUnknownCredentials } from './unknown-credentials';

export function ProfileSetupScreen() {
  const { startSession } = useSession();
  const [unknownCredentials] = useUnknownCredentials();
  const registerAccount = useIdempotentCreate(register);
  const form = useApiForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: '', password: '', ...unknownCredentials },
    onSubmit: async (values) => startSession(await registerAccount(values)),
  });

  return (
    <ProfileForm form={form} unknownEmail={unknownCredentials?.email}>
      <DisplayNameField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField isNew control={form.control} onSubmitEditing={form.submit} />
    </ProfileForm>
  );
}
