import { useFormState } from 'react-hook-form';

import { Banner } from './ui';

/** Shows the error that `setFormErrors` could not attach to a field of the form. */
export function FormError({ control }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.server?.message;

  return message ? <Banner tone="danger" icon="alert-circle" message={message} /> : null;
}
