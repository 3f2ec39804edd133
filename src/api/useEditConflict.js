import pick from 'lodash/pick';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { buildBaseValues, listChangedFields } from './base-values';

/**
 * Keeps a react-hook-form `form` from undoing a newer change. Its default values are the base of
 * the edit, and its untouched fields follow `loadedValues`, which is undefined for a create.
 */
export function useEditConflict(form, loadedValues) {
  const [conflict, setConflict] = useState(null);
  const [unacknowledgedValues, setUnacknowledgedValues] = useState({});
  const baseValues = form.formState.defaultValues;

  function setValues(values) {
    Object.entries(values).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
  }

  function rebase(newBaseValues, keptFields) {
    const keptValues = pick(form.getValues(), keptFields);
    form.reset(newBaseValues, { keepErrors: true });
    setValues(keptValues);
  }

  // A typed field keeps its base, so that the server detects a newer value of it.
  const followLoadedValues = useEffectEvent(() => {
    if (!loadedValues || listChangedFields(baseValues, loadedValues).length === 0) return;
    const typedFields = listChangedFields(baseValues, form.getValues());
    rebase({ ...loadedValues, ...pick(baseValues, typedFields) }, typedFields);
  });
  const serializedValues = JSON.stringify(loadedValues);
  useEffect(() => followLoadedValues(), [serializedValues]);

  /** Returns the request body for `values`, and hides the previous conflict. */
  function prepareRequest(values) {
    if (!loadedValues) return values;
    setConflict(null);
    return { ...values, baseValues: buildBaseValues(baseValues, values, unacknowledgedValues) };
  }

  /** Takes the `error` of a request with `values`. Returns true if it is now shown as `conflict`. */
  function handleSaveError(error, values) {
    if (error.isTransient) setUnacknowledgedValues(values);
    if (error.code !== 'edit_conflict') return false;
    const { currentValues, conflictingFields } = error.details;
    const typedFields = listChangedFields(baseValues, form.getValues());
    rebase(pick(currentValues, Object.keys(baseValues)), [...typedFields, ...conflictingFields]);
    setUnacknowledgedValues({});
    setConflict(error.details);
    Keyboard.dismiss();
    return true;
  }

  function acceptNewerValues() {
    setValues(pick(conflict.currentValues, conflict.conflictingFields));
    setConflict(null);
  }

  return { conflict, prepareRequest, handleSaveError, acceptNewerValues };
}
