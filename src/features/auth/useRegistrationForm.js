import { useIdempotentCreate } from '../../api/idempotency';
import { useApiForm } from '../../api/useApiForm';
import { useSession } from '../../contexts/session';
import { register } from './api';
import { registrationSchema } from './schemas';

/** `credentials` prefills the email and password. `onBeforeRequest` is awaited on each attempt. */
export function useRegistrationForm({ credentials, onBeforeRequest }) {
  const { startSession } = useSession();
  const registerAccount = useIdempotentCreate(register);

  return useApiForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: '', password: '', ...credentials },
    async onSubmit(values) {
      await onBeforeRequest?.();
      await startSession(await registerAccount(values));
    },
  });
}
