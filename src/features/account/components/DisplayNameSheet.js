import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useApiForm } from '../../../api/useApiForm';
import { FormError } from '../../../components/FormError';
import { Button, Sheet, useGuardedClose } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { DisplayNameField } from '../../auth/components/DisplayNameField';
import { displayNameSchema } from '../../auth/schemas';
import { updateProfile } from '../api';

const schema = z.object({ displayName: displayNameSchema });

export function DisplayNameSheet({ visible, onClose }) {
  const { t } = useTranslation('account');
  const { user, setUser } = useSession();
  const { displayName } = user;

  const form = useApiForm({
    schema,
    defaultValues: { displayName },
    async onSubmit(values) {
      setUser(await updateProfile(values));
      onClose();
    },
  });
  const { reset } = form;
  const requestClose = useGuardedClose(form.formState.isDirty, onClose);

  useEffect(() => {
    if (visible) reset({ displayName });
  }, [visible, displayName, reset]);

  return (
    <Sheet
      visible={visible}
      title={t('name.title')}
      onClose={requestClose}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <DisplayNameField control={form.control} returnKeyType="done" onSubmitEditing={form.submit} />
      <FormError control={form.control} />
    </Sheet>
  );
}
