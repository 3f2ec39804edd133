import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormError } from '../../../components/FormError';
import { Banner, Button, Card, FormScreen, ScreenHeader } from '../../../components/ui';
import { Headline } from './Headline';
import { LegalNotice } from './LegalNotice';

/** The Profile setup screen around the fields in `children`. `form` comes from `useApiForm`. */
export function ProfileForm({ form, unknownEmail, children }) {
  const { t } = useTranslation('auth');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={
        <>
          {!isKeyboardVisible && <LegalNotice />}
          <Button
            label={t('profileSetup.submit')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Headline title={t('profileSetup.title')} subtitle={t('profileSetup.subtitle')} />
      {unknownEmail ? (
        <Banner
          tone="info"
          icon="mail"
          message={t('profileSetup.unknownEmail', { email: unknownEmail })}
        />
      ) : null}
      <Card className="gap-3">
        {children}
        <FormError control={form.control} />
      </Card>
    </FormScreen>
  );
}
