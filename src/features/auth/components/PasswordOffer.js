import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApiForm } from '../../../api/useApiForm';
import { FormError } from '../../../components/FormError';
import {
  Banner,
  BrandMark,
  Button,
  Card,
  FormScreen,
  showToast,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { changePassword } from '../api';
import { passwordResetSchema } from '../schemas';
import { Headline } from './Headline';
import { PasswordField } from './PasswordField';

/** The screen after a sign-in by link. `redemption` is a `LinkRedemptionView`. */
export function PasswordOffer({ redemption: { email, wasPasswordRemoved }, onDone }) {
  const { t } = useTranslation('auth');
  const { setUser } = useSession();
  const form = useApiForm({
    schema: passwordResetSchema,
    defaultValues: { newPassword: '' },
    async onSubmit(values) {
      setUser(await changePassword(values));
      showToast(t('password.done'), { tone: 'success' });
      onDone();
    },
  });

  return (
    <FormScreen
      footer={
        <>
          <Button label={t('password.submit')} loading={form.isSubmitting} onPress={form.submit} />
          <Button variant="link" label={t('passwordOffer.skip')} onPress={onDone} />
        </>
      }
    >
      <View className="mb-2 mt-12">
        <BrandMark size={64} />
      </View>
      <Headline title={t('passwordOffer.title')} subtitle={t('passwordOffer.subtitle')} />
      {wasPasswordRemoved && <Banner icon="key" message={t('passwordOffer.removed')} />}
      <Card className="gap-3">
        <Text tone="secondary">{t('passwordOffer.message', { email })}</Text>
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t('fields.newPassword')}
          onSubmitEditing={form.submit}
        />
        <FormError control={form.control} />
      </Card>
    </FormScreen>
  );
}
