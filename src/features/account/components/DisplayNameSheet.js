import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { useSession } from '../../../contexts/session';
import { DisplayNameField } from '../../auth/components/DisplayNameField';
import { displayNameSchema } from '../../auth/schemas';
import { updateProfile } from '../api';

const schema = z.object({ displayName: displayNameSchema });

export function DisplayNameSheet({ visible, onClose }) {
  const { t } = useTranslation('account');
  const { user, setUser } = useSession();

  const form = useApiForm({
    schema,
    values: { displayName: user.displayName },
    async onSubmit(values) {
      setUser(await updateProfile(values));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('name.title')}
      submitButton={{ label: t('common:actions.save') }}
      onClose={onClose}
    >
      <DisplayNameField control={form.control} returnKeyType="done" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
