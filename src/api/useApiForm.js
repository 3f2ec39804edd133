import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setFormErrors } from './errors';

/**
 * Returns a react-hook-form form with a `submit` function, which validates against the zod
 * `schema`, awaits `onSubmit(values)`, and shows what it throws through `setFormErrors`.
 */
export function useApiForm({ schema, onSubmit, ...formOptions }) {
  const form = useForm({ resolver: zodResolver(schema), ...formOptions });
  const { isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  // The keyboard's return key stays active while the submit button is disabled.
  const submit = async () => {
    if (!isSubmitting) await form.handleSubmit(submitValues)();
  };

  return { ...form, isSubmitting, submit };
}
