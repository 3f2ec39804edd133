import { DisplayNameField } from './DisplayNameField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

/** `form` comes from `useRegistrationForm`. */
export function RegistrationFields({ form }) {
  return (
    <>
      <DisplayNameField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField isNew control={form.control} onSubmitEditing={form.submit} />
    </>
  );
}
