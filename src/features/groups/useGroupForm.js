import { useApiForm } from '../../api/useApiForm';
import { useDiscardGuard } from '../../components/ui';
import { usePaywall } from '../premium/usePaywall';
import { useGroupMutation } from './api';

/**
 * A form whose request returns a group: create, edit or join. A `premium_required` refusal opens
 * the Paywall, and the form is submitted again once the limit no longer applies. `onSaved(group)`
 * leaves the screen.
 */
export function useGroupForm({
  sendRequest,
  onSaved,
  shouldConfirmDiscard = true,
  ...formOptions
}) {
  const { openGroupLimitPaywall } = usePaywall();
  const mutation = useGroupMutation(sendRequest);
  const form = useApiForm({ ...formOptions, onSubmit: submitValues });
  const allowLeave = useDiscardGuard(shouldConfirmDiscard && form.formState.isDirty);

  // Callbacks passed to `mutateAsync` do not run if the user has left the screen in the meantime.
  function submitValues(values) {
    return mutation.mutateAsync(values, {
      onSuccess: (group) => {
        allowLeave();
        onSaved(group);
      },
      onError: (error) => {
        if (error.code === 'premium_required')
          openGroupLimitPaywall(form.submit, values.inviteCode);
      },
    });
  }

  return form;
}
