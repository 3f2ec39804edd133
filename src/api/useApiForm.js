import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setFormErrors } from './errors';
import { useEditConflict } from './useEditConflict';

/**
 * Returns a react-hook-form form with a `submit` function, which validates against the zod
 * `schema`, awaits `onSubmit(values)`, and shows what it throws through `setFormErrors`.
 *
 * A form that edits stored values passes `loadedValues` instead of `defaultValues`. `onSubmit` then
 * also receives `baseValues`, and an `edit_conflict` refusal becomes `conflict`.
 */
export function useApiForm({ schema, onSubmit, loadedValues, ...formOptions }) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: loadedValues,
    ...formOptions,
  });
  const { prepareRequest, ...editConflict } = useEditConflict(form, loadedValues);
  const { isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(prepareRequest(values));
    } catch (error) {
      if (!editConflict.handleSaveError(error, values)) setFormErrors(form, error);
    }
  }

  // The keyboard's return key stays active while the submit button is disabled.
  const submit = async () => {
    if (!isSubmitting) await form.handleSubmit(submitValues)();
  };

  return { ...form, ...editConflict, isSubmitting, submit };
}
