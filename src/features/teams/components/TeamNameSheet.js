import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import inputLimits from '../../../api/inputLimits.json';
import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { Card, FormTextField } from '../../../components/ui';
import { useLineupMutation } from '../api';

const { maxLength } = inputLimits.TeamNameInput.name;

export function TeamNameSheet({ occurrenceId, teamIndex, name, visible, onClose }) {
  const { t } = useTranslation('teams');
  const mutation = useLineupMutation(occurrenceId);
  // The refusal of a conflict states the newer name, so that saving again may replace it.
  const isConflictShown = mutation.error?.code === 'team_renamed';

  const form = useApiForm({
    schema: z.object({
      name: z
        .string()
        .trim()
        .min(1, t('rename.required'))
        .max(maxLength, t('occurrences:tooLong', { maxLength })),
    }),
    values: { name },
    async onSubmit(values) {
      const body = { teamIndex, name: values.name, baseName: isConflictShown ? null : name };
      await mutation.mutateAsync({ action: 'rename', body });
      onClose();
    },
  });

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('rename.title')}
      submitButton={{ label: t('common:actions.save') }}
      onClose={closeSheet}
    >
      <Card>
        <FormTextField
          autoFocus
          selectTextOnFocus
          control={form.control}
          name="name"
          label={t('rename.field')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormSheet>
  );
}
