import { useTranslation } from 'react-i18next';

import { FormError } from '../../../components/FormError';
import { Card, FormScreen, ScreenHeader } from '../../../components/ui';
import { Headline } from './Headline';
import { RegistrationFooter } from './RegistrationFooter';
import { UnknownEmailBanner } from './UnknownEmailBanner';

/** The Profile setup screen around the fields in `children`. `form` comes from `useApiForm`. */
export function ProfileForm({ form, unknownEmail, children }) {
  const { t } = useTranslation('auth');

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={<RegistrationFooter form={form} submitLabel={t('profileSetup.submit')} />}
    >
      <Headline title={t('profileSetup.title')} subtitle={t('profileSetup.subtitle')} />
      <UnknownEmailBanner email={unknownEmail} />
      <Card className="gap-3">
        {children}
        <FormError control={form.control} />
      </Card>
    </FormScreen>
  );
}
