import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '../../../components/ui';
import { openPrivacyPolicy, openTerms } from '../legal-pages';

export function LegalNotice() {
  const { t } = useTranslation('auth', { keyPrefix: 'legal' });

  return (
    <View className="-mb-2">
      <Text variant="caption" tone="secondary" className="text-center">
        {t('notice')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button role="link" variant="link" label={t('terms')} onPress={openTerms} />
        <Button role="link" variant="link" label={t('privacy')} onPress={openPrivacyPolicy} />
      </View>
    </View>
  );
}
