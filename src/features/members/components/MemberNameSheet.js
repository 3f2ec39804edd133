import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { DisplayNameField } from '../../auth/components/DisplayNameField';
import { displayNameSchema } from '../../auth/schemas';
import { useMemberRename } from '../api';

const schema = z.object({ displayName: displayNameSchema });

export function MemberNameSheet({ group, member, visible, onClose }) {
  const { t } = useTranslation('members');
  const rename = useMemberRename(group.id);

  const form = useApiForm({
    schema,
    values: { displayName: member.displayName },
    async onSubmit({ displayName }) {
      await rename.mutateAsync({ userId: member.userId, displayName });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('rename.label')}
      submitButton={{ label: t('common:actions.save') }}
      onClose={onClose}
    >
      <DisplayNameField
        control={form.control}
        label={t('rename.field')}
        hint={t('rename.hint')}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
