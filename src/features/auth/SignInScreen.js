import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark, FormScreen } from '../../components/ui';
import { Headline } from './components/Headline';
import { SignInForm } from './components/SignInForm';
import { useUnknownCredentials } from './unknown-credentials';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const [, setUnknownCredentials] = useUnknownCredentials();

  function openProfileSetup(credentials) {
    setUnknownCredentials(credentials);
    router.push('/profile-setup');
  }

  return (
    <FormScreen>
      <View className="mb-2 mt-12">
        <BrandMark size={64} />
      </View>
      <Headline title={t('common:appName')} subtitle={t('signIn.tagline')} />
      <SignInForm submitLabel={t('signIn.submit')} onRegister={openProfileSetup} />
    </FormScreen>
  );
}
