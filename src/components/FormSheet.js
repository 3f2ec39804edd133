import { FormError } from './FormError';
import { Button, Sheet, useGuardedClose } from './ui';

/** A sheet for a `useApiForm` form. It asks before it discards input, and resets once closed. */
export function FormSheet({ form, submitButton, onClose, children, ...sheetProps }) {
  return (
    <Sheet
      onClose={useGuardedClose(form.formState.isDirty, onClose)}
      onClosed={() => form.reset()}
      footer={<Button {...submitButton} loading={form.isSubmitting} onPress={form.submit} />}
      {...sheetProps}
    >
      {children}
      <FormError control={form.control} />
    </Sheet>
  );
}
