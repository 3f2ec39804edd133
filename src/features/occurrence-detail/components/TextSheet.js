import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { Card, FormTextField } from '../../../components/ui';

/**
 * A sheet with one optional text field, which closes once `onSubmit(text)` resolves.
 * `field.name` is the API's name for it, so that a server error appears under the field.
 */
export function TextSheet({ field, onSubmit, onClose, children, ...sheetProps }) {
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

  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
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
    </FormSheet>
  );
}
