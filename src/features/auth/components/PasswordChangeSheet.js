import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { showToast } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { changePassword } from '../api';
import { passwordChangeSchema, passwordResetSchema } from '../schemas';
import { PasswordField } from './PasswordField';

/** Renders the current password field only if `user.requiresCurrentPassword` is true. */
export function PasswordChangeSheet({ visible, onClose }) {
  const { t } = useTranslation('auth');
  const { user, setUser } = useSession();
  const { requiresCurrentPassword } = user;

  const form = useApiForm({
    schema: requiresCurrentPassword ? passwordChangeSchema : passwordResetSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      setUser(await changePassword(values));
      onClose();
      showToast(t('password.done'), { tone: 'success' });
    },
  });

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t(requiresCurrentPassword ? 'password.changeTitle' : 'password.setTitle')}
      submitButton={{ label: t('password.submit') }}
      onClose={onClose}
    >
      {requiresCurrentPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          hint={t('password.forgotten')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
