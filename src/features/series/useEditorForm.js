import { useQueryClient } from '@tanstack/react-query';

import { invalidateGroup } from '../../api/group-cache';
import { useApiForm } from '../../api/useApiForm';
import { showToast, useDiscardGuard } from '../../components/ui';

/**
 * Returns a form that asks before its input is discarded. Its `finish(message)` refreshes the
 * group, shows the message and calls `leave`; a submit runs it once `save(values)` has resolved.
 *
 * An editor with a second step passes `onSubmit` instead of `save`, and `onBack` during that step.
 */
export function useEditorForm({
  groupId,
  save,
  savedMessage,
  leave,
  onSubmit,
  onBack,
  ...formOptions
}) {
  const queryClient = useQueryClient();
  const form = useApiForm({ ...formOptions, onSubmit: onSubmit ?? submitValues });
  const allowLeave = useDiscardGuard(form.formState.isDirty, onBack);

  function finish(message) {
    invalidateGroup(queryClient, groupId);
    showToast(message, { tone: 'success' });
    allowLeave();
    leave();
  }

  async function submitValues(values) {
    await save(values);
    finish(savedMessage);
  }

  return { ...form, finish };
}
