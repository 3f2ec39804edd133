import { useTranslation } from 'react-i18next';

import { FormError } from '../../components/FormError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Button, Card, FormScreen, FormTextField, ScreenHeader, Text } from '../../components/ui';
import { useJoinForm } from './useJoinForm';

export function JoinScreen() {
  const { t } = useTranslation('invitations', { keyPrefix: 'join' });
  const form = useJoinForm();

  return (
    <FormScreen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button label={t('submit')} loading={form.isSubmitting} onPress={form.submit} />}
    >
      <OfflineBanner />
      <Text tone="secondary" className="px-1">
        {t('intro')}
      </Text>
      <Card className="gap-3">
        <FormTextField
          control={form.control}
          name="inviteCode"
          label={t('inviteCode')}
          hint={t('hint')}
          icon="hash"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <FormError control={form.control} />
      </Card>
    </FormScreen>
  );
}
