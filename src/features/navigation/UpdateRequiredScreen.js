import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { showErrorToast } from '../../components/show-error-toast';
import { BrandMark, Button, ScrollScreen, Text } from '../../components/ui';
import { useSession } from '../../contexts/session';

/** Replaces every screen while the server refuses this version of the app. */
export function UpdateRequiredScreen({ storeUrls }) {
  const { t } = useTranslation('app', { keyPrefix: 'update' });
  const { isSignedIn } = useSession();
  const storeUrl = storeUrls[Platform.OS];
  const openStore = () => Linking.openURL(storeUrl).catch(showErrorToast);
  const storeButton = storeUrl && (
    <Button label={t(`openStore.${Platform.OS}`)} icon="download" onPress={openStore} />
  );

  return (
    <ScrollScreen footer={storeButton}>
      <View className="flex-1 items-center justify-center gap-3 px-4 py-6">
        <BrandMark size={72} className="mb-3" />
        <Text role="heading" variant="title" className="text-center">
          {t('title')}
        </Text>
        <Text tone="secondary" className="text-center">
          {t(storeUrl ? 'message' : 'messageWithoutStore')}
        </Text>
        {isSignedIn && (
          <Text tone="secondary" className="text-center">
            {t('dataKept')}
          </Text>
        )}
      </View>
    </ScrollScreen>
  );
}
