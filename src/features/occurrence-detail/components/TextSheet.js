import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useApiForm } from '../../../api/useApiForm';
import { FormError } from '../../../components/FormError';
import { Button, Card, FormTextField, Sheet, useGuardedClose } from '../../../components/ui';

/**
 * A sheet with one optional text field, which closes once `onSubmit(text)` resolves.
 * `field.name` is the API's name for it, so that a server error appears under the field.
 */
export function TextSheet({ visible, onClose, title, field, submitButton, onSubmit, children }) {
  const { t } = useTranslation('occurrences');
  const { name, maxLength, initialValue = '', ...fieldProps } = field;

  const form = useApiForm({
    schema: z.object({ [name]: z.string().trim().max(maxLength, t('tooLong', { maxLength })) }),
    values: { [name]: initialValue },
    async onSubmit(values) {
      await onSubmit(values[name]);
      onClose();
    },
  });
  const requestClose = useGuardedClose(form.formState.isDirty, onClose);

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={requestClose}
      onClosed={() => form.reset()}
      footer={<Button {...submitButton} loading={form.isSubmitting} onPress={form.submit} />}
    >
      {children}
      <Card>
        <FormTextField
          multiline
          control={form.control}
          name={name}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          {...fieldProps}
        />
      </Card>
      <FormError control={form.control} />
    </Sheet>
  );
}
